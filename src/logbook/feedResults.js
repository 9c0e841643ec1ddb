// The last good result of each feed, and how the last request for it went.

import { insertRows } from './statements'

const COLUMNS = ['feed', 'subject', 'data', 'fetchedAt', 'failure', 'askedAt', 'restsUntil']

/** Resolves to `{ data, fetchedAt, failure }`, any of which may be null. */
export async function feedResult (sql, { feed, subject }) {
  const [row] = await sql('SELECT data, fetchedAt, failure FROM feed_results WHERE feed = ? AND subject = ?', [feed, subject])
  return { data: JSON.parse(row?.data ?? null), fetchedAt: row?.fetchedAt ?? null, failure: JSON.parse(row?.failure ?? null) }
}

/** When the feed may be asked again, or null if it may be now. A request "from the future" means that the clock was set back. */
export async function feedRestsUntil (sql, { feed, subject }, now) {
  const [{ restsUntil }] = await sql(
    'SELECT max(restsUntil) AS restsUntil FROM feed_results WHERE feed = ? AND subject = coalesce(?, subject) AND askedAt <= ? AND restsUntil > ?',
    [feed, subject ?? null, now, now]
  )
  return restsUntil
}

/** A request without `data` leaves the last result as it was. A new result replaces those for other subjects. */
export async function recordFeedRequest (sql, { feed, subject, data, failure, askedAt, restsUntil }) {
  const json = value => value ? JSON.stringify(value) : null
  if (data) await sql('DELETE FROM feed_results WHERE feed = ?', [feed])
  await insertRows(sql, {
    into: 'feed_results',
    columns: COLUMNS,
    onConflict: 'ON CONFLICT DO UPDATE SET failure = excluded.failure, askedAt = excluded.askedAt, restsUntil = excluded.restsUntil'
  }, [[feed, subject, json(data), data ? askedAt : null, json(failure), askedAt, restsUntil]])
}
