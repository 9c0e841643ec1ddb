// Which contacts an account should get: by own callsign, and in one direction only where a service forwards.

import { distinct } from '../tools/lists'

export const ROUTE = { direct: 'direct', none: 'none', sibling: 'sibling', unserved: 'unserved', forwarded: 'forwarded' }

/** An account with no callsigns of its own serves those that no other account of its service lists. */
function serves (account, accounts, myCall) {
  return account.calls.length > 0
    ? account.calls.includes(myCall)
    : !accounts.some(({ kind, calls }) => kind === account.kind && calls.includes(myCall))
}

/** The account's callsigns follow those that its service reports, and keep what the operator added or took away. */
export function callsAfterReport ({ calls, reportedCalls }, reported) {
  if (!reported?.length) return undefined
  const before = reportedCalls ?? (calls.length > 0 ? reported : [])
  const kept = calls.filter(call => reported.includes(call) || !before.includes(call))
  const followed = distinct([...kept, ...reported.filter(call => !before.includes(call))])
  return { reportedCalls: reported, calls: followed.length > 0 ? followed : reported }
}

const cameFromFarEnd = (account, qso) => qso.source === 'download' && account.forwardsTo.includes(qso.sourceId)

/** The accounts whose uploads reach this account's service too. */
export function forwardersTo ({ kind }, accounts) {
  return accounts.filter(other => other.enabled && other.accessLevel !== 'readOnly' && other.forwardsTo.includes(kind))
}

export function createRouter (account, accounts, service) {
  const siblings = accounts.filter(({ kind }) => kind === account.kind)
  const forwarders = forwardersTo(account, accounts)

  /** `bypassedIds` are the forwarders that will not send this contact. */
  return function routeOf (qso, bypassedIds = []) {
    if (qso.heldReason || service.takes?.(qso) === false) return ROUTE.none
    if (cameFromFarEnd(account, qso)) return ROUTE.forwarded
    const passesOn = forwarder => serves(forwarder, accounts, qso.myCall) && !cameFromFarEnd(forwarder, qso) && !bypassedIds.includes(forwarder.id)
    if (forwarders.some(passesOn)) return ROUTE.forwarded
    if (serves(account, accounts, qso.myCall)) return ROUTE.direct
    if (siblings.some(sibling => serves(sibling, accounts, qso.myCall))) return ROUTE.sibling
    // The first account speaks for the service, so that such a contact is counted once.
    return account.id === siblings[0].id ? ROUTE.unserved : ROUTE.none
  }
}

/** Changes whenever some contact's route to the account may have changed. */
export function routingOf (account, accounts) {
  const forwarders = forwardersTo(account, accounts).map(({ kind }) => kind)
  const relevant = accounts.filter(({ kind }) => kind === account.kind || forwarders.includes(kind))
  return JSON.stringify([forwardersTo(account, accounts).map(({ id }) => id), relevant.map(({ id, calls, forwardsTo }) => [id, calls, forwardsTo])])
}
