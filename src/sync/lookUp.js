// Finding a contact's record at the service, and the other contacts here that rely on the same record.

import { copiesOf, linksOfAccount, seqsWithRemoteIds } from '../logbook/linkStore'
import { neighboursOf } from '../logbook/matching'
import { qsosBySeq } from '../logbook/qsoReads'
import { keyOf, keysAgree, secondsApart } from '../tools/contactKeys'
import { distinct } from '../tools/lists'

import { identityAgrees, sameIdentity } from './serviceData'

const TWIN_SECONDS = 60

/** The service's records that have this key, nearest first, each as a copy. */
export async function findRemote ({ session, view: { service } }, key) {
  const records = await (await session.ready()).find(keyOf(key))
  return records
    .map(({ qso, remoteId }) => ({ ...keyOf(qso), remoteId: remoteId == null ? undefined : String(remoteId) }))
    .filter(found => sameIdentity(service, { ...found, mode: key.mode }, key) && (!service.identity.includes('mode') || keysAgree(found, key)))
    .sort((one, other) => secondsApart(one, key) - secondsApart(other, key))
}

export function mayBeSameRecord (service, one, other) {
  if (one.remoteId && other.remoteId) return one.remoteId === other.remoteId
  // How close two times must be for a service to call them duplicates is rarely documented.
  const wasCalledDuplicate = one.basis === 'duplicate' || other.basis === 'duplicate'
  return sameIdentity(service, one, other) || (wasCalledDuplicate && identityAgrees(service, one, other) && secondsApart(one, other) <= TWIN_SECONDS)
}

/** Each other contact, deleted or not, that might have to do with this copy, as `{ qso, link }`. */
async function othersNear (sql, { account }, seq, copy) {
  const near = await neighboursOf(sql, [copy], TWIN_SECONDS)
  const byId = await seqsWithRemoteIds(sql, account.seq, copy.remoteId ? [copy.remoteId] : [])
  const seqs = distinct([...near.map(row => row.seq), ...byId]).filter(other => other !== seq)
  if (seqs.length === 0) return []
  const links = await linksOfAccount(sql, account.seq, seqs)
  return (await qsosBySeq(sql, seqs)).map(qso => ({ qso, link: links.get(qso.seq) }))
}

/** The live contacts, other than `seq`, for which this copy is or will be the record. */
export async function sharersOf (sql, view, seq, copy) {
  const others = await othersNear(sql, view, seq, copy)
  return others.filter(({ qso, link }) => {
    if (qso.deletedAt) return false
    const held = [link?.copy ?? keyOf(qso), ...link?.inFlight ?? []]
    return held.some(other => mayBeSameRecord(view.service, other, copy))
  })
}

export async function isHeldByAnother (sql, view, seq, copy) {
  const others = await othersNear(sql, view, seq, copy)
  return others.some(({ link }) => link && copiesOf(link).some(({ remoteId }) => remoteId && remoteId === copy.remoteId))
}

/** Whether another contact's upload, even a deleted contact's or one that got no reply, may have gone into this record. */
export async function isWrittenByAnother (sql, view, seq, copy) {
  const others = await othersNear(sql, view, seq, copy)
  return others.some(({ link }) => link && copiesOf({ ...link, former: link.former.filter(({ stale }) => stale) })
    .some(other => mayBeSameRecord(view.service, other, copy)))
}
