// What the simulated Wavelog and Cloudlog have in common: keys, station profiles and the contacts table.

import { bandAt } from '../../tools/bands'
import { splitMode } from '../../tools/modes'

import { minuteKey, momentOf, printRecord } from './adif'
import { createRemoteLog } from './remoteLog'

export const STATION_PROFILES = [
  { id: 1, name: 'Home', call: 'N0CALL', grid: 'FN31PR', active: true },
  { id: 2, name: 'Park', call: 'N0CALL/P', grid: 'FN42AA', park: 'US-0001' }
]

export const failed = (status, reason) => ({ status, json: { status: 'failed', reason } })

/** What the database's strict mode refuses, with an empty 500. */
export const breaksDatabase = record => Number.isNaN(Date.parse(momentOf(record))) || Array.from(record.NAME ?? '').length > 128

export const summaryOf = record => `Date/Time: ${momentOf(record)} Callsign: ${record.CALL} Band: ${record.BAND}`

export function qslDateComplaint (record) {
  if (!record.QSLRDATE || /^\d{8}$/.test(record.QSLRDATE)) return undefined
  return `Error QSO: Date: ${momentOf(record)} Callsign: ${record.CALL} the qslrdate is invalid (YYYYMMDD): ${record.QSLRDATE}<br>`
}

/** The row that a record becomes: the station's values replace its own, and APP_ fields are dropped. */
export function rowOf (record, station) {
  const { mode, submode } = splitMode(record.MODE)
  return {
    QSL_RCVD: 'N',
    QSL_SENT: 'N',
    ...Object.fromEntries(Object.entries(record).filter(([name]) => !/^(APP|MY)_/.test(name))),
    TIME_ON: record.TIME_ON.padEnd(6, '0'),
    BAND: record.BAND?.toLowerCase() ?? bandAt(Number(record.FREQ)) ?? '',
    FREQ: record.FREQ && String(Number(record.FREQ)),
    MODE: mode,
    SUBMODE: submode ?? record.SUBMODE,
    STATION_CALLSIGN: station.call,
    MY_GRIDSQUARE: station.grid,
    MY_POTA_REF: station.park,
    stationId: station.id
  }
}

export function exportOf (rows, program) {
  const records = rows.map(({ id, stationId, ...fields }) => printRecord(fields, { after: '\r\n', end: '<EOR>\r\n\r\n' }))
  return `${program} ADIF export\n<ADIF_VER:5>3.1.5\n<PROGRAMID:${program.length}>${program}\r\n<EOH>\n\n${records.join('')}`
}

/** `keys` maps each API key to its rights, `rw` or `r`. */
export function createSelfHosted ({ keys, stations }) {
  const withKey = answer => (request, key) => keys[key] ? answer(keys[key]) : failed(401, 'missing or invalid api key')
  const stationInfo = station => ({
    station_id: String(station.id),
    station_profile_name: station.name,
    station_gridsquare: station.grid,
    station_callsign: station.call,
    station_active: station.active ? '1' : null
  })
  const authOf = key => keys[key] ? `<status>Valid</status><rights>${keys[key]}</rights>` : '<message>Key Invalid - either not found or disabled</message>'

  return {
    log: createRemoteLog(minuteKey('stationId', 'CALL', 'BAND', 'MODE')),
    stationWithId: id => stations.find(station => station.id === Number(id)),
    routes: [
      [/^GET \/index.php\/api\/auth\/(.*)/, (request, key) => ({ body: `<auth>${authOf(key)}</auth>` })],
      [/^GET \/index.php\/api\/check_auth\/(.*)/, withKey(rights => ({ json: { status: 'valid', rights } }))],
      [/^GET \/index.php\/api\/station_info\/(.*)/, withKey(() => ({
        json: [...stations].sort((one, other) => one.name.localeCompare(other.name)).map(stationInfo)
      }))]
    ]
  }
}
