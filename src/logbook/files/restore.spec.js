import { readFileSync } from 'node:fs'

import Papa from 'papaparse'

import { createFakeService } from '../../mocks/fakeService'
import { sampleContacts } from '../../mocks/sampleLog'
import { openSyncedApp } from '../../mocks/syncedApp'
import { adiOf, backupOf, exportOf, importInto, storedContacts } from '../../mocks/testFiles'
import { contact, openTestApp } from '../../mocks/testStation'
import { MINUTE } from '../../tools/time'
import { cacheCallsigns } from '../callsignCache'

import { BACKUP_TABLES } from './backupTables'

const rowsOf = ({ device }, table) => device.driver.execute(`SELECT * FROM ${table}`, [])

/** A log with something in every table that a backup holds. */
async function openBusyApp () {
  const app = await openSyncedApp(undefined, { settings: { theme: 'dark', fontScale: 1.5 } })
  const { logbook, sync, entry } = app.station
  await sync.accounts.set(app.account.id, { autoSync: true })
  await sync.accounts.remember(app.account.id, { certificates: [{ callsign: 'N0CALL', dxcc: 291 }] })
  await importInto(app, `<USERDEF1:5:N>VOLTS<EOH>${adiOf(['K1AB', 'K2CD', 'K3EF', 'K4GH'].map(call => contact({ call, notes: '=1+1\n"é"', stx: 0 })))}`)
  await logbook.editAll({ search: 'K4GH' }, { myGrid: 'FN54' })
  await app.syncTo()
  await app.syncFrom()
  await logbook.trash({ search: 'K2CD' }, 'review')
  await logbook.emptyTrash()
  await logbook.trash({ search: 'K3EF' }, 'review')
  await app.add({ call: 'K5IJ', heldReason: 'claim' })
  await entry.keepDrafts([{ call: 'K6' }])
  await cacheCallsigns(app.device.driver.execute, sampleContacts({ count: 300 }).map(({ call, name }) => ({ call, name, answer: 'full', fetchedAt: '2026' })))
  return app
}

async function openNewPhone () {
  const service = createFakeService()
  return Object.assign(await openTestApp({ services: [service], settings: { myCall: '', welcomed: false } }), { remote: service.remote })
}

it('accounts for every table of the database', async () => {
  const app = await openTestApp()
  const derived = ['call_grids', 'feed_results', 'month_tallies', 'path_tallies', 'tally_marks', 'qso_tallies', 'revision_counter', 'link_counts', 'remote_ids', 'former_keys', 'worked_countries', 'sqlite_sequence']
  const backedUp = ['qsos', 'accounts', 'links', ...Object.values(BACKUP_TABLES).map(({ name }) => name)]
  const tables = (await rowsOf(app, 'sqlite_schema')).filter(({ type }) => type === 'table').map(({ name }) => name)

  expect(tables.sort()).toEqual([...derived, ...backedUp].sort())
})

