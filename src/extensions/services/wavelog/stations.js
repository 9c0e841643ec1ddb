// Station profiles, each `{ id, name, call, grid, park, active }`. One account serves all of its profiles.

import { distinct, groupedBy } from '../../../tools/lists'
import { accountFault } from '../../serviceFault'
import { waiting } from '../shared/outcomes'

/** The profile with the contact's own callsign that fits best: by grid, by park, by the operator's choice, then the active one. */
function stationFor (qso, stations, preferredId) {
  const myGrid = qso.myGrid?.toUpperCase() ?? ''
  const fitOf = ({ id, grid, park, active }) => [
    grid && myGrid && (grid.startsWith(myGrid) || myGrid.startsWith(grid)),
    (park || '') === (qso.myPotaRef || ''),
    grid && grid === myGrid,
    id === preferredId,
    active
  ].reduce((fit, matches) => 2 * fit + (matches ? 1 : 0), 0)
  return stations.filter(({ call }) => call === qso.myCall).sort((one, other) => fitOf(other) - fitOf(one))[0]
}

/** Calls `send (station, qsos)` once for each profile, and resolves to the outcomes in the order of the contacts. */
export async function sendByStation (qsos, { stations, preferredId }, send) {
  const outcomes = new Map()
  for (const [station, group] of groupedBy(qsos, qso => stationFor(qso, stations, preferredId))) {
    const results = station
      ? await send(station, group)
      : group.map(({ myCall }) => waiting({ key: 'services.wavelog.noStationFor', values: { call: myCall } }))
    group.forEach((qso, index) => outcomes.set(qso, results[index]))
  }
  return qsos.map(qso => outcomes.get(qso))
}

/** What Test reports. */
export function testResult (stations, mayWrite) {
  if (stations.length === 0) throw accountFault({ key: 'services.wavelog.noStations' })
  const labelOf = ({ name, call, grid }) => `${name} (${[call, grid].filter(Boolean).join(', ')})`
  return {
    access: mayWrite ? 'full' : 'readOnly',
    message: { key: 'services.wavelog.stations', values: { count: stations.length, names: stations.map(labelOf).join(', ') } },
    choices: { station: stations.map(station => ({ value: station.id, label: labelOf(station) })) },
    calls: distinct(stations.map(({ call }) => call))
  }
}

export const stationGone = () => accountFault({ key: 'services.wavelog.stationGone' })
