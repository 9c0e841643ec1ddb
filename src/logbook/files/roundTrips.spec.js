import fc from 'fast-check'
import Papa from 'papaparse'

import { addInBulk } from '../../mocks/syncedApp'
import { backupOf, exportOf, importInto, storedContacts } from '../../mocks/testFiles'
import { openTestApp } from '../../mocks/testStation'
import { bandAt } from '../../tools/bands'
import { ADIF_NAME_OF, QSO_FIELDS } from '../../tools/qsoFields'
import { utcText } from '../../tools/time'

const RUNS = { seed: 599, numRuns: 40 }
const PIECES = ['a', 'Z', '007', 'é', 'ß€', '健', '📻', ' ', '\t', '\n', '\r\n', '\r', ',', ';', '"', '\'', '\\', '=', '+', '-', '@', '<', '>', '<EOR>', '<CALL:1>']
const SHAPED = ['call', 'myCall', 'freqMHz', 'freqRxMHz', 'band', 'bandRx', 'mode', 'submode', 'srx', 'stx']

const text = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 6 }).map(pieces => pieces.join(''))
const callsign = fc.stringMatching(/^[A-Z0-9]{3,6}(\/P)?$/)
const megahertz = fc.oneof(fc.integer({ min: 14e6, max: 14.35e6 }), fc.integer({ min: 1, max: 2e10 })).map(hertz => hertz / 1e6)
const qso = fc.record({
  ...Object.fromEntries(Object.keys(ADIF_NAME_OF).filter(field => !SHAPED.includes(field)).map(field => [field, text])),
  call: callsign,
  myCall: callsign,
  qsoDateTimeUtc: fc.integer({ min: Date.UTC(1930, 0), max: Date.UTC(2100, 0) }).map(utcText),
  freqMHz: megahertz,
  srx: fc.nat(9999),
  stx: fc.nat(9999),
  heldReason: fc.constant('claim'),
  modes: fc.constantFrom({ mode: 'CW' }, { mode: 'MFSK', submode: 'FT4' }, { mode: 'WOBBLE' }),
  extraAdif: fc.dictionary(fc.constantFrom('NAME_INTL', 'APP_X_Y', 'TX_PWR', 'QSLRDATE', 'SEQ (S)', 'GRID', '-ODD'), text)
}, { requiredKeys: ['call', 'myCall', 'qsoDateTimeUtc', 'extraAdif'] }).map(({ modes, ...fields }) => ({ ...fields, ...modes, band: bandAt(fields.freqMHz) }))
const log = fc.array(qso, { minLength: 1, maxLength: 5 })

async function ownFieldsIn ({ station }) {
  return (await station.logbook.page({})).map(stored => [...QSO_FIELDS, 'extraAdif', 'heldReason'].map(field => stored[field]))
}

/** Calls `check (app)` on the app with each generated log in it. */
async function forAnyLog (check, ...arbitraries) {
  const app = await openTestApp()
  await fc.assert(fc.asyncProperty(log, ...arbitraries, async (qsos, ...values) => {
    await app.station.files.eraseLog()
    await addInBulk(app, qsos)
    await check(app, ...values)
  }), RUNS)
}

it.each([
  ['an ADIF export', app => exportOf(app, 'adif'), ownFieldsIn],
  ['a CSV export', app => exportOf(app, 'csv'), ownFieldsIn],
  ['a CSV backup', app => backupOf(app, 'csv'), storedContacts],
  ['a JSON backup', app => backupOf(app, 'json'), storedContacts]
])('any log survives %s', (_, write, contentsOf) => forAnyLog(async app => {
  const [before, file] = [await contentsOf(app), await write(app)]
  await app.station.files.eraseLog()
  await importInto(app, file)

  expect(await contentsOf(app)).toEqual(before)
}))

it('no CSV cell is a formula', () => forAnyLog(async app => {
  const cells = [await exportOf(app, 'csv'), await backupOf(app, 'csv')].flatMap(file => Papa.parse(file, { delimiter: ',', newline: '\r\n' }).data.flat())

  expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell) && !/^[+-]\d+$/.test(cell))).toEqual([])
}))

it('a damaged file is read, or refused with a reason and no change', () => forAnyLog(async (app, cuts) => {
  for (const file of [await exportOf(app, 'adif'), await exportOf(app, 'csv'), await backupOf(app, 'csv'), await backupOf(app, 'json')]) {
    const damaged = cuts.reduce((whole, [at, insert]) => whole.slice(0, at % whole.length) + insert + whole.slice(at % whole.length + 2), file)
    await app.station.files.eraseLog()
    const refusal = await importInto(app, damaged).then(() => undefined, error => error)

    if (refusal) expect([refusal.message, await storedContacts(app)]).toEqual([expect.stringMatching(/^files\./), []])
  }
}, fc.array(fc.tuple(fc.noBias(fc.nat()), text), { minLength: 1, maxLength: 3 })))
