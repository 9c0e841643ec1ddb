import { inWords } from '../../../i18n'
import { DXQSO_TOKENS, DXQSO_VENDOR_TOKEN } from '../../../mocks/services/dxqso'
import { openLiveApp, remoteContact } from '../../../mocks/services/liveApp'
import { HOUR } from '../../../tools/time'

async function autoRound (app) {
  await app.station.sync.accounts.set(app.accountId, { autoSync: true })
  await app.station.sync.auto.setConditions({ foreground: true, online: true })
}

it('acceptance check 6: a read-only key tests amber, and Auto Sync only downloads', async () => {
  const app = await openLiveApp('DxQSO', { values: { token: `Bearer ${DXQSO_TOKENS.readOnly}` } })
  app.server.store(remoteContact())
  await app.add()

  expect(await app.test()).toMatchObject({ access: 'readOnly', calls: ['N0CALL'] })
  await autoRound(app)

  expect(await app.contacts()).toHaveLength(2)
  expect(app.network.requests.filter(({ method }) => method !== 'GET')).toEqual([])
})

it('stays amber once DxQSO has called a token read-only, until the token changes', async () => {
  const app = await openLiveApp('DxQSO')
  await app.add()
  app.replyTo(/upload/, { status: 403, json: { error: 'READ_ONLY_KEY' } })
  await app.syncTo()

  expect(await app.test()).toMatchObject({ access: 'readOnly' })
  await app.retype({ token: 'another' })
  await app.retype({})
  expect(await app.test()).toMatchObject({ access: 'full' })
})

it('makes no request without a vendor token, and takes a pasted one', async () => {
  const app = await openLiveApp('DxQSO', { build: {} })

  expect(inWords((await app.test()).fault.message)).toMatch(/unavailable in this build/)
  expect(app.network.requests).toEqual([])
  await app.retype({ vendorToken: DXQSO_VENDOR_TOKEN })
  expect(await app.test()).toMatchObject({ access: 'full' })
})

it('learns before each sync where DxQSO forwards, so that QRZ is not sent the same contact', async () => {
  const app = await openLiveApp('DxQSO')
  await app.station.sync.accounts.create('qrz', { key: 'ABCD' })
  const qso = await app.add()
  app.server.station.is_qrz_upload = true

  await app.syncTo()

  expect(await app.station.sync.statusOf(qso.id)).toMatchObject([{ kind: 'dxqso', status: 'sent' }, { kind: 'qrz', status: 'forwarded' }])
})

it('leaves forwarding as the operator ticked it when DxQSO does not say', async () => {
  const app = await openLiveApp('DxQSO')
  await app.station.sync.accounts.update(app.accountId, { forwardsTo: ['lotw'] })
  delete app.server.station.is_lotw_upload

  await app.test()

  expect((await app.card()).forwardsTo).toEqual(['lotw'])
})

it('brings down edits and deletions made there, and only what changed', async () => {
  const app = await openLiveApp('DxQSO')
  for (const call of ['K1AA', 'K1BB', 'K1CC']) await app.add({ call })
  await app.syncTo()
  app.clock.advance(HOUR)
  await app.syncFrom()
  const [edited, deleted] = app.server.log.all()
  app.server.edit(edited, { COMMENT: 'from the web' })
  app.server.remove(deleted)

  expect(await app.syncFrom()).toMatchObject({ total: 1, updated: 1, deleted: 1 })
  expect(await app.contacts()).toMatchObject([{ call: 'K1AA', comment: 'from the web' }, { call: 'K1CC' }])
  expect(await app.syncTo()).toMatchObject({ sent: 0, removed: 0 })
})

it('does not bring back a deleted contact that DxQSO keeps because it is confirmed', async () => {
  const app = await openLiveApp('DxQSO')
  const qso = await app.add()
  await app.syncTo()
  app.server.edit(app.server.log.all()[0], { LOTW_QSL_RCVD: 'Y' })
  await app.trash(qso)

  await app.syncTo()
  expect(await app.reasonOf(qso)).toBe('DxQSO kept its copy: confirmed QSO')
  await app.syncFrom({ full: true })

  expect(await app.contacts()).toEqual([])
})

it.each([false, true])('reads every page, with a token on the last one: %s', async tokenOnLastPage => {
  const app = await openLiveApp('DxQSO', { pageSize: 2, tokenOnLastPage })
  for (const digit of '12345') app.server.store(remoteContact({ CALL: `G${digit}XYZ` }))

  expect(await app.syncFrom()).toEqual({ total: 5, added: 5, held: 0, updated: 0, deleted: 0 })
})
