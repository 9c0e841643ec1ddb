// One change to many contacts at once.

import { PROGRAMS, REFERENCE_FIELDS } from '../tools/references'

import { updateQsos } from './qsoWrites'
import { whereOf } from './selections'

async function latestRevision (sql) {
  const [{ latest }] = await sql('SELECT latest FROM revision_counter')
  return latest
}

/** Resolves to how many contacts changed, and a selection of just those, which the first one may no longer find. */
async function updateAndFind (sql, selection, fields, change) {
  const before = await latestRevision(sql)
  const count = await updateQsos(sql, whereOf(selection), fields, change)
  return { count, changed: { revisions: [before, await latestRevision(sql)] } }
}

/** Untrashing `changed` undoes it, and leaves what was in the trash before. */
export function trashUndoably (sql, selection, change) {
  return updateAndFind(sql, selection, { deletedAt: change.at }, change)
}

/** An own reference replaces one that was imported as MY_SIG_INFO, or the wrong one would still be exported. */
export async function editMany (sql, selection, fields, change) {
  const { count, changed } = await updateAndFind(sql, selection, fields, change)
  const { where, params } = whereOf(changed)
  const { mine } = REFERENCE_FIELDS
  for (const program of PROGRAMS.filter(name => mine[name] in fields)) {
    await sql(
      `UPDATE qsos SET extraAdif = json_remove(extraAdif, '$.${mine.program}', '$.${mine.info}') WHERE ${where} AND upper(extraAdif ->> ?) = ?`,
      [...params, mine.program, program]
    )
  }
  return count
}
