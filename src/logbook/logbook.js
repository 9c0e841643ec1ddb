// The master log, as the screens use it.

import { editMany, trashUndoably } from './bulkChanges'
import { bandsAndModes, countQsos, qsoById, qsoPage, qsosAround, qsosBySeq } from './qsoReads'
import { insertQsos, tombstoneFields, updateQsos } from './qsoWrites'
import { whereOf } from './selections'

export function createLogbook ({ db, clock }) {
  const now = () => new Date(clock.now()).toISOString()
  const update = (selection, fields, cause) => db.write('log', sql => updateQsos(sql, whereOf(selection), fields, { cause, at: now() }))

  return {
    get: id => qsoById(db.sql, id),
    page: (selection, paging) => qsoPage(db.sql, selection, paging),
    around: (selection, place) => qsosAround(db.sql, selection, place),
    count: selection => countQsos(db.sql, selection),
    bandsAndModes: () => bandsAndModes(db.sql),

    add: (fields, cause = 'operator') => db.write('log', async sql => {
      const [qso] = await qsosBySeq(sql, await insertQsos(sql, [fields], { cause, at: now() }))
      return qso
    }),
    edit: (id, fields, cause = 'operator') => update({ ids: [id] }, fields, cause),
    editAll: (selection, fields) => db.write('log', sql => editMany(sql, selection, fields, { cause: 'bulk', at: now() })),
    trash: (selection, cause = 'operator') => update(selection, { deletedAt: now() }, cause),
    trashUndoably: (selection, cause) => db.write('log', sql => trashUndoably(sql, selection, { cause, at: now() })),
    untrash: (selection, cause = 'operator') => update({ ...selection, inTrash: true }, { deletedAt: null }, cause),
    emptyTrash: () => update({ inTrash: true }, tombstoneFields(now()))
  }
}
