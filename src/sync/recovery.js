// Before a contact goes again: finding out what became of earlier tries, and which record an edit is meant for.

import { keyOf } from '../tools/contactKeys'

import { changeLinks } from './ledger'
import { findRemote, isHeldByAnother, sharersOf } from './lookUp'
import { firstVersionOf } from './marks'
import { withFormer } from './outcomes'
import { ANOTHER_VERSION, hashOf } from './sentHash'
import { sameIdentity } from './serviceData'

/** A service that would store the contact twice is first asked whether it has it, whenever it might. */
export async function recover (run, entry) {
  const { db, view } = run
  const { dropsDuplicates, lookUp } = view.service.abilities
  if (dropsDuplicates || !lookUp) return entry
  const attempts = mayBeThereAlready(view, entry) ? [{ ...keyOf(entry.qso), hash: hashOf(view.service, firstVersionOf(entry.qso)) }] : entry.link.inFlight
  if (attempts.length === 0) return entry

  const arrived = []
  for (const attempt of attempts) {
    for (const copy of await findRemote(run, attempt)) {
      if (copy.remoteId !== attempt.remoteId && await isHeldByAnother(db.sql, view, entry.qso.seq, copy)) continue
      arrived.push({ copy, hash: attempt.hash })
      break
    }
  }
  const [recovered] = await db.write('sync', sql => changeLinks(sql, view, [entry.qso.seq], link => withArrived(link, arrived)))
  return recovered
}

/** Until its log has been downloaded, nobody knows what another program has put there. */
function mayBeThereAlready ({ account }, { qso, link }) {
  const isNewHere = qso.source === 'operator' && qso.createdAt >= account.createdAt
  return !account.lastDownloadAt && !isNewHere && !link.copy && link.inFlight.length === 0
}

function withArrived (link, arrived) {
  const latest = arrived[arrived.length - 1]
  // A record that was there before, or that several tries aimed at, does not show which version it holds.
  const isFirstArrival = latest && !link.copy && link.inFlight.length <= 1
  const copy = latest?.copy ?? link.copy
  const superseded = [link.copy, ...arrived.map(({ copy }) => copy)].filter(other => other && other.remoteId !== copy.remoteId)
  return {
    ...link,
    copy,
    inFlight: [],
    sentHash: copy && (isFirstArrival ? latest.hash : ANOTHER_VERSION),
    former: withFormer(link.former, [...link.inFlight.map(keyOf), ...superseded.map(other => ({ ...other, stale: true }))])
  }
}

/** The record that this version should replace, if there is one. */
export async function sentAsOf (run, qso, link, hash) {
  const { db, view } = run
  const { edit, needsIds, lookUp } = view.service.abilities
  let earlier = link.copy ?? link.inFlight.filter(attempt => attempt.hash !== hash).pop()
  if (!earlier) return undefined

  if (edit === 'update' && needsIds && lookUp && !earlier.remoteId) {
    const found = await findRemote(run, earlier)
    if (found.length === 0) return undefined
    if (found.length === 1) earlier = { ...earlier, remoteId: found[0].remoteId }
  }
  // Moving a record that a twin relies on would take it from the twin.
  const moves = !sameIdentity(view.service, earlier, keyOf(qso))
  if (moves && (await sharersOf(db.sql, view, qso.seq, earlier)).some(({ link }) => link?.copy || link?.inFlight.length)) return undefined
  return { ...keyOf(earlier), remoteId: earlier.remoteId }
}
