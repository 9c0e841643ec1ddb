// Accounts and links as a backup holds them, and what erasing the log and undoing an import need to know of them.

import { keyOf } from '../tools/contactKeys'
import { groupedBy } from '../tools/lists'

import { allAccounts, changeAccount, insertAccount, NOTHING_EXCHANGED } from './accountStore'
import { BLANK_LINK, linksOfAccount, linksOfQsos, saveLinks } from './linkStore'
import { qsosBySeq } from './qsoReads'
import { latestRevision } from './revisions'

const UNSENT = ['pending', 'error', 'backlog']

/** An SQL condition on `qsos`: some service holds, or may hold, a record that this app sent or downloaded. */
export const IS_LINKED = `EXISTS (SELECT 1 FROM links WHERE qsoSeq = qsos.seq AND (
  coalesce(details ->> '$.copy[7]', '') <> 'assumed' AND details -> 'copy' IS NOT NULL OR details -> 'inFlight' IS NOT NULL OR details -> 'former' IS NOT NULL))`

export async function dumpAccounts (sql) {
  return (await allAccounts(sql)).map(({ seq, followedRevision, startRevision, marksAfterSeq, ...account }) => (
    { ...account, ignoresMarks: marksAfterSeq > 0 }
  ))
}

/** A map from contact seq to `{ [account id]: link }`, for those that have any. */
export async function dumpLinks (sql, qsoSeqs) {
  const idOf = new Map((await allAccounts(sql)).map(({ seq, id }) => [seq, id]))
  const dumped = new Map()
  for (const { qsoSeq, accountSeq, link: { inFlight, former, ...link } } of await linksOfQsos(sql, qsoSeqs)) {
    if (inFlight.length > 0) link.inFlight = inFlight
    if (former.length > 0) link.former = former
    dumped.set(qsoSeq, { ...dumped.get(qsoSeq), [idOf.get(accountSeq)]: link })
  }
  return dumped
}

/** Adds the accounts that are not here yet, with Auto Sync off. Returns what `restoreLinks` needs: a map from a backup's account id to its seq. */
export async function restoreAccounts (sql, accounts) {
  const present = await allAccounts(sql)
  const seqOf = new Map()
  const startRevision = await latestRevision(sql)
  for (const { ignoresMarks, ...account } of accounts) {
    const unclaimed = present.filter(({ seq, id }) => !Array.from(seqOf.values()).includes(seq) && !accounts.some(other => other.id === id))
    const here = present.find(({ id }) => id === account.id) ?? unclaimed.find(other => describesSame(other, account))
    const marksAfterSeq = ignoresMarks ? Number.MAX_SAFE_INTEGER : 0
    const { seq } = here
      ? await changeAccount(sql, here.id, { followedRevision: 0, startRevision, memory: { ...account.memory, ...here.memory } })
      : await insertAccount(sql, { ...account, autoSync: false, followedRevision: 0, startRevision, marksAfterSeq })
    // An account that has since been pointed at another logbook takes none of the old one's links.
    if (!here || here.id !== account.id || here.logbookId === account.logbookId) seqOf.set(account.id, seq)
  }
  return seqOf
}

function describesSame (one, other) {
  return ['kind', 'config', 'calls'].every(field => JSON.stringify(one[field]) === JSON.stringify(other[field]))
}

/** `contacts` are `{ seq, links }`: a stored contact, and what `dumpLinks` gave for it. A link that is here already wins. */
export async function restoreLinks (sql, contacts, seqOfAccount) {
  const wanted = contacts.flatMap(({ seq, links }) => Object.entries(links ?? {}).map(([id, link]) => ({ seq, accountSeq: seqOfAccount.get(id), link })))
  if (wanted.length === 0) return
  const qsos = new Map((await qsosBySeq(sql, contacts.map(({ seq }) => seq))).map(qso => [qso.seq, qso]))

  for (const [accountSeq, group] of groupedBy(wanted.filter(({ accountSeq }) => accountSeq), ({ accountSeq }) => accountSeq)) {
    const here = await linksOfAccount(sql, accountSeq, group.map(({ seq }) => seq))
    const missing = group.filter(({ seq }) => !hasHistory(here.get(seq)))
    await saveLinks(sql, accountSeq, missing.map(({ seq, link }) => ({ qso: qsos.get(seq), link: restoredLink({ ...BLANK_LINK, ...link }, qsos.get(seq)) })))
  }
}

function hasHistory (link) {
  return Boolean(link && (link.sentHash || link.copy || link.restingHash || link.inFlight.length > 0 || link.former.length > 0))
}

/** A restore deletes nothing remotely, and what was unsent at the backup may have been sent since. */
function restoredLink (link, qso) {
  return {
    ...link,
    status: link.status === 'deleting' ? 'idle' : link.status,
    former: link.former.map(({ stale, ...copy }) => copy),
    inFlight: UNSENT.includes(link.status) ? [...link.inFlight, keyOf(qso)] : link.inFlight,
    leftThere: qso.deletedAt ?? undefined
  }
}

/** For erasing the log: accounts stay, and their next download starts from the beginning. */
export async function eraseSyncState (sql) {
  for (const table of ['links', 'link_counts', 'remote_ids', 'former_keys']) await sql(`DELETE FROM ${table}`)
  for (const { id } of await allAccounts(sql)) await changeAccount(sql, id, { ...NOTHING_EXCHANGED, marksAfterSeq: 0 })
}
