import { i18n } from '../../../i18n'
import { issueCertificate } from '../../../mocks/lotw/issueCertificate'
import { openLotwApp, sample } from '../../../mocks/lotw/lotwApp'
import { sampleContacts } from '../../../mocks/sampleLog'
import { addInBulk } from '../../../mocks/syncedApp'
import { contact } from '../../../mocks/testStation'
import { DAY, MINUTE } from '../../../tools/time'

import { contactFields } from './contactFields'
import { lotw } from './lotw'

describe('the location', () => {
  it.each([
    [null, 'FN31pr', 'CT'],
    ['FN31PR', 'FN31pr', 'CT'],
    ['FN31pr42', 'FN31pr42', 'CT'],
    ['FN31', 'FN31', undefined],
    ['FN31aa', 'FN31aa', undefined],
    ['DN70kk', 'DN70kk', undefined]
  ])('for My Grid %s is %s, with the state %s', async (myGrid, grid, state) => {
    const app = await openLotwApp()
    await app.add({ myGrid })

    await app.syncTo()

    expect(app.site.contacts.map(({ GRIDSQUARE, US_STATE }) => [GRIDSQUARE, US_STATE])).toEqual([[grid, state]])
  })

  it('chooses between two certificates for one callsign, and never guesses', async () => {
    const app = await openLotwApp()
    await app.importFile(issueCertificate({ dxcc: 110 }), { defaultGrid: 'BL11' })
    await app.add({ call: 'K1AB', myGrid: 'BK29' })
    await app.add({ call: 'K2AB', myGrid: 'EN34' })
    await app.add({ call: 'K3AB', myGrid: null, extraAdif: { MY_DXCC: '110' } })
    const nowhere = await app.add({ call: 'K4AB', myGrid: null })

    await app.syncTo()

    expect(app.site.files.map(file => file.map(({ CALL, DXCC }) => `${CALL} ${DXCC}`))).toEqual([['K1AB 110', 'K3AB 110'], ['K2AB 291']])
    expect(await app.reasonOf(nowhere)).toBe('several certificates fit')
  })
})

describe('waiting', () => {
  it.each([
    [{ myGrid: 'JO62' }, 'grid outside certificate country'],
    [{ myGrid: 'BL11bh' }, 'grid outside certificate country'],
    [{ myGrid: 'BP51' }, 'grid outside certificate country'],
    [{ myCall: 'N0CALL/P' }, 'no certificate'],
    [{ qsoDateTimeUtc: '2010-04-30T23:59:59Z' }, 'no certificate'],
    [{ myGrid: null, extraAdif: { MY_DXCC: '6' } }, 'no certificate'],
    [{ myCall: null }, 'no own callsign'],
    [{ myGrid: 'FN3' }, 'My Grid is not a grid'],
    [{ call: 'SWL' }, 'callsign not taken by LoTW'],
    [{ band: '5m', freqMHz: 60 }, 'band not taken by LoTW'],
    [{ bandRx: '11m' }, 'band not taken by LoTW'],
    [{ mode: 'SMOKE' }, 'mode not taken by LoTW'],
    [{ propMode: 'RPT' }, 'propagation mode not taken by LoTW'],
    [{ satName: 'SO-50' }, 'satellite details incomplete'],
    [{ propMode: 'SAT', satName: 'XX-1' }, 'satellite not known to LoTW']
  ])('%j: %s, while the rest go', async (fields, reason) => {
    const app = await openLotwApp()
    const qso = await app.add(fields)
    await app.add({ call: 'W2TST' })

    expect(await app.syncTo()).not.toHaveProperty('fault')

    expect(await app.reasonOf(qso)).toBe(reason)
    expect(i18n.exists((await app.statusOf(qso)).message.key.replace('waiting', 'remedy'))).toBe(true)
    expect((await app.card()).counts).toMatchObject({ sent: 1, waiting: 1, error: 0, refused: 0 })
  })

  it("begins when the certificate's last day is over", async () => {
    const app = await openLotwApp({ certificate: issueCertificate({ validTo: '2026-06-10T01:00:00Z' }) })
    await app.add({ call: 'K1AB' })
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
    const qso = await app.add({ call: 'K2AB' })
    await app.card()
    app.clock.advance(DAY)

    expect(await app.syncTo()).toMatchObject({ sent: 0 })
    expect(await app.reasonOf(qso)).toBe('certificate expired')
  })
})

