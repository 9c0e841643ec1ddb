// Deleting remote records: those of deleted contacts, and the copies that an edit left behind.

import { seqsWithStatus } from '../logbook/linkStore'
import { keyOf, sameKey } from '../tools/contactKeys'
import { stopIfCancelled } from '../tools/problem'

import { doomedCopies } from './assess'
import { changeLinks } from './ledger'
import { findRemote, mayBeSameRecord, sharersOf } from './lookUp'
import { note, withFormer } from './outcomes'
import { mayDelete } from './questions'
import { ANOTHER_VERSION } from './sentHash'

const isCopy = (one, other) => sameKey(one, other) && one.remoteId === other.remoteId

export async function sendDeletions (run) {
  const { db, ledger, view } = run
  await ledger.follow()
  if (!await mayDelete(run)) return

  for (let after = 0; ;) {
    stopIfCancelled(run.signal)
    const seqs = await seqsWithStatus(db.sql, view.account.seq, { statuses: ['deleting'], after, limit: view.service.removeBatchSize })
    if (seqs.length === 0) break
    after = seqs[seqs.length - 1]

    const targets = []
    for (const { qso, link } of await db.transaction(sql => changeLinks(sql, view, seqs))) {
      for (const copy of link.status === 'deleting' ? doomedCopies(view, qso, link) : []) {
        const record = await recordToDelete(run, qso, link, copy)
        if (record) targets.push({ seq: qso.seq, copy, record })
      }
    }
    for (let start = 0; start < targets.length; start += view.service.removeBatchSize) {
      await remove(run, targets.slice(start, start + view.service.removeBatchSize))
    }
  }
  await db.transaction(sql => run.session.store(sql, { deletesAgreed: undefined }))
}

/** The record as the service knows it; or nothing, with the link settled, if it is not there or must stay. */
async function recordToDelete (run, qso, link, copy) {
  const { db, view } = run
  const { needsIds, lookUp } = view.service.abilities
  const settle = (sql, message) => changeLinks(sql, view, [qso.seq], link => released(link, copy, message))
  let record = copy

  if (needsIds && !copy.remoteId) {
    const found = lookUp ? await findRemote(run, copy) : undefined
    if (found?.length !== 1) {
      await db.write('sync', sql => settle(sql, found?.length === 0 ? undefined : { key: 'sync.note.notIdentified' }))
      return undefined
    }
    record = { ...copy, remoteId: found[0].remoteId }
  }

  await run.ledger.follow()
  return db.write('sync', async sql => {
    const isOwnRecord = !qso.deletedAt && copy.stale && link.copy && mayBeSameRecord(view.service, link.copy, record)
    const sharers = await sharersOf(sql, view, qso.seq, record)
    if (!isOwnRecord && sharers.length === 0) return record
    await settle(sql)
    await changeLinks(sql, view, sharers.slice(0, 1).map(({ qso }) => qso.seq), link => inheriting(view.service, link, record))
  })
}

async function remove (run, targets) {
  const { db, view, session, tally } = run
  const changeEach = async (sql, change) => {
    for (const [index, target] of targets.entries()) await changeLinks(sql, view, [target.seq], link => change(link, target, index))
  }

  const connection = await session.ready()
  await db.transaction(sql => changeEach(sql, (link, { copy }) => inDoubt(link, copy)))
  const answers = await connection.remove(targets.map(({ record }) => ({ ...keyOf(record), remoteId: record.remoteId })))
  await db.write('sync', sql => changeEach(sql, (link, { copy }, index) => {
    const answer = answers[index]
    return answer ? released(link, copy, answer.status === 'kept' && session.safe(answer.message ?? { key: 'sync.note.notDeleted' })) : link
  }))
  tally.removed += answers.filter(answer => answer?.status === 'removed').length
}

/** If the reply is lost and the contact then comes back from the trash, nobody knows whether its record is still there. */
function inDoubt (link, copy) {
  if (!link.copy || !isCopy(link.copy, copy)) return link
  return { ...link, copy: undefined, sentHash: undefined, inFlight: [{ ...copy, hash: link.sentHash ?? ANOTHER_VERSION }, ...link.inFlight] }
}

/** The copy is no longer this contact's to look after, but its key still keeps downloads from bringing it back. */
export function released (link, { stale, ...copy }, message) {
  const wasCurrent = link.copy && isCopy(link.copy, copy) && !stale
  return {
    ...link,
    ...(wasCurrent && { copy: undefined, sentHash: undefined }),
    inFlight: stale ? link.inFlight : link.inFlight.filter(attempt => !isCopy(attempt, copy)),
    former: withFormer(link.former, [copy]),
    message: message ? note(message) : link.message
  }
}

/** The survivor is sent again, since the record may hold the other contact's details. */
function inheriting (service, link, record) {
  if (service.abilities.edit !== 'update') return link
  if (link.copy) return { ...link, sentHash: ANOTHER_VERSION, copy: { ...link.copy, remoteId: link.copy.remoteId ?? record.remoteId } }
  return { ...link, inFlight: [...link.inFlight, { ...keyOf(record), remoteId: record.remoteId, hash: ANOTHER_VERSION }] }
}
