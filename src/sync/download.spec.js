import { outage } from '../extensions/serviceFault'
import { createFakeService } from '../mocks/fakeService'
import { sampleContacts } from '../mocks/sampleLog'
import { openSyncedApp } from '../mocks/syncedApp'
import { contact } from '../mocks/testStation'

const record = (fields, more) => ({ qso: contact({ extraAdif: {}, ...fields }), ...more })
const at = time => ({ qsoDateTimeUtc: `2026-06-10T${time}Z` })
const CONFIRMED = { extraAdif: { EQSL_QSL_RCVD: 'Y', EQSL_QSLRDATE: '20260611' } }
const log = app => app.station.logbook.page({}, { oldestFirst: true })

it('confirms a new contact by a claim that comes in the same download', async () => {
  const app = await openSyncedApp()
  app.remote.downloads = [record(), record(CONFIRMED, { claim: true })]

  await app.syncFrom()

  expect(await log(app)).toMatchObject([{ heldReason: null, ...CONFIRMED }])
})

it('gives a match its confirmation and nothing else, and never takes one away', async () => {
  const app = await openSyncedApp()
  await app.add({ name: 'Mine', mode: 'SSB', submode: 'USB' })
  app.remote.downloads = [record({ name: 'Theirs', mode: 'SSB', ...at('11:01:15'), ...CONFIRMED })]
  await app.syncFrom()
  app.remote.downloads = [record({ mode: 'PHONE', extraAdif: { EQSL_QSL_RCVD: 'N' } })]
  await app.syncFrom()

  expect(await log(app)).toMatchObject([{ name: 'Mine', ...at('11:00:15'), ...CONFIRMED }])
  expect(await app.syncTo()).toMatchObject({ sent: 0 })
})

it('inserts anything else as already sent, and changes nothing the second time', async () => {
  const app = await openSyncedApp()
  app.remote.downloads = [record({ myCall: null }), record(), record({ band: '40m' })]

  expect(await app.syncFrom()).toMatchObject({ total: 3, added: 3 })
  const first = await log(app)
  expect(await app.syncFrom()).toMatchObject({ total: 3, added: 0 })

  expect(await log(app)).toEqual(first)
  expect(first.map(({ myCall }) => myCall)).toEqual(['N0CALL', 'N0CALL', 'N0CALL'])
  expect(await app.card()).toMatchObject({ lastDownloadCount: 3, lastDownloadNew: 0, counts: { sent: 3, due: 0 } })
})

it('gives a contact to the nearest record, even one on a later page', async () => {
  const paged = {
    ...createFakeService(),
    connect: () => ({
      async download (since, { onPage }) {
        await onPage([record({ comment: 'twin', ...at('11:00:45') })])
        await onPage([record({ comment: 'ours' })])
        return {}
      }
    })
  }
  const app = await openSyncedApp(paged)
  await app.add({ comment: 'ours' })
  await app.syncFrom()
  expect(await log(app)).toMatchObject([{ comment: 'ours' }, { comment: 'twin', heldReason: null }])
})

it('clears no pending edit, and brings back neither an old version nor a deleted contact', async () => {
  const app = await openSyncedApp({ abilities: { remove: false } })
  const [edited, deleted] = [await app.add(), await app.add({ call: 'W1GONE' })]
  await app.syncTo()
  await app.station.logbook.edit(edited.id, { call: 'K1AC' })
  await app.station.logbook.trash({ ids: [deleted.id] })
  await app.station.logbook.emptyTrash()
  app.remote.downloads = [record(), record({ call: 'W1GONE' })]

  expect(await app.syncFrom()).toMatchObject({ added: 0 })
  expect(await app.syncTo()).toMatchObject({ sent: 1 })
})

it('moves the cursor only after a whole download', async () => {
  const app = await openSyncedApp()
  const cursors = []
  app.remote.before = (method, since) => { if (cursors.push(since) === 2) throw outage() }
  for (let run = 0; run < 3; run++) await app.syncFrom()
  expect(cursors).toEqual([undefined, 1, 1])
})

it('settles two services that hold the same log in one round, with no echo', async () => {
  const other = createFakeService({ kind: 'other' })
  const app = await openSyncedApp({}, { others: [other] })
  await app.station.sync.accounts.create('other', { token: 'x' })
  app.remote.downloads = other.remote.downloads = sampleContacts({ count: 700 }).map(qso => ({ qso }))

  await app.station.sync.all()

  expect(await app.station.logbook.count()).toBe(700)
  expect(await app.station.sync.overview()).toMatchObject([{ counts: { sent: 700, due: 0 } }, { counts: { sent: 700, due: 0 } }])
  expect([app.remote.uploads, other.remote.uploads]).toEqual([[], []])
})