describe.each(['json', 'csv'])('a %s backup', format => {
  it('restores every stored field on a new phone', async () => {
    const [old, fresh] = [await openBusyApp(), await openNewPhone()]
    const report = await importInto(fresh, await backupOf(old, format))

    expect(report).toMatchObject({ added: 3, inTrash: 1 })
    expect(await storedContacts(fresh)).toEqual(await storedContacts(old))
    for (const { name } of Object.values(BACKUP_TABLES)) {
      expect(await rowsOf(old, name)).not.toEqual([])
      expect(await rowsOf(fresh, name)).toEqual(await rowsOf(old, name))
    }
    expect(fresh.settings.get()).toEqual(old.settings.get())
    const { id, cursor, memory, lastUploadAt, counts } = await old.card()
    expect(await fresh.station.sync.overview()).toMatchObject([{ id, cursor, memory, lastUploadAt, counts }])
  })

  it('holds no secret, lists the credentials to enter, turns Auto Sync off and sends nothing again', async () => {
    const [old, fresh] = [await openBusyApp(), await openNewPhone()]
    await old.device.secrets.set('qrz-lookup', JSON.stringify({ username: 'N0CALL', password: 'hunter2' }))
    const backup = await backupOf(old, format)

    expect(backup).not.toContain('hunter2')
    expect(await importInto(fresh, backup)).toMatchObject({ credentialsNeeded: [{ name: 'Stand-in' }], lookupNeeded: true })
    expect(await fresh.station.sync.overview()).toMatchObject([{ fault: { type: 'credentials' } }])
    const { autoSync, fault } = await fresh.station.sync.accounts.update(old.account.id, { values: { token: 'hunter2' } })
    expect([autoSync, fault]).toEqual([false, undefined])
    expect(await fresh.station.sync.upload(old.account.id)).toMatchObject({ sent: 0 })
    expect(fresh.remote.calls).toEqual([])
  })

  it('of format 1 opens whole in this release', async () => {
    const app = await openNewPhone()
    const { logbook, sync, lookup, files } = app.station

    expect(await importInto(app, readFileSync(`src/mocks/files/backup-format-1.${format}`))).toMatchObject({ added: 3, inTrash: 1 })
    expect(await logbook.page({}, { oldestFirst: true })).toMatchObject([
      { ...contact(), name: 'José 📻', comment: '=1+1', notes: 'two\n"lines"', stx: 7, extraAdif: { VOLTS: '12.7', LOTW_QSL_RCVD: 'Y' } },
      { call: 'K4GH', myGrid: 'FN54' },
      { call: 'K5IJ', heldReason: 'claim' }
    ])
    expect((await storedContacts(app)).filter(({ purgedAt }) => purgedAt)).toMatchObject([{ call: 'K2CD' }])
    expect(await sync.overview()).toMatchObject([{ cursor: 2, memory: { certificates: [{ dxcc: 291 }] }, counts: { sent: 1, due: 1 } }])
    expect([app.settings.get(), await lookup.cacheSize(), await files.pastImports()]).toMatchObject([{ theme: 'dark' }, { callsigns: 1 }, [{ added: 4 }]])
    expect(await exportOf(app)).toContain('<USERDEF1:5:N>VOLTS')
  })

  it('changes nothing when it is restored where it was made', async () => {
    const app = await openBusyApp()
    const before = await rowsOf(app, 'qsos')

    expect(await importInto(app, await backupOf(app, format))).toMatchObject({ added: 0, updated: 0, present: 3, credentialsNeeded: [] })
    expect(await rowsOf(app, 'qsos')).toEqual(before)
  })

  it('is refused wherever it is cut off, and changes nothing', async () => {
    const [old, fresh] = [await openBusyApp(), await openNewPhone()]
    const backup = (await backupOf(old, format)).trimEnd()
    const lineEnds = Array.from(backup.matchAll(/\n/g), ({ index }) => index + 1)
    const cuts = [...lineEnds.slice(0, 16), ...lineEnds.slice(-3), 600, backup.length >> 1, backup.length - 1]

    for (const length of cuts) await expect(importInto(fresh, backup.slice(0, length))).rejects.toMatchObject({ key: 'files.refused.damagedBackup' })
    expect([await rowsOf(fresh, 'qsos'), await rowsOf(fresh, 'accounts'), fresh.settings.get().myCall]).toEqual([[], [], ''])
  })

  it('is refused if a newer release made it', async () => {
    const app = await openTestApp()
    const newer = (await backupOf(app, format)).replace(/(version"+:)1/, '$12')

    await expect(importInto(app, newer)).rejects.toMatchObject({ key: 'files.refused.newerBackup' })
  })

  it('is read in pieces, whichever character a piece ends on', async () => {
    const [old, fresh] = [await openSyncedApp(), await openNewPhone()]
    await old.addAll(sampleContacts({ count: 900 }).map(qso => ({ ...qso, notes: '健太\r\n\uFEFF📻\n'.repeat(20) })))
    const bytes = Buffer.from(await backupOf(old, format))
    const read = jest.fn(async (offset, length) => bytes.subarray(offset, offset + length))
    await fresh.station.files.importFile({ name: 'backup', size: bytes.length, read })

    expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(bytes.length / 2)
    expect(await storedContacts(fresh)).toEqual(await storedContacts(old))
  })
})

it('restores the bridge\'s port, and leaves switching it on to the operator', async () => {
  const [old, fresh] = [await openTestApp({ settings: { n1mmOn: true, n1mmPort: 12061 } }), await openNewPhone()]
  await importInto(fresh, await backupOf(old, 'json'))

  expect(fresh.settings.get()).toMatchObject({ n1mmOn: false, n1mmPort: 12061 })
})

it.each([['ends', 601], ['is cancelled', 1]])('keeps a contact that is saved during a restore that %s', async (ending, count) => {
  const [old, fresh] = [await openSyncedApp(), await openNewPhone()]
  await old.addAll(sampleContacts({ count: 600 }))
  const controller = new AbortController()
  let saving
  function onProgress () {
    saving ??= fresh.station.logbook.add(contact())
    if (ending === 'is cancelled') controller.abort()
  }

  await Promise.allSettled([importInto(fresh, await backupOf(old, 'json'), { signal: controller.signal, onProgress })])

  expect([await saving, await fresh.station.logbook.count()]).toMatchObject([{ call: 'K1AB' }, count])
})

it('leaves no looked-up callsign or photo when the log is erased', async () => {
  const app = await openBusyApp()
  await app.device.photos.write('k1ab.jpg', 'AAAA')
  await app.station.files.eraseLog()

  expect(await app.station.lookup.cacheSize()).toEqual({ callsigns: 0, photoBytes: 0 })
})

it('makes a CSV backup of one row a contact', async () => {
  const app = await openSyncedApp()
  await app.addAll(['K1AB', 'K2CD'].map(call => contact({ call, comment: '@home' })))
  const { data } = Papa.parse(await backupOf(app, 'csv'), { header: true, skipEmptyLines: true })

  expect(data).toMatchObject([{ call: 'K1AB', comment: '\'@home', rstSent: '-10' }, { call: 'K2CD' }])
})

it('makes a JSON backup that is plain JSON, and restores it after an editor has laid it out afresh', async () => {
  const [old, fresh] = [await openBusyApp(), await openNewPhone()]
  await importInto(fresh, JSON.stringify(JSON.parse(await backupOf(old, 'json')), null, 2))

  expect(await storedContacts(fresh)).toEqual(await storedContacts(old))
})

describe('restoring into a log that has contacts', () => {
  async function twoPhones (...qsos) {
    const one = await openTestApp()
    const other = await openTestApp({ clock: one.clock })
    const ids = []
    for (const qso of qsos) ids.push((await one.station.logbook.add(contact(qso))).id)
    await importInto(other, await backupOf(one, 'json'))
    const later = change => {
      one.clock.advance(MINUTE)
      return change()
    }
    return { one, other, ids, later, merge: async () => importInto(other, await backupOf(one, 'json')) }
  }

  it('lets the newer edit win, either way, and loses no confirmation', async () => {
    const { one, other, ids: [first, second], later, merge } = await twoPhones({ call: 'K1AB', name: 'Al' }, { call: 'K2CD' })
    await later(() => other.station.logbook.edit(first, { comment: 'older', extraAdif: { QSL_RCVD: 'Y' } }))
    await later(() => one.station.logbook.edit(first, { comment: 'newer', name: null }))
    await later(() => one.station.logbook.edit(second, { comment: 'older' }))
    await later(() => other.station.logbook.edit(second, { comment: 'newer' }))

    expect(await merge()).toMatchObject({ added: 0, updated: 1, present: 1 })
    expect(await other.station.logbook.get(first)).toMatchObject({ comment: 'newer', name: null, extraAdif: { QSL_RCVD: 'Y' } })
    expect(await other.station.logbook.get(second)).toMatchObject({ comment: 'newer' })
  })

  it('keeps the settings of a phone that is in use, and fills their blanks', async () => {
    const { one, other, merge } = await twoPhones({})
    one.settings.merge({ theme: 'dark', rigName: 'IC-705' })
    await merge()

    expect(other.settings.get()).toMatchObject({ theme: 'system', rigName: 'IC-705' })
  })

  it('puts in the trash, whole, a contact that was purged on either side', async () => {
    const { one, other, ids, later, merge } = await twoPhones({ call: 'K1AB', name: 'Al' }, { call: 'K2CD', name: 'Bo' })
    for (const [index, { station }] of [one, other].entries()) await later(() => station.logbook.trash({ ids: [ids[index]] }).then(station.logbook.emptyTrash))

    expect(await merge()).toMatchObject({ deletedSince: 1, updated: 1 })
    expect(await other.station.logbook.page({ inTrash: true })).toMatchObject([{ name: 'Bo' }, { name: 'Al' }])
  })

  it('matches by key a contact that came again by another way, and gives it back its Notes', async () => {
    const [old, fresh] = [await openTestApp(), await openTestApp()]
    await old.station.logbook.add(contact({ notes: 'private' }))
    fresh.clock.advance(MINUTE)
    await fresh.station.logbook.add(contact({ qsoDateTimeUtc: '2026-06-10T11:00:00Z', qth: 'Hartford', extraAdif: { LOTW_QSL_RCVD: 'Y' } }), 'download')
    const backup = await backupOf(old, 'json')

    expect(await importInto(fresh, backup)).toMatchObject({ added: 0, updated: 1 })
    expect(await importInto(fresh, backup)).toMatchObject({ added: 0, updated: 0, present: 1 })
    expect(await fresh.station.logbook.page({})).toMatchObject([{ notes: 'private', qth: 'Hartford', extraAdif: { LOTW_QSL_RCVD: 'Y' } }])
  })

  it('does not take a new contact for its twin', async () => {
    const { one, other, merge } = await twoPhones({ gridsquare: 'FN32' })
    await one.station.logbook.add(contact({ gridsquare: 'FN33' }))

    expect(await merge()).toMatchObject({ added: 1, present: 1 })
    expect(await storedContacts(other)).toEqual(await storedContacts(one))
  })
})
