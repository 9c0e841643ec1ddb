// Following the log: what has changed since a revision.

import { qsoOfRow, WHOLE_QSO } from './qsoReads'

export async function latestRevision (sql) {
  const [{ revision }] = await sql('SELECT coalesce(max(revision), 0) AS revision FROM qsos')
  return revision
}

/** Oldest change first, the trash included. */
export async function qsosChangedAfter (sql, revision, limit) {
  return (await sql(`SELECT ${WHOLE_QSO} FROM qsos WHERE revision > ? ORDER BY revision LIMIT ?`, [revision, limit])).map(qsoOfRow)
}
