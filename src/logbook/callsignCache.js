// What the lookup service said about each callsign, and when.

import { insertRows, LIST } from './statements'

const DETAILS = ['name', 'qth', 'grid', 'country', 'photoUrl']
const COLUMNS = ['call', ...DETAILS, 'answer', 'fetchedAt']

// A thinner answer erases nothing, and an older one changes nothing.
const MERGE = `ON CONFLICT (call) DO UPDATE
  SET ${DETAILS.map(column => `${column} = coalesce(excluded.${column}, ${column})`).join()}, answer = excluded.answer, fetchedAt = excluded.fetchedAt
  WHERE excluded.fetchedAt >= fetchedAt`

export function cachedCallsigns (sql, calls) {
  return sql(`SELECT * FROM callsign_cache WHERE call IN ${LIST}`, [JSON.stringify(calls)])
}

export function cacheCallsigns (sql, entries) {
  return insertRows(sql, { into: 'callsign_cache', columns: COLUMNS, onConflict: MERGE }, entries.map(entry => COLUMNS.map(column => entry[column] ?? null)))
}

export async function countCachedCallsigns (sql) {
  const [{ count }] = await sql('SELECT count(*) AS count FROM callsign_cache')
  return count
}

export function eraseCallsignCache (sql) {
  return sql('DELETE FROM callsign_cache')
}
