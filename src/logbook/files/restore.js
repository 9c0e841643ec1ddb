// Restores a backup into the log, matching its contacts by id and then by key.

import { damagedBackup } from '../../tools/backup/format'
import { chunked } from '../../tools/lists'
import { Problem } from '../../tools/problem'
import { NUMBER_FIELDS } from '../../tools/qsoFields'
import { createMatcher } from '../matching'
import { qsosById, qsosBySeq } from '../qsoReads'
import { insertQsos, lastSeq, updateQsos, withSeqs } from '../qsoWrites'
import { restoreAccounts, restoreLinks } from '../syncBackup'

import { BACKUP_TABLES } from './backupTables'
import { mergedFields } from './newerEdit'
import { readBackup } from './readBackup'

const CONTACTS_PER_STEP = 200
const CONTACT_SECTIONS = ['contacts', 'tombstones']
const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/

/** Runs inside one transaction. `kinds` are the services that this release knows. Resolves to `{ head, wasEmpty, tally }`. */
export async function restore (sql, file, backup, { kinds, at, step }) {
  const upToSeq = await lastSeq(sql)
  const tally = { added: 0, inTrash: 0, updated: 0, present: 0, deletedSince: 0 }
  const run = { sql, tally, matcher: createMatcher({ upToSeq }), claimed: new Set(), change: { cause: 'restore', at } }
  let head

  async function onHead (given) {
    head = given
    if (!head.accounts.every(({ kind }) => kinds.includes(kind))) throw new Problem('files.refused.newerBackup')
    run.accountSeqs ??= await restoreAccounts(sql, head.accounts)
  }

  const readThrough = take => readBackup(file, backup, {
    onHead,
    async onItems (section, items, fraction) {
      if (!CONTACT_SECTIONS.includes(section) && !BACKUP_TABLES[section]) throw damagedBackup()
      for (const chunk of chunked(items, CONTACTS_PER_STEP)) {
        await (CONTACT_SECTIONS.includes(section) ? take(run, chunk.map(checked)) : BACKUP_TABLES[section].restore(sql, chunk))
        await step({ fraction, count: tally.added + tally.updated + tally.present })
      }
    }
  })

  // Ids go first throughout, or a contact could be matched by key to a twin whose own id comes later in the file.
  await readThrough(upToSeq === 0 ? add : mergeById)
  if (run.hasUnknownIds) await readThrough(mergeByKey)
  return { head, wasEmpty: upToSeq === 0, tally }
}

function checked (contact) {
  const isWhole = contact?.id && contact.call && UTC_TIME.test(contact.qsoDateTimeUtc) && typeof contact.extraAdif === 'object'
  if (!isWhole || !NUMBER_FIELDS.every(field => Number.isFinite(contact[field] ?? 0))) throw damagedBackup()
  return contact
}

async function storedById (sql, contacts) {
  const stored = await qsosById(sql, contacts.map(({ id }) => id))
  return new Map(stored.map(qso => [qso.id, qso]))
}

async function mergeById (run, contacts) {
  const byId = await storedById(run.sql, contacts)
  if (byId.size < contacts.length) run.hasUnknownIds = true
  await meet(run, contacts.filter(({ id }) => byId.has(id)).map(contact => [byId.get(contact.id), contact]))
}

async function mergeByKey (run, contacts) {
  const byId = await storedById(run.sql, contacts)
  const unknown = contacts.filter(({ id }) => !byId.has(id))
  // A deleted contact is often a duplicate, and must not take its living twin with it.
  const live = unknown.filter(({ deletedAt }) => !deletedAt)
  const matches = await run.matcher.match(run.sql, live)
  const bySeq = new Map((await qsosBySeq(run.sql, matches.flatMap(match => match?.seq ?? []))).map(stored => [stored.seq, stored]))
  const pairs = live.map((contact, index) => [bySeq.get(matches[index]?.seq), contact]).filter(([stored]) => stored && !run.claimed.has(stored.seq))

  const paired = new Set(pairs.map(([, contact]) => contact))
  await meet(run, pairs)
  await add(run, unknown.filter(contact => !paired.has(contact)))
}

async function add ({ sql, tally, accountSeqs, change }, contacts) {
  const seqs = await insertQsos(sql, contacts, change)
  await restoreLinks(sql, contacts.map(({ sync }, index) => ({ seq: seqs[index], links: sync })), accountSeqs)
  for (const { deletedAt, purgedAt } of contacts) {
    if (!purgedAt) tally[deletedAt ? 'inTrash' : 'added']++
  }
}

/** `pairs` are `[stored, contact]`: a contact of the log, and the same one in the backup. */
async function meet ({ sql, tally, matcher, claimed, accountSeqs, change }, pairs) {
  for (const [stored, contact] of pairs) {
    const fields = mergedFields(stored, contact)
    const merged = { ...stored, ...fields }
    // A contact that stays deleted keeps its cause, or a deletion that is still due at a service would be dropped.
    const staysDeleted = stored.deletedAt && stored.deletedAt === merged.deletedAt
    if (fields) await updateQsos(sql, withSeqs([stored.seq]), fields, staysDeleted ? { at: change.at } : change)
    claimed.add(stored.seq)
    matcher.take(stored.seq, merged)
    if (merged.deletedAt && !contact.deletedAt) tally.deletedSince++
    else if (fields || !contact.deletedAt) tally[fields ? 'updated' : 'present']++
  }
  await restoreLinks(sql, pairs.map(([{ seq }, { sync }]) => ({ seq, links: sync })), accountSeqs)
}
