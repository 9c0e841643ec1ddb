import { EXPORT_TARGETS } from '../extensions/services/exportTargets'
import { openExportedApp } from '../mocks/exportedApp'
import { createFakeService } from '../mocks/fakeService'
import { sampleContacts } from '../mocks/sampleLog'
import { openSyncedApp } from '../mocks/syncedApp'
import { DAY } from '../tools/time'

const callsIn = files => files.flatMap(({ records }) => records.map(({ call }) => call))

it('gives a target its account only when a file has been delivered', async () => {
  const app = await openExportedApp()
  await app.add()

  await app.write(await app.plan('qlog'))
  expect(await app.station.sync.accounts.list()).toEqual([])

  await app.exportTo('qlog')
  expect(await app.station.sync.overview()).toMatchObject([{ kind: 'qlog', counts: { due: 0, sent: 1 }, lastExport: { count: 1, fileCount: 1 } }])
})

it('keeps a contact due that was edited while the share sheet was open', async () => {
  const app = await openExportedApp()
  const { id } = await app.add()
  await app.add({ call: 'K2AB' })

  const { deliveries } = await app.write(await app.plan('qlog'))
  await app.station.logbook.edit(id, { comment: 'edited' })
  await app.station.sync.exports.markDelivered(deliveries[0])

  expect(callsIn(await app.exportTo('qlog'))).toEqual(['K1AB'])
})

it('repeats the last export, and offers it again once it is marked as not delivered', async () => {
  const app = await openExportedApp()
  await app.add()
  await app.exportTo('qlog')
  await app.add({ call: 'K2AB' })
  await app.exportTo('qlog')

  expect(callsIn(await app.exportTo('qlog', { scope: 'last' }))).toEqual(['K2AB'])
  await app.station.sync.exports.markNotDelivered({ kind: 'qlog' })
  expect(callsIn(await app.exportTo('qlog'))).toEqual(['K2AB'])
})

it('settles a deletion at once, and leaves the contact out of its activation', async () => {
  const app = await openExportedApp()
  const { id } = await app.add({ myPotaRef: 'US-0001' })
  await app.add({ call: 'K2AB', myPotaRef: 'US-0001' })
  await app.exportTo('pota')

  await app.station.logbook.trash({ ids: [id] })

  expect(await app.exportTo('pota')).toEqual([])
  expect(callsIn(await app.exportTo('pota', { scope: 'all' }))).toEqual(['K2AB'])
})

it('exports a date range or everything, oldest first', async () => {
  const app = await openExportedApp()
  for (const day of [3, 1, 2]) await app.add({ call: `K${day}AB`, qsoDateTimeUtc: `2026-06-0${day}T23:59:59Z` })

  expect(callsIn(await app.exportTo('qlog', { from: '2026-06-02', to: '2026-06-02' }))).toEqual(['K2AB'])
  expect(callsIn(await app.exportTo('qlog'))).toEqual(['K1AB', 'K3AB'])
  expect(callsIn(await app.exportTo('qlog', { scope: 'all' }))).toEqual(['K1AB', 'K2AB', 'K3AB'])
})

it('offers only later contacts once the log is marked as already there', async () => {
  const app = await openExportedApp()
  await app.add()

  await app.station.sync.exports.markAlreadyThere(await app.plan('qlog'))
  await app.add({ call: 'K2AB' })

  expect(callsIn(await app.exportTo('qlog'))).toEqual(['K2AB'])
})

it('writes a large export in chunks into one file, and can be cancelled', async () => {
  const app = await openExportedApp()
  await app.station.sync.accounts.create('qlog')
  const qsos = sampleContacts({ count: 1200 })
  for (const qso of qsos) await app.station.logbook.add(qso)
  const plan = await app.plan('qlog')

  const controller = new AbortController()
  const createFile = async name => ({ name, append: async () => {} })
  await expect(app.station.sync.exports.write([plan], { createFile, signal: controller.signal, onProgress: () => controller.abort() })).rejects.toThrow('cancelled')

  const files = await app.exportTo('qlog')
  expect(plan.files).toMatchObject([{ count: 1200 }])
  expect(files).toHaveLength(1)
  expect(Math.max(...files[0].parts.map(part => part.split('<EOR>').length))).toBeLessThan(300)
  expect(callsIn(files)).toEqual(qsos.map(({ call }) => call))
  expect(await app.exportTo('qlog')).toEqual([])
})

it('tells a desktop logger what has been uploaded', async () => {
  const app = await openExportedApp({ services: [createFakeService({ statusFields: { sent: 'LOTW_QSL_SENT' } }), ...EXPORT_TARGETS] })
  const { id } = await app.station.sync.accounts.create('fake', { token: 'hunter2' })
  await app.add()
  await app.station.sync.upload(id)

  expect((await app.exportTo('dxkeeper'))[0].records).toMatchObject([{ lotw_qsl_sent: 'Y' }])
})

it('writes a live service\'s due contacts into one file, without Notes', async () => {
  const app = await openSyncedApp()
  await app.add()
  await app.syncTo()
  await app.add({ call: 'K2AB', name: 'José', notes: 'private' })
  const { exports } = app.station.sync
  let text = ''

  const plan = await exports.plan({ kind: 'fake', accountId: app.account.id, choice: { scope: 'new' } })
  await exports.write([plan], { createFile: async name => ({ name, append: async part => { text += part } }) })

  expect(text).toMatch(/K2AB.*<NAME:4>José/)
  expect(text).not.toMatch(/K1AB|private/)
})

it('points to the latest activation until its programs have it, or it is a week old', async () => {
  const app = await openExportedApp()
  const latest = app.station.sync.exports.latestActivation
  await app.add({ myPotaRef: 'US-0001', mySotaRef: 'W1/HA-001' })

  expect(await latest()).toEqual({ day: '2026-06-10', kinds: ['pota', 'sota'], references: ['US-0001', 'W1/HA-001'] })
  await app.exportTo('pota')
  expect(await latest()).toMatchObject({ kinds: ['sota'] })
  app.clock.advance(8 * DAY)
  expect(await latest()).toBeUndefined()
})
