// Sync TO: finds what is due, and sends it batch by batch.

import { readOnlyAccess } from '../extensions/serviceFault'
import { seqsWithStatus } from '../logbook/linkStore'
import { keyOf } from '../tools/contactKeys'
import { stopIfCancelled } from '../tools/problem'

import { DUE } from './assess'
import { changeLinks, LINKS_PER_STEP } from './ledger'
import { sendableStatuses } from './questions'
import { recover, sentAsOf } from './recovery'
import { sendDeletions } from './removal'
import { sendBatch } from './sendBatch'
import { hashOf } from './sentHash'
import { sameIdentity } from './serviceData'
import { testAccount } from './testing'

export async function upload (run) {
  const { ledger, tally } = run
  Object.assign(tally, { sent: 0, duplicates: 0, removed: 0, refused: 0, waiting: 0, failed: 0 })
  await wakeWaiting(run)
  await dropSpentConsent(run)

  if (await ledger.count(run.view, [...await sendableStatuses(run), 'deleting']) > 0) {
    if (run.view.service.refreshesBeforeSync) await testAccount(run)
    if (run.view.account.accessLevel === 'readOnly') throw readOnlyAccess()
    // Deleting can hand a record to a twin, and sending can leave an old copy behind, so each may give the other more to do.
    const tried = new Set()
    do {
      await sendDeletions(run)
    } while (await sendDue(run, tried))
  }
  return tally.failed > 0 ? { fault: { type: 'outage', message: { key: 'sync.fault.unclear' } } } : undefined
}

/** Contacts that the service itself put off get another try with each upload. */
async function wakeWaiting ({ ledger, view, session, db }) {
  if (!view.account.hasPutOff) return
  await ledger.changeEvery(view, { statuses: ['waiting'] }, link => ({ ...link, restingHash: undefined }))
  await db.transaction(sql => session.store(sql, { hasPutOff: undefined }))
}

/** Agreeing to deletions that were then undone is no consent to later ones. */
async function dropSpentConsent ({ ledger, view, session, db }) {
  if (view.account.deletesAgreed && await ledger.count(view, ['deleting']) === 0) await db.transaction(sql => session.store(sql, { deletesAgreed: undefined }))
}

/** One pass over what is due. `tried` holds the versions already sent in this run. Resolves to whether it sent any. */
async function sendDue (run, tried) {
  const { db, ledger, view: { account, service } } = run
  await ledger.follow()
  const statuses = await sendableStatuses(run)
  const triedBefore = tried.size
  const doneSoFar = () => run.tally.sent + run.tally.refused + run.tally.waiting + run.tally.failed
  run.report({ total: doneSoFar() + await ledger.count(run.view, statuses) })
  run.onServiceProgress = done => run.report({ done: doneSoFar() + done })

  for (let after = 0; ;) {
    stopIfCancelled(run.signal)
    run.view = await ledger.current(run.view)
    const seqs = await seqsWithStatus(db.sql, account.seq, { statuses, after, limit: service.batchSize })
    if (seqs.length === 0) return tried.size > triedBefore
    after = seqs[seqs.length - 1]

    const due = (await db.transaction(sql => changeLinks(sql, run.view, seqs))).filter(({ link }) => statuses.includes(link.status))
    const attempts = await attemptsFor(run, withoutTwins(service, due.filter(({ qso }) => !tried.has(`${qso.seq} ${qso.revision}`))), tried)
    if (attempts.length > 0) await sendBatch(run, attempts)
    run.report({ done: doneSoFar() })
    await run.clock.breathe()
  }
}

/** Contacts that could meet in one remote record, under their new keys or their old ones, go in separate requests. */
function withoutTwins (service, entries) {
  const keysByMinute = new Map()
  const minuteOf = key => key.qsoDateTimeUtc.slice(0, 16)
  return entries.filter(({ qso, link }) => {
    const keys = [keyOf(qso), link.copy, ...link.inFlight].filter(Boolean)
    if (keys.some(key => keysByMinute.get(minuteOf(key))?.some(other => sameIdentity(service, key, other)))) return false
    for (const key of keys) keysByMinute.set(minuteOf(key), [...keysByMinute.get(minuteOf(key)) ?? [], key])
    return true
  })
}

async function attemptsFor (run, entries, tried) {
  const attempts = []
  for (const entry of entries) {
    tried.add(`${entry.qso.seq} ${entry.qso.revision}`)
    if (tried.size % LINKS_PER_STEP === 0) await run.clock.breathe()
    const { qso, link } = await recover(run, entry)
    if (!DUE.includes(link.status)) continue
    const hash = hashOf(run.view.service, qso)
    attempts.push({ qso, key: keyOf(qso), hash, sentAs: await sentAsOf(run, qso, link, hash), wasInFlight: link.inFlight.some(other => other.hash === hash) })
  }
  return attempts
}
