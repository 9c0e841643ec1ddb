// A simulated Club Log: one callsign's log behind both interfaces. It blocks a client that keeps earning 403s.

import { systemClock } from '../../tools/clock'
import { MINUTE } from '../../tools/time'

import { fieldsNamed, minuteKey, momentOf, parseRecords, printRecord } from './adif'
import { createRateLimit, createRemoteLog, router } from './remoteLog'

export const CLUBLOG_APPLICATION_KEY = 'simulated-application-key'
export const CLUBLOG_LOGIN = { callsign: 'N0CALL', email: 'n0call@example.org', password: 'a&b+c%20d; e!' }

const TOKEN = 'cl_example'
const KEPT = 'QSO_DATE TIME_ON CALL OPERATOR MODE BAND FREQ QSL_RCVD DXCC PROP_MODE RST_SENT RST_RCVD NOTES GRIDSQUARE SAT_NAME'.split(' ')
const BLOCKED = { status: 403, body: '<html>\n<head><title>403 Forbidden</title></head>\n<body><center>nginx</center></body>\n</html>' }
const MOST_403S = 6
const MOST_REALTIME_AN_HOUR = 150

const failure = (status, code, message, details) => ({ status, json: { error: { code, message, details } } })
const rowOf = record => fieldsNamed({ ...record, BAND: record.BAND.toUpperCase(), MODE: record.SUBMODE === 'FT4' ? 'FT4' : record.MODE }, KEPT)

export function createClubLog ({ clock = systemClock, testMode = false } = {}) {
  const { callsign } = CLUBLOG_LOGIN
  const log = createRemoteLog(minuteKey('CALL', 'BAND', 'MODE'), { firstId: 900000001 })
  const matches = []
  const restLimit = createRateLimit(clock, 60, MINUTE)
  const realtimeLimit = createRateLimit(clock, MOST_REALTIME_AN_HOUR, 60 * MINUTE)
  const files = new Set()
  let forbidden = 0

  function receive (record) {
    log.received.push(record)
    if (!/^[\d.]+C?M$/.test(record.BAND)) return { status: 'rejected', message: 'Invalid or unsupported band' }
    if (!/\d/.test(record.CALL)) return { status: 'rejected', message: 'Invalid callsign with no DXCC mapping' }
    if (testMode) return { status: 'created', qsoid: null, test_mode: true }
    const row = rowOf(record)
    const twin = log.twinOf(row)
    if (!twin) return { status: 'created', qsoid: log.add(row).id }
    if (KEPT.every(name => twin[name] === row[name])) return { status: 'duplicate', qsoid: twin.id }
    return { status: 'updated', qsoid: log.replace(twin.id, row).id }
  }

  function exported (withIds) {
    const records = log.all().map(({ id, ...fields }) => printRecord({ ...fields, APP_CLUBLOG_QSOID: withIds && id }))
    return { body: `Log export for ${callsign}\n<PROGRAMID:8>Club Log\n<EOH>\n${records.join('')}` }
  }

  const foreignCall = () => failure(403, 'forbidden', 'callsign is not on this account')
  const item = ({ call, adif }) => call === callsign ? receive(parseRecords(adif)[0]) : { status: 'rejected', message: 'callsign is not on this account' }

  function addOne (request) {
    if (request.json().call !== callsign) return foreignCall()
    const result = item(request.json())
    return result.status === 'rejected' ? failure(422, 'invalid', result.message) : { status: result.status === 'created' ? 201 : 200, json: result }
  }

  const addMany = ({ qsos }) => qsos.length > 100 ? failure(422, 'invalid', 'at most 100') : { json: { results: qsos.map(item) } }
  const deleteMany = ({ qsoids }) => ({ json: { results: qsoids.map(qsoid => ({ qsoid, status: log.remove(qsoid) ? 'deleted' : 'not_found' })) } })
  const restRoute = router([
    [/^GET \/api\/v1\/logs\/([^/]*)\/qsos$/, (request, call) => call === callsign ? { json: { qsos: [] } } : foreignCall()],
    [/^POST \/api\/v1\/logs\/([^/]*)\/adif-export$/, (request, call) => call === callsign ? exported(true) : foreignCall()],
    [/^POST \/api\/v1\/qso$/, addOne],
    [/^POST \/api\/v1\/qso\/batch$/, request => addMany(request.json())],
    [/^DELETE \/api\/v1\/qso\/(\d+)$/, (request, id) => log.remove(id) ? { json: { status: 'deleted' } } : failure(404, 'not_found', 'unknown id')],
    [/^POST \/api\/v1\/qso\/deletions$/, request => deleteMany(request.json())]
  ])

  function rest (request) {
    if (request.headers.authorization !== `Bearer ${TOKEN}`) return failure(401, 'unauthorized', 'unknown token')
    const wait = restLimit()
    return wait ? failure(429, 'rate_limited', 'too many requests', { retry_after: wait }) : restRoute(request)
  }

  const PAGES = {
    '/realtime.php' ({ adif }) {
      if (realtimeLimit()) return { status: 403, body: 'Excessive API Usage' }
      const { status, message } = receive(parseRecords(adif)[0])
      return message ? { status: 400, body: `Rejected: ${message}` } : { body: { created: 'OK', duplicate: 'Dupe', updated: 'Updated QSO' }[status] }
    },
    async '/putlogs.php' ({ file }) {
      const text = await file.text()
      if (files.has(text)) return { body: 'Upload skipped: checksum duplicate' }
      files.add(text)
      parseRecords(text).forEach(receive)
      return { body: `${file.name} (${file.size} bytes) => ${callsign} : Upload accepted and queued!` }
    },
    '/delete.php' ({ dxcall, datetime, bandid }) {
      const row = log.all().find(row => row.CALL === dxcall && momentOf(row) === datetime && parseInt(row.BAND) === Number(bandid))
      return row && log.remove(row.id) ? { body: 'OK' } : { status: 404, body: 'QSO Details Not Matched' }
    },
    '/getmatches.php' ({ startyear, startmonth, startday }) {
      const recent = matches.filter(({ at }) => !(at < Date.UTC(startyear, startmonth - 1, startday)))
      return { json: recent.map(({ row, mode }) => [row.CALL, '291', momentOf(row), String(parseInt(row.BAND)), mode]) }
    },
    '/getadif.php': () => exported(false)
  }

  async function php (request) {
    const form = request.method === 'GET' ? request.query : await request.form()
    if (request.path !== '/getadif.php' && form.api !== CLUBLOG_APPLICATION_KEY) return BLOCKED
    if (form.email !== CLUBLOG_LOGIN.email || form.password !== CLUBLOG_LOGIN.password) return { status: 403, body: 'Login rejected' }
    return (form.callsign ?? form.call) === callsign ? PAGES[request.path](form) : { status: 403, body: 'Invalid callsign' }
  }

  async function answer (request) {
    if (forbidden >= MOST_403S) return BLOCKED
    const reply = await (request.path.startsWith('/api/') ? rest(request) : php(request))
    if (reply.status === 403) forbidden++
    return reply
  }

  return {
    kind: 'clublog',
    hosts: ['clublog.org'],
    values: { callsign, token: TOKEN },
    log,
    store: record => log.add(rowOf(record)),
    /** The other station has uploaded this contact too. `mode` may be false. */
    match: (row, mode = row.MODE) => matches.push({ row, mode, at: clock.now() }),
    answer
  }
}
