// Reading contacts from the master log.

import { BANDS } from '../data/bands'
import { distinct } from '../tools/lists'
import { modeLabel } from '../tools/modes'
import { QSO_FIELDS } from '../tools/qsoFields'

import { isWholeLog, whereOf } from './selections'
import { LIST } from './statements'

const COLUMNS = [
  'seq',
  'id',
  ...QSO_FIELDS,
  'source',
  'sourceId',
  'heldReason',
  'asImported',
  'revision',
  'changeCause',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'purgedAt'
]

/** Selects a whole contact as one JSON text, which is several times cheaper to bring into JavaScript than forty columns. */
export const WHOLE_QSO = `json_object(${COLUMNS.map(column => `'${column}', ${column}`).join()}, 'extraAdif', extraAdif) AS qso`

export function qsoOfRow (row) {
  const qso = JSON.parse(row.qso)
  qso.extraAdif = JSON.parse(qso.extraAdif)
  return qso
}

/** Finds a contact in the trash too. */
export async function qsoById (sql, id) {
  const rows = await sql(`SELECT ${WHOLE_QSO} FROM qsos WHERE id = ?`, [id])
  return rows.map(qsoOfRow)[0]
}

export async function qsosById (sql, ids) {
  const rows = await sql(`SELECT ${WHOLE_QSO} FROM qsos WHERE id IN ${LIST}`, [JSON.stringify(ids)])
  return rows.map(qsoOfRow)
}

export async function qsosBySeq (sql, seqs) {
  const rows = await sql(`SELECT ${WHOLE_QSO} FROM qsos WHERE seq IN ${LIST}`, [JSON.stringify(seqs)])
  return rows.map(qsoOfRow)
}

/** Newest first unless `oldestFirst`. `after` is the last contact of the page before, or just its `qsoDateTimeUtc` and `seq`. */
export async function qsoPage (sql, selection, { after, limit = 50, oldestFirst = false } = {}) {
  const { where, params } = whereOf(selection)
  const [beyond, direction] = oldestFirst ? ['>', 'ASC'] : ['<', 'DESC']
  const rows = await sql(
    `SELECT ${WHOLE_QSO} FROM qsos WHERE ${after ? `(qsoDateTimeUtc, seq) ${beyond} (?, ?) AND` : ''} ${where}
     ORDER BY qsoDateTimeUtc ${direction}, seq ${direction} LIMIT ?`,
    [...(after ? [after.qsoDateTimeUtc, after.seq] : []), ...params, limit]
  )
  return rows.map(qsoOfRow)
}

/** Up to `newer` contacts above `anchor`, a place in the log as `after` is, and `older` from it on. With no anchor, the newest. */
export async function qsosAround (sql, selection, { anchor, newer, older }) {
  const above = anchor ? await qsoPage(sql, selection, { after: anchor, limit: newer, oldestFirst: true }) : []
  const below = await qsoPage(sql, selection, { after: anchor && { ...anchor, seq: anchor.seq + 1 }, limit: older })
  return { qsos: [...above.reverse(), ...below], hasNewer: above.length === newer, hasOlder: below.length === older }
}

export async function countQsos (sql, selection) {
  const { where, params } = whereOf(selection)
  const [{ count }] = isWholeLog(selection)
    ? await sql('SELECT coalesce(sum(count), 0) AS count FROM qso_tallies')
    : await sql(`SELECT count(*) AS count FROM qsos WHERE ${where}`, params)
  return count
}

/** The bands that the log holds, lowest first, and its modes as operators name them, most used first. */
export async function bandsAndModes (sql) {
  const rows = await sql('SELECT band, mode, submode FROM qso_tallies WHERE count > 0 ORDER BY sum(count) OVER (PARTITION BY mode, submode) DESC')
  const used = values => distinct(values).filter(Boolean)
  const bands = used(rows.map(({ band }) => band))
  const adifBands = BANDS.map(({ band }) => band).filter(band => bands.includes(band))
  return { bands: distinct([...adifBands, ...bands]), modes: used(rows.map(modeLabel)) }
}
