// A simulated World Radio League. It is strict about fields, and stores a contact as often as it is posted.

import { systemClock } from '../../tools/clock'
import { MINUTE } from '../../tools/time'

import { momentOf } from './adif'
import { createRateLimit, createRemoteLog, router } from './remoteLog'

const KEY = 'wrl_live_example'
const LOGBOOKS = [{ id: 'book-home', name: 'Home', isLocked: false }, { id: 'book-old', name: 'Old contest', isLocked: true }]
const ADIF_NAMES = {
  call: 'CALL',
  freq: 'FREQ',
  band: 'BAND',
  mode: 'MODE',
  rstSent: 'RST_SENT',
  rstRcvd: 'RST_RCVD',
  gridsquare: 'GRIDSQUARE',
  myGridsquare: 'MY_GRIDSQUARE',
  notes: 'COMMENT',
  stationCallsign: 'STATION_CALLSIGN',
  operator: 'OPERATOR',
  name: 'NAME',
  qth: 'QTH',
  state: 'STATE',
  txPwr: 'TX_PWR',
  myActivities: 'myActivities',
  theirActivities: 'theirActivities'
}

const ok = (data, meta = null, status = 200) => ({ status, json: { data, meta, error: null } })
const failure = (status, code, message, field) => ({ status, json: { data: null, meta: null, error: { code, message, field } } })
const notFound = () => failure(404, 'NOT_FOUND', 'No such contact.')

function faultIn (contact) {
  const field = Object.keys(contact).find(name => !(name === 'timestamp' || ADIF_NAMES[name]) || contact[name] === null || contact[name] === '')
  if (field) return failure(400, 'VALIDATION_ERROR', 'Unrecognised field.', field)
  if (contact.call && !/\d/.test(contact.call)) return failure(422, 'VALIDATION_ERROR', 'Not a callsign.', 'call')
}

function recordOf ({ timestamp, ...contact }) {
  const digits = timestamp?.replace(/\D/g, '')
  const fields = Object.fromEntries(Object.entries(contact).map(([name, value]) => [ADIF_NAMES[name], value]))
  return { ...fields, ...(digits && { QSO_DATE: digits.slice(0, 8), TIME_ON: digits.slice(8, 14) }) }
}

const jsonOf = row => ({
  ...Object.fromEntries(Object.entries(ADIF_NAMES).map(([name, adifName]) => [name, row[adifName] ?? null])),
  id: `contact-${row.id}`,
  timestamp: `${momentOf(row).replace(' ', 'T')}Z`,
  band: parseFloat(row.BAND) / (row.BAND.endsWith('cm') ? 100 : 1),
  isDuplicate: false
})

export function createWorldRadioLeague ({ clock = systemClock, logbooks = LOGBOOKS } = {}) {
  const log = createRemoteLog(({ id }) => id)
  const limits = { read: createRateLimit(clock, 120, MINUTE), write: createRateLimit(clock, 60, MINUTE) }

  function create (request) {
    const { programId, logbookId, ...contact } = request.json()
    log.received.push(recordOf(contact))
    if (!logbookId) return failure(500, 'INTERNAL_ERROR', 'Could not determine the destination logbook')
    if (!logbooks.some(({ id, isLocked }) => id === logbookId && !isLocked)) return failure(409, 'CONFLICT', 'The logbook is locked.', 'logbookId')
    if (!programId) return failure(400, 'VALIDATION_ERROR', 'Required.', 'programId')
    return faultIn(contact) ?? ok({ id: `contact-${log.add({ ...recordOf(contact), logbookId }).id}` }, {}, 201)
  }

  function edit (request, id) {
    if (!log.get(id)) return notFound()
    log.received.push(recordOf(request.json()))
    return faultIn(request.json()) ?? ok(jsonOf(log.replace(id, { ...log.get(id), ...recordOf(request.json()) })))
  }

  function list ({ query: { call, logbookId, limit, cursor = 0 } }) {
    const rows = log.all().reverse().filter(row => (!call || row.CALL === call) && (!logbookId || row.logbookId === logbookId))
    const end = Number(cursor) + Math.min(limit, 100)
    return ok(rows.slice(cursor, end).map(jsonOf), { nextCursor: end < rows.length ? String(end) : null })
  }

  const route = router([
    [/^GET \/v1\/me$/, () => ok({ membershipTier: 'example', defaultLogbook: { logbookId: null, resolution: null } })],
    [/^GET \/v1\/logbooks$/, () => ok(logbooks, { nextCursor: null })],
    [/^GET \/v1\/contacts$/, list],
    [/^POST \/v1\/contacts$/, create],
    [/^PATCH \/v1\/contacts\/contact-(\d+)$/, edit],
    [/^DELETE \/v1\/contacts\/contact-(\d+)$/, (request, id) => log.remove(id) ? ok({ deleted: true }) : notFound()]
  ])

  function answer (request) {
    if (request.headers.authorization !== `Bearer ${KEY}`) return failure(401, 'INVALID_KEY', 'The API key is not valid.')
    const wait = limits[request.method === 'GET' ? 'read' : 'write']()
    return wait ? { ...failure(429, 'RATE_LIMITED', 'Too many requests.'), headers: { 'Retry-After': wait } } : route(request)
  }

  const store = record => log.add({ ...record, logbookId: logbooks[0].id })

  return { kind: 'wrl', hosts: ['api.worldradioleague.com'], values: { key: KEY }, log, store, answer }
}
