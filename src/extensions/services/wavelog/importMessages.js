// The server reports on an upload in prose. This ties each line to the contact that it is about.

import { serviceSaid } from '../../serviceFault'
import { added, duplicate, oneIsAtFault, refused } from '../shared/outcomes'
import { sqlTime } from '../shared/outgoing'
import { linesOf } from '../shared/replies'

// The word "Duplicate" that follows is translated on some servers; this opening is not.
const DUPLICATE = /^Date\/Time: .+ Callsign: \S+ Band: /
const OTHER_GRID = /^Differing locator (\w+)/
const ADVICE = /^Check .*Wiki/

function contactsNamedIn (line, qsos) {
  const [, call] = line.match(/(?:Callsign:|QSO with) ([^\s:]+)/) ?? []
  const [minute] = line.match(/\d{4}-\d\d-\d\d \d\d:\d\d/) ?? []
  const [, band] = line.match(/Band: (\d\S*)/) ?? []
  return qsos.filter(qso => qso.call === call?.toUpperCase() &&
    (!minute || sqlTime(qso.qsoDateTimeUtc).startsWith(minute)) &&
    (!band || qso.band === band.toLowerCase()))
}

export function complaintsIn (messages) {
  return linesOf([messages ?? []].flat().join('<br>')).filter(line => !ADVICE.test(line))
}

/** Every activation away from home meets the grid refusal, and the server's words do not say what to do about it. */
function reasonIn (line) {
  const [, grid] = line.match(OTHER_GRID) ?? []
  return grid ? { key: 'services.wavelog.noStationAt', values: { grid } } : serviceSaid(line)
}

/** A contact that no line names was stored. */
export function outcomesOfComplaints (qsos, complaints) {
  const outcomes = new Map()
  for (const line of complaints) {
    const named = qsos.length === 1 ? qsos : contactsNamedIn(line, qsos)
    if (named.length !== 1) return oneIsAtFault(qsos, serviceSaid(line))
    outcomes.set(named[0], DUPLICATE.test(line) ? duplicate() : refused(reasonIn(line)))
  }
  return qsos.map(qso => outcomes.get(qso) ?? added())
}