describe('what is sent again', () => {
  it('is an edit of a signed field, and neither a comment nor a new default grid', async () => {
    const app = await openLotwApp()
    const qso = await app.add({ myGrid: null, mode: 'SSB', submode: 'USB' })
    await app.syncTo()

    await app.station.logbook.edit(qso.id, { comment: 'Nice sig', notes: 'private', rstSent: '57', submode: 'LSB' })
    await app.importFile('n0call-renewed-aes-nopass.p12', { defaultGrid: 'EN34' })
    expect(await app.syncTo()).toMatchObject({ sent: 0 })

    await app.station.logbook.edit(qso.id, { myGrid: 'FN42' })
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
    expect(app.network.requests).toHaveLength(2)
  })

  it('is frozen: a change here would send every log to LoTW again', () => {
    const spelt = freqMHz => contactFields(contact({ freqMHz, band: null })).FREQ
    const frequencies = [14, 14.25, 7.0305, 14.074000000000002, 0.1375, 10489.675, 14.0741234].map(spelt)

    expect(frequencies).toEqual(['14', '14.25', '7.0305', '14.074', '0.1375', '10489.675', '14.074123'])
    expect(lotw.hashedText(contact({ band: '2m', freqMHz: 145.85, mode: 'FM', propMode: 'SAT', satName: 'iss', freqRxMHz: 437.8 })))
      .toBe('N0CALL|FN31PR|K1AB|2M|FM|145.85|437.8|SAT|ARISS|70CM|2026-06-10|11:00:15Z')
  })
})

describe('the reply', () => {
  it.each([
    ['a rejection', { body: sample('reply-upload-rejected.html') }, { type: 'account', message: { values: { text: 'The file could not be read. Nothing was queued.' } } }],
    ['a page with no verdict', { body: '<HTML>Down for maintenance</HTML>' }, { type: 'outage' }],
    ['a server error', { status: 503 }, { type: 'outage' }],
    ['the request limit', { status: 503, body: '<HTML>Page Request Limit!</HTML>' }, { type: 'rateLimit' }],
    ['a dropped connection', { drop: true }, { type: 'outage' }]
  ])('keeps contacts queued after %s', async (_, reply, fault) => {
    const app = await openLotwApp()
    await app.add()
    app.network.onNextRequest(() => reply)

    expect(await app.syncTo()).toMatchObject({ sent: 0, fault })

    app.clock.advance(20 * MINUTE)
    app.network.onNextRequest(() => ({ body: sample('reply-upload-accepted.html') }))
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
  })

  it("does not send one certificate's file again because another's failed", async () => {
    const app = await openLotwApp()
    await app.importFile('dl0tst-aes-nopass.p12')
    await app.add({ call: 'K1AB' })
    await app.add({ call: 'K2AB', myCall: 'DL0TST', myGrid: 'JO62' })
    for (const intercept of [answer => answer(), () => ({ status: 500 }), () => ({ status: 500 })]) app.network.onNextRequest(intercept)

    expect(await app.syncTo()).toMatchObject({ sent: 1, fault: { type: 'outage' } })
    await app.syncTo()

    expect(app.site.contacts.map(({ CALL }) => CALL)).toEqual(['K1AB', 'K2AB'])
  })
})

it('shows progress while signing, and after Cancel and a restart goes on from the last whole batch', async () => {
  const app = await openLotwApp()
  await addInBulk(app, sampleContacts({ count: 300, until: app.clock.now(), spanMs: 100 * DAY }), 'operator')
  const stopWatching = app.station.changes.subscribe(() => app.station.sync.running()[app.accountId]?.done > 270 && app.station.sync.cancel(app.accountId))

  expect(await app.syncTo()).toMatchObject({ sent: 150, cancelled: true })

  stopWatching()
  await app.restart()
  await app.syncTo()

  expect(app.site.files.map(file => file.length)).toEqual([150, 150])
})

it('signs nothing more with a default grid that is corrected during the upload', async () => {
  const app = await openLotwApp()
  await addInBulk(app, sampleContacts({ count: 300, until: app.clock.now(), spanMs: 100 * DAY, myGrid: null }), 'operator')
  const [certificate] = await app.certificates()
  app.network.onNextRequest(async () => {
    await app.station.lotw.keep({ certificate: { ...certificate, defaultGrid: 'EN34' } })
    return { drop: true }
  })

  expect(await app.syncTo()).toMatchObject({ cancelled: true })
  await app.syncTo()

  expect(app.site.contacts.map(({ GRIDSQUARE }) => GRIDSQUARE)).toEqual(Array(300).fill('EN34'))
})

it('joins Auto Sync only after the first manual upload', async () => {
  const app = await openLotwApp()
  const round = () => app.station.sync.auto.setConditions({ foreground: true, online: true })
  await app.station.sync.accounts.set(app.accountId, { autoSync: true })
  await app.add({ call: 'K1AB' })
  await round()
  expect(app.network.requests).toEqual([])

  await app.syncTo()
  await app.add({ call: 'K2AB' })
  await round()

  expect(app.site.files).toHaveLength(2)
  expect(app.network.requests.map(({ url }) => url.href)).toEqual(Array(2).fill('https://lotw.arrl.org/lotw/upload'))
})

it('Test says whether ARRL still honours a certificate', async () => {
  const app = await openLotwApp()
  expect(await app.station.sync.test(app.accountId)).toMatchObject({ access: 'full' })

  app.site.statusOfSerial[900001] = 'Superceded'

  expect(await app.station.sync.test(app.accountId)).toMatchObject({ fault: { type: 'account', message: { key: 'lotw.notHonoured' } } })
})
