// What the screens show of sync: each account's counts and questions, and each contact's standing with each service.

import { linkCounts, linksOfAccount, linksOfQsos, seqsWithStatus } from '../logbook/linkStore'
import { qsoById, qsosBySeq } from '../logbook/qsoReads'
import { confirmationsOf } from '../tools/confirmations'
import { groupedBy } from '../tools/lists'

import { DUE } from './assess'
import { areManyDeletes, isLargeBacklog } from './questions'
import { forwardersTo } from './routing'
import { serviceFor } from './serviceData'

const NO_COUNTS = { pending: 0, error: 0, backlog: 0, waiting: 0, refused: 0, skipped: 0, deleting: 0, forwarded: 0, sent: 0, idle: 0 }

/** 'due' stands for pending, error and backlog together. */
const statusesOf = status => status === 'due' ? DUE : [status]

export function createStatus ({ db, services, ledger, answering }) {
  /** Each account, with its `abilities`, `counts` by status, open `questions`, and the kinds that it is `forwardedBy`. */
  async function overview () {
    const accounts = await ledger.follow()
    const rowsOf = groupedBy(await linkCounts(db.sql), ({ accountSeq }) => accountSeq)
    return accounts.map(account => {
      const { type, abilities } = serviceFor(services, account)
      const counts = { ...NO_COUNTS }
      for (const { status, count } of rowsOf.get(account.seq) ?? []) counts[status] += count
      const questions = {
        backlog: type === 'live' && isLargeBacklog(counts.backlog) && !answering.has(account.id) ? counts.backlog : 0,
        deletes: areManyDeletes(counts.deleting, account.deletesAgreed) ? counts.deleting : 0,
        remoteDeletes: account.remoteDeletes.length
      }
      const due = DUE.reduce((sum, status) => sum + counts[status], 0)
      return { ...account, abilities, counts: { ...counts, due }, questions, forwardedBy: forwardersTo(account, accounts).map(({ kind }) => kind) }
    })
  }

  const accountOf = async id => (await ledger.follow()).find(account => account.id === id)

  /** A page of `{ qso, status, message }`. `after` is the `seq` of the last contact of the page before. */
  async function contacts (accountId, { status, reasonKey, after, limit = 50 }) {
    const { seq } = await accountOf(accountId)
    const seqs = await seqsWithStatus(db.sql, seq, { statuses: statusesOf(status), reason: reasonKey, after, limit })
    const links = await linksOfAccount(db.sql, seq, seqs)
    const qsos = await qsosBySeq(db.sql, seqs)
    return qsos.map(qso => ({ qso, status: links.get(qso.seq)?.status, message: links.get(qso.seq)?.message }))
  }

  /** `{ reasonKey, count, message }` for each reason among the contacts with a status. The message is the first such contact's. */
  async function reasons (accountId, status) {
    const { seq } = await accountOf(accountId)
    const rows = (await linkCounts(db.sql)).filter(row => row.accountSeq === seq && statusesOf(status).includes(row.status))
    const groups = await Promise.all(Array.from(groupedBy(rows, ({ reason }) => reason), async ([reasonKey, group]) => {
      const [first] = await contacts(accountId, { status, reasonKey, limit: 1 })
      return { reasonKey, count: group.reduce((sum, { count }) => sum + count, 0), message: first?.message }
    }))
    return groups.sort((one, other) => other.count - one.count)
  }

  /** `{ accountId, kind, status, message, sentAt, confirmed }` for each account that the contact concerns. */
  async function statusOf (qsoId) {
    const accounts = await ledger.follow()
    const qso = await qsoById(db.sql, qsoId)
    return (await linksOfQsos(db.sql, [qso.seq])).flatMap(({ accountSeq, link: { status, message, sentAt } }) => {
      const account = accounts.find(({ seq }) => seq === accountSeq)
      const confirmed = confirmationsOf(qso).includes(serviceFor(services, account).confirmation)
      return status === 'idle' && !message ? [] : { accountId: account.id, kind: account.kind, status, message, sentAt, confirmed }
    })
  }

  return { overview, contacts, reasons, statusOf }
}
