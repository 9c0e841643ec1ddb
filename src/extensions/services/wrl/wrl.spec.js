import { openLiveApp, remoteContact } from '../../../mocks/services/liveApp'
import { addInBulk } from '../../../mocks/syncedApp'
import { contact } from '../../../mocks/testStation'

const openWrl = options => openLiveApp('World Radio League', options)

it('picks the only unlocked logbook in Test', async () => {
  const app = await openWrl()

  expect((await app.test()).choices).toEqual({ logbook: [{ value: 'book-home', label: 'Home' }] })
  expect((await app.card()).config.logbook).toBe('book-home')
})

it('posts nothing until one of several logbooks is chosen', async () => {
  const app = await openWrl({ logbooks: [{ id: 'a', name: 'Home' }, { id: 'b', name: 'Club' }] })
  await app.add()

  expect(await app.syncTo()).toMatchObject({ fault: { message: { key: 'services.wrl.chooseLogbook' } } })
  await app.retype({ logbook: 'b' })
  await app.syncTo()

  expect(app.server.log.received).toHaveLength(1)
  expect(app.server.log.all()).toMatchObject([{ logbookId: 'b' }])
})

it('sends the most specific mode and each reference, and leaves out what it would refuse', async () => {
  const app = await openWrl()
  await app.add({ mode: 'MFSK', submode: 'FT4', gridsquare: 'FN31pr45xx', potaRef: 'US-0001@US-CT,US-0002', mySotaRef: 'W1/HA-001', contestId: 'X', name: '' })

  await app.syncTo()

  expect(app.network.requests.at(-1).json()).toEqual({
    programId: 'HamLogbook',
    logbookId: 'book-home',
    call: 'K1AB',
    timestamp: '2026-06-10T11:00:15Z',
    freq: 14.074,
    band: '20m',
    mode: 'FT4',
    rstSent: '-10',
    rstRcvd: '-12',
    stationCallsign: 'N0CALL',
    myGridsquare: 'FN31pr',
    theirActivities: [{ type: 'POTA', ref: 'US-0001', isPrimary: true }, { type: 'POTA', ref: 'US-0002', isPrimary: false }],
    myActivities: [{ type: 'SOTA', ref: 'W1/HA-001', isPrimary: true }]
  })
})

it('reads every page, with bands given in metres and its notes as the Comment', async () => {
  const app = await openWrl()
  app.server.store(remoteContact({ BAND: '70cm', COMMENT: 'Nice sig', QSO_DATE: '20200101' }))
  for (let index = 0; index < 150; index++) app.server.store(remoteContact({ CALL: `K${index}A` }))

  expect(await app.syncFrom()).toMatchObject({ added: 151 })
  expect((await app.contacts())[0]).toMatchObject({ band: '70cm', comment: 'Nice sig', notes: null })
})

it('does not post an imported contact that another program had put there', async () => {
  const app = await openLiveApp('World Radio League')
  await addInBulk(app, [contact()])
  await app.syncTo()
  const { values, kind } = app.server
  await app.station.sync.accounts.remove(app.accountId)

  const { id } = await app.station.sync.accounts.create(kind, values)
  await app.station.sync.upload(id)

  expect(app.server.log.all()).toHaveLength(1)
  expect(await app.station.sync.overview()).toMatchObject([{ counts: { sent: 1, due: 0 } }])
})
