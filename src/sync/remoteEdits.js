// Edits made at a service that may bring them: the fields that changed there since its last copy that we saw.

import { OUTGOING_FIELDS } from '../tools/outgoing'

const spelling = value => String(value ?? '').trim().toUpperCase()

/** `downloaded` says that the service itself showed these fields, so that one missing later was cleared there. */
export function baselineOf (qso, downloaded) {
  const fields = Object.fromEntries(OUTGOING_FIELDS.filter(field => spelling(qso[field])).map(field => [field, qso[field]]))
  return downloaded ? { fields, downloaded } : { fields }
}

export function editsSince ({ fields, downloaded }, remote) {
  // A service's first copy of an upload differs in small ways that are nobody's edit: letter case, dropped seconds, dropped fields.
  const isEdit = downloaded
    ? field => String(fields[field] ?? '') !== String(remote[field] ?? '')
    : field => field === 'qsoDateTimeUtc'
      ? fields[field].slice(0, 16) !== remote[field].slice(0, 16)
      : spelling(remote[field]) && spelling(fields[field]) !== spelling(remote[field])
  const edits = Object.fromEntries(OUTGOING_FIELDS.filter(isEdit).map(field => [field, remote[field] ?? null]))
  return 'mode' in edits ? { ...edits, submode: remote.submode ?? null } : edits
}
