// One upload request: marked in flight before it is made, and settled in one commit after it.

import { outage } from '../extensions/serviceFault'
import { utcText } from '../tools/time'

import { changeLinks } from './ledger'
import { asSent } from './markedQsos'
import { ACCEPTED, failed, withOutcome } from './outcomes'
import { baselineOf } from './remoteEdits'

const MOST_UNCLEAR_IN_A_ROW = 5

export async function sendBatch (run, attempts) {
  const { db, session, view, tally, clock } = run
  const bySeq = new Map(attempts.map((attempt, index) => [attempt.qso.seq, { attempt, index }]))
  const changeBatch = (sql, change) => changeLinks(sql, view, Array.from(bySeq.keys()), (link, { seq }) => change(link, bySeq.get(seq)))

  const qsos = await asSent(run, view.service, attempts.map(({ qso }) => qso))
  const connection = await session.ready()
  await db.transaction(sql => changeBatch(sql, (link, { attempt: { key, hash } }) => (
    { ...link, unasked: undefined, inFlight: [...link.inFlight.filter(other => other.hash !== hash), { ...key, hash }] }
  )))

  let answers
  try {
    answers = await connection.upload(attempts.map(({ sentAs }, index) => ({ ...qsos[index], sentAs })))
  } catch (error) {
    if (error.type === 'outage') await db.write('sync', sql => changeBatch(sql, link => failed(link, session.safe(error))))
    throw error
  }

  const outcomes = attempts.map((_, index) => ({ status: 'unclear', ...answers[index], message: session.safe(answers[index]?.message) }))
  const unclear = attempts.length > 1 ? attempts.filter((_, index) => outcomes[index].status === 'unclear') : []
  const anyAccepted = outcomes.some(({ status }) => ACCEPTED.includes(status))
  const at = utcText(clock.now())

  await db.write('sync', async sql => {
    await changeBatch(sql, (link, { attempt, index }) => {
      const settled = withOutcome(view.service, link, attempt, outcomes[index], at)
      return view.service.abilities.bringsEdits && settled.status === 'sent' ? { ...settled, baseline: baselineOf(attempt.qso) } : settled
    })
    await session.store(sql, {
      ...(anyAccepted && { lastUploadAt: at }),
      ...(anyAccepted && !run.auto && { firstManualUploadDone: true }),
      ...(outcomes.some(({ status }) => status === 'waiting') && { hasPutOff: true })
    })
  })

  if (anyAccepted) run.unclearInARow = 0
  for (const { status } of outcomes) {
    if (status === 'duplicate') tally.duplicates++
    if (ACCEPTED.includes(status)) tally.sent++
    else if (status !== 'unclear') tally[status]++
    else if (unclear.length === 0) giveUpOn(run)
  }

  const half = Math.ceil(unclear.length / 2)
  for (const part of [unclear.slice(0, half), unclear.slice(half)]) {
    if (part.length > 0) await sendBatch(run, part.map(attempt => ({ ...attempt, wasInFlight: true })))
  }
}

/** When lone contacts keep getting no clear answer, the fault is the service's, and halving further would only flood it. */
function giveUpOn (run) {
  run.tally.failed++
  run.unclearInARow = (run.unclearInARow ?? 0) + 1
  if (run.unclearInARow >= MOST_UNCLEAR_IN_A_ROW) throw outage()
}
