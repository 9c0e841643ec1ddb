// SpotsSource: the one way that a feed is fetched. It keeps each provider's pace, across restarts, and the last good result.

import { feedRestsUntil, feedResult, recordFeedRequest } from '../../logbook/feedResults'
import { createQueue } from '../../tools/queue'
import { MINUTE, SECOND } from '../../tools/time'

import { FEEDS } from '.'

const TIMEOUT = 30 * SECOND
const LONGEST_REST_AFTER_FAILURE = 5 * MINUTE

const isoText = millis => new Date(millis).toISOString()

/** `subject` is what a feed is asked about, where it takes one: a grid, or a calendar's address. */
export function createSpotsSource ({ db, http, build, clock }) {
  const queues = Object.fromEntries(Object.keys(FEEDS).map(name => [name, createQueue()]))

  const restsUntil = (name, subject) => feedRestsUntil(db.sql, { feed: name, subject: FEEDS[name].pacedBySubject ? subject : undefined }, isoText(clock.now()))

  async function fetchFeed (feed, subject) {
    const reply = await http({ ...feed.request({ subject, build }), timeoutMs: TIMEOUT })
    if (reply.status !== 200) return { failure: { key: 'explore.feeds.refused', values: { status: reply.status } } }
    return { data: await feed.read(reply.text, clock) }
  }

  async function refreshIfDue (name, subject) {
    const waitUntil = await restsUntil(name, subject)
    if (waitUntil) return { waitUntil }

    const feed = FEEDS[name]
    const askedAt = clock.now()
    const record = (restMs, outcome) => sql => recordFeedRequest(sql, {
      feed: name,
      subject,
      askedAt: isoText(askedAt),
      restsUntil: isoText(askedAt + restMs),
      ...outcome
    })
    const restAfterFailure = Math.min(feed.paceMs, LONGEST_REST_AFTER_FAILURE)

    // Noted first, so that closing the app in mid-request does not shorten the wait.
    await db.transaction(record(restAfterFailure))
    const { data, failure } = await fetchFeed(feed, subject).catch(error => ({ failure: { key: error.key ?? 'explore.feeds.unreadable' } }))
    const reachedProvider = failure?.key !== 'common.unreachable'
    await db.write('feeds', data ? record(feed.paceMs, { data }) : record(reachedProvider ? restAfterFailure : 0, { failure }))
    return {}
  }

  /** Resolves to `{ waitUntil }` if it is too soon to ask. A failure is stored, not thrown. */
  function refresh (name, subject = '') {
    return queues[name](() => refreshIfDue(name, subject))
  }

  return {
    /** Makes no request. Resolves to `{ data, fetchedAt, failure, credit }`. */
    async stored (name, subject = '') {
      const result = await feedResult(db.sql, { feed: name, subject })
      return { ...result, credit: FEEDS[name].credit(subject) }
    },

    refresh
  }
}
