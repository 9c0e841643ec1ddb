// Every write to the master log. Each gives its contacts a new revision and a cause, which is all that sync needs.

import uuid from 'react-native-uuid'

import { KEY_FIELDS, QSO_FIELDS } from '../tools/qsoFields'

import { insertRows, LIST } from './statements'

const KEPT_AS_GIVEN = [...QSO_FIELDS, 'sourceId', 'heldReason', 'asImported', 'deletedAt', 'purgedAt']
const INSERTED = ['seq', 'id', 'extraAdif', 'source', 'revision', 'changeCause', 'createdAt', 'updatedAt', ...KEPT_AS_GIVEN]
const CHANGEABLE = [...KEPT_AS_GIVEN, 'extraAdif', 'updatedAt']
const PURGED = QSO_FIELDS.filter(field => !KEY_FIELDS.includes(field))

// A file's "already uploaded" marks speak of the contact as it came, so that version outlives the first edit.
const SNAPSHOT = `CASE WHEN source IN ('import', 'download') THEN coalesce(asImported, json_object(
  ${QSO_FIELDS.map(field => `'${field}', ${field}`).join()}, 'extraAdif', json(extraAdif))) END`

const stored = value => value === undefined || value === '' ? null : value

export async function lastSeq (sql) {
  const [{ seq }] = await sql('SELECT coalesce(max(seq), 0) AS seq FROM qsos')
  return seq
}

/** Returns the number before the first of `count` fresh revisions. */
async function reserveRevisions (sql, count) {
  const [{ latest }] = await sql('UPDATE revision_counter SET latest = latest + ? RETURNING latest', [count])
  return latest - count
}

/** `change` is `{ cause, at }`. A contact's own id, source and timestamps are kept if it has them. Returns the new seqs. */
export async function insertQsos (sql, qsos, { cause, at }) {
  const firstSeq = await lastSeq(sql) + 1
  const firstRevision = await reserveRevisions(sql, qsos.length) + 1
  await insertRows(sql, { into: 'qsos', columns: INSERTED }, qsos.map((qso, index) => {
    const row = [
      firstSeq + index,
      qso.id ?? uuid.v4(),
      JSON.stringify(qso.extraAdif ?? {}),
      qso.source ?? cause,
      firstRevision + index,
      cause,
      qso.createdAt ?? at,
      qso.updatedAt ?? at
    ]
    for (const field of KEPT_AS_GIVEN) row.push(stored(qso[field]))
    return row
  }))
  return qsos.map((_, index) => firstSeq + index)
}

/** Sets the same fields on every contact that `{ where, params }` finds, and returns how many. With no `cause`, the last one stands. */
export async function updateQsos (sql, { where, params }, fields, { cause, at }) {
  const values = { updatedAt: at, ...fields }
  if (fields.extraAdif) values.extraAdif = JSON.stringify(fields.extraAdif)
  const columns = CHANGEABLE.filter(column => column in values)
  const assignments = columns.map(column => `${column} = ?`)
  if (!('asImported' in fields) && QSO_FIELDS.some(field => field in fields)) assignments.push(`asImported = ${SNAPSHOT}`)

  // Adding the seq keeps revisions distinct within one statement.
  const base = await reserveRevisions(sql, await lastSeq(sql))
  await sql(
    `UPDATE qsos SET ${assignments.join()}, revision = ? + seq, changeCause = coalesce(?, changeCause) WHERE ${where}`,
    [...columns.map(column => stored(values[column])), base, cause ?? null, ...params]
  )
  const [{ count }] = await sql('SELECT changes() AS count')
  return count
}

export function withSeqs (seqs) {
  return { where: `seq IN ${LIST}`, params: [JSON.stringify(seqs)] }
}

/** What is left of a contact once the trash is emptied: enough that no download brings it back. */
export function tombstoneFields (at) {
  return { ...Object.fromEntries(PURGED.map(field => [field, null])), extraAdif: {}, asImported: null, purgedAt: at }
}
