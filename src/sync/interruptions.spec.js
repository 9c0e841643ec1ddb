// What the operator, the clock or the storage may do while a run is under way.

import { sampleContacts } from '../mocks/sampleLog'
import { openSyncedApp } from '../mocks/syncedApp'
import { adiOf, backupOf, importInto } from '../mocks/testFiles'
import { contact } from '../mocks/testStation'

/** Starts `run` and resolves once the service has its request, to a function that lets the reply through and awaits the run. */
async function held ({ remote }, run) {
  let running
  const reply = await new Promise(arrived => {
    remote.before = () => new Promise(resolve => arrived(resolve))
    running = run()
  })
  remote.before = undefined
  return async () => {
    // Whatever does not wait for the run gets ahead of its reply.
    await new Promise(resolve => setImmediate(resolve))
    reply()
    return running
  }
}

const recordsOf = qsos => qsos.map(qso => ({ qso: { extraAdif: {}, ...qso } }))

describe('erasing the log', () => {
  it('lets no late reply tie the next contact to the record of an erased one', async () => {
    const app = await openSyncedApp()
    await app.add()
    const finish = await held(app, app.syncTo)

    await Promise.all([app.station.files.eraseLog().then(() => app.add({ call: 'W1AW' })), finish()])
    await app.syncTo()

    expect(app.remote.uploads).toMatchObject([{ call: 'K1AB' }, { call: 'W1AW', sentAs: undefined }])
  })

  it('leaves no cursor behind from a download that was under way', async () => {
    const app = await openSyncedApp()
    const finish = await held(app, app.syncFrom)

    await Promise.all([app.station.files.eraseLog(), finish()])

    const { cursor, lastDownloadAt } = await app.card()
    expect([cursor, lastDownloadAt]).toEqual([undefined, undefined])
  })
})

it('stops an upload for a restore, and sends nothing twice afterwards', async () => {
  const app = await openSyncedApp({ batchSize: 1 })
  await app.addAll(sampleContacts({ count: 3 }))
  const backup = await backupOf(app, 'json')
  const finish = await held(app, app.syncTo)

  const [, stopped] = await Promise.all([importInto(app, backup), finish()])

  expect([stopped, await app.syncTo()]).toMatchObject([{ sent: 1, cancelled: true }, { sent: 2 }])
})

it('stops sending a callsign\'s contacts as soon as another account takes that callsign', async () => {
  const app = await openSyncedApp({ batchSize: 1 })
  await app.addAll(sampleContacts({ count: 3 }))
  const finish = await held(app, app.syncTo)

  await app.station.sync.accounts.create('fake', { token: 'other' }, { calls: ['N0CALL'] })

  expect(await finish()).toMatchObject({ sent: 1 })
})

it('keeps no link of an account that is removed while its backlog is being answered', async () => {
  const app = await openSyncedApp()
  const { sync } = app.station
  await app.addAll(sampleContacts({ count: 3000 }))
  await app.card()

  await Promise.all([sync.answerBacklog(app.account.id, { choice: 'all' }), sync.accounts.remove(app.account.id)])

  expect(await app.device.driver.execute('SELECT count(*) AS count FROM links', [])).toEqual([{ count: 0 }])
})

it('neither asks again nor sends the rest while a backlog answer is being written down', async () => {
  const app = await openSyncedApp()
  await app.addAll(sampleContacts({ count: 1100 }))
  await app.card()
  const seen = []
  jest.spyOn(app.clock, 'breathe').mockImplementationOnce(async () => { seen.push((await app.card()).questions.backlog) })
    .mockImplementationOnce(async () => { seen.push((await app.syncTo()).sent) })

  await app.station.sync.answerBacklog(app.account.id, { choice: 'alreadyThere' })

  expect([seen, (await app.counts()).sent]).toEqual([[0, 0], 1100])
})

it('asks again about many deletions when those that were agreed to were undone', async () => {
  const app = await openSyncedApp()
  const { sync, logbook } = app.station
  await app.addAll(sampleContacts({ count: 21 }))
  await app.syncTo()
  await logbook.trash({})
  await sync.answerDeletes(app.account.id, true)
  await logbook.untrash({})
  await app.syncTo()

  await logbook.trash({})

  expect([await app.syncTo(), await app.card()]).toMatchObject([{ removed: 0 }, { questions: { deletes: 21 } }])
})

it('sends nothing again, and revives nothing, for an account that is removed, added again and synced', async () => {
  const app = await openSyncedApp()
  const { sync, logbook } = app.station
  await importInto(app, adiOf([contact(), contact({ call: 'W1AW' })]))
  await app.syncTo()
  await logbook.trash({ search: 'W1AW' })
  app.remote.downloads = recordsOf([contact(), contact({ call: 'W1AW' })])

  await sync.accounts.remove(app.account.id)
  await sync.accounts.create('fake', { token: 'hunter2' })

  expect(await sync.all()).toMatchObject([{ downloaded: { total: 2, added: 0 }, uploaded: { sent: 0, removed: 0 } }])
  expect(await logbook.count()).toBe(1)
})

it('reports of a cancelled download only what it kept, and brings the rest next time', async () => {
  const app = await openSyncedApp()
  app.remote.downloads = recordsOf(sampleContacts({ count: 600 }))
  const breathe = jest.spyOn(app.clock, 'breathe').mockImplementation(async () => app.station.sync.cancel(app.account.id))

  expect([await app.syncFrom(), await app.station.logbook.count()]).toMatchObject([{ cancelled: true, added: 0 }, 0])

  breathe.mockRestore()
  expect(await app.syncFrom()).toMatchObject({ added: 600 })
})

it('does not ask again about remote deletions that were answered during a download', async () => {
  const app = await openSyncedApp({ abilities: { bringsEdits: true } })
  const records = sampleContacts({ count: 21 }).map((qso, index) => ({ qso, remoteId: `r${index}` }))
  app.remote.downloads = records
  await app.syncFrom()
  app.remote.downloads = records.map(({ remoteId }) => ({ remoteId, deleted: true }))
  await app.syncFrom()
  const finish = await held(app, app.syncFrom)

  await app.station.sync.answerRemoteDeletes(app.account.id, false)
  await finish()

  expect([(await app.card()).questions.remoteDeletes, await app.station.logbook.count()]).toEqual([0, 21])
})

it.each([
  ['it is switched off', ({ station, account }) => station.sync.accounts.set(account.id, { autoSync: false })],
  ['the app has left the foreground', ({ station }) => { station.sync.auto.setConditions({ online: true }) }]
])('starts no upload after Auto Sync\'s download once %s', async (_, interrupt) => {
  const app = await openSyncedApp()
  await app.add()
  await app.station.sync.accounts.set(app.account.id, { autoSync: true })
  const finish = await held(app, () => app.station.sync.auto.setConditions({ foreground: true, online: true }))

  await interrupt(app)
  await finish()

  expect(app.remote.calls).toEqual(['download'])
})
