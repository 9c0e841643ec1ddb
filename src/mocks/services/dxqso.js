// A simulated DxQSO: a store of one station's contacts that remembers when each changed, and which were deleted.

import { systemClock } from '../../tools/clock'

import { minuteKey, upperCaseNames } from './adif'
import { createRemoteLog, router } from './remoteLog'

const jwt = claims => `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.simulated`

export const DXQSO_VENDOR_TOKEN = 'simulated-vendor-token'
export const DXQSO_TOKENS = {
  full: jwt({ exp: 1893456000 }),
  readOnly: jwt({ token_type: 'account', scope: 'account_read', callsigns: ['N0CALL'], exp: 1893456000 })
}

const REQUIRED = ['CALL', 'BAND', 'MODE', 'QSO_DATE', 'TIME_ON']
const MOST_IN_A_REQUEST = 2000

const failure = (status, error) => ({ status, json: { error, message: error.toLowerCase() } })
const idOf = ({ id }) => `qso-${id}`

/** `station` holds the forwarding flags, which a test may change. With `tokenOnLastPage` a download ends as the vendor's demo says. */
export function createDxqso ({ clock = systemClock, pageSize = 1000, tokenOnLastPage = false } = {}) {
  const log = createRemoteLog(minuteKey('CALL', 'BAND'))
  const deletions = []
  const station = { station_name: 'Home', call_sign: 'N0CALL', gridsquare: 'FN31PR', is_lotw_upload: false, is_qrz_upload: false }
  const recordWithId = qsoId => log.get(qsoId?.replace('qso-', ''))

  const store = record => log.add({ ...record, changedAt: clock.now() })
  const edit = (record, changes) => log.replace(record.id, { ...record, ...changes, changedAt: clock.now() })
  function remove (record) {
    log.remove(record.id)
    deletions.push({ id: record.id, DELETED: true, changedAt: clock.now() })
  }

  function receive (row) {
    const { QSO_ID, ...record } = upperCaseNames(row)
    const echo = { call: row.call, qso_date: row.qso_date, time_on: row.time_on }
    const missing = REQUIRED.find(name => !record[name])
    log.received.push(record)
    if (missing) return { ...echo, action: 'rejected', reason: `${missing.toLowerCase()} is required` }
    if (!/\d/.test(record.CALL)) return { ...echo, action: 'rejected', reason: 'invalid callsign' }
    const stored = recordWithId(QSO_ID) ?? log.twinOf(record)
    return { ...echo, action: stored ? 'updated' : 'created', qso_id: idOf(stored ? edit(stored, record) : store(record)) }
  }

  function deleteOne (qsoId) {
    const record = recordWithId(qsoId)
    if (!record) return { qso_id: qsoId, action: 'not_found' }
    if (record.LOTW_QSL_RCVD === 'Y') return { qso_id: qsoId, action: 'rejected', reason: 'confirmed QSO' }
    remove(record)
    return { qso_id: qsoId, action: 'deleted' }
  }

  function download ({ query: { qso_since: since, qso_start_date: first, qso_end_date: last, qso_band: band }, headers }) {
    const wanted = [...log.all(), ...since ? deletions : []].filter(record => (
      !(record.changedAt < Date.parse(since)) && !(record.QSO_DATE < first) && !(record.QSO_DATE > last) && (!band || record.BAND === band)
    ))
    const start = Number(headers['x-next-token'] ?? 0)
    const end = Math.min(start + pageSize, wanted.length)
    const qsos = wanted.slice(start, end).map(({ id, changedAt, FREQ, ...fields }) => (
      { ...fields, FREQ: FREQ && Number(FREQ).toFixed(6), QSO_ID: idOf({ id }) }
    ))
    return { json: { qsos }, headers: end < wanted.length || tokenOnLastPage ? { 'X-Next-Token': String(end) } : {} }
  }

  const each = (items, handle) => items.length > MOST_IN_A_REQUEST ? failure(400, 'TOO_MANY') : { json: { results: items.map(handle) } }
  const route = router([
    [/^GET \/logbook\/station\/station_info\/$/, ({ isAccountKey }) => ({ json: isAccountKey ? { token_type: 'account', stations: [station] } : station })],
    [/^GET \/logbook\/download$/, download],
    [/^POST \/upload$/, request => each(request.json().qsos, receive)],
    [/^POST \/logbook\/delete$/, request => each(request.json().qso_ids, deleteOne)]
  ])

  function answer (request) {
    const token = request.headers['dxqso-station-token']?.replace(/^Bearer /, '')
    const isAccountKey = token === DXQSO_TOKENS.readOnly
    if (request.headers.authorization !== `Bearer ${DXQSO_VENDOR_TOKEN}`) return failure(403, 'VENDOR_INACTIVE')
    if (!Object.values(DXQSO_TOKENS).includes(token)) return { status: 401, json: { message: 'Unauthorized' } }
    return isAccountKey && request.method === 'POST' ? failure(403, 'READ_ONLY_KEY') : route({ ...request, isAccountKey })
  }

  return { kind: 'dxqso', hosts: ['api.dxqso.net'], values: { token: DXQSO_TOKENS.full }, log, station, store, edit, remove, answer }
}
