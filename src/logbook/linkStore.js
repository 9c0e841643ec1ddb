// Links: for one contact and one account, what was sent and what is still to do. The spec calls this SyncState.

import { keyOf, sameKey } from '../tools/contactKeys'
import { KEY_FIELDS } from '../tools/qsoFields'

import { insertRows, LIST } from './statements'

const NONE = Object.freeze([])

export const BLANK_LINK = Object.freeze({ status: 'idle', inFlight: NONE, former: NONE })

/** Every record that the service holds or may hold for the contact, now or from before an edit. */
export function copiesOf ({ copy, inFlight, former }) {
  return (copy ? [copy] : []).concat(inFlight, former)
}

// There is a link for each contact and account, so the usual one is stored without its field names or empty parts.
function detailsOf ({ status, copy, inFlight, former, ...details }) {
  if (copy) details.copy = [copy.myCall, copy.call, copy.qsoDateTimeUtc, copy.band, copy.mode, copy.submode, copy.remoteId, copy.basis]
  if (inFlight.length > 0) details.inFlight = inFlight
  if (former.length > 0) details.former = former
  return JSON.stringify(details)
}

function linkOfRow ({ status, details }) {
  const link = { ...BLANK_LINK, ...JSON.parse(details), status }
  if (link.copy) {
    const [myCall, call, qsoDateTimeUtc, band, mode, submode, remoteId, basis] = link.copy
    link.copy = { myCall, call, qsoDateTimeUtc, band, mode, submode, remoteId: remoteId ?? undefined, basis: basis ?? undefined }
  }
  return link
}

export function sameLink (one, other) {
  return one.status === other.status && detailsOf(one) === detailsOf(other)
}

/** A map from contact seq to link. */
export async function linksOfAccount (sql, accountSeq, qsoSeqs) {
  const rows = await sql(`SELECT * FROM links WHERE qsoSeq IN ${LIST} AND +accountSeq = ?`, [JSON.stringify(qsoSeqs), accountSeq])
  return new Map(rows.map(row => [row.qsoSeq, linkOfRow(row)]))
}

/** Each `{ qsoSeq, accountSeq, link }` of these contacts, whatever the account. */
export async function linksOfQsos (sql, qsoSeqs) {
  const rows = await sql(`SELECT * FROM links WHERE qsoSeq IN ${LIST}`, [JSON.stringify(qsoSeqs)])
  return rows.map(row => ({ qsoSeq: row.qsoSeq, accountSeq: row.accountSeq, link: linkOfRow(row) }))
}

/** `entries` are `{ qso, link }`. */
export async function saveLinks (sql, accountSeq, entries) {
  const remoteIds = []
  const formerKeys = []
  for (const { qso, link } of entries) {
    for (const copy of copiesOf(link)) {
      if (copy.remoteId) remoteIds.push([accountSeq, copy.remoteId, qso.seq])
      if (!sameKey(copy, qso)) formerKeys.push([qso.seq, ...Object.values(keyOf(copy)).map(value => value ?? '')])
    }
  }
  await insertRows(sql, {
    into: 'links',
    columns: ['qsoSeq', 'accountSeq', 'status', 'reason', 'details'],
    onConflict: 'ON CONFLICT DO UPDATE SET status = excluded.status, reason = excluded.reason, details = excluded.details'
  }, entries.map(({ qso, link }) => [qso.seq, accountSeq, link.status, link.message?.key ?? '', detailsOf(link)]))
  await insertRows(sql, { into: 'remote_ids', columns: ['accountSeq', 'remoteId', 'qsoSeq'], onConflict: 'ON CONFLICT DO NOTHING' }, remoteIds)
  await insertRows(sql, { into: 'former_keys', columns: ['qsoSeq', ...KEY_FIELDS], onConflict: 'ON CONFLICT DO NOTHING' }, formerKeys)
}

export async function deleteLinksOfAccount (sql, accountSeq) {
  for (const table of ['links', 'link_counts', 'remote_ids']) await sql(`DELETE FROM ${table} WHERE accountSeq = ?`, [accountSeq])
}

/** The seqs of an account's contacts that have one of these statuses, in the order in which they entered the log. */
export async function seqsWithStatus (sql, accountSeq, { statuses, reason, after = 0, limit }) {
  const seqs = []
  // One status at a time, so that each query walks the index and stops at the limit.
  for (const status of statuses) {
    const rows = await sql(
      `SELECT qsoSeq FROM links WHERE accountSeq = ? AND status = ? ${status === 'sent' ? '' : "AND status <> 'sent'"}
       AND qsoSeq > ? AND reason = coalesce(?, reason) ORDER BY qsoSeq LIMIT ?`,
      [accountSeq, status, after, reason ?? null, limit]
    )
    rows.forEach(({ qsoSeq }) => seqs.push(qsoSeq))
  }
  return seqs.sort((one, other) => one - other).slice(0, limit)
}

/** Rows of `{ accountSeq, status, reason, count }`. */
export function linkCounts (sql) {
  return sql('SELECT * FROM link_counts WHERE count > 0')
}

/** The contacts whose links may hold one of these remote ids. */
export async function seqsWithRemoteIds (sql, accountSeq, remoteIds) {
  if (remoteIds.length === 0) return []
  const rows = await sql(`SELECT DISTINCT qsoSeq FROM remote_ids WHERE accountSeq = ? AND remoteId IN ${LIST}`, [accountSeq, JSON.stringify(remoteIds)])
  return rows.map(({ qsoSeq }) => qsoSeq)
}

/** The contacts that were uploaded before a time, and that no download has listed since. */
export async function seqsNeverSeen (sql, accountSeq, sentBefore) {
  const rows = await sql(
    "SELECT qsoSeq FROM links WHERE accountSeq = ? AND status = 'sent' AND details ->> 'sentAt' < ? AND details ->> 'seen' IS NULL",
    [accountSeq, sentBefore]
  )
  return rows.map(({ qsoSeq }) => qsoSeq)
}
