import { inWords } from '../../../i18n'
import { openLiveApp, remoteContact } from '../../../mocks/services/liveApp'
import { confirmationsOf } from '../../../tools/confirmations'
import { DAY, HOUR } from '../../../tools/time'

const openEqsl = options => openLiveApp('eQSL', options)

it('pitfall 10: encodes a password exactly once in a query and not at all in a form, and hints at the 14 characters', async () => {
  const app = await openEqsl()
  await app.add()
  await app.test()
  await app.syncTo()
  await app.retype({ password: 'fifteen letters' })

  expect(app.network.requests[0].url.search).toContain('Password=a%26b%2Bc%2520d%3B%20e!')
  expect(app.network.requests[1].text).toContain('\r\n\r\na&b+c%20d; e!\r\n')
  expect(inWords((await app.test()).fault.message)).toMatch(/first 14 characters/)
})

it('pitfall 11: uploads every contact once a wrong nickname is mended', async () => {
  const app = await openEqsl({ values: { nickname: 'Cabin' } })
  await app.add()
  await app.add({ call: 'K2CD' })

  expect(inWords((await app.syncTo()).fault.message)).toContain('Cabin')
  await app.retype({ nickname: 'Home' })
  await app.syncTo()

  expect(app.remoteCalls()).toEqual(['K1AB', 'K2CD'])
})

it('pitfall 12: confirms a contact whose card names the mode another way', async () => {
  const app = await openEqsl()
  await app.add({ mode: 'SSB', submode: 'USB' })
  await app.add({ call: 'K2CD', mode: 'MFSK', submode: 'FT4' })
  const card = { QSO_DATE: '20260610', TIME_ON: '1100', BAND: '20m' }
  app.server.store({ ...card, CALL: 'K1AB', MODE: 'SSB' })
  app.server.store({ ...card, CALL: 'K2CD', MODE: 'FT4' })

  await app.syncFrom()

  expect((await app.contacts()).map(confirmationsOf)).toEqual([['eqsl'], ['eqsl']])
})

it('pitfall 13: holds a card that matches nothing for review, read from our side, and leaves a listener’s report', async () => {
  const app = await openEqsl()
  app.server.store(remoteContact({ RST_SENT: '339', QSLMSG: 'TNX' }))
  app.server.store(remoteContact({ CALL: 'NL1234', APP_EQSL_SWL: 'Y' }))

  await app.syncFrom()
  await app.syncTo()

  const [held, ...others] = await app.contacts()
  expect(held).toMatchObject({ heldReason: 'claim', rstRcvd: '339', rstSent: null })
  expect(held.extraAdif).toEqual({ EQSL_QSL_RCVD: 'Y', QSLMSG_RCVD: 'TNX' })
  expect([others, app.server.log.received]).toEqual([[], []])
  expect(inWords((await app.card()).notice)).toMatch(/^One listener’s report/)
})

it('acceptance check 7: Auto Sync skips an inbox downloaded two hours ago, and a manual download runs', async () => {
  const app = await openEqsl()
  await app.syncFrom()
  await app.station.sync.accounts.set(app.accountId, { autoSync: true })
  app.clock.advance(2 * HOUR)

  await app.station.sync.auto.setConditions({ foreground: true, online: true })
  expect(app.network.requests).toHaveLength(1)
  await app.syncFrom()

  expect(app.network.requests).toHaveLength(2)
})

it('asks only for cards received since the day before its last download', async () => {
  const app = await openEqsl()
  app.server.store(remoteContact())
  app.clock.advance(2 * DAY)
  await app.syncFrom()

  expect(await app.syncFrom()).toMatchObject({ total: 0 })
  expect(app.network.requests.at(-1).query.RcvdSince).toBe('202606111200')
})

it.each([
  ['http://www.eqsl.cc/downloadedfiles/x1.adi', 2],
  ['/downloadedfiles/x1.adi', 2],
  ['https://www.eqsl.cc.example.org/downloadedfiles/x1.adi', 1]
])('follows the link %s only over https, and only to eQSL', async (link, requests) => {
  const app = await openEqsl()
  app.server.hosts.push('www.eqsl.cc.example.org')
  app.server.store(remoteContact())
  app.replyTo(/InBox/, async answer => ({ body: (await answer()).body.replace('../downloadedfiles/x1.adi', link) }))

  expect(await app.syncFrom()).toMatchObject({ added: requests - 1 })
  expect(app.network.requests.map(({ url }) => url.origin)).toEqual(Array(requests).fill('https://www.eqsl.cc'))
})

it('refuses only the contacts whose date no account covers', async () => {
  const app = await openEqsl()
  await app.add()
  const old = await app.add({ call: 'K2CD', qsoDateTimeUtc: '1985-06-10T11:00:00Z' })
  await app.add({ call: 'K3EF' })

  expect(await app.syncTo()).toMatchObject({ sent: 2, refused: 1 })
  expect(await app.reasonOf(old)).toMatch(/covers its date/)
})

it('refuses no contact when that error really means a wrong password', async () => {
  const app = await openEqsl({ values: { password: 'wrong' } })
  await app.add()
  app.replyTo(/ImportADIF/, { body: 'Error: No match on eQSL_User/eQSL_Pswd for date 20260610 11:00<BR>' })

  expect(await app.syncTo()).toMatchObject({ refused: 0, fault: { type: 'credentials' } })
})

it('prints the Comment on the card only when asked, in ASCII', async () => {
  const app = await openEqsl()
  await app.add({ comment: 'Grüße' })
  await app.syncTo()
  await app.retype({ printsComment: true })
  await app.add({ call: 'K2CD', comment: 'Grüße' })
  await app.syncTo()

  expect(app.server.log.all().map(({ QSLMSG }) => QSLMSG)).toEqual([undefined, 'Grusse'])
})
