// What the contact form asks of the log. Each read goes by an index, so none costs more on a large log.

import { baseCall } from '../tools/callsigns'
import { modesAgree } from '../tools/modes'
import { MINUTE, utcText } from '../tools/time'

import { qsoOfRow, WHOLE_QSO } from './qsoReads'

const DUPLICATE_WITHIN = 2 * MINUTE
const LOGGED_HERE = "qsos INDEXED BY qsos_logged_here WHERE source = 'operator' AND deletedAt IS NULL"

/** The contacts that the operator entered last, whatever their dates, latest first. */
export async function lastLoggedHere (sql, limit) {
  const rows = await sql(`SELECT ${WHOLE_QSO} FROM ${LOGGED_HERE} ORDER BY seq DESC LIMIT ?`, [limit])
  return rows.map(qsoOfRow)
}

/** Another contact with the same call, band and mode within two minutes. */
export async function duplicateOf (sql, qso) {
  const at = Date.parse(qso.qsoDateTimeUtc)
  const rows = await sql(
    `SELECT ${WHOLE_QSO} FROM qsos WHERE call = ? AND qsoDateTimeUtc BETWEEN ? AND ? AND band IS ? AND id IS NOT ? AND deletedAt IS NULL`,
    [qso.call, utcText(at - DUPLICATE_WITHIN), utcText(at + DUPLICATE_WITHIN), qso.band ?? null, qso.id ?? null]
  )
  return rows.map(qsoOfRow).find(other => modesAgree(other, qso))
}

/** Earlier contacts with the station, at home or as /P, /M and the like: `{ count, last, name }`, or undefined if there are none. */
export async function workedBefore (sql, call, { exceptId = null } = {}) {
  const home = baseCall(call)
  // The plus signs keep SQLite on the callsign index.
  const where = '(call IN (?, ?) OR call BETWEEN ? AND ?) AND +id IS NOT ? AND +deletedAt IS NULL AND +heldReason IS NULL'
  const params = [call, home, `${home}/`, `${home}/~`, exceptId]
  // Beside max(), SQLite takes the other columns from the row that has it.
  const [{ count, ...last }] = await sql(`SELECT count(*) AS count, max(qsoDateTimeUtc) AS qsoDateTimeUtc, band, mode, submode FROM qsos WHERE ${where}`, params)
  if (count === 0) return undefined
  const [{ name }] = await sql(`SELECT name, max(+qsoDateTimeUtc) FROM qsos WHERE ${where} AND name IS NOT NULL`, params)
  return { count, last, name }
}

/** The contacts entered here since a time that lack a name or a grid. */
export async function incompleteSince (sql, utc) {
  const rows = await sql(
    `SELECT ${WHOLE_QSO} FROM qsos WHERE qsoDateTimeUtc >= ? AND deletedAt IS NULL AND +source = 'operator' AND (name IS NULL OR gridsquare IS NULL)`,
    [utc]
  )
  return rows.map(qsoOfRow)
}
