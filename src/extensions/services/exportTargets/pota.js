// Parks on the Air: one file for each own park, with a record for each of the other station's parks.

import { groupedBy } from '../../../tools/lists'
import { modeLabel } from '../../../tools/modes'

import { activationsFor, followsOnOrSameDay, placesIn, visitsTo } from './activations'
import { exportTarget } from './exportTarget'
import { flawless, programWarnings, warning } from './programChecks'
import { parkAndLocation, programRecords, specialActivityFields } from './programRecords'

const CONTACTS_FOR_AN_ACTIVATION = 10

const activations = activationsFor('POTA')

export const pota = exportTarget({
  kind: 'pota',
  name: 'POTA',
  activations,
  // Only activators upload.
  takes: activations.includes,
  filesOf: (qsos, { now }) => placesIn(qsos, 'POTA').flatMap(place => visitsTo(place, followsOnOrSameDay).map(visit => fileOf(visit, place, now)))
})

function fileOf (visit, place, now) {
  const { park, location } = parkAndLocation(visit.reference)
  const recordsOf = qso => programRecords(qso, 'POTA', (theirs, { MY_STATE }) => ({
    ...specialActivityFields('POTA', park, parkAndLocation(theirs).park),
    MY_POTA_REF: visit.reference,
    POTA_REF: theirs,
    MY_STATE: location?.split('-')[1] ?? MY_STATE
  }))

  return {
    name: [`${visit.myCall}@${park}`, visit.date, location].filter(Boolean).join('-'),
    qsos: visit.qsos,
    recordsOf,
    warnings: [...programWarnings(visit, 'POTA', now), ...shortDays(visit, flawless(place.qsos, now), recordsOf)]
  }
}

/** POTA counts by UTC day, over every visit of that day, and drops duplicates. */
function shortDays (visit, countable, recordsOf) {
  const dayOf = qso => qso.qsoDateTimeUtc.slice(0, 10)
  const creditsOf = qso => recordsOf(qso).map(({ POTA_REF }) => [qso.call, qso.band, modeLabel(qso), POTA_REF].join())

  return Array.from(groupedBy(visit.qsos, dayOf)).flatMap(([day, qsos]) => {
    const count = new Set(countable.filter(qso => dayOf(qso) === day).flatMap(creditsOf)).size
    return count < CONTACTS_FOR_AN_ACTIVATION ? [warning('shortPotaDay', qsos, { day, count })] : []
  })
}
