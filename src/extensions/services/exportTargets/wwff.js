// World Wide Flora and Fauna: one file for each reference and activation, with no trace of POTA, which some coordinators refuse.

import { parseCallsign } from '@ham2k/lib-callsigns'

import { activationsFor, followsOnOrSameDay, placesIn, visitsTo } from './activations'
import { exportTarget } from './exportTarget'
import { programWarnings } from './programChecks'
import { programRecords, specialActivityFields } from './programRecords'

const activations = activationsFor('WWFF')

export const wwff = exportTarget({
  kind: 'wwff',
  name: 'WWFF',
  activations,
  takes: activations.includes,
  filesOf: (qsos, { now }) => placesIn(qsos, 'WWFF').flatMap(place => visitsTo(place, followsOnOrSameDay)).map(visit => ({
    name: `${visit.myCall}@${visit.reference} ${visit.date}`,
    qsos: visit.qsos,
    recordsOf: qso => programRecords(qso, 'WWFF', (theirs, { OPERATOR = visit.myCall }) => ({
      OPERATOR: homeCall(OPERATOR),
      ...specialActivityFields('WWFF', visit.reference, theirs),
      MY_WWFF_REF: visit.reference,
      WWFF_REF: theirs
    })),
    warnings: programWarnings(visit, 'WWFF', now)
  }))
})

function homeCall (call) {
  return parseCallsign(call).baseCall ?? call
}
