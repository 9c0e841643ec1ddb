// What a service's answer about one contact does to its link.

import { sameKey } from '../tools/contactKeys'

import { sameIdentity } from './serviceData'

export const ACCEPTED = ['added', 'updated', 'duplicate']

/** A message that stays on a settled link, for the contact's detail. */
export const note = message => ({ ...message, isNote: true })

/** `attempt` is `{ key, hash, sentAs, wasInFlight }`: the version that went, which may no longer be the contact's. */
export function withOutcome (service, link, attempt, outcome, at) {
  if (ACCEPTED.includes(outcome.status)) return accepted(service, link, attempt, outcome, at)
  if (outcome.status === 'unclear') return failed(link, outcome.message ?? { key: 'sync.fault.unclear' })
  const inFlight = attempt.wasInFlight ? link.inFlight : link.inFlight.filter(({ hash }) => hash !== attempt.hash)
  return { ...link, inFlight, restingHash: attempt.hash, restsAs: outcome.status, message: outcome.message }
}

export function failed (link, message) {
  return { ...link, status: 'error', message, unasked: undefined }
}

function accepted (service, link, { key, hash, sentAs }, outcome, at) {
  const { edit, remove, updatesInPlace, dropsDuplicates } = service.abilities
  const movedInPlace = outcome.status === 'updated' && updatesInPlace
  const answered = { ...key, remoteId: outcome.remoteId == null ? undefined : String(outcome.remoteId) }

  function isSameRecord (earlier) {
    if (earlier.remoteId && answered.remoteId) return earlier.remoteId === answered.remoteId
    if (movedInPlace && sentAs && sameKey(earlier, sentAs)) return true
    // A record that was only in flight, and that the service did not call a duplicate, never arrived.
    return sameIdentity(service, earlier, key) && (outcome.status !== 'added' || dropsDuplicates || earlier !== link.copy)
  }

  const earlier = link.copy ? [link.copy, ...link.inFlight] : link.inFlight
  const same = earlier.find(isSameRecord)
  const others = earlier.filter(copy => !isSameRecord(copy))
  // A service that does not move a record still knows it by the key that it first got.
  const keepsKey = same && !movedInPlace && (outcome.status !== 'added' || same === link.copy) && sameIdentity(service, same, key)
  const copy = {
    ...(keepsKey ? same : key),
    hash: undefined,
    remoteId: answered.remoteId ?? same?.remoteId,
    basis: outcome.status === 'duplicate' && (same !== link.copy || !same || same.basis) ? 'duplicate' : undefined
  }

  const wasEdit = Boolean(link.copy) || earlier.some(other => other.hash !== hash)
  const leftBehind = !remove && others.includes(link.copy)
  const notApplied = wasEdit && same && (outcome.status === 'duplicate' || (edit !== 'update' && outcome.status !== 'updated'))
  const remark = (leftBehind && 'secondCopy') || (notApplied && (outcome.status === 'duplicate' ? 'keptEarlier' : 'mayKeepEarlier'))

  return {
    ...link,
    status: 'sent',
    sentHash: hash,
    sentAt: at,
    seen: undefined,
    copy,
    inFlight: [],
    former: withFormer(link.former, [
      ...others.map(other => ({ ...other, stale: remove || undefined })),
      ...earlier.filter(other => !others.includes(other) && !sameKey(other, copy)).map(({ remoteId, ...other }) => other)
    ]),
    message: remark ? note({ key: `sync.note.${remark}` }) : undefined
  }
}

/** Adds copies to a link's former ones, each once. */
export function withFormer (former, copies) {
  const isListed = (list, copy) => list.some(other => sameKey(other, copy) && other.remoteId === copy.remoteId)
  const added = copies.filter((copy, index) => !isListed(copies.slice(0, index), copy)).map(({ hash, ...copy }) => copy)
  return added.length === 0 ? former : [...former.filter(copy => !isListed(added, copy)), ...added]
}
