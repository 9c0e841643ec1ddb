import { contactDelete, contactEdit, contactInfo } from '../../mocks/field/n1mm'
import { openTestBridge } from '../../mocks/field/testBridge'
import { openSyncedApp } from '../../mocks/syncedApp'

async function withSentContact () {
  const app = await openTestBridge(openSyncedApp)
  await app.send(contactInfo())
  await app.syncTo()
  return app
}

it.each([
  ['a sync', app => app.syncTo()],
  ['a restart and a sync', async app => {
    await app.restart()
    await app.listen()
    await app.letDeletesPass()
    await app.syncTo()
  }]
])('sends an edit, and no deletion, with %s between its two packets', async (_, interruption) => {
  const app = await withSentContact()
  const [deletion, replacement] = contactEdit({ call: 'K1ABC' })

  await app.send(deletion)
  await interruption(app)
  await app.send(replacement)
  await app.letDeletesPass()
  await app.syncTo()

  expect(app.remote.removed).toEqual([])
  expect(app.remote.uploads).toMatchObject([{ call: 'K1AB' }, { call: 'K1ABC', id: app.remote.uploads[0].id }])
})

it('sends a real deletion on', async () => {
  const app = await withSentContact()

  await app.send(contactDelete())
  await app.letDeletesPass()
  await app.syncTo()

  expect(app.remote.removed).toHaveLength(1)
})
