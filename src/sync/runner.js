// Runs one job for one account, and leaves on its card how that ended.

import { isCancellation, messageOf, Problem } from '../tools/problem'
import { MINUTE, utcText } from '../tools/time'

import { valuesOf } from './accountValues'
import { openSession } from './session'

const UNSTATED_WAIT = 5 * MINUTE

/** Faults that another try would only repeat, and that may get the operator's address blocked. */
export const isStopped = ({ fault }) => fault?.type === 'credentials' || fault?.type === 'account'

export function createRunner (parts) {
  const { db, secrets, clock, ledger, runs } = parts

  function consequencesOf (error, session) {
    const fault = { type: error.type ?? 'outage', message: session.safe(messageOf(error)) }
    if (fault.type === 'readOnly') return { fault, accessLevel: 'readOnly' }
    if (fault.type !== 'rateLimit') return { fault }
    const notBefore = clock.now() + (error.retryAfterMs > 0 ? error.retryAfterMs : UNSTATED_WAIT)
    return { fault: { ...fault, until: utcText(notBefore) }, notBefore }
  }

  /**
   * `job (run)` counts into `run.tally` as it goes, and may return changes to the account. The result is the tally, with
   * `fault` or `cancelled` if it ended early: a service's failure is a result, not an error.
   */
  return (accountId, activity, job) => runs.start(accountId, activity, async ({ signal, report }) => {
    const view = await ledger.view(accountId)
    if (!view.account.enabled) throw new Problem('sync.fault.disabled')
    const run = { ...parts, ...activity, view, signal, report, tally: {} }
    const values = await valuesOf(secrets, view.account)
    run.session = openSession(parts, { ...view, values, signal, report, progress: done => run.onServiceProgress?.(done) })

    let changes
    try {
      changes = await job(run)
      // Bad credentials are not mended by a run that had nothing to send.
      if (run.session.wasUsed() || !isStopped(view.account)) changes = { fault: undefined, ...changes }
    } catch (error) {
      if (isCancellation(error)) run.tally.cancelled = true
      else changes = consequencesOf(error, run.session)
    }
    // A change of access can change which contacts are forwarded.
    const store = sql => run.session.store(sql, changes)
    await (changes?.accessLevel ? ledger.changeAccounts(store) : db.write('sync', store))
    return { ...run.tally, ...(changes?.fault && { fault: changes.fault }) }
  })
}
