// Sync FROM: merges a service's records page by page. The cursor moves only once all of them are in.

import { seqsNeverSeen } from '../logbook/linkStore'
import { chunked } from '../tools/lists'
import { stopIfCancelled } from '../tools/problem'
import { utcText } from '../tools/time'

import { changeLinks, keepingUp } from './ledger'
import { createMerger } from './merge'
import { mirrorDeletions } from './remoteDeletions'
import { testAccount } from './testing'

const RECORDS_PER_STEP = 250
// Each commit rewrites pages all over the indexes, so small ones cost several times as much in all.
const RECORDS_PER_COMMIT = 5000

export async function download (run, { full = false } = {}) {
  const { db, clock, ledger, session, tally } = run
  // Counted apart until it is committed, since a cancelled commit is rolled back.
  const merged = { added: 0, held: 0, updated: 0 }
  Object.assign(tally, { total: 0, deleted: 0 }, merged)
  if (run.view.service.refreshesBeforeSync) await testAccount(run)

  const merger = createMerger({ ...run, tally: merged })
  const deletedIds = []
  const unmerged = []
  const unsure = []

  async function mergeAll (records, moreToCome) {
    for (const commit of chunked(records, RECORDS_PER_COMMIT)) {
      await ledger.follow()
      await db.write('log', sql => keepingUp(sql, run.view, async () => {
        for (const step of chunked(commit, RECORDS_PER_STEP)) {
          stopIfCancelled(run.signal)
          unsure.push(...await merger.merge(sql, step, moreToCome))
          await clock.breathe()
        }
      }))
      Object.assign(tally, merged)
    }
  }

  async function onPage (records) {
    for (const record of records) {
      const remoteId = record.remoteId == null ? undefined : String(record.remoteId)
      if (!record.deleted) unmerged.push({ ...record, remoteId })
      else if (remoteId) deletedIds.push(remoteId)
    }
    tally.total += records.filter(({ deleted }) => !deleted).length
    run.report({ done: tally.total })
    if (unmerged.length >= RECORDS_PER_COMMIT) await mergeAll(unmerged.splice(0), true)
  }

  const connection = await session.ready()
  const { cursor, notice, listsUploadsBefore } = await connection.download(full ? undefined : run.view.account.cursor, { onPage, full })
  await mergeAll(unmerged, true)
  // Sorted by call, so that records which compete for a contact meet in one step.
  await mergeAll(unsure.splice(0).sort((one, other) => one.qso.call < other.qso.call ? -1 : Number(one.qso.call > other.qso.call)), false)
  await mirrorDeletions(run, deletedIds)
  if (listsUploadsBefore) await offerAgain(run, listsUploadsBefore)

  return {
    cursor,
    notice: session.safe(notice),
    lastDownloadAt: utcText(clock.now()),
    lastDownloadCount: tally.total,
    lastDownloadNew: tally.added
  }
}

/** An upload that the service accepted, and then never listed, rests as refused until the operator retries it. */
async function offerAgain ({ db, view }, sentBefore) {
  const seqs = await seqsNeverSeen(db.sql, view.account.seq, utcText(new Date(sentBefore).getTime()))
  for (const step of chunked(seqs, RECORDS_PER_STEP)) {
    await db.write('sync', sql => changeLinks(sql, view, step, link => ({
      ...link,
      copy: undefined,
      sentHash: undefined,
      sentAt: undefined,
      restingHash: link.sentHash,
      restsAs: 'refused',
      message: { key: 'sync.dropped' }
    })))
  }
}
