// The list of past imports, and undoing one.

import { updateQsos } from '../qsoWrites'
import { LIST } from '../statements'
import { IS_LINKED } from '../syncBackup'

const LISTED = 50
const ADDED_BY = "source = 'import' AND sourceId = ? AND deletedAt IS NULL"
// Removing such a contact without a trace would lose the operator's work, or have it sent a second time.
const HAS_HISTORY = `(asImported IS NOT NULL OR updatedAt <> createdAt OR ${IS_LINKED})`

export function recordImport (sql, { report, revivedIds, at }) {
  return sql(
    'INSERT INTO imports (id, fileName, importedAt, report, revivedIds) VALUES (?, ?, ?, ?, ?)',
    [report.id, report.fileName, at, JSON.stringify(report), JSON.stringify(revivedIds)]
  )
}

/** Their reports, newest first, each with `importedAt` and `undoneAt`. */
export async function pastImports (sql) {
  const rows = await sql('SELECT report, importedAt, undoneAt FROM imports ORDER BY importedAt DESC, rowid DESC LIMIT ?', [LISTED])
  return rows.map(({ report, ...times }) => ({ ...JSON.parse(report), ...times }))
}

/** How many of an import's contacts have since been edited or synced, and how many are `untouched`. */
export async function standingOfImport (sql, id) {
  const [{ count, withHistory }] = await sql(`SELECT count(*) AS count, total(${HAS_HISTORY}) AS withHistory FROM qsos WHERE ${ADDED_BY}`, [id])
  return { untouched: count - withHistory, withHistory }
}

/**
 * Untouched contacts go without a trace, so that a download may bring them again. Those with a history stay, unless
 * `trashAll`. What the import brought back from the trash returns there. Resolves to `{ removed, kept }`.
 */
export async function undoImport (sql, id, { trashAll, at }) {
  const [past] = await sql('SELECT revivedIds FROM imports WHERE id = ? AND undoneAt IS NULL', [id])
  if (!past) return { removed: 0, kept: 0 }
  const trash = (where, value) => updateQsos(sql, { where, params: [value] }, { deletedAt: at }, { cause: 'undo', at })

  const { untouched, withHistory } = await standingOfImport(sql, id)
  await sql(`DELETE FROM qsos WHERE ${ADDED_BY} AND NOT ${HAS_HISTORY}`, [id])
  const trashed = trashAll ? await trash(ADDED_BY, id) : 0
  const returned = await trash(`id IN ${LIST} AND deletedAt IS NULL`, past.revivedIds)
  await sql('UPDATE imports SET undoneAt = ? WHERE id = ?', [at, id])
  return { removed: untouched + trashed + returned, kept: withHistory - trashed }
}
