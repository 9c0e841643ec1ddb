// When a backup and the log both hold a contact: what the stored one should become.

import { gainedConfirmations } from '../../tools/confirmations'
import { QSO_FIELDS } from '../../tools/qsoFields'

const VERSIONED = [...QSO_FIELDS, 'extraAdif', 'heldReason', 'asImported', 'updatedAt', 'deletedAt', 'purgedAt']

const versionOf = qso => Object.fromEntries(VERSIONED.map(field => [field, qso[field] ?? null]))
// A copy that only arrived, by import or download, holds no edit however late it came.
const editedAt = qso => qso.source !== 'operator' && qso.updatedAt === qso.createdAt ? '' : qso.updatedAt

/** The fields to write, or undefined if `stored` is to stay as it is. No restore empties a contact or removes a confirmation. */
export function mergedFields (stored, backedUp) {
  const isSameContact = stored.id === backedUp.id
  const backupIsNewer = isSameContact ? backedUp.updatedAt > stored.updatedAt : editedAt(backedUp) >= editedAt(stored)

  if (backedUp.purgedAt) return backupIsNewer && !stored.deletedAt ? { deletedAt: backedUp.deletedAt, updatedAt: backedUp.updatedAt } : undefined
  if (stored.purgedAt) return { ...versionOf(backedUp), ...(!backupIsNewer && { deletedAt: stored.deletedAt, updatedAt: stored.updatedAt }) }

  const [winner, loser] = backupIsNewer ? [backedUp, stored] : [stored, backedUp]
  const merged = versionOf(winner)
  merged.extraAdif = { ...(!isSameContact && loser.extraAdif), ...winner.extraAdif, ...gainedConfirmations(winner, loser) }
  // Two copies with separate origins: a field that one lacks was never there, rather than cleared.
  if (!isSameContact) QSO_FIELDS.forEach(field => { merged[field] ??= loser[field] ?? null })
  return isSameVersion(merged, stored) ? undefined : merged
}

function isSameVersion ({ extraAdif, updatedAt, ...fields }, stored) {
  const names = Object.keys({ ...extraAdif, ...stored.extraAdif })
  return Object.keys(fields).every(field => fields[field] === stored[field]) && names.every(name => extraAdif[name] === stored.extraAdif[name])
}
