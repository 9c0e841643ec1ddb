// What finding a contact's record at a service does to its link.

import { copiesOf } from '../logbook/linkStore'
import { MATCH_SECONDS } from '../logbook/matching'
import { keyOf, keysAgree, sameKey, secondsApart } from '../tools/contactKeys'

import { firstVersionOf } from './marks'
import { withFormer } from './outcomes'
import { baselineOf } from './remoteEdits'
import { ANOTHER_VERSION, hashOf } from './sentHash'

export function copyOfRecord ({ qso, remoteId }) {
  return Object.assign(keyOf(qso), { remoteId })
}

/** For a contact that was inserted from the operator's own record. */
export function linkOfNewContact (service, qso, record) {
  const baseline = service.abilities.bringsEdits ? baselineOf(record.qso, true) : undefined
  return { status: 'sent', inFlight: [], former: [], seen: true, copy: copyOfRecord(record), sentHash: hashOf(service, firstVersionOf(qso)), baseline }
}

function canBe (copy, found) {
  if (copy.remoteId && found.remoteId) return copy.remoteId === found.remoteId
  return copy.call === found.call && keysAgree(copy, found) && secondsApart(copy, found) <= MATCH_SECONDS
}

/** The operator's own record counts as sent, without clearing a pending edit. The other station's claim never does. */
export function tied (service, link, qso, record, { isFormer, byId }) {
  if (record.claim) return link
  const found = copyOfRecord(record)

  if (link.copy && canBe(link.copy, found)) {
    const remoteId = link.copy.remoteId ?? found.remoteId
    return { ...link, seen: true, copy: link.copy.basis ? { ...found, remoteId } : { ...link.copy, remoteId } }
  }
  const attempts = link.inFlight.filter(attempt => canBe(attempt, found))
  const isKnownOldCopy = attempts.length === 0 && (byId || (isFormer && link.former.some(copy => canBe(copy, found))))
  if (link.copy || qso.deletedAt || isKnownOldCopy) return remembering(link, found)

  return {
    ...link,
    seen: true,
    copy: found,
    sentHash: versionFound(service, qso, attempts, isFormer),
    inFlight: link.inFlight.filter(attempt => !attempts.includes(attempt))
  }
}

function versionFound (service, qso, attempts, isFormer) {
  if (attempts.length > 0) return attempts.length === 1 ? attempts[0].hash : ANOTHER_VERSION
  return isFormer ? ANOTHER_VERSION : hashOf(service, firstVersionOf(qso))
}

function remembering (link, found) {
  const isKnown = copiesOf(link).some(copy => found.remoteId ? copy.remoteId === found.remoteId : sameKey(copy, found))
  // A try that is still in doubt is settled by the next upload, which must be free to take this record for its own.
  return isKnown || link.inFlight.some(attempt => canBe(attempt, found)) ? link : { ...link, former: withFormer(link.former, [found]) }
}
