// One run at a time for an account, whoever starts it, and how far each has come.

import { createQueue } from '../tools/queue'

export function createRuns ({ changes }) {
  const lanes = new Map()
  const running = {}

  function laneOf (accountId) {
    if (!lanes.has(accountId)) lanes.set(accountId, { inTurn: createQueue(), controllers: new Set() })
    return lanes.get(accountId)
  }

  /** `activity` is `{ direction, auto }`. `work` is given `{ signal, report ({ done, total, waitingUntil }) }`. */
  function start (accountId, activity, work) {
    const { inTurn, controllers } = laneOf(accountId)
    const controller = new AbortController()
    const report = progress => {
      running[accountId] = { ...running[accountId], ...progress }
      changes.emit('syncProgress')
    }
    controllers.add(controller)
    return inTurn(async () => {
      report({ ...activity, done: 0 })
      try {
        return await work({ signal: controller.signal, report })
      } finally {
        controllers.delete(controller)
        delete running[accountId]
        changes.emit('syncProgress')
      }
    })
  }

  const cancel = accountId => laneOf(accountId).controllers.forEach(controller => controller.abort())

  function interrupt (accountId, work) {
    cancel(accountId)
    return laneOf(accountId).inTurn(work)
  }

  /** Stops the accounts' runs, and starts no other until `work` is over. */
  function interruptAll (accountIds, work) {
    accountIds.forEach(cancel)
    // Always taken in one order, so that two callers cannot each hold a lane that the other waits for.
    return [...accountIds].sort().reduce((inner, accountId) => () => interrupt(accountId, inner), work)()
  }

  return {
    start,
    cancel,
    interrupt,
    interruptAll,
    running: () => ({ ...running }),
    stopAll: () => interruptAll(Array.from(lanes.keys()), () => {})
  }
}
