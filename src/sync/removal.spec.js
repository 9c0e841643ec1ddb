import { outage } from '../extensions/serviceFault'
import { openSyncedApp } from '../mocks/syncedApp'
import { contact } from '../mocks/testStation'

async function withSent (data, ...contacts) {
  const app = await openSyncedApp(data)
  const ids = []
  for (const fields of contacts) ids.push((await app.add(fields)).id)
  await app.syncTo()
  return Object.assign(app, { ids, trash: (...ids) => app.station.logbook.trash({ ids }) })
}

it('sends a deletion once, even if the trash was emptied first', async () => {
  const app = await withSent({}, {})
  await app.trash(app.ids[0])
  await app.station.logbook.emptyTrash()

  expect(await app.syncTo()).toMatchObject({ removed: 1 })
  expect(await app.syncTo()).toMatchObject({ removed: 0 })
})

it('settles a deletion at once where the service cannot delete', async () => {
  const app = await withSent({ abilities: { remove: false } }, {})
  await app.trash(app.ids[0])
  expect(await app.counts()).toMatchObject({ deleting: 0, due: 0 })
})

it('sends nothing for a contact that left the trash before the sync, and sends it again after', async () => {
  const app = await withSent({}, {})
  await app.trash(app.ids[0])
  await app.counts()
  await app.station.logbook.untrash({})
  expect(await app.syncTo()).toMatchObject({ sent: 0, removed: 0 })

  await app.trash(app.ids[0])
  await app.syncTo()
  await app.station.logbook.untrash({})
  expect(await app.syncTo()).toMatchObject({ sent: 1 })
})

it('sends a restored contact again when the reply to its deletion was lost', async () => {
  const app = await withSent({}, {})
  await app.trash(app.ids[0])
  app.remote.before = () => { throw outage() }
  await app.syncTo()
  app.remote.before = undefined

  await app.station.logbook.untrash({})
  expect(await app.syncTo()).toMatchObject({ sent: 1 })
})

it('sends the survivor again in place of deleting a record that twins share', async () => {
  const app = await withSent({}, { comment: 'deleted' }, { comment: 'survivor', qsoDateTimeUtc: '2026-06-10T11:00:50Z' })
  await app.trash(app.ids[0])

  expect(await app.syncTo()).toMatchObject({ removed: 0, sent: 1 })
  expect(app.remote.uploads.at(-1).comment).toBe('survivor')
})

it('deletes only on exactly one match when it has no id', async () => {
  const found = { K1A: [1], K1B: [2, 3] }
  const removed = []
  const app = await withSent({
    kind: 'byId',
    type: 'live',
    abilities: { edit: 'update', remove: true, needsIds: true, lookUp: true, dropsDuplicates: true },
    connect: () => ({
      upload: async () => [{ status: 'duplicate' }],
      find: async ({ call }) => found[call].map(remoteId => ({ qso: contact({ call }), remoteId })),
      remove: async ([{ remoteId }]) => removed.push(remoteId) && [{ status: 'removed' }]
    })
  }, { call: 'K1A' }, { call: 'K1B' })

  await app.trash(...app.ids)
  await app.syncTo()

  expect(removed).toEqual(['1'])
  expect(await app.station.sync.statusOf(app.ids[1])).toMatchObject([{ message: { key: 'sync.note.notIdentified' } }])
})

it.each([[true, 21], [false, 0]])('asks before more than 20 deletions, and obeys %s', async (agreed, removed) => {
  const app = await withSent({}, ...Array.from({ length: 21 }, (_, index) => ({ call: `K${index}A` })))
  await app.trash(...app.ids)
  expect(await app.syncTo()).toMatchObject({ removed: 0 })
  expect((await app.card()).questions.deletes).toBe(21)

  await app.station.sync.answerDeletes(app.account.id, agreed)

  expect(await app.syncTo()).toMatchObject({ removed })
  expect(await app.counts()).toMatchObject({ deleting: 0 })
})
