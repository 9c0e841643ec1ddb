// The one place that decides a link's status, from the contact as it is now and what the service is known to hold.

import { BLANK_LINK } from '../logbook/linkStore'
import { keyOf } from '../tools/contactKeys'
import { outgoing } from '../tools/outgoing'

import { seededLink } from './marks'
import { ROUTE } from './routing'
import { ANOTHER_VERSION, hashOf } from './sentHash'
import { identityAgrees } from './serviceData'

/** To be uploaded. A large backlog waits for the operator's answer; `error` is a contact whose last try failed. */
export const DUE = ['pending', 'error', 'backlog']

const ONE_BY_ONE = ['operator', 'bridge']
const DELIBERATE = [...ONE_BY_ONE, 'bulk']
const OWED = [...DUE, 'waiting', 'refused', 'deleting']

/** `view` is `{ account, service, routeOf, check }`. */
export function assess (view, qso, stored) {
  const link = withHashedAttempts(view, qso, stored ?? firstLink(view, qso))
  return qso.deletedAt ? assessDeleted(view, qso, link) : assessLive(view, qso, link)
}

export function firstLink ({ account, service }, qso) {
  const mayHaveMarks = qso.seq > account.marksAfterSeq && !(qso.deletedAt && qso.revision <= account.startRevision)
  return (mayHaveMarks && seededLink(service, qso)) || BLANK_LINK
}

/** A restore marks unsent contacts as in flight, but cannot name their version. */
function withHashedAttempts ({ service }, qso, link) {
  if (link.inFlight.every(({ hash }) => hash)) return link
  const hash = qso.changeCause === 'restore' ? hashOf(service, qso) : ANOTHER_VERSION
  return { ...link, inFlight: link.inFlight.map(attempt => ({ hash, ...attempt })) }
}

function assessDeleted (view, qso, link) {
  // `leftThere` names the deletion that it was decided for, since the contact may have been restored and deleted again unseen.
  const isLeftThere = link.leftThere === qso.deletedAt || !DELIBERATE.includes(qso.changeCause)
  const assessed = { ...link, leftThere: isLeftThere ? qso.deletedAt : undefined, message: link.message?.isNote ? link.message : undefined }
  return { ...assessed, status: doomedCopies(view, qso, assessed).length > 0 ? 'deleting' : 'idle' }
}

function assessLive (view, qso, link) {
  // Copied once and then changed, since this runs for every contact and account after an import.
  const assessed = Object.assign({}, link, liveStatus(view, qso, link))
  assessed.leftThere = undefined
  assessed.unasked = (OWED.includes(assessed.status) && isUnasked(view, qso, link)) || undefined
  if (doomedCopies(view, qso, assessed).length > 0) assessed.status = 'deleting'
  else if (assessed.status === 'pending' && assessed.unasked) assessed.status = 'backlog'
  return assessed
}

function liveStatus ({ service, routeOf, check }, qso, link) {
  const hash = (link.sentHash || link.restingHash) && hashOf(service, qso)
  if (hash && hash === link.sentHash && link.inFlight.length === 0) return awake('sent', link.message?.isNote ? link.message : undefined)

  const route = routeOf(qso)
  if (route === ROUTE.forwarded) return { status: 'forwarded', message: undefined }
  if (route === ROUTE.none || route === ROUTE.sibling) return { status: 'idle', message: undefined }
  if (hash && hash === link.restingHash) return { status: link.restsAs, message: link.message }

  const reason = route === ROUTE.unserved ? unservedReason(qso) : check(outgoing(qso))
  if (reason) return awake('waiting', reason)
  return link.status === 'error' ? awake('error', link.message) : awake('pending')
}

const awake = (status, message) => ({ status, message, restingHash: undefined, restsAs: undefined })

function unservedReason ({ myCall }) {
  return myCall ? { key: 'sync.waiting.noAccount', values: { call: myCall } } : { key: 'sync.waiting.noMyCall' }
}

/** Whether the contact became due in bulk, and the operator has not yet said what to do with it. */
function isUnasked ({ account }, qso, link) {
  if (ONE_BY_ONE.includes(qso.changeCause) && qso.revision > account.startRevision) return false
  return OWED.includes(link.status) ? link.unasked : true
}

/** The remote records that should now be deleted. */
export function doomedCopies (view, qso, link) {
  if (!view.service.abilities.remove) return []
  const stale = link.former.filter(copy => copy.stale)
  const present = link.copy ? [link.copy, ...link.inFlight] : link.inFlight
  return present.length === 0 ? stale : [...stale, ...present.filter(copy => isUnwanted(view, qso, link, copy))]
}

function isUnwanted ({ service, routeOf }, qso, link, copy) {
  if (qso.deletedAt) return !link.leftThere
  if (link.status === 'sent') return false
  const route = routeOf(qso)
  if (route === ROUTE.sibling) return Boolean(copy.myCall) && copy.myCall !== qso.myCall && DELIBERATE.includes(qso.changeCause)
  // With no ids, nothing would tell the old record from the new one afterwards, so the old one goes first.
  const { needsIds, updatesInPlace } = service.abilities
  const goesNext = route === ROUTE.direct && link.status !== 'waiting' && !link.restingHash
  const hasMoved = copy.qsoDateTimeUtc !== qso.qsoDateTimeUtc || !identityAgrees(service, copy, keyOf(qso))
  return goesNext && hasMoved && !needsIds && !updatesInPlace
}
