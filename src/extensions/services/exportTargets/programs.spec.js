import { inWords } from '../../../i18n'
import { openExportedApp } from '../../../mocks/exportedApp'
import { MINUTE, utcText } from '../../../tools/time'

const PLACE = { myPotaRef: 'US-0001,US-0002', mySotaRef: 'W1/HA-001', myWwffRef: 'KFF-0001' }
const PRIVATE = { name: 'José', comment: 'Nice sig', notes: 'private', extraAdif: { NOTES_INTL: 'private' } }
const namesOf = files => files.map(({ name }) => name)

/** A contact every five minutes, each with another station. */
async function activate (app, start, count, fields) {
  const qsos = []
  for (let index = 0; index < count; index++) {
    qsos.push(await app.add({ call: `K${index}AB`, qsoDateTimeUtc: utcText(Date.parse(start) + index * 5 * MINUTE), ...fields }))
  }
  return qsos
}

async function warningsOf (app, kind) {
  const { files } = await app.plan(kind)
  return files.flatMap(({ warnings }) => warnings.map(({ message, examples }) => [inWords(message), examples.map(({ call }) => call)]))
}

describe('a two-park activation across 00:00 UTC, on a summit and in a WWFF area', () => {
  let app, qsos
  beforeEach(async () => {
    app = await openExportedApp()
    qsos = await activate(app, '2026-06-08T23:50:00Z', 4, { ...PLACE, ...PRIVATE, myCall: 'N0CALL/P' })
    await app.station.logbook.edit(qsos[1].id, { potaRef: 'US-1001,US-1002,US-1003@US-MI', sotaRef: 'W2/GC-001', wwffRef: 'KFF-0009' })
  })

  it('gives POTA a file for each park, with the three-park contact three times', async () => {
    const files = await app.exportTo('pota')

    expect(namesOf(files)).toEqual(['N0CALL-P@US-0001-20260608.adi', 'N0CALL-P@US-0002-20260608.adi'])
    files.forEach(({ records }, index) => {
      expect(records.map(({ call, sig_info: park }) => [call, park])).toEqual([
        ['K0AB', undefined],
        ['K1AB', 'US-1001'],
        ['K1AB', 'US-1002'],
        ['K1AB', 'US-1003'],
        ['K2AB', undefined],
        ['K3AB', undefined]
      ])
      expect(records[1]).toEqual({
        station_callsign: 'N0CALL/P',
        call: 'K1AB',
        qso_date: '20260608',
        time_on: '235500',
        band: '20m',
        freq: '14.074',
        mode: 'FT8',
        rst_sent: '-10',
        rst_rcvd: '-12',
        my_sig: 'POTA',
        my_sig_info: `US-000${index + 1}`,
        my_pota_ref: `US-000${index + 1}`,
        sig: 'POTA',
        sig_info: 'US-1001',
        pota_ref: 'US-1001'
      })
    })
  })

  it('gives SOTA one file', async () => {
    const files = await app.exportTo('sota')

    expect(namesOf(files)).toEqual(['N0CALL-P@W1-HA-001-20260608.adi'])
    expect(files[0].records.map(record => [record.qso_date, record.my_sota_ref, record.sota_ref, record.my_gridsquare])).toEqual([
      ['20260608', 'W1/HA-001', undefined, 'FN31pr'],
      ['20260608', 'W1/HA-001', 'W2/GC-001', 'FN31pr'],
      ['20260609', 'W1/HA-001', undefined, 'FN31pr'],
      ['20260609', 'W1/HA-001', undefined, 'FN31pr']
    ])
  })

  it('gives WWFF one file with no POTA field, and the home call as operator', async () => {
    const files = await app.exportTo('wwff')

    expect(namesOf(files)).toEqual(['N0CALL-P@KFF-0001 20260608.adi'])
    expect(files[0].records).toHaveLength(4)
    expect(files[0].records[1]).toMatchObject({ operator: 'N0CALL', my_sig: 'WWFF', my_sig_info: 'KFF-0001', sig: 'WWFF', sig_info: 'KFF-0009' })
    expect(files[0].text).not.toMatch(/POTA|US-\d/)
  })

  it.each(['pota', 'sota', 'wwff'])('gives %s no name, comment or note, nothing twice, and the whole activation after one edit', async kind => {
    const first = await app.exportTo(kind)
    expect(first.map(({ text }) => text).join()).not.toMatch(/Jos|Nice sig|private/)
    expect(await app.exportTo(kind)).toEqual([])

    await app.station.logbook.edit(qsos[3].id, { call: 'K9ZZ' })

    expect((await app.exportTo(kind)).map(({ text }) => text)).toEqual(first.map(({ text }) => text.replace('K3AB', 'K9ZZ')))
  })

  it('is exported whole when only one of its days is chosen', async () => {
    const [{ records }] = await app.exportTo('sota', { from: '2026-06-09', to: '2026-06-09' })

    expect(records).toHaveLength(4)
    expect(await app.exportTo('sota')).toEqual([])
  })
})

it('leaves an earlier visit to the same park out of a later export', async () => {
  const app = await openExportedApp()
  await activate(app, '2026-06-08T15:00:00Z', 2, { myPotaRef: 'US-0001' })
  await app.exportTo('pota')
  await activate(app, '2026-06-09T15:00:00Z', 3, { myPotaRef: 'US-0001' })

  expect((await app.exportTo('pota')).map(({ name, records }) => [name, records.length])).toEqual([['N0CALL@US-0001-20260609.adi', 3]])
})

