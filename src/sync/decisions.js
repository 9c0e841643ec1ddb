// What the operator decides about an account's contacts: the answers to questions, retries, and files handed over.

import { changeAccount } from '../logbook/accountStore'
import { qsosById } from '../logbook/qsoReads'
import { keyOf } from '../tools/contactKeys'
import { chunked } from '../tools/lists'
import { utcText } from '../tools/time'

import { doomedCopies } from './assess'
import { changeLinksOf } from './ledger'
import { assumedSent } from './marks'
import { released } from './removal'
import { forwardersTo } from './routing'
import { ANOTHER_VERSION, hashOf } from './sentHash'

const CONTACTS_PER_STEP = 500

export function createDecisions ({ db, clock, logbook, ledger, answering }) {
  const queued = link => ({ ...link, status: 'pending', unasked: undefined, restingHash: undefined })

  async function changeContacts (accountId, qsoIds, change) {
    const view = await ledger.view(accountId)
    for (const ids of chunked(qsoIds, CONTACTS_PER_STEP)) {
      await db.write('sync', async sql => changeLinksOf(sql, view, await qsosById(sql, ids), (link, qso) => change(link, qso, view.service)))
      await clock.breathe()
    }
  }

  /** What a forwarder leaves out is due at the far end, and the other way round. */
  async function recheckFarEnds (accountId) {
    const accounts = await ledger.follow()
    const farEnds = accounts.filter(account => forwardersTo(account, accounts).some(({ id }) => id === accountId))
    for (const { id } of farEnds) await ledger.changeAccounts(() => {}, id)
  }

  return {
    /** `choice` is 'all', 'alreadyThere', or 'from' with a day. Contacts before that day are skipped until they are edited or retried. */
    async answerBacklog (accountId, { choice, from }) {
      const view = await ledger.view(accountId)
      answering.add(accountId)
      await ledger.changeEvery(view, { statuses: ['backlog'] }, (link, qso) => {
        if (choice === 'alreadyThere') return assumedSent(view.service, qso, link)
        return choice === 'from' && qso.qsoDateTimeUtc < from ? { ...link, restingHash: hashOf(view.service, qso), restsAs: 'skipped' } : queued(link)
      }).finally(() => {
        answering.delete(accountId)
        db.changes.emit('sync')
      })
      if (choice === 'from') await recheckFarEnds(accountId)
    },

    /** Whether the many deletions that are due go to the service, or its records are left as they are. */
    async answerDeletes (accountId, agreed) {
      const view = await ledger.view(accountId)
      const deletesAgreed = await ledger.count(view, ['deleting'])
      if (agreed) return db.write('sync', sql => changeAccount(sql, accountId, { deletesAgreed }))
      await ledger.changeEvery(view, { statuses: ['deleting'] }, (link, qso) => {
        const kept = qso.deletedAt ? { ...link, leftThere: qso.deletedAt } : link
        return doomedCopies(view, qso, kept).reduce((rest, copy) => released(rest, copy), kept)
      })
    },

    /** Whether the many contacts that were deleted at the service go to the trash here. */
    async answerRemoteDeletes (accountId, agreed) {
      const { account } = await ledger.view(accountId)
      if (agreed) {
        await logbook.trash({ ids: account.remoteDeletes }, 'download')
        await changeContacts(accountId, account.remoteDeletes, link => ({ ...link, restingHash: undefined }))
      }
      await db.write('sync', sql => changeAccount(sql, accountId, { remoteDeletes: [] }))
    },

    /** Queues refused or skipped contacts again: `{ qsoIds }`, or all with a `{ status, reasonKey }`. */
    async retry (accountId, { qsoIds, status = 'refused', reasonKey } = {}) {
      if (qsoIds) await changeContacts(accountId, qsoIds, queued)
      else await ledger.changeEvery(await ledger.view(accountId), { statuses: [status], reason: reasonKey }, queued)
      if (qsoIds || status === 'skipped') await recheckFarEnds(accountId)
    },

    /** For a file that was handed over. `qsos` are the versions that it holds, so a later edit stays pending. */
    async markSent (accountId, qsos, sentAt = utcText(clock.now())) {
      const versions = new Map(qsos.map(qso => [qso.id, qso]))
      await changeContacts(accountId, Array.from(versions.keys()), (link, { id }, service) => (
        { ...link, sentHash: hashOf(service, versions.get(id)), sentAt, copy: keyOf(versions.get(id)), inFlight: [] }
      ))
      await db.write('sync', sql => changeAccount(sql, accountId, { lastUploadAt: sentAt }))
    },

    /** For a file that never arrived. */
    markUnsent: (accountId, qsoIds) => changeContacts(accountId, qsoIds, link => queued({ ...link, sentHash: ANOTHER_VERSION, sentAt: undefined }))
  }
}
