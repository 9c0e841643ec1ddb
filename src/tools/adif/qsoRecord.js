// Between an ADIF record and a contact. Whatever a contact's own fields cannot hold stays in `extraAdif`, as written.

import { bandAt } from '../bands'
import { splitMode } from '../modes'
import { ADIF_NAME_OF } from '../qsoFields'
import { adifDate, adifTime } from '../time'

import { dayOf, megahertzOf, timeOf } from './values'

const FIELD_OF = Object.fromEntries(Object.entries(ADIF_NAME_OF).map(([field, name]) => [name, field]))
const SERIALS = ['srx', 'stx']
const SERIAL = /^\d{1,9}$/
const MIDNIGHT = '00:00:00'

const inCapitals = text => text?.trim().toUpperCase() || undefined
const bandNamed = text => text?.trim().toLowerCase() || undefined
const standInTime = ({ TIME_OFF }) => timeOf(TIME_OFF) ?? MIDNIGHT

/** Returns `{ qso }`, or `{ skipped }` with the message key of the reason. */
export function qsoFromRecord (record) {
  const call = inCapitals(record.CALL)
  if (!call) return { skipped: 'files.skipped.noCall' }
  const day = dayOf(record.QSO_DATE)
  if (!day) return { skipped: record.QSO_DATE ? 'files.skipped.badDate' : 'files.skipped.noDate' }

  const time = timeOf(record.TIME_ON)
  const extraAdif = {}
  const qso = { qsoDateTimeUtc: day + 'T' + (time ?? standInTime(record)) + 'Z', extraAdif }
  for (const name in record) {
    const field = FIELD_OF[name]
    if (field) qso[field] = record[name]
    else if (name !== 'QSO_DATE' && !(name === 'TIME_ON' && time)) extraAdif[name] = record[name]
  }

  qso.call = call
  qso.myCall = inCapitals(qso.myCall) ?? inCapitals(record.OPERATOR)
  const { mode, submode } = splitMode(inCapitals(qso.mode))
  qso.mode = mode
  qso.submode = inCapitals(qso.submode) ?? submode ?? undefined

  qso.band = bandNamed(qso.band)
  if (qso.bandRx) qso.bandRx = bandNamed(qso.bandRx)
  if (qso.freqMHz) takeFrequency(qso, 'freqMHz', qso.band)
  if (qso.freqRxMHz) takeFrequency(qso, 'freqRxMHz', qso.bandRx ?? qso.band)
  qso.band ??= bandAt(qso.freqMHz)
  if (qso.srx) takeSerial(qso, 'srx')
  if (qso.stx) takeSerial(qso, 'stx')
  return { qso }
}

function takeFrequency (qso, field, band) {
  const written = qso[field]
  qso[field] = megahertzOf(written, band)
  if (!qso[field]) qso.extraAdif[ADIF_NAME_OF[field]] = written
}

function takeSerial (qso, field) {
  const written = qso[field]
  qso[field] = SERIAL.test(written) ? Number(written) : undefined
  if (written !== String(qso[field] ?? '')) qso.extraAdif[ADIF_NAME_OF[field]] = written
}

export function recordFromQso (qso) {
  const { qsoDateTimeUtc, extraAdif } = qso
  const record = { CALL: qso.call, QSO_DATE: adifDate(qsoDateTimeUtc), TIME_ON: adifTime(qsoDateTimeUtc) }
  for (const field in ADIF_NAME_OF) {
    const value = qso[field]
    if (value != null && value !== '') record[ADIF_NAME_OF[field]] = String(value)
  }
  for (const name in extraAdif) record[name] ??= extraAdif[name]
  if (extraAdif) keepSpellings(record, qso)
  return record
}

/** A serial such as 001, or an impossible time, goes out as it came until the operator changes it. */
function keepSpellings (record, qso) {
  const { extraAdif } = qso
  if (extraAdif.TIME_ON && qso.qsoDateTimeUtc.slice(11, 19) === standInTime(extraAdif)) record.TIME_ON = extraAdif.TIME_ON
  for (const field of SERIALS) {
    const name = ADIF_NAME_OF[field]
    if (!extraAdif[name] || !SERIAL.test(extraAdif[name])) continue
    if (Number(extraAdif[name]) === qso[field]) record[name] = extraAdif[name]
    else if (qso[field] == null) delete record[name]
  }
}
