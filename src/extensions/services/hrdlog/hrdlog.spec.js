import { i18n, inWords } from '../../../i18n'
import { openLiveApp } from '../../../mocks/services/liveApp'

const WRONG_AND_HIDDEN = { hidesBadCodes: true, values: { uploadCode: 'wrong' } }

it('pitfall 18: asks for the upload code, and says that it is not the password', async () => {
  const app = await openLiveApp('HRDLog', { values: { uploadCode: 'website-password' } })

  expect(i18n.t('services.hrdlog.fields.uploadCode.label')).toBe('Upload code')
  expect(inWords((await app.test()).fault.message)).toMatch(/not your website password/)
})

it('neither passes Test nor counts a contact as sent when a wrong code is answered like a duplicate', async () => {
  const app = await openLiveApp('HRDLog', WRONG_AND_HIDDEN)
  await app.add()

  expect(await app.test()).toMatchObject({ access: 'unknown' })
  expect(await app.syncTo()).toMatchObject({ sent: 0, waiting: 1 })
})

it('does not try a whole old log with such a code', async () => {
  const app = await openLiveApp('HRDLog', WRONG_AND_HIDDEN)
  for (let index = 0; index < 30; index++) await app.add({ call: `K${index}A`, qsoDateTimeUtc: '2020-01-01T00:00:00Z' })

  expect(await app.syncTo()).toMatchObject({ waiting: 30 })
  expect(app.network.requests).toHaveLength(10)
})

it('believes a duplicate once the code has stored a contact, and doubts again when the code changes', async () => {
  const app = await openLiveApp('HRDLog', { hidesBadCodes: true })
  app.server.log.add({ CALL: 'K1AB', QSO_DATE: '20260610', TIME_ON: '110015' })
  await app.add()
  await app.add({ call: 'K2CD' })

  expect(await app.syncTo()).toMatchObject({ sent: 1, waiting: 1 })
  await app.restart()
  expect(await app.syncTo()).toMatchObject({ duplicates: 1 })
  await app.retype({ uploadCode: 'wrong' })
  await app.add({ call: 'K3EF' })

  expect(await app.syncTo()).toMatchObject({ sent: 0, waiting: 1 })
})
