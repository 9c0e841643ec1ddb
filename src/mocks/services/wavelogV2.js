// The simulated Wavelog's second API.

import { dashedDate, momentOf, upperCaseNames } from './adif'
import { exportOf, rowOf } from './selfHosted'

export const WAVELOG_TOKENS = { full: 'wl2_example', readOnly: 'wl2_readonly', noDelete: 'wl2_nodelete' }

const READING = ['qso:read', 'station:read', 'confirmation:read']
const SCOPES = {
  [WAVELOG_TOKENS.full]: [...READING, 'qso:write', 'qso:delete'],
  [WAVELOG_TOKENS.noDelete]: [...READING, 'qso:write'],
  [WAVELOG_TOKENS.readOnly]: READING
}
const REQUIRED = ['call', 'band', 'mode', 'qso_date', 'time_on']
const CONFIRMATIONS = [['LoTW', 'LOTW_QSL_RCVD', 'LOTW_QSLRDATE'], ['eQSL', 'EQSL_QSL_RCVD', 'EQSL_QSLRDATE'], ['QSL', 'QSL_RCVD', 'QSLRDATE']]

const failure = (status, code, message, details) => ({ status, json: { error: { code, message, details } } })
const notFound = () => failure(404, 'not_found', 'QSO not found')
const plain = html => html.replace(/<[^>]*>/g, '')

const needing = (scope, answer) => (request, ...groups) => {
  const scopes = SCOPES[request.headers.authorization?.replace('Bearer ', '')]
  if (!scopes) return failure(401, 'invalid_token', 'Invalid token')
  if (scope && !scopes.includes(scope)) return failure(403, 'insufficient_scope', `Token is missing the required scope: ${scope}`, { required_scope: scope })
  return answer({ ...request, scopes }, ...groups)
}

function recordOf ({ qso_date: date, freq, ...row }) {
  return { ...upperCaseNames(row), ...(date && { QSO_DATE: date.replaceAll('-', '') }), ...(freq && { FREQ: String(freq / 1e6) }) }
}

function jsonOf (row) {
  return { id: row.id, station_id: row.stationId, call: row.CALL, band: row.BAND, mode: row.MODE, submode: row.SUBMODE ?? null, qso_date: momentOf(row) }
}

function paged (rows, { page = 1, per_page: size = 100 }) {
  return { data: rows.slice((page - 1) * size, page * size), meta: { has_more: rows.length > page * size } }
}

export function v2Routes ({ log, stations, importRecords }) {
  function create (request) {
    const { station_profile_id: stationId, qsos, ...single } = request.json()
    const station = stations.find(({ id }) => id === stationId)
    if (!station) return failure(403, 'forbidden', 'station_profile_id does not belong to the API key owner')
    const index = (qsos ?? [single]).findIndex(row => REQUIRED.some(name => !row[name]))
    if (index >= 0) return failure(400, 'validation_error', `qsos[${index}] missing required field(s)`, { index })

    const result = importRecords((qsos ?? [single]).map(recordOf), station)
    if (!result) return failure(500, 'internal_error', 'Internal error')
    const { rows, complaints } = result
    const duplicate = complaints.filter(text => text.includes('Duplicate')).map(plain)
    const messages = complaints.filter(text => !text.includes('Duplicate'))
    if (qsos) return { status: 201, json: { data: { parsed: qsos.length, imported: rows.length, skipped: complaints.length, messages } } }
    return rows[0] ? { status: 201, json: { data: jsonOf(rows[0]) } } : failure(400, 'validation_error', plain(complaints[0]), { duplicate })
  }

  function edit (request, id) {
    const row = log.get(id)
    if (!row) return notFound()
    const changes = recordOf(request.json())
    log.received.push(changes)
    const station = stations.find(station => station.id === row.stationId)
    return { json: { data: jsonOf(log.replace(id, rowOf({ ...row, ...(changes.MODE && { SUBMODE: undefined }), ...changes }, station))) } }
  }

  function list ({ query }) {
    const { format, station_id: stationId, since_id: from, callsign, qso_since: first = '', qso_until: last = '9' } = query
    if (format !== 'adif') {
      const rows = log.all().filter(row => row.CALL === callsign && dashedDate(row.QSO_DATE) >= first && dashedDate(row.QSO_DATE) <= last)
      return { json: paged(rows.reverse().map(jsonOf), query) }
    }
    const { data: rows, meta } = paged(log.all().filter(row => row.stationId === Number(stationId) && row.id > from), query)
    const data = { exported: rows.length, lastfetchedid: rows.at(-1)?.id ?? Number(from), adif: rows.length > 0 ? exportOf(rows, 'Wavelog') : null }
    return { json: { data, meta } }
  }

  function confirmations ({ query }) {
    const rows = log.all().flatMap(row => CONFIRMATIONS.filter(([, field]) => row[field] === 'Y').map(([type, , dateField]) => ({
      qso_id: row.id,
      callsign: row.CALL,
      qso_date: momentOf(row),
      mode: row.MODE,
      band: row.BAND,
      confirmation_date: dashedDate(row[dateField] ?? ''),
      type
    })))
    return { json: paged(rows.filter(row => row.confirmation_date >= query.since), query) }
  }

  const stationJson = ({ id, name, call, grid, park = '', active = false }) => ({ id, name, callsign: call, gridsquare: grid, pota: park, active })

  return [
    [/^GET \/index.php\/api\/v2\/token$/, needing(undefined, ({ scopes }) => ({ json: { data: { scopes, expires_at: null } } }))],
    [/^GET \/index.php\/api\/v2\/station$/, needing('station:read', () => ({ json: { data: stations.map(stationJson) } }))],
    [/^GET \/index.php\/api\/v2\/confirmation$/, needing('confirmation:read', confirmations)],
    [/^GET \/index.php\/api\/v2\/qso$/, needing('qso:read', list)],
    [/^POST \/index.php\/api\/v2\/qso$/, needing('qso:write', create)],
    [/^PATCH \/index.php\/api\/v2\/qso\/(\d+)$/, needing('qso:write', edit)],
    [/^DELETE \/index.php\/api\/v2\/qso\/(\d+)$/, needing('qso:delete', (request, id) => log.remove(id) ? { status: 204 } : notFound())]
  ]
}
