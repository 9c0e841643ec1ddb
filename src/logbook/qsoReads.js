// Reading contacts from the master log.

import { whereOf } from './selections'
import { LIST } from './statements'

export function qsoOfRow (row) {
  row.extraAdif = JSON.parse(row.extraAdif)
  return row
}

/** Finds a contact in the trash too. */
export async function qsoById (sql, id) {
  const rows = await sql('SELECT * FROM qsos WHERE id = ?', [id])
  return rows.map(qsoOfRow)[0]
}

export async function qsosBySeq (sql, seqs) {
  const rows = await sql(`SELECT * FROM qsos WHERE seq IN ${LIST}`, [JSON.stringify(seqs)])
  return rows.map(qsoOfRow)
}

/** Newest first unless `oldestFirst`. `after` is the last contact of the page before, or just its `qsoDateTimeUtc` and `seq`. */
export async function qsoPage (sql, selection, { after, limit = 50, oldestFirst = false } = {}) {
  const { where, params } = whereOf(selection)
  const [beyond, direction] = oldestFirst ? ['>', 'ASC'] : ['<', 'DESC']
  const rows = await sql(
    `SELECT * FROM qsos WHERE ${where} ${after ? `AND (qsoDateTimeUtc, seq) ${beyond} (?, ?)` : ''}
     ORDER BY qsoDateTimeUtc ${direction}, seq ${direction} LIMIT ?`,
    [...params, ...(after ? [after.qsoDateTimeUtc, after.seq] : []), limit]
  )
  return rows.map(qsoOfRow)
}

export async function countQsos (sql, selection) {
  const { where, params } = whereOf(selection)
  const [{ count }] = await sql(`SELECT count(*) AS count FROM qsos WHERE ${where}`, params)
  return count
}
