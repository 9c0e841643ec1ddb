// Between an ADIF record and a contact.

import { bandAt } from '../bands'
import { splitMode } from '../modes'
import { ADIF_NAME_OF } from '../qsoFields'
import { adifDate, adifTime } from '../time'

const FIELD_OF = new Map(Object.entries(ADIF_NAME_OF).map(([field, name]) => [name, field]))
const NUMERIC = ['freqMHz', 'freqRxMHz', 'srx', 'stx']

/** Returns `{ qso }`, or `{ skipped }` with the message key of the reason. */
export function qsoFromRecord ({ QSO_DATE: date, TIME_ON: time = '0000', ...record }) {
  if (!record.CALL) return { skipped: 'files.skipped.noCall' }
  const when = `${date}${time.padEnd(6, '0')}`.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6Z')
  if (Number.isNaN(Date.parse(when))) return { skipped: 'files.skipped.noDate' }

  const qso = { qsoDateTimeUtc: when, extraAdif: {} }
  for (const [name, value] of Object.entries(record)) {
    const field = FIELD_OF.get(name)
    if (field) qso[field] = NUMERIC.includes(field) ? Number(value) : value
    else qso.extraAdif[name] = value
  }
  qso.call = qso.call.toUpperCase()
  qso.myCall = (qso.myCall ?? record.OPERATOR)?.toUpperCase()
  qso.band = qso.band?.toLowerCase() ?? bandAt(qso.freqMHz)
  const { mode, submode } = splitMode(qso.mode?.toUpperCase())
  return { qso: { ...qso, mode, submode: submode ?? qso.submode?.toUpperCase() } }
}

export function recordFromQso (qso) {
  const record = { CALL: qso.call, QSO_DATE: adifDate(qso.qsoDateTimeUtc), TIME_ON: adifTime(qso.qsoDateTimeUtc) }
  for (const field in ADIF_NAME_OF) {
    const value = qso[field]
    if (value != null && value !== '') record[ADIF_NAME_OF[field]] = String(value)
  }
  for (const name in qso.extraAdif) record[name] ??= qso.extraAdif[name]
  return record
}
