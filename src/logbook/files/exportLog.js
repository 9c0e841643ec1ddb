// The operator's own export, Notes included, as ADI or as a plain spreadsheet.

import { recordFromQso } from '../../tools/adif/qsoRecord'
import { adiHeader, adiRecord } from '../../tools/adif/writeAdi'
import { rowOf } from '../../tools/csv/logRows'
import { BYTE_ORDER_MARK, csvLines } from '../../tools/csv/rows'
import { ADIF_NAME_OF, HELD_FIELD } from '../../tools/qsoFields'
import { countQsos, qsoPage } from '../qsoReads'

import { allUserFields } from './userFields'

const PAGE = 200
const FIRST_COLUMNS = ['CALL', 'QSO_DATE', 'TIME_ON', ...Object.values(ADIF_NAME_OF)]

const WRITERS = {
  async adif ({ sql, append, forEachPage }) {
    await append(adiHeader(await allUserFields(sql)))
    await forEachPage(records => append(records.map(record => adiRecord(record)).join('')))
  },

  async csv ({ append, forEachPage }) {
    const names = new Set(FIRST_COLUMNS)
    await forEachPage(records => records.forEach(record => Object.keys(record).forEach(name => names.add(name))), { isQuiet: true })
    names.delete(HELD_FIELD)
    const columns = [...names, HELD_FIELD]
    await append(BYTE_ORDER_MARK + csvLines([columns]))
    await forEachPage(records => append(csvLines(records.map(record => rowOf(record, columns)))))
  }
}

/** Oldest first. `withStatusFields` brings the contacts' upload marks up to date. Resolves to how many were written. */
export async function exportLog (sql, { format, selection, append, withStatusFields, step }) {
  const total = await countQsos(sql, selection)
  let count

  async function forEachPage (take, { isQuiet } = {}) {
    const pageAfter = after => qsoPage(sql, selection, { after, limit: PAGE, oldestFirst: true })
    count = 0
    for (let qsos = await pageAfter(); qsos.length > 0; qsos = await pageAfter(qsos[qsos.length - 1])) {
      await take((await withStatusFields(qsos)).map(exportedRecord))
      count += qsos.length
      await step(isQuiet ? undefined : { fraction: count / total, count })
    }
  }

  await WRITERS[format]({ sql, append, forEachPage })
  return count
}

function exportedRecord (qso) {
  const record = recordFromQso(qso)
  if (qso.heldReason) record[HELD_FIELD] = qso.heldReason
  return record
}
