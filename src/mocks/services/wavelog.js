// A simulated Wavelog. It answers as 2.0.5 does, or with `recent` as the releases that check rights and grids, and have the second API.

import { momentOf, parseRecords } from './adif'
import { router } from './remoteLog'
import { breaksDatabase, createSelfHosted, exportOf, failed, qslDateComplaint, rowOf, STATION_PROFILES, summaryOf } from './selfHosted'
import { v2Routes, WAVELOG_TOKENS } from './wavelogV2'

export const WAVELOG_KEYS = { full: 'wlexamplerw0001', readOnly: 'wlexamplero0001' }

const WIKI_HINT = 'Check <a target="_blank" href="https://github.com/wavelog/Wavelog/wiki/ADIF-file-can\'t-be-imported">Wavelog Wiki</a> for hints about errors in ADIF files.'

/** `stations` are `{ id, name, call, grid, park, active }`. `rowsInMemory` is the largest export that PHP survives. */
export function createWavelog ({ address = 'https://wavelog.example.org', stations = STATION_PROFILES, recent = false, rowsInMemory = 9999 } = {}) {
  const keys = { [WAVELOG_KEYS.full]: 'rw', [WAVELOG_KEYS.readOnly]: 'r' }
  const { log, stationWithId, routes } = createSelfHosted({ keys, stations })

  function complaintAbout (record, station, inGerman) {
    const { CALL, STATION_CALLSIGN: call = station.call, MY_GRIDSQUARE: grid = station.grid } = record
    const gridsAgree = grid.toUpperCase().startsWith(station.grid) || station.grid.startsWith(grid.toUpperCase())
    const row = rowOf(record, station)
    if (call !== station.call) return `Wrong station callsign <b>${call}</b> while importing QSO with ${CALL} for <b>${station.call}</b>: SKIPPED<br>${WIKI_HINT}`
    if (recent && !gridsAgree) return `Differing locator <b>${grid}</b> while importing QSO with ${CALL} for station locator <b>${station.grid}</b>: SKIPPED<br>`
    if (log.twinOf(row)) return `${summaryOf(row)} ${inGerman ? 'Doublette zu' : 'Duplicate for'} ${station.call}<br>`
    return qslDateComplaint(record)
  }

  /** Checks every record against the log as it stood, then inserts all that passed, or none. */
  function importRecords (records, station, inGerman) {
    log.received.push(...records)
    const checked = records.map(record => ({ record, complaint: complaintAbout({ MODE: 'AM', ...record }, station, inGerman) }))
    const passed = checked.filter(({ complaint }) => !complaint).map(({ record }) => rowOf({ MODE: 'AM', ...record }, station))
    const broken = passed.findIndex(breaksDatabase)
    if (broken > 0) log.skipIds(passed.length)
    return broken >= 0 ? undefined : { rows: passed.map(log.add), complaints: checked.map(({ complaint }) => complaint).filter(Boolean) }
  }

  function upload ({ key, station_profile_id: stationId, string }, { headers }, isDryRun) {
    const station = stationWithId(stationId)
    if (!keys[key]) return failed(401, 'missing or wrong api key')
    if (recent && keys[key] !== 'rw') return failed(403, 'API key does not have write permissions')
    if (!station) return failed(401, 'station id does not belong to the API key owner.')
    if (!string) return {}
    const reply = (count, messages, errors = 0) => ({
      status: errors ? 400 : 201,
      json: { status: errors ? 'abort' : 'created', type: 'adif', string: '', adif_count: count, adif_errors: errors, messages }
    })
    if (isDryRun) return reply(0, ['Dryrun works'])

    const parsed = parseRecords(string, { hashStartsRemark: true })
    const firstEmpty = parsed.findIndex(record => Object.keys(record).length === 0)
    const records = parsed.slice(0, firstEmpty < 0 ? undefined : firstEmpty).filter(record => record.CALL)
    const result = importRecords(records, station, /german/.test(headers.cookie) || /^de/.test(headers['accept-language']))
    if (!result) return { status: 500 }
    return result.complaints.length > 0 ? reply(records.length, ['', `${result.complaints.join('')}<br/>`], 1) : reply(records.length, [''])
  }

  function download ({ key, station_id: stationId, fetchfromid: from, limit = 20000 }) {
    if (stationId == null || from == null) return failed(400, 'Not all required fields were present in input JSON')
    if (!keys[key]) return failed(401, 'missing api key')
    if (!stationWithId(stationId)) return failed(401, 'Station ID not accessible for this API key')
    const newer = log.all().filter(row => row.stationId === Number(stationId) && row.id > from)
    const rows = (recent ? newer : newer.sort((one, other) => momentOf(one) < momentOf(other) ? -1 : 1)).slice(0, limit)
    if (rows.length > rowsInMemory) return { status: 500 }
    if (rows.length === 0) return { json: { status: 'successfull', message: 'No new QSOs available.', lastfetchedid: from, exported_qsos: 0, adif: null } }
    const lastfetchedid = String(Math.max(...rows.map(row => row.id)))
    return { json: { status: 'successfull', message: 'Export successfull', lastfetchedid, exported_qsos: rows.length, adif: exportOf(rows, 'Wavelog') } }
  }

  const withJson = answer => (request, ...groups) => {
    try {
      request.json()
    } catch {
      return failed(200, 'wrong JSON')
    }
    return answer(request.json(), request, ...groups)
  }

  return {
    kind: 'wavelog',
    hosts: [new URL(address).host],
    values: { address, key: recent ? WAVELOG_TOKENS.full : WAVELOG_KEYS.full },
    log,
    /** Logs a contact at the server, as its own web page would. */
    store: (record, stationId = stations[0].id) => log.add(rowOf(record, stationWithId(stationId))),
    answer: router([
      ...routes,
      [/^POST \/index.php\/api\/version$/, () => ({ json: { status: 'ok', version: recent ? '3.1.0' : '2.0.5' } })],
      [/^POST \/index.php\/api\/qso((?:\/true)?)$/, withJson(upload)],
      [/^POST \/index.php\/api\/get_contacts_adif$/, withJson(download)],
      ...recent ? v2Routes({ log, stations, importRecords }) : []
    ])
  }
}
