// The fingerprint of a version of a contact. Changing how it is made would send every operator's log again.

import SparkMD5 from 'spark-md5'

import { isOutgoingAdifField, OUTGOING_FIELDS, outgoing } from '../tools/outgoing'

function everythingOutgoing (qso) {
  let text = ''
  for (const field of OUTGOING_FIELDS) {
    const value = qso[field]
    if (value != null && value !== '') text += `${field}=${value}\n`
  }
  for (const name of Object.keys(qso.extraAdif).sort()) {
    if (isOutgoingAdifField(name)) text += `${name}=${qso.extraAdif[name]}\n`
  }
  return text
}

export function hashOf (service, qso) {
  return SparkMD5.hash(service.hashedText ? service.hashedText(outgoing(qso)) : everythingOutgoing(qso)).slice(0, 16)
}

/** Stands for a version that is not the present one, whichever it was. */
export const ANOTHER_VERSION = 'another'
