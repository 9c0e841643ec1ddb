// The contacts that the N1MM bridge made, found by N1MM's id. No other contact can be reached from here.

import { qsoOfRow, WHOLE_QSO } from './qsoReads'
import { insertQsos, updateQsos, withSeqs } from './qsoWrites'

const CAUSE = 'bridge'

async function findContact (sql, { id, formerId, fields, isEdit, hasOwnId }) {
  const rows = await sql(`SELECT ${WHOLE_QSO} FROM qsos WHERE source = 'bridge' AND sourceId IN (?, ?)`, [formerId, id])
  const found = rows.map(qsoOfRow)
  // Where the call and the time stand in for an id, the same station may have been worked on two bands in that minute.
  return found.find(({ band }) => band === fields.band) ?? (isEdit || hasOwnId ? found[0] : undefined)
}

/** `defaults` are for a new contact only. One that the operator deleted on the phone stays deleted. */
export async function saveBridgeContact (sql, contact, at) {
  const { id, fields, defaults, isEdit } = contact
  const qso = await findContact(sql, contact)
  if (!qso) return insertQsos(sql, [{ ...defaults, ...fields, sourceId: id }], { cause: CAUSE, at })
  if (qso.deletedAt && !(isEdit && qso.changeCause === CAUSE)) return

  const wanted = { ...fields, sourceId: id, deletedAt: null, extraAdif: { ...qso.extraAdif, ...fields.extraAdif } }
  const isChanged = Object.keys(wanted).some(field => JSON.stringify(wanted[field]) !== JSON.stringify(qso[field]))
  if (isChanged) await updateQsos(sql, withSeqs([qso.seq]), wanted, { cause: CAUSE, at })
}

export async function trashBridgeContact (sql, contact, at) {
  const qso = await findContact(sql, contact)
  if (qso && !qso.deletedAt) await updateQsos(sql, withSeqs([qso.seq]), { deletedAt: at }, { cause: CAUSE, at })
}
