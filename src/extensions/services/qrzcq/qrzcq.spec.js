import { inWords } from '../../../i18n'
import { openLiveApp } from '../../../mocks/services/liveApp'
import { MINUTE } from '../../../tools/time'

it('counts Test against the one request a minute, across a restart', async () => {
  const app = await openLiveApp('QRZCQ')
  await app.add()
  await app.test()
  const testedAt = app.clock.now()
  await app.restart()

  expect(await app.syncTo()).toMatchObject({ sent: 1 })
  expect(app.clock.now() - testedAt).toBeGreaterThan(MINUTE)
})

it('shows a refusal in QRZCQ’s words, without the key, and keeps the contact queued', async () => {
  const app = await openLiveApp('QRZCQ')
  await app.add()
  app.replyTo(/./, { json: { status: 'ERROR', message: `No premium account for ${app.server.values.key}` } })

  expect(inWords((await app.syncTo()).fault.message)).toBe('No premium account for •••')
  expect((await app.card()).counts.due).toBe(1)
})
