// What of a contact may leave the device for a service.

import { QSO_FIELDS } from './qsoFields'

export const OUTGOING_FIELDS = QSO_FIELDS.filter(field => field !== 'notes')

const KEPT_BACK = new RegExp([
  'NOTES',
  '^(LOTW_|EQSL_|DCL_)?QSL(_SENT|_RCVD|[RS]DATE|MSG_RCVD)',
  '^EQSL_AG$',
  '^CREDIT_(GRANTED|SUBMITTED)$',
  '_QSO_(UP|DOWN)LOAD_(STATUS|DATE)$',
  '^APP_(LOTW|EQSL|QRZLOG|CLUBLOG|HAMLOGBOOK)_'
].join('|'))
const verdicts = new Map()

/** Notes under any name are private. Confirmations, upload marks and services' ids are about a contact, not part of it. */
export function isOutgoingAdifField (name) {
  if (!verdicts.has(name)) verdicts.set(name, !KEPT_BACK.test(name))
  return verdicts.get(name)
}

export function outgoing (qso) {
  const sent = { id: qso.id, source: qso.source, extraAdif: {} }
  for (const field of OUTGOING_FIELDS) sent[field] = qso[field] ?? null
  for (const name in qso.extraAdif) {
    if (isOutgoingAdifField(name)) sent.extraAdif[name] = qso.extraAdif[name]
  }
  return sent
}
