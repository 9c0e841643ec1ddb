import { SUBMODES_BY_MODE } from '../../../data/modes'
import { openLotwApp, sample } from '../../../mocks/lotw/lotwApp'
import { addInBulk } from '../../../mocks/syncedApp'
import { contact } from '../../../mocks/testStation'
import { qsoFromRecord } from '../../../tools/adif/qsoRecord'
import { readAdi } from '../../../tools/adif/readAdi'
import { confirmationsOf } from '../../../tools/confirmations'
import { splitMode } from '../../../tools/modes'
import { DAY, HOUR, utcText } from '../../../tools/time'

const openWithLogin = () => openLotwApp({ withLogin: true })
const logOf = app => app.station.logbook.page({}, { limit: 500 })
const sinceValues = app => app.network.requests.slice(-2).map(({ query }) => query.qso_qslsince ?? query.qso_qsorxsince)

it("merges a report in LoTW's own layout: six confirmations and one new contact", async () => {
  const app = await openWithLogin()
  await addInBulk(app, readAdi(sample('us-grids.adi').toString()).records.map(record => ({ ...qsoFromRecord(record).qso, myCall: 'N0CALL' })))
  app.network.onNextRequest(() => ({ body: sample('lotwreport.adi') }))

  expect(await app.syncFrom()).toMatchObject({ total: 7, added: 1, held: 0, updated: 6 })

  const confirmed = (await logOf(app)).filter(qso => confirmationsOf(qso).join() === 'lotw')
  expect(confirmed.map(({ call }) => call).sort()).toEqual(['G0TST', 'I2TST', 'JA1TST', 'K1AB', 'K4TST/P', 'KH6TST', 'W5TST'])
  expect(confirmed.find(({ call }) => call === 'I2TST')).toMatchObject({ myCall: 'N0CALL', myGrid: 'EN34', band: '40m', extraAdif: { LOTW_QSLRDATE: '20250720' } })
})

it('finds every contact again, whatever LoTW makes of its mode', async () => {
  const app = await openWithLogin()
  const modes = Object.entries(SUBMODES_BY_MODE).flat(2).map(splitMode)
  await addInBulk(app, modes.map((mode, index) => contact({ ...mode, qsoDateTimeUtc: utcText(app.clock.now() - index * HOUR) })), 'operator')
  expect(await app.syncTo()).toMatchObject({ sent: modes.length })
  app.site.contacts.forEach(app.site.confirm)

  await app.syncFrom()

  expect((await logOf(app)).filter(qso => qso.heldReason || confirmationsOf(qso).length === 0).map(({ mode, submode }) => submode ?? mode)).toEqual([])
  expect(await logOf(app)).toHaveLength(modes.length)
})

it('takes what LoTW already has as sent, and adds a confirmed stranger once', async () => {
  const app = await openWithLogin()
  const there = { OWN_CALL: 'N0CALL', BAND: '20M', MODE: 'FT8', QSO_DATE: '2026-06-10', QSO_TIME: '11:00:15Z' }
  app.site.store({ ...there, CALL: 'K1AB' })
  app.site.confirm(app.site.store({ ...there, CALL: 'G0XYZ' }))
  await app.add({ call: 'K1AB' })

  expect(await app.syncFrom()).toMatchObject({ total: 2, added: 1, held: 0 })
  expect(await app.syncFrom()).toMatchObject({ added: 0, updated: 0 })
  expect(await app.syncTo()).toMatchObject({ sent: 0 })
  expect((await app.card()).counts).toMatchObject({ sent: 2, due: 0 })
})

it('asks from where each report ended, and a report that is cut off moves neither cursor', async () => {
  const app = await openWithLogin()
  await app.add()
  await app.syncTo()
  app.clock.advance(HOUR)
  app.site.confirm(app.site.contacts[0])
  app.network.onNextRequest(answer => answer())
  app.network.onNextRequest(async answer => ({ body: (await answer()).body.replace('<APP_LoTW_EOF>', '') }))

  expect(await app.syncFrom()).toMatchObject({ fault: { type: 'outage' } })

  await app.syncFrom()
  expect(sinceValues(app)).toEqual(['1900-01-01', '1900-01-01'])
  await app.syncFrom()
  expect(sinceValues(app)).toEqual(['2026-06-10 13:00:00', '2026-06-10 12:00:00'])
})

it('notices a file that LoTW accepted and then dropped, once the queue has had its time, and offers it again', async () => {
  const app = await openWithLogin()
  await app.add({ call: 'K1AB' })
  await app.syncTo()
  app.site.dropsFiles = true
  const lost = await app.add({ call: 'K2AB' })
  await app.syncTo()
  app.site.dropsFiles = false
  app.clock.advance(2 * DAY)
  await app.syncFrom()
  expect((await app.card()).counts).toMatchObject({ sent: 2 })

  app.clock.advance(2 * DAY)
  await app.syncFrom()
  expect(await app.statusOf(lost)).toMatchObject({ status: 'refused', message: { key: 'sync.dropped' } })

  await app.station.sync.retry(app.accountId)
  await app.syncTo()
  expect(app.site.contacts.map(({ CALL }) => CALL)).toEqual(['K1AB', 'K2AB'])
})

it.each([
  ['a bad login', sample('reply-login-failed.html'), 'credentials'],
  ['the request limit', '<HTML>Page Request Limit!</HTML>', 'rateLimit'],
  ['any other page', '<HTML>Down for maintenance</HTML>', 'outage']
])('tells %s from the others', async (_, body, type) => {
  const app = await openWithLogin()
  app.network.onNextRequest(() => ({ body }))

  expect(await app.syncFrom()).toMatchObject({ fault: { type } })
})

it('tests the login, and can download only once there is one', async () => {
  const app = await openLotwApp()
  const { sync } = app.station
  expect(await app.card()).toMatchObject({ canDownload: false })
  expect(await sync.tryValues('lotw', { login: 'n0call', password: 'guess' })).toMatchObject({ fault: { type: 'credentials' } })

  await sync.accounts.update(app.accountId, { values: app.site.values })

  expect(await sync.test(app.accountId)).toMatchObject({ access: 'full' })
  expect(await app.card()).toMatchObject({ canDownload: true })
  expect(await app.certificates()).toHaveLength(1)
})
