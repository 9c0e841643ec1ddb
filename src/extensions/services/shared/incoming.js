// What services send down, as records for the engine.

import { qsoFromRecord } from '../../../tools/adif/qsoRecord'
import { createAdiReader } from '../../../tools/adif/readAdi'
import { outage } from '../../serviceFault'

const PAGE_SIZE = 500

/** A download's record for ADIF fields, in a list that is empty when they name no contact. */
export function downloaded (fields, extras) {
  const { qso } = qsoFromRecord(fields)
  return qso ? [{ qso, ...extras }] : []
}

/** The ADIF fields of a JSON row, whatever the case of its names. */
export function adifFields (row) {
  const filled = Object.entries(row).filter(([, value]) => value != null && value !== '' && typeof value !== 'object')
  return Object.fromEntries(filled.map(([name, value]) => [name.toUpperCase(), String(value)]))
}

/** The ADIF date and time in text such as 2026-06-10 12:00:15 or 2026-06-10T12:00. */
export function adifMoment (text) {
  const digits = String(text).replace(/\D/g, '')
  return { QSO_DATE: digits.slice(0, 8), TIME_ON: digits.slice(8, 14) }
}

/** Hands a whole ADI file to `onPage`. `convert (fields)` returns a list of records. A file that was cut off is an outage. */
export async function deliverAdi (text, { convert = downloaded, onPage }) {
  if (!/<eo[rh]>[^<]*$/i.test(text.slice(-1000))) throw outage({ key: 'services.cutOff' })
  const { read } = createAdiReader(text)
  for (let page = read(PAGE_SIZE); page.length > 0; page = read(PAGE_SIZE)) await onPage(page.flatMap(fields => convert(fields)))
}
