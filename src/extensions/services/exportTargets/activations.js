// Sorts an activator's contacts into visits to a park, a summit or a reserve.

import { distinct, groupedBy } from '../../../tools/lists'
import { referencesOf } from '../../../tools/references'
import { adifDate, HOUR } from '../../../tools/time'

const LONGEST_PAUSE_MS = 6 * HOUR

/** A program's `activations`: which contacts were made from one of its places, and the pause that ends a visit. */
export function activationsFor (program) {
  return { program, includes: qso => referencesOf(qso, program, 'mine').length > 0, longestPauseMs: LONGEST_PAUSE_MS }
}

export function followsOn ({ qsos }, qso) {
  return Date.parse(qso.qsoDateTimeUtc) - Date.parse(qsos.at(-1).qsoDateTimeUtc) <= LONGEST_PAUSE_MS
}

/** For programs that name a file after its first day, and count a morning and an evening together. */
export function followsOnOrSameDay (visit, qso) {
  return followsOn(visit, qso) || adifDate(qso.qsoDateTimeUtc) === visit.date
}

/** Each place is `{ myCall, reference, qsos }`. A contact made from two parks is at both. */
export function placesIn (qsos, program) {
  const presences = qsos.flatMap(qso => distinct(referencesOf(qso, program, 'mine')).map(reference => ({ qso, reference })))
  return Array.from(groupedBy(presences, ({ qso, reference }) => `${qso.myCall} ${reference}`).values(), group => ({
    myCall: group[0].qso.myCall ?? '',
    reference: group[0].reference,
    qsos: group.map(({ qso }) => qso)
  }))
}

/** Each visit is the place with its own `qsos` and first `date`. `continues (visit, qso)` says where one ends. */
export function visitsTo (place, continues) {
  const visits = []
  for (const qso of place.qsos) {
    const visit = visits.at(-1)
    if (visit && continues(visit, qso)) visit.qsos.push(qso)
    else visits.push({ ...place, date: adifDate(qso.qsoDateTimeUtc), qsos: [qso] })
  }
  return visits
}
