import { sampleContacts } from '../../mocks/sampleLog'
import { openSyncedApp } from '../../mocks/syncedApp'
import { adiOf, exportOf, importInto, storedContacts } from '../../mocks/testFiles'
import { contact, openTestApp } from '../../mocks/testStation'
import { readAdi } from '../../tools/adif/readAdi'
import { MINUTE } from '../../tools/time'

const K1AB = contact({ comment: 'from the file' })
const DL2CD = contact({ call: 'DL2CD' })
const callsIn = async ({ station }, selection = {}) => (await station.logbook.page(selection)).map(({ call }) => call).sort()

describe('the report', () => {
  it('counts what was added, what was there, and each reason for skipping', async () => {
    const app = await openTestApp()
    await app.station.logbook.add(contact({ qsoDateTimeUtc: '2026-06-10T11:01:15Z' }))
    const broken = '<QSO_DATE:8>20240101<EOR><CALL:4>G4EF<QSO_DATE:8>20240231<EOR><CALL:4>F5GH<QSO_DATE:8>20240101<NAME:9>Je'

    expect(await importInto(app, adiOf([K1AB, DL2CD]) + broken)).toMatchObject({
      added: 2,
      present: 1,
      withoutTime: 1,
      isCutShort: true,
      skipped: {
        'files.skipped.noCall': { count: 1, listed: [{ number: 3 }] },
        'files.skipped.badDate': { count: 1, listed: [{ number: 4, call: 'G4EF', date: '20240231' }] }
      }
    })
  })

  it('says when contacts took My station’s call, and a later change of that call does not add them again', async () => {
    const app = await openTestApp()
    const file = adiOf([contact({ myCall: null }), contact({ call: 'DL2CD', myCall: 'W1AW' })])

    expect(await importInto(app, file)).toMatchObject({ withoutMyCall: 1, myCall: 'N0CALL' })
    expect((await app.station.logbook.page({})).map(({ myCall }) => myCall)).toEqual(['W1AW', 'N0CALL'])
    app.settings.merge({ myCall: 'N0NEW' })
    expect(await importInto(app, file)).toMatchObject({ added: 0, present: 2 })
  })
})

describe('matching', () => {
  it('keeps twins of one file apart, and adds only the one that the log lacks', async () => {
    const app = await openTestApp()

    expect(await importInto(app, adiOf([K1AB, K1AB]))).toMatchObject({ added: 2 })
    expect(await importInto(app, adiOf([K1AB, K1AB, K1AB]))).toMatchObject({ added: 1, present: 2 })
  })

  it('gives a contact to its exact record, though a near one comes long before it in the file', async () => {
    const app = await openTestApp()
    await app.station.logbook.add(K1AB)
    const near = contact({ qsoDateTimeUtc: '2026-06-10T11:00:45Z', comment: 'near' })
    await importInto(app, adiOf([near, ...sampleContacts({ count: 450 }), K1AB]))

    expect((await app.station.logbook.page({ search: 'K1AB', from: '2026-06-10', to: '2026-06-10' })).map(({ comment }) => comment)).toEqual(['near', 'from the file'])
  })

  it('takes a confirmation from the file, and leaves an edit alone, also one of the key', async () => {
    const app = await openTestApp()
    await importInto(app, adiOf([K1AB]))
    const [{ id }] = await storedContacts(app)
    await app.station.logbook.edit(id, { call: 'K1AC', comment: 'mended' })

    expect(await importInto(app, adiOf([{ ...K1AB, extraAdif: { LOTW_QSL_RCVD: 'Y', TX_PWR: '5' } }]))).toMatchObject({ added: 0, confirmed: 1 })
    expect(await storedContacts(app)).toMatchObject([{ call: 'K1AC', comment: 'mended', extraAdif: '{"LOTW_QSL_RCVD":"Y"}' }])
  })

  it.each(['trashed', 'purged'])('brings back a %s contact with its links', async fate => {
    const app = await openSyncedApp({ abilities: { remove: false } })
    const { id } = await app.add(K1AB)
    await app.syncTo()
    await app.station.logbook.trash({ ids: [id] })
    if (fate === 'purged') await app.station.logbook.emptyTrash()

    expect(await importInto(app, adiOf([K1AB]))).toMatchObject({ added: 0, revived: 1 })
    expect(await app.station.logbook.page({})).toMatchObject([{ id, comment: 'from the file', purgedAt: null }])
    expect(await app.syncTo()).toMatchObject({ sent: 0 })
  })
})

describe('all or nothing', () => {
  const file = adiOf(sampleContacts({ count: 700 }))

  it('leaves nothing of a cancelled import, and keeps a contact that was saved meanwhile', async () => {
    const app = await openTestApp()
    const controller = new AbortController()
    let saving
    const onProgress = ({ count }) => {
      saving ??= app.station.logbook.add(K1AB)
      if (count >= 400) controller.abort()
    }

    await expect(importInto(app, file, { signal: controller.signal, onProgress })).rejects.toMatchObject({ key: 'common.cancelled' })
    await saving
    expect(await callsIn(app)).toEqual(['K1AB'])
    expect(await app.station.files.pastImports()).toEqual([])
  })

  it('leaves the log as it was when the disk fills', async () => {
    const app = await openTestApp()
    await app.station.logbook.add(K1AB)
    const [{ page_count: pages }] = await app.device.driver.execute('PRAGMA page_count', [])
    await app.device.driver.execute(`PRAGMA max_page_count = ${pages + 50}`, [])

    await expect(importInto(app, file)).rejects.toMatchObject({ key: 'files.diskFull' })
    expect(await callsIn(app)).toEqual(['K1AB'])
  })
})

