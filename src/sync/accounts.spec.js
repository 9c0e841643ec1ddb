import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { createFakeService } from '../mocks/fakeService'
import { sampleContacts } from '../mocks/sampleLog'
import { openSyncedApp } from '../mocks/syncedApp'
import { contact } from '../mocks/testStation'

const MARKED = { statusFields: { sent: 'QRZCOM_QSO_UPLOAD_STATUS', sentDate: 'QRZCOM_QSO_UPLOAD_DATE' } }

describe('an account', () => {
  it('keeps its secret in the secure store alone, and takes it away when it is removed', async () => {
    const app = await openSyncedApp()
    await app.add()
    await app.syncTo()
    const holders = () => readdirSync(app.folder, { withFileTypes: true })
      .filter(entry => entry.isFile() && readFileSync(join(app.folder, entry.name)).includes('hunter2')).map(({ name }) => name)
    expect(holders()).toEqual(['secrets.json'])

    await app.station.sync.accounts.remove(app.account.id)
    expect([holders(), await app.station.logbook.count()]).toEqual([[], 1])
  })

  it('makes no request while it is disabled, and keeps its state', async () => {
    const app = await openSyncedApp()
    await app.add()
    await app.syncTo()
    await app.station.sync.accounts.set(app.account.id, { enabled: false })
    await app.add({ call: 'W1AW' })

    await expect(app.syncTo()).rejects.toMatchObject({ key: 'sync.fault.disabled' })
    expect(await app.station.sync.all()).toEqual([])
    await app.station.sync.accounts.set(app.account.id, { enabled: true })
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
  })

  it.each([[true, 0], [false, 1]])('with a new key for the same logbook (%s) sends %i', async (sameLogbook, sent) => {
    const app = await openSyncedApp()
    await app.add()
    await app.syncTo()
    const { accounts } = app.station.sync

    expect([await accounts.changesIdentity(app.account.id, { token: ' hunter2 ' }), await accounts.changesIdentity(app.account.id, { token: 'new' })]).toEqual([false, true])
    await accounts.update(app.account.id, { values: { token: 'new' }, sameLogbook })
    expect(await app.syncTo()).toMatchObject({ sent })
  })

  it('gets the contacts of its own callsigns, and the rest wait until one serves them', async () => {
    const app = await openSyncedApp()
    await app.station.sync.accounts.update(app.account.id, { calls: ['N0CALL'] })
    await app.add()
    await app.add({ myCall: 'N0CALL/P' })
    expect(await app.station.sync.reasons(app.account.id, 'waiting')).toMatchObject([{ count: 1, message: { values: { call: 'N0CALL/P' } } }])

    const portable = await app.station.sync.accounts.create('fake', { token: 'other' }, { calls: ['N0CALL/P'] })
    expect([await app.counts(), await app.counts(portable.id)]).toMatchObject([{ due: 1, waiting: 0 }, { due: 1, waiting: 0 }])
  })

  it('gives a contact up to another account when its own callsign is mended', async () => {
    const app = await openSyncedApp()
    const portable = await app.station.sync.accounts.create('fake', { token: 'other' }, { calls: ['N0CALL/P'] })
    const { id } = await app.add()
    await app.syncTo()
    await app.station.logbook.edit(id, { myCall: 'N0CALL/P' })

    expect([await app.syncTo(), await app.station.sync.upload(portable.id)]).toMatchObject([{ removed: 1, sent: 0 }, { sent: 1 }])
  })
})

describe('forwarding', () => {
  it('sends a contact one way only', async () => {
    const farEnd = createFakeService({ kind: 'far' })
    const app = await openSyncedApp({ refreshesBeforeSync: true }, { others: [farEnd] })
    const far = await app.station.sync.accounts.create('far', { token: 'x' })
    app.remote.forwardsTo = ['far']
    farEnd.remote.downloads = [{ qso: contact({ call: 'W1FAR', extraAdif: {} }) }]
    await app.add()

    await app.station.sync.all()

    expect([app.remote.uploads.map(({ call }) => call), farEnd.remote.uploads]).toEqual([['K1AB'], []])
    expect(await app.card(far.id)).toMatchObject({ forwardedBy: ['fake'], counts: { forwarded: 1, due: 0 } })
  })

  it('leaves to the far end what the forwarder leaves out, until that is edited or sent after all', async () => {
    const app = await openSyncedApp(undefined, { others: [createFakeService({ kind: 'far' })] })
    const { sync, logbook } = app.station
    const far = await sync.accounts.create('far', { token: 'x' })
    await sync.accounts.update(app.account.id, { forwardsTo: ['far'] })
    await app.addAll(sampleContacts({ count: 300, until: Date.UTC(2026, 0, 1) }))

    await sync.answerBacklog(app.account.id, { choice: 'from', from: '2025-12-31' })
    expect(await app.card(far.id)).toMatchObject({ counts: { forwarded: 8, due: 292 }, questions: { backlog: 292 } })

    const [oldest] = await logbook.page({}, { oldestFirst: true, limit: 1 })
    await logbook.edit(oldest.id, { comment: 'Edited' })
    expect(await app.counts(far.id)).toMatchObject({ forwarded: 9, due: 291 })

    await sync.retry(app.account.id, { status: 'skipped' })
    expect(await app.counts(far.id)).toMatchObject({ forwarded: 300, due: 0 })
  })
})

