import { badCredentials } from '../extensions/serviceFault'
import { sampleContacts } from '../mocks/sampleLog'
import { openSyncedApp } from '../mocks/syncedApp'
import { DAY, HOUR, MINUTE } from '../tools/time'

const ACTIVE = { foreground: true, online: true }

async function withAutoSync (data) {
  const app = await openSyncedApp(data)
  await app.station.sync.accounts.set(app.account.id, { autoSync: true })
  /** Resolves to the calls that the service got while the time passed. */
  app.callsAfter = async (millis, conditions = ACTIVE) => {
    app.remote.calls.length = 0
    await app.station.sync.auto.setConditions(conditions)
    app.clock.advance(millis)
    await app.station.sync.auto.idle()
    return app.remote.calls
  }
  return app
}

it('calls nothing until it is turned on', async () => {
  const app = await withAutoSync()
  await app.station.sync.accounts.set(app.account.id, { autoSync: false })
  await app.add()
  expect(await app.callsAfter(DAY)).toEqual([])
})

it('runs every 15 minutes, only in the foreground and online', async () => {
  const app = await withAutoSync()
  await app.add()
  expect(await app.callsAfter(0)).toEqual(['download', 'upload'])
  expect(await app.callsAfter(14 * MINUTE)).toEqual([])
  expect(await app.callsAfter(MINUTE)).toEqual(['download'])
  expect(await app.callsAfter(HOUR, { ...ACTIVE, foreground: false })).toEqual([])
  expect(await app.callsAfter(HOUR, { ...ACTIVE, online: false })).toEqual([])
  expect(await app.callsAfter(0)).toEqual(['download'])
})

it('does not shorten the interval on returning to the foreground, or on a restart', async () => {
  const app = await withAutoSync()
  await app.callsAfter(0)
  await app.callsAfter(MINUTE, {})
  await app.restart()
  expect(await app.callsAfter(13 * MINUTE)).toEqual([])
  expect(await app.callsAfter(MINUTE)).toEqual(['download'])
})

it('downloads once a day where the service asks for that, while uploads still go', async () => {
  const app = await withAutoSync({ pace: { autoDownloadEveryMs: DAY } })
  await app.syncFrom()
  app.clock.advance(2 * HOUR)
  expect(await app.callsAfter(0)).toEqual([])
  expect((await app.card()).lastRoundAt).toBeUndefined()

  await app.add()
  expect(await app.callsAfter(0)).toEqual(['upload'])
  expect(await app.callsAfter(22 * HOUR)).toEqual(['download'])
})

it('only downloads for a read-only account', async () => {
  const app = await withAutoSync()
  app.remote.access = 'readOnly'
  await app.station.sync.test(app.account.id)
  await app.add()
  expect(await app.callsAfter(0)).toEqual(['download'])
})

it('waits for the first manual upload where the service asks for that', async () => {
  const app = await withAutoSync({ manualFirst: true })
  await app.add()
  expect(await app.callsAfter(HOUR)).toEqual([])
  await app.syncTo()
  await app.add({ call: 'W1AW' })
  expect(await app.callsAfter(0)).toEqual(['download', 'upload'])
})

it('makes no request after bad credentials, across a restart', async () => {
  const app = await withAutoSync()
  await app.add()
  app.remote.before = () => { throw badCredentials() }
  expect(await app.callsAfter(0)).toEqual(['download'])
  await app.restart()
  expect(await app.callsAfter(DAY)).toEqual([])
})

it('uploads none of a large import unasked, and still sends what is newly logged', async () => {
  const app = await withAutoSync()
  await app.addAll(sampleContacts({ count: process.env.OLD_SQLITE ? 1000 : 80000 }))
  await app.add()
  await app.callsAfter(HOUR)
  expect(app.remote.uploads.map(({ call }) => call)).toEqual(['K1AB'])
})

it('goes on after the storage failed in one of its rounds', async () => {
  const app = await withAutoSync()
  await app.callsAfter(0)
  jest.spyOn(app.device.driver, 'execute').mockRejectedValueOnce(new Error('disk I/O error'))

  app.clock.advance(15 * MINUTE)
  await app.station.sync.auto.idle()
  expect(app.remote.calls).toEqual(['download'])

  app.clock.advance(15 * MINUTE)
  await app.station.sync.auto.idle()
  expect(app.remote.calls).toEqual(['download', 'download'])
})

it('is not held up by times that a wrong clock left in the future', async () => {
  const app = await withAutoSync({ pace: { autoDownloadEveryMs: DAY } })
  await app.callsAfter(0)
  app.clock.advance(-365 * DAY)
  expect(await app.callsAfter(0)).toEqual(['download'])
})