describe('refusals', () => {
  it.each([
    ['', 'empty'],
    ['Dear diary,\nno radio today.', 'notALog'],
    ['<html><body><a href="http://example.org:80">log</a></body></html>', 'notALog'],
    ['{"contacts":[]}', 'notALog'],
    [`PK\x03\x04${'\0'.repeat(26)}[Content_Types].xml`, 'workbook'],
    ['<?xml version="1.0"?><ADX><RECORDS><RECORD><CALL>K1AB</CALL></RECORD></RECORDS></ADX>', 'adx'],
    ['START-OF-LOG: 3.0\nQSO: 14000 CW', 'cabrillo']
  ])('names the cause for %j', async (contents, cause) => {
    await expect(importInto(await openTestApp(), contents)).rejects.toMatchObject({ key: `files.refused.${cause}` })
  })

  it('refuses a log of over 100 MB from its first bytes', async () => {
    const { station } = await openTestApp()
    const read = jest.fn(async () => Buffer.from(adiOf([K1AB])))

    await expect(station.files.importFile({ name: 'huge.adi', size: 100_000_001, read })).rejects.toMatchObject({ key: 'files.refused.tooLarge' })
    expect(read).toHaveBeenCalledTimes(1)
  })

  it('is not misled by a tag in a spreadsheet, nor by column names in an ADI header', async () => {
    const app = await openTestApp()

    expect(await importInto(app, 'Call,Date,Comment\nK1AB,2024-01-02,<CALL:4>TEST <EOR>')).toMatchObject({ kind: 'csv', added: 1 })
    expect(await importInto(app, `Fields,Call,Date\n${adiOf([DL2CD])}`)).toMatchObject({ kind: 'adi', added: 1 })
  })
})

describe('undoing an import', () => {
  it('removes what it added and no more, and a download can bring the same contacts', async () => {
    const app = await openSyncedApp()
    await app.add(K1AB)
    const { id } = await importInto(app, adiOf([K1AB, DL2CD]))
    await app.counts()

    expect(await app.station.files.undoImport(id)).toEqual({ removed: 1, kept: 0 })
    expect(await callsIn(app)).toEqual(['K1AB'])
    expect(await app.counts()).toMatchObject({ due: 1 })
    app.remote.downloads = [{ qso: { ...DL2CD, extraAdif: {} } }]
    await app.syncFrom()
    expect(await callsIn(app)).toEqual(['DL2CD', 'K1AB'])
  })

  it.each([[false, ['K1AB']], [true, []]])('with trashAll %s, neither deletes remotely nor sends again what was sent', async (trashAll, left) => {
    const app = await openSyncedApp()
    const { id } = await importInto(app, adiOf([K1AB]))
    await app.syncTo()

    expect(await app.station.files.standingOfImport(id)).toEqual({ untouched: 0, withHistory: 1 })
    await app.station.files.undoImport(id, { trashAll })
    await app.syncTo()
    expect(await callsIn(app)).toEqual(left)
    await importInto(app, adiOf([K1AB]))
    await app.syncTo()

    expect(await callsIn(app)).toEqual(['K1AB'])
    expect(app.remote.calls).toEqual(['upload'])
  })

  it('keeps an edited contact, and returns a revived one to the trash', async () => {
    const app = await openTestApp()
    const { logbook, files } = app.station
    await logbook.trash({ ids: [(await logbook.add(DL2CD)).id] })
    const { id } = await importInto(app, adiOf([K1AB, DL2CD]))
    app.clock.advance(MINUTE)
    await logbook.editAll({ search: 'K1AB' }, { myGrid: 'FN54' })

    expect(await files.undoImport(id)).toEqual({ removed: 1, kept: 1 })
    expect([await callsIn(app), await callsIn(app, { inTrash: true })]).toEqual([['K1AB'], ['DL2CD']])
    expect(await files.pastImports()).toMatchObject([{ id, undoneAt: '2026-06-10T12:01:00.000Z' }])
  })
})

describe('exporting', () => {
  it.each(['adif', 'csv'])('keeps a held contact held through %s', async format => {
    const [first, second] = [await openTestApp(), await openTestApp()]
    await first.station.logbook.add(contact({ heldReason: 'claim' }))

    expect(await importInto(second, await exportOf(first, format))).toMatchObject({ held: 1 })
    expect(await storedContacts(second)).toMatchObject([{ heldReason: 'claim', extraAdif: '{}' }])
  })

  it('writes the chosen contacts, with Notes, upload marks and the declarations of user fields', async () => {
    const app = await openSyncedApp({ statusFields: { sent: 'HRDLOG_QSO_UPLOAD_STATUS' } })
    await importInto(app, `<USERDEF1:12:N>VOLTS,{0:30}<EOH>${adiOf([{ ...K1AB, notes: 'private', extraAdif: { VOLTS: '12' } }, DL2CD])}`)
    await app.syncTo()

    expect(readAdi(await exportOf(app, 'adif', { search: 'K1AB' }))).toMatchObject({
      userFields: [{ declaration: 'VOLTS,{0:30}', type: 'N' }],
      records: [{ CALL: 'K1AB', NOTES: 'private', VOLTS: '12', HRDLOG_QSO_UPLOAD_STATUS: 'Y' }]
    })
  })
})

it('erases the log and nothing remote, after which a download fills it again', async () => {
  const app = await openSyncedApp()
  await importInto(app, adiOf([K1AB, DL2CD]))
  await app.syncTo()
  await app.station.logbook.trash({ search: 'K1AB' })

  await app.station.files.eraseLog()
  await app.syncTo()
  expect([await storedContacts(app), await app.station.files.pastImports(), app.remote.removed]).toEqual([[], [], []])

  app.remote.downloads = [{ qso: { ...K1AB, extraAdif: {} } }]
  await app.syncFrom()
  expect(await callsIn(app)).toEqual(['K1AB'])
})
