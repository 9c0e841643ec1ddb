// The master log, as the screens use it.

import { countQsos, qsoById, qsoPage, qsosBySeq } from './qsoReads'
import { insertQsos, tombstoneFields, updateQsos } from './qsoWrites'
import { whereOf } from './selections'

export function createLogbook ({ db, clock }) {
  const now = () => new Date(clock.now()).toISOString()
  const update = (selection, fields, cause) => db.write('log', sql => updateQsos(sql, whereOf(selection), fields, { cause, at: now() }))

  return {
    get: id => qsoById(db.sql, id),
    page: (selection, paging) => qsoPage(db.sql, selection, paging),
    count: selection => countQsos(db.sql, selection),

    add: (fields, cause = 'operator') => db.write('log', async sql => {
      const [qso] = await qsosBySeq(sql, await insertQsos(sql, [fields], { cause, at: now() }))
      return qso
    }),
    edit: (id, fields, cause = 'operator') => update({ ids: [id] }, fields, cause),
    editAll: (selection, fields) => update(selection, fields, 'bulk'),
    trash: (selection, cause = 'operator') => update(selection, { deletedAt: now() }, cause),
    untrash: (selection, cause = 'operator') => update({ ...selection, inTrash: true }, { deletedAt: null }, cause),
    emptyTrash: () => update({ inTrash: true }, tombstoneFields(now()), 'purge')
  }
}
