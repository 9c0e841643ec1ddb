import { openLiveApp, remoteContact } from '../../../mocks/services/liveApp'
import { confirmationsOf } from '../../../tools/confirmations'
import { DAY } from '../../../tools/time'

const openQrz = options => openLiveApp('QRZ Logbook', options)

it('pitfall 1: takes a duplicate as sent, and leaves its confirmation alone', async () => {
  const app = await openQrz()
  app.server.confirm(app.server.store(remoteContact({ CALL: 'K1AB', QSO_DATE: '20260610', TIME_ON: '1100', BAND: '20m', MODE: 'FT8' })))
  await app.add()

  expect(await app.syncTo()).toMatchObject({ sent: 1, duplicates: 1 })
  await app.syncTo()

  expect(app.server.log.received).toHaveLength(1)
  expect(app.server.log.all()).toMatchObject([{ APP_QRZLOG_STATUS: 'C' }])
})

it('pitfall 2: lets a refused contact rest until it is edited', async () => {
  const app = await openQrz()
  const qso = await app.add({ qsoDateTimeUtc: '1985-06-10T11:00:00Z' })

  await app.syncTo()
  await app.syncTo()
  expect(app.server.log.received).toHaveLength(1)
  expect(await app.reasonOf(qso)).toMatch(/outside the logbook’s range/)
  await app.edit(qso, { qsoDateTimeUtc: '1995-06-10T11:00:00Z' })

  expect(await app.syncTo()).toMatchObject({ sent: 1 })
})

it('pitfall 3: holds back a portable contact that the book would refuse, and says why', async () => {
  const app = await openQrz()
  const qso = await app.add({ myCall: 'N0CALL/P' })

  await app.syncTo()

  expect(app.server.log.received).toEqual([])
  expect(await app.reasonOf(qso)).toContain('N0CALL/P')
})

it('pitfalls 4, 5 and 7: carries accents and form characters there and back', async () => {
  const fields = { name: 'José Müller', comment: 'R&R; A+B 50%20C &amp; &RESULT=FAIL <b>', qth: '東京' }
  const sender = await openQrz()
  await sender.add(fields)
  await sender.syncTo()
  const receiver = await openQrz()
  receiver.server.store(sender.server.log.all()[0])

  await receiver.syncFrom()

  expect(await receiver.contacts()).toMatchObject([fields])
})

it('pitfall 6: takes only QRZ’s own status as a confirmation, also of a contact downloaded long before', async () => {
  const app = await openQrz()
  const record = app.server.store(remoteContact())
  app.server.store(remoteContact({ CALL: 'G0ZZZ' }))
  app.clock.advance(10 * DAY)
  await app.syncFrom()
  app.server.confirm(record)

  expect(await app.syncFrom()).toMatchObject({ total: 1 })
  expect((await app.contacts()).map(confirmationsOf)).toEqual([['qrz'], []])
})

it('pages through a book without repeating or skipping a record', async () => {
  const app = await openQrz()
  for (let index = 0; index < 500; index++) app.server.store(remoteContact({ CALL: `K${index}A` }))

  expect(await app.syncFrom()).toMatchObject({ total: 500, added: 500 })
})
