// Summits on the Air: one file for each activation, and one for everything chased from elsewhere.

import { referencesOf } from '../../../tools/references'
import { adifDate, utcText } from '../../../tools/time'

import { activationsFor, followsOn, placesIn, visitsTo } from './activations'
import { exportTarget } from './exportTarget'
import { flawless, programWarnings, warning } from './programChecks'
import { programRecords } from './programRecords'

const STATIONS_FOR_POINTS = 4

const activations = activationsFor('SOTA')

export const sota = exportTarget({
  kind: 'sota',
  name: 'SOTA',
  activations,
  takes: qso => activations.includes(qso) || referencesOf(qso, 'SOTA', 'theirs').length > 0,
  filesOf (qsos, { now }) {
    const visits = placesIn(qsos, 'SOTA').flatMap(place => visitsTo(place, continuesInSameYear))
    const chases = qsos.filter(qso => !activations.includes(qso))
    return [...visits.map(visit => activationFile(visit, now)), ...(chases.length > 0 ? [chaseFile(chases, now)] : [])]
  }
})

/** A summit scores once a calendar year, so New Year is the one midnight that splits a stay. */
function continuesInSameYear (visit, qso) {
  return followsOn(visit, qso) && qso.qsoDateTimeUtc.slice(0, 4) === visit.date.slice(0, 4)
}

function activationFile (visit, now) {
  const count = new Set(flawless(visit.qsos, now).map(qso => qso.call)).size
  return {
    name: `${visit.myCall}@${visit.reference}-${visit.date}`,
    qsos: visit.qsos,
    recordsOf: qso => recordsFrom(visit.reference, qso),
    warnings: [...programWarnings(visit, 'SOTA', now), ...(count < STATIONS_FOR_POINTS ? [warning('fewSotaStations', visit.qsos, { count })] : [])]
  }
}

function chaseFile (qsos, now) {
  return {
    name: `SOTA-chases-${adifDate(utcText(now))}`,
    qsos,
    recordsOf: qso => recordsFrom(undefined, qso),
    warnings: programWarnings({ qsos }, 'SOTA', now)
  }
}

function recordsFrom (mySummit, qso) {
  return programRecords(qso, 'SOTA', theirs => ({ MY_SOTA_REF: mySummit, SOTA_REF: theirs, MY_GRIDSQUARE: qso.myGrid, GRIDSQUARE: qso.gridsquare }))
}