it('keeps a two-park contact due while only one of its files has been exported', async () => {
  const app = await openExportedApp()
  await app.add({ qsoDateTimeUtc: '2026-06-08T23:50:00Z', myPotaRef: 'US-0001,US-0002' })
  await app.add({ qsoDateTimeUtc: '2026-06-09T00:10:00Z', myPotaRef: 'US-0001', call: 'K2AB' })

  expect(namesOf(await app.exportTo('pota', { from: '2026-06-09' }))).toEqual(['N0CALL@US-0001-20260608.adi'])
  expect(namesOf(await app.exportTo('pota'))).toContain('N0CALL@US-0002-20260608.adi')
})

it('joins a morning and an evening for POTA, and keeps them apart for SOTA', async () => {
  const app = await openExportedApp()
  await activate(app, '2026-06-08T08:00:00Z', 2, { myPotaRef: 'US-0001', mySotaRef: 'W1/HA-001' })
  await activate(app, '2026-06-08T19:00:00Z', 2, { myPotaRef: 'US-0001', mySotaRef: 'W1/HA-001' })

  expect(namesOf(await app.exportTo('pota'))).toEqual(['N0CALL@US-0001-20260608.adi'])
  expect(namesOf(await app.exportTo('sota'))).toEqual(['N0CALL@W1-HA-001-20260608.adi', 'N0CALL@W1-HA-001-20260608_2.adi'])
})

it('splits a summit at New Year, and puts chases in a file of their own', async () => {
  const app = await openExportedApp()
  await activate(app, '2025-12-31T23:55:00Z', 2, { mySotaRef: 'W1/HA-001' })
  await app.add({ call: 'G4AAA', sotaRef: 'G/LD-001' })

  expect((await app.exportTo('sota')).map(({ name, records }) => [name, ...records.map(({ call }) => call)])).toEqual([
    ['SOTA-chases-20260610.adi', 'G4AAA'],
    ['N0CALL@W1-HA-001-20251231.adi', 'K0AB'],
    ['N0CALL@W1-HA-001-20260101.adi', 'K1AB']
  ])
})

it('names the state of a park that spans states, outside SIG_INFO', async () => {
  const app = await openExportedApp()
  await app.add({ myPotaRef: 'US-4239@US-MI' })

  const [{ name, records }] = await app.exportTo('pota')

  expect(name).toBe('N0CALL@US-4239-20260610-US-MI.adi')
  expect(records).toMatchObject([{ my_sig_info: 'US-4239', my_state: 'MI' }])
})

it('finds references that were imported as SIG and SIG_INFO, and leaves out hunted and held contacts', async () => {
  const app = await openExportedApp()
  await app.add({ extraAdif: { MY_SIG: 'pota', MY_SIG_INFO: 'us-0001', SIG: 'POTA', SIG_INFO: 'US-0007' } })
  await app.add({ call: 'K2AB', potaRef: 'US-0008' })
  await app.add({ call: 'K3AB', myPotaRef: 'US-0001', heldReason: 'claim' })

  expect((await app.exportTo('pota')).flatMap(({ records }) => records)).toMatchObject([{ call: 'K1AB', my_sig_info: 'US-0001', sig_info: 'US-0007' }])
})

it('makes safe, distinct file names of any callsign or reference', async () => {
  const app = await openExportedApp()
  for (const myPotaRef of ['../../É:1', '..\\..\\E?1', 'X'.repeat(400)]) await app.add({ myCall: '../N0"CALL', myPotaRef })

  const names = namesOf(await app.exportTo('pota'))

  expect(new Set(names).size).toBe(3)
  for (const name of names) expect(name).toMatch(/^[\w@ -]{1,110}\.adi$/)
})

describe('before sharing', () => {
  it('finds nothing wrong with ten good contacts', async () => {
    const app = await openExportedApp()
    await activate(app, '2026-06-08T15:00:00Z', 10, PLACE)

    for (const kind of ['pota', 'sota', 'wwff']) expect(await warningsOf(app, kind)).toEqual([])
  })

  it('names what POTA would refuse, and counts neither that nor a duplicate towards ten', async () => {
    const app = await openExportedApp()
    const qsos = await activate(app, '2026-06-08T15:00:00Z', 11, { myPotaRef: 'US-0001' })
    await app.station.logbook.edit(qsos[0].id, { band: null })
    await app.station.logbook.edit(qsos[1].id, { call: 'K2AB' })
    await app.station.logbook.edit(qsos[3].id, { potaRef: 'US-12' })

    expect(await warningsOf(app, 'pota')).toEqual([
      [expect.stringMatching(/other station's park is not a POTA reference/), ['K3AB']],
      [expect.stringMatching(/band is missing/), ['K0AB']],
      [expect.stringMatching(/Only 9 contacts count on 2026-06-08/), expect.arrayContaining(['K10AB'])]
    ])
  })

  it('counts each UTC day of a POTA activation by itself', async () => {
    const app = await openExportedApp()
    await activate(app, '2026-06-08T23:10:00Z', 12, { myPotaRef: 'US-0001' })

    expect(await warningsOf(app, 'pota')).toEqual([[expect.stringMatching(/Only 2 contacts count on 2026-06-09/), ['K10AB', 'K11AB']]])
  })

  it.each([
    [{ myWwffRef: 'K-1' }, /"K-1" is not a WWFF reference/],
    [{ myCall: null }, /own callsign is missing/],
    [{ call: 'N0CALL' }, /with your own callsign/],
    [{ call: 'K1AB-7' }, /more than letters/],
    [{ mode: null }, /mode is missing/],
    [{ qsoDateTimeUtc: '2026-06-11T00:00:00Z' }, /in the future/],
    [{ propMode: 'RPT' }, /repeater/]
  ])('warns of %j', async (fields, words) => {
    const app = await openExportedApp()
    await app.add({ myWwffRef: 'KFF-0001', ...fields })

    expect(await warningsOf(app, 'wwff')).toEqual([[expect.stringMatching(words), [expect.any(String)]]])
  })
})
