// Auto Sync: a round every 15 minutes while the app is in the foreground and online.

import { changeAccount } from '../logbook/accountStore'
import { createQueue } from '../tools/queue'
import { MINUTE } from '../tools/time'

import { isStopped } from './runner'
import { serviceFor } from './serviceData'

const INTERVAL = 15 * MINUTE

/** The directions in which Auto Sync serves an account at all. */
export function autoDirectionsOf (service, account) {
  const isOn = account.enabled && account.autoSync && service.type === 'live' && !isStopped(account) && (account.firstManualUploadDone || !service.manualFirst)
  return { up: isOn && account.accessLevel !== 'readOnly', down: isOn && canDownload(service, account) }
}

export function canDownload (service, account) {
  return Boolean(service.abilities.download) && (service.downloadNeeds ?? []).every(key => account.filled.includes(key))
}

export function createAutoSync ({ db, clock, services, overview, round }) {
  const inTurn = createQueue()
  let isAllowed = false
  let stopTimer = () => {}

  /** A time in the future was stored by a clock that has since been set right, and says nothing. */
  const sinceThen = time => time <= clock.now() ? clock.now() - time : Infinity

  function wakeAfter (millis) {
    stopTimer()
    stopTimer = clock.after(millis, wake)
  }

  function jobOf (account) {
    const service = serviceFor(services, account)
    const { up, down } = autoDirectionsOf(service, account)
    const { counts, questions } = account
    const mayCall = !(clock.now() < account.notBefore)
    const downloadedLately = sinceThen(Date.parse(account.lastDownloadAt)) < service.pace.autoDownloadEveryMs
    const hasUploads = account.hasPutOff || counts.due - questions.backlog + counts.deleting - questions.deletes > 0
    return { accountId: account.id, down: mayCall && down && !downloadedLately, up: mayCall && up, hasUploads }
  }

  async function lookForWork () {
    stopTimer()
    if (!isAllowed) return
    const accounts = (await overview()).filter(({ autoSync }) => autoSync)
    if (accounts.length === 0) return

    const wait = INTERVAL - Math.min(...accounts.map(({ lastRoundAt }) => sinceThen(lastRoundAt)))
    const jobs = wait > 0 ? [] : accounts.map(jobOf)
    wakeAfter(wait > 0 ? wait : INTERVAL)
    if (!jobs.some(({ down, up, hasUploads }) => down || (up && hasUploads))) return

    await db.transaction(async sql => {
      for (const { id } of accounts) await changeAccount(sql, id, { lastRoundAt: clock.now() })
    })
    await round(jobs, { auto: true, stillWanted: ({ autoSync }) => isAllowed && autoSync })
    // The interval runs from a round's end too, so that a long one is not followed by another at once.
    await db.transaction(sql => changeAccount(sql, accounts[0].id, { lastRoundAt: clock.now() }))
  }

  /** Resolves when any round that it started is over. Nobody waits on a timer, so a storage failure only puts the round off. */
  const wake = () => inTurn(() => lookForWork().catch(() => wakeAfter(INTERVAL)))

  return {
    wake,
    idle: () => inTurn(() => {}),
    setConditions ({ foreground, online }) {
      isAllowed = Boolean(foreground && online)
      return wake()
    }
  }
}