it('offers again what the service accepted and then never listed', async () => {
  const app = await openSyncedApp()
  await app.add()
  await app.add({ call: 'W1LOST' })
  await app.syncTo()
  Object.assign(app.remote, { downloads: [record()], listsUploadsBefore: '2026-06-11T00:00:00Z' })
  await app.syncFrom()

  expect(await app.station.sync.contacts(app.account.id, { status: 'refused' })).toMatchObject([{ qso: { call: 'W1LOST' }, message: { key: 'sync.dropped' } }])
})

describe('review', () => {
  async function withHeld (held) {
    const app = await openSyncedApp()
    await app.add()
    app.remote.downloads = [held]
    expect(await app.syncFrom()).toMatchObject({ added: 1, held: 1 })
    return app
  }
  const card = record({ ...at('11:10:00'), ...CONFIRMED }, { claim: true })

  it('does not count the other station\'s card as our upload', async () => {
    const app = await openSyncedApp()
    await app.add()
    app.remote.downloads = [record(CONFIRMED, { claim: true })]
    await app.syncFrom()
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
  })

  it('uploads a held contact only once it is kept', async () => {
    const app = await withHeld(card)
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
    await app.station.sync.review.keep()
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
  })

  it.each([['a card', card, 1], ['our own record', { ...card, claim: false }, 0]])('merges %s into the near contact, and remembers', async (_, held, toSend) => {
    const app = await withHeld(held)
    expect(await app.station.sync.review.list()).toMatchObject([{ held: at('11:10:00'), near: at('11:00:15') }])

    expect(await app.station.sync.review.merge()).toBe(1)
    await app.syncFrom()

    expect(await log(app)).toMatchObject([{ ...at('11:00:15'), ...CONFIRMED }])
    expect(await app.syncTo()).toMatchObject({ sent: toSend, removed: 0 })
  })

  it('discards for good, and deletes nothing at the service', async () => {
    const app = await withHeld({ ...card, claim: false })
    await app.station.sync.review.discard()
    await app.syncTo()
    await app.syncFrom()
    expect([await app.station.logbook.count(), app.remote.removed]).toEqual([1, []])
  })
})

describe('a service that brings edits', () => {
  async function withSent (count) {
    const app = await openSyncedApp({ abilities: { bringsEdits: true, needsIds: true } })
    app.remote.outcomeOf = ({ call }) => ({ status: 'added', remoteId: call })
    for (let index = 0; index < count; index++) await app.add({ call: `K${index}A`, name: 'Ann', comment: 'ours' })
    await app.syncTo()
    return app
  }

  it('changes the fields that changed there, and does not send them back', async () => {
    const app = await withSent(1)
    app.remote.downloads = [record({ call: 'K0B', name: 'ANN' }, { remoteId: 'K0A' })]
    await app.syncFrom()
    expect(await log(app)).toMatchObject([{ call: 'K0B', name: 'Ann', comment: 'ours' }])
    expect(await app.syncTo()).toMatchObject({ sent: 0 })
  })

  it('gives way to an unsent edit', async () => {
    const app = await withSent(1)
    await app.station.logbook.editAll({}, { myGrid: 'FN42' })
    app.remote.downloads = [record({ call: 'K0A', name: 'Bea' }, { remoteId: 'K0A' })]
    await app.syncFrom()
    expect(await log(app)).toMatchObject([{ name: 'Ann', myGrid: 'FN42' }])
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
  })

  it('trashes a contact deleted there, and sends it again if it is restored', async () => {
    const app = await withSent(1)
    app.remote.downloads = [{ remoteId: 'K0A', deleted: true }]
    expect(await app.syncFrom()).toMatchObject({ deleted: 1 })
    expect(await app.syncTo()).toMatchObject({ removed: 0 })
    await app.station.logbook.untrash({})
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
  })

  it('asks before trashing more than 20', async () => {
    const app = await withSent(21)
    app.remote.downloads = app.remote.uploads.map(({ call }) => ({ remoteId: call, deleted: true }))
    await app.syncFrom()
    expect([await app.station.logbook.count(), (await app.card()).questions.remoteDeletes, (await app.syncTo()).sent]).toEqual([21, 21, 0])
    await app.station.sync.answerRemoteDeletes(app.account.id, true)
    expect(await app.station.logbook.count()).toBe(0)
  })
})
