// Pairs incoming contacts with stored ones, for imports, restores and downloads alike.

import { keyOf, keysAgree } from '../tools/contactKeys'
import { KEY_FIELDS } from '../tools/qsoFields'

import { lastSeq } from './qsoWrites'

export const MATCH_SECONDS = 60

const RANK = { live: 0, former: 1, deleted: 2 }

/** The answer for a contact that a later one may have the better right to its match. Ask again once all have come. */
export const UNSURE = Object.freeze({ unsure: true })

const shifted = sign => `strftime('%Y-%m-%dT%H:%M:%SZ', unixepoch(wanted.value ->> 1) ${sign} (SELECT seconds FROM given), 'unixepoch')`
const keysNear = (column, tables, rank, where = 'true') => `
  SELECT wanted.key AS position, qsos.seq, qsos.deletedAt IS NOT NULL AS deleted, qsos.heldReason IS NOT NULL AS held, ${rank} AS rank,
    abs(unixepoch(${column('qsoDateTimeUtc')}) - unixepoch(wanted.value ->> 1)) AS seconds,
    ${KEY_FIELDS.map(field => `nullif(${column(field)}, '') AS ${field}`).join()}
  FROM given CROSS JOIN json_each(given.keys) AS wanted CROSS JOIN ${tables}
  WHERE ${where} AND ${column('call')} = wanted.value ->> 0 AND ${column('qsoDateTimeUtc')} BETWEEN ${shifted('-')} AND ${shifted('+')}`

const NEIGHBOURS = `WITH given (keys, seconds) AS MATERIALIZED (VALUES (?, ?)) ${[
  keysNear(field => `qsos.${field}`, 'qsos INDEXED BY qsos_by_call', `iif(qsos.deletedAt IS NULL, ${RANK.live}, ${RANK.deleted})`),
  keysNear(field => `former_keys.${field}`, 'former_keys CROSS JOIN qsos ON qsos.seq = qsoSeq', RANK.former),
  keysNear(field => `(asImported ->> '${field}')`, 'qsos INDEXED BY qsos_by_imported_call', RANK.former, 'asImported IS NOT NULL')
].join(' UNION ALL ')}`

/**
 * Each stored key with the call of one of `keys` and a time close to it: a contact's own, or one that it had earlier.
 * A row is the key with `{ position, seq, deleted, held, isFormer, seconds }`, where `position` is the index into `keys`.
 */
export async function neighboursOf (sql, keys, seconds) {
  if (keys.length === 0) return []
  const rows = await sql(NEIGHBOURS, [JSON.stringify(keys.map(({ call, qsoDateTimeUtc }) => [call, qsoDateTimeUtc])), seconds])
  for (const row of rows) row.isFormer = row.rank === RANK.former
  return rows
}

/** A matcher against the log as it stands: contacts added from now on are not matched. */
export async function matcherForLog (sql) {
  return createMatcher({ upToSeq: await lastSeq(sql) })
}

/**
 * Matches one to one, over any number of calls: the same call, band and mode within 60 s, nearest first. Live contacts come first, then the
 * keys that contacts had before an edit, then the deleted. A contact can be matched once under each key that it has had.
 */
export function createMatcher ({ upToSeq = Infinity, doubtSeconds = MATCH_SECONDS } = {}) {
  const taken = new Set()
  const slotOf = (seq, key) => `${seq} ${key.call} ${key.qsoDateTimeUtc} ${key.band} ${key.mode}`

  /** For each contact `{ seq, deleted, isFormer }` or undefined; or, with `moreToCome`, UNSURE for any but an exact or a hopeless one. */
  async function match (sql, qsos, { moreToCome = false } = {}) {
    const matches = qsos.map(() => undefined)
    if (upToSeq === 0) return matches

    const neighbours = await neighboursOf(sql, qsos, moreToCome ? doubtSeconds : MATCH_SECONDS)
    const open = neighbours
      .filter(row => row.seq <= upToSeq && row.band === (qsos[row.position].band || null))
      .sort((one, other) => one.rank - other.rank || one.seconds - other.seconds || one.position - other.position || one.seq - other.seq)

    for (const row of open) {
      const slot = slotOf(row.seq, row)
      if (matches[row.position]?.seq || taken.has(slot)) continue
      const agrees = row.seconds <= MATCH_SECONDS && keysAgree(row, keyOf(qsos[row.position]))
      if (moreToCome && (!agrees || row.seconds > 0 || matches[row.position])) {
        matches[row.position] = UNSURE
      } else if (agrees) {
        matches[row.position] = { seq: row.seq, deleted: Boolean(row.deleted), isFormer: row.isFormer }
        taken.add(slot)
      }
    }
    return matches
  }

  return {
    match,
    /** Keeps a stored contact, matched some other way, from being matched again under this key. */
    take: (seq, key) => { taken.add(slotOf(seq, keyOf(key))) },
    isTaken: (seq, key) => taken.has(slotOf(seq, key))
  }
}
