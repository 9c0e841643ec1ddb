import { qsoFromRecord, recordFromQso } from './qsoRecord'

const BASE = { CALL: 'K1AB', QSO_DATE: '20240229', TIME_ON: '120030' }
const qsoOf = fields => qsoFromRecord({ ...BASE, ...fields }).qso

it.each([
  [{ CALL: ' ' }, 'noCall'],
  [{ QSO_DATE: undefined }, 'noDate'],
  [{ QSO_DATE: '20230229' }, 'badDate'],
  [{ QSO_DATE: '20241301' }, 'badDate'],
  [{ QSO_DATE: '18991230' }, 'badDate']
])('skips a record with %j', (fields, reason) => {
  expect(qsoFromRecord({ ...BASE, ...fields })).toEqual({ skipped: `files.skipped.${reason}` })
})

it.each([
  [{ TIME_ON: '0905' }, { qsoDateTimeUtc: '2024-02-29T09:05:00Z' }],
  [{ TIME_ON: undefined, TIME_OFF: '1310' }, { qsoDateTimeUtc: '2024-02-29T13:10:00Z' }],
  [{ CALL: 'k1ab ', OPERATOR: 'w1aw' }, { call: 'K1AB', myCall: 'W1AW' }],
  [{ OPERATOR: 'W1AW', STATION_CALLSIGN: 'W1AW/7' }, { myCall: 'W1AW/7' }],
  [{ MODE: 'ft4' }, { mode: 'MFSK', submode: 'FT4' }],
  [{ MODE: 'WOBBLE' }, { mode: 'WOBBLE' }],
  [{ FREQ: '14,35' }, { freqMHz: 14.35, band: '20m' }],
  [{ FREQ: '14074.5', BAND: '20M' }, { freqMHz: 14.0745, band: '20m' }],
  [{ FREQ: '7074001', BAND: '40m' }, { freqMHz: 7.074001, band: '40m' }],
  [{ FREQ: '7.1', BAND: '20m' }, { freqMHz: 7.1, band: '20m' }],
  [{ FREQ: '27.205' }, { freqMHz: 27.205, band: undefined }],
  [{ SRX: '007' }, { srx: 7 }]
])('reads %j', (fields, expected) => {
  expect(qsoOf(fields)).toMatchObject(expected)
})

it.each([
  { SRX: '-13', STX: '001' },
  { FREQ: 'forty', FREQ_RX: '0.000' },
  { TIME_ON: '2561' },
  { GRIDSQUARE: 'FN31PR12AB', NAME_INTL: 'Paweł', APP_X_Y: '{"a":1}' }
])('writes %j as it came', fields => {
  expect(recordFromQso(qsoOf(fields))).toEqual({ ...BASE, ...fields })
})

it('writes an edit in place of what came', () => {
  const qso = qsoOf({ SRX: '001', STX: '002', FREQ: 'forty', TIME_ON: '2561' })

  expect(recordFromQso({ ...qso, srx: 5, stx: null, freqMHz: 7.1, qsoDateTimeUtc: '2024-02-29T12:00:30Z' })).toEqual({ ...BASE, SRX: '5', FREQ: '7.1' })
})
