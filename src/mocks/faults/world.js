// One history's world: a phone, a few remote logs, and a model of what the operator believes the log holds.
// A contact's `name` is its identity in the model, and its `comment` its version.

import { openDriver } from '../../../preview/device/sqlite'
import { openStation } from '../../station'
import { createRandom } from '../random'
import { SAMPLE_STATION } from '../sampleLog'
import { createTestClock } from '../testClock'

import { createFaultyTransport, FAULTS, serviceOfKind } from './faultyService'
import { watchRemoval, watchUpload } from './promises'
import { createRemoteLog, KINDS } from './remoteLog'

const NO_SECRETS = { get: async () => undefined, remove: async () => {} }

export async function openWorld (seed) {
  const random = createRandom(seed)
  const kinds = Object.keys(KINDS)
  const logs = [...new Set([kinds[seed % kinds.length], random.pick(kinds), random.pick(kinds)])].map(createRemoteLog)
  const clock = createTestClock()
  const world = { random, logs, clock, contacts: new Map(), acknowledged: new Set(), broken: [], story: [], faultRate: 0.25 }
  let driver = openDriver(':memory:')
  let statementsLeft = Infinity

  const send = createFaultyTransport({
    logs,
    clock,
    nextFault: () => (statementsLeft < 0 && 'errorBefore') || (random.chance(world.faultRate) && random.pick(FAULTS)),
    observe (request) {
      world.story.push(`  ${request.log.kind} ${request.method}${request.isAnswered ? '' : ' (unanswered)'} ${describe(request.argument)}`)
      if (request.method === 'upload') watchUpload(world, request)
    }
  })
  for (const log of logs) log.onRemove = record => watchRemoval(world, log, record)

  async function start () {
    statementsLeft = Infinity
    world.station = await openStation({
      driver: { execute: (...args) => --statementsLeft < 0 ? Promise.reject(new Error('killed')) : driver.execute(...args), close () {} },
      send,
      clock,
      secrets: NO_SECRETS,
      settings: { get: () => SAMPLE_STATION, merge () {} },
      services: logs.map(({ kind }) => serviceOfKind(kind))
    })
  }

  /** Kills the app after so many statements of `work`, as a flat battery would, and starts it again. */
  world.killDuring = async (statements, work) => {
    const acknowledgedBefore = new Set(world.acknowledged)
    statementsLeft = statements
    await work().catch(error => { if (statementsLeft >= 0) throw error })
    // An answer that was never written down does not count.
    if (statementsLeft < 0) world.acknowledged = acknowledgedBefore
    await driver.execute('ROLLBACK', []).catch(() => {})
    await start()
  }
  world.newPhone = () => {
    driver.close()
    driver = openDriver(':memory:')
    return start()
  }
  world.close = () => driver.close()

  await start()
  for (const { kind } of logs) await world.station.sync.accounts.create(kind)
  return world
}

function describe (argument) {
  const brief = copy => [copy.name, copy.comment, copy.call, copy.qsoDateTimeUtc?.slice(11), copy.band, copy.mode, copy.remoteId].filter(Boolean).join(' ')
  return [argument].flat().map(item => brief(item) + (item.sentAs ? ` as ${brief(item.sentAs)}` : '')).join('; ')
}
