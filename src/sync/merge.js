// Merges downloaded records into the log: a match gains its confirmations, and anything else is inserted.

import { BLANK_LINK, copiesOf, linksOfAccount, saveLinks, seqsWithRemoteIds } from '../logbook/linkStore'
import { createMatcher, UNSURE } from '../logbook/matching'
import { qsosBySeq } from '../logbook/qsoReads'
import { insertQsos } from '../logbook/qsoWrites'
import { secondsApart } from '../tools/contactKeys'
import { groupedBy } from '../tools/lists'

import { NEAR_SECONDS, nearContacts } from './nearby'
import { linkOfNewContact } from './ties'
import { updateMatched } from './updateMatched'

export function createMerger ({ view, clock, settings, tally }) {
  const { account, service } = view
  // The other station's card and our own record can both be about one contact.
  const matchers = { own: createMatcher({ doubtSeconds: NEAR_SECONDS }), claim: createMatcher({ doubtSeconds: NEAR_SECONDS }) }
  const matcherOf = ({ claim }) => claim ? matchers.claim : matchers.own
  const change = () => ({ cause: 'download', at: new Date(clock.now()).toISOString() })
  const onlyCall = account.calls.length === 1 ? account.calls[0] : undefined

  /** Resolves to the records that must wait until the whole download is known. */
  async function merge (sql, given, moreToCome) {
    const records = given.map(record => record.qso.myCall || !onlyCall ? record : { ...record, qso: { ...record.qso, myCall: onlyCall } })
    // The operator's own records go in first, so that a claim finds the contact that came with it.
    const unsure = await mergeAlike(sql, records.filter(({ claim }) => !claim), moreToCome)
    return [...unsure, ...await mergeAlike(sql, records.filter(({ claim }) => claim), moreToCome)]
  }

  async function mergeAlike (sql, records, moreToCome) {
    if (records.length === 0) return []
    const matches = await matchById(sql, records)
    const unmatched = records.filter(record => !matches.has(record))
    const found = await matcherOf(records[0]).match(sql, unmatched.map(({ qso }) => qso), { moreToCome })
    unmatched.forEach((record, index) => matches.set(record, found[index]))
    tally.updated += await updateMatched(sql, view, records.map(record => ({ record, ...matches.get(record) })).filter(({ seq }) => seq), change())
    await insert(sql, withoutRepeats(records.filter(record => !matches.get(record))), moreToCome)
    return records.filter(record => matches.get(record) === UNSURE)
  }

  async function matchById (sql, records) {
    const seqs = await seqsWithRemoteIds(sql, account.seq, records.flatMap(({ remoteId }) => remoteId ?? []))
    if (seqs.length === 0) return new Map()
    const links = await linksOfAccount(sql, account.seq, seqs)
    const holdings = (await qsosBySeq(sql, seqs)).flatMap(qso => {
      const link = links.get(qso.seq) ?? BLANK_LINK
      return copiesOf(link).map(copy => ({ qso, copy, rank: (qso.deletedAt ? 2 : 0) + (copy === link.copy ? 0 : 1) }))
    })
    const holdersOf = groupedBy(holdings.filter(({ copy }) => copy.remoteId), ({ copy }) => copy.remoteId)

    return new Map(records.filter(({ remoteId }) => holdersOf.has(remoteId)).map(record => {
      const holders = holdersOf.get(record.remoteId)
        .sort((one, other) => one.rank - other.rank || secondsApart(one.copy, record.qso) - secondsApart(other.copy, record.qso))
      for (const { qso, copy } of holders) matchers.own.take(qso.seq, copy)
      return [record, { seq: holders[0].qso.seq, byId: true }]
    }))
  }

  /** A service may list one record twice, as when its pages overlap. */
  function withoutRepeats (records) {
    const ids = new Set()
    return records.filter(({ remoteId }) => !remoteId || (!ids.has(remoteId) && ids.add(remoteId)))
  }

  async function insert (sql, records, moreToCome) {
    if (records.length === 0) return
    // While more is to come, a record that has any contact near it is still unsure, and so is not among these.
    const doubted = moreToCome ? new Set() : await nearUntied(sql, records)
    const qsos = records.map((record, index) => ({
      ...record.qso,
      myCall: record.qso.myCall || settings.get().myCall,
      extraAdif: record.qso.extraAdif ?? {},
      id: undefined,
      source: 'download',
      sourceId: account.kind,
      heldReason: (record.claim && 'claim') || (doubted.has(index) && 'near') || null
    }))
    const seqs = await insertQsos(sql, qsos, change())

    await saveLinks(sql, account.seq, records.map((record, index) => {
      const qso = Object.assign(qsos[index], { seq: seqs[index] })
      matcherOf(record).take(qso.seq, qso)
      return { qso, link: record.claim ? BLANK_LINK : linkOfNewContact(service, qso, record) }
    }))
    tally.added += qsos.length
    tally.held += qsos.filter(({ heldReason }) => heldReason).length
  }

  /** The positions of the records that may be a contact of ours with another time. */
  async function nearUntied (sql, records) {
    const near = await nearContacts(sql, records.map(({ qso }) => qso))
    const links = await linksOfAccount(sql, account.seq, near.map(({ seq }) => seq))
    const isTied = row => matchers.own.isTaken(row.seq, row) || (links.get(row.seq)?.copy && links.get(row.seq).copy.basis !== 'assumed')
    return new Set(near.filter(row => !isTied(row)).map(({ position }) => position))
  }

  return { merge }
}