describe('a backlog', () => {
  async function withBacklog () {
    const app = await openSyncedApp()
    await app.addAll(sampleContacts({ count: 201, until: Date.UTC(2026, 0, 1) }))
    await app.add()
    return app
  }

  it('of up to 200 goes unasked', async () => {
    const app = await openSyncedApp()
    await app.addAll(sampleContacts({ count: 200 }))
    expect(await app.syncTo()).toMatchObject({ sent: 200 })
  })

  it.each([
    [{ choice: 'all' }, { sent: 201 }, { sent: 202 }],
    [{ choice: 'alreadyThere' }, { sent: 0 }, { sent: 202 }],
    [{ choice: 'from', from: '2025-12-31' }, { sent: 8 }, { sent: 9, skipped: 193 }]
  ])('of more waits for the answer %j, while new contacts go', async (answer, result, counts) => {
    const app = await withBacklog()
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
    expect((await app.card()).questions.backlog).toBe(201)

    await app.station.sync.answerBacklog(app.account.id, answer)

    expect(await app.syncTo()).toMatchObject(result)
    expect(await app.counts()).toMatchObject({ ...counts, due: 0 })
  })

  it('is asked about after a bulk edit, for an account added later, and when waiting contacts are freed', async () => {
    const picky = createFakeService({ kind: 'picky', checker: ({ memory }) => () => memory.ready ? undefined : { key: 'notYet' } })
    const app = await openSyncedApp({}, { others: [picky] })
    await app.addAll(sampleContacts({ count: 201 }), 'operator')
    expect(await app.syncTo()).toMatchObject({ sent: 201 })

    const later = await app.station.sync.accounts.create('picky', { token: 'x' })
    await app.station.sync.accounts.remember(later.id, { ready: true })
    expect((await app.card(later.id)).questions.backlog).toBe(201)
    await app.station.logbook.editAll({}, { myGrid: 'FN42' })
    expect((await app.card()).questions.backlog).toBe(201)
  })
})

describe('upload marks', () => {
  const exported = async ({ station }) => (await station.sync.withStatusFields(await station.logbook.page({}))).map(({ extraAdif }) => extraAdif)

  it('seed the state, also of an account added after an edit', async () => {
    const app = await openSyncedApp(MARKED)
    await app.addAll(['K1A', 'K1B'].map(call => contact({ call, extraAdif: { QRZCOM_QSO_UPLOAD_STATUS: 'Y' } })))
    await app.station.logbook.editAll({ search: 'K1B' }, { myGrid: 'FN42' })
    const later = await app.station.sync.accounts.create('fake', { token: 'x' })

    expect([await app.counts(), await app.counts(later.id)]).toMatchObject([{ sent: 1, due: 1 }, { sent: 1, due: 1 }])
  })

  it('are exported as they came until the state changes, and never call an unsent edit sent', async () => {
    const app = await openSyncedApp(MARKED)
    const came = { QRZCOM_QSO_UPLOAD_STATUS: 'Y', QRZCOM_QSO_UPLOAD_DATE: '20200101' }
    await app.addAll([contact({ extraAdif: came })])
    expect(await exported(app)).toEqual([came])

    await app.station.logbook.editAll({}, { myGrid: 'FN42' })
    expect(await exported(app)).toEqual([{ ...came, QRZCOM_QSO_UPLOAD_STATUS: 'M' }])
    await app.syncTo()
    expect(await exported(app)).toEqual([{ ...came, QRZCOM_QSO_UPLOAD_DATE: '20260610' }])
  })
})
