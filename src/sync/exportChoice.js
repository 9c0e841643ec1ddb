// Which contacts an export holds, read a batch at a time and oldest first.

import { linksOfAccount, seqsWithStatus } from '../logbook/linkStore'
import { qsoPage, qsosBySeq } from '../logbook/qsoReads'
import { chunked } from '../tools/lists'
import { stopIfCancelled } from '../tools/problem'
import { DAY, utcText } from '../tools/time'

import { DUE } from './assess'

const CONTACTS_PER_BATCH = 250
const MOST_SORTED_IN_MEMORY = 1000

export const dayOf = qso => qso.qsoDateTimeUtc.slice(0, 10)
const timeOf = qso => Date.parse(qso.qsoDateTimeUtc)

/** `account` is missing until a target's first export, when every contact is new. */
export function createChoice ({ db, clock }, { service, account, signal }) {
  const isTaken = qso => !qso.heldReason && service.takes?.(qso) !== false

  async function eachPage (dates, visit) {
    for (let after; ;) {
      stopIfCancelled(signal)
      const page = await qsoPage(db.sql, dates, { after, limit: CONTACTS_PER_BATCH, oldestFirst: true })
      await visit(page.filter(isTaken))
      if (page.length < CONTACTS_PER_BATCH) return
      after = page[page.length - 1]
      await clock.breathe()
    }
  }

  const eachLinked = (dates, isWanted, visit) => eachPage(dates, async qsos => {
    const links = await linksOfAccount(db.sql, account.seq, qsos.map(({ seq }) => seq))
    await visit(qsos.filter(({ seq }) => links.has(seq) && isWanted(links.get(seq))))
  })

  /** `scope` is 'new', 'all' or 'last', and `from` and `to` are UTC days. */
  async function eachChosen ({ scope, from, to }, visit) {
    if (scope === 'last') {
      const last = account?.lastExport
      return last && eachLinked(last.dates, link => link.sentAt === last.at, visit)
    }
    if (scope === 'all' || !account) return eachPage({ from, to }, visit)

    // The usual handful is found by its status, so that it costs the same however long the log is.
    const seqs = await seqsWithStatus(db.sql, account.seq, { statuses: DUE, limit: MOST_SORTED_IN_MEMORY + 1 })
    if (from || to || seqs.length > MOST_SORTED_IN_MEMORY) return eachLinked({ from, to }, link => DUE.includes(link.status), visit)
    const due = (await qsosBySeq(db.sql, seqs)).sort((one, other) => timeOf(one) - timeOf(other))
    for (const qsos of chunked(due, CONTACTS_PER_BATCH)) await visit(qsos)
  }

  async function activatedOn (day) {
    const found = []
    await eachPage({ from: day, to: day }, qsos => found.push(...qsos.filter(service.activations.includes)))
    return found
  }

  /** A day's activation contacts, with those of each neighbouring day that an activation runs on into. */
  async function stretchAround (day) {
    let stretch = await activatedOn(day)
    for (const step of stretch.length > 0 ? [-DAY, DAY] : []) {
      for (;;) {
        const edge = stretch.at(step < 0 ? 0 : -1)
        const next = await activatedOn(utcText(timeOf(edge) + step).slice(0, 10))
        const nearest = next.at(step < 0 ? -1 : 0)
        if (!nearest || Math.abs(timeOf(nearest) - timeOf(edge)) > service.activations.longestPauseMs) break
        stretch = step < 0 ? [...next, ...stretch] : [...stretch, ...next]
      }
    }
    return stretch
  }

  /** Calls `visit (qsos, isChosen)`. No activation is ever cut in two, so a batch may hold contacts that were not chosen. */
  async function eachBatch (choice, visit) {
    const chosenSeqs = new Set()
    const days = new Set()
    const isActivating = qso => Boolean(service.activations?.includes(qso))

    await eachChosen(choice, async qsos => {
      for (const qso of qsos.filter(isActivating)) {
        chosenSeqs.add(qso.seq)
        days.add(dayOf(qso))
      }
      const others = qsos.filter(qso => !isActivating(qso))
      if (others.length > 0) await visit(others, () => true)
    })
    for (const day of days) {
      const stretch = await stretchAround(day)
      stretch.forEach(qso => days.delete(dayOf(qso)))
      await visit(stretch, qso => chosenSeqs.has(qso.seq))
      await clock.breathe()
    }
  }

  return { eachChosen, eachBatch }
}
