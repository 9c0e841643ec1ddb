// A simulated Cloudlog 2.8.16. It stores an upload record by record, so a fault leaves the earlier ones in place.

import { dashedDate, momentOf, parseRecords } from './adif'
import { router } from './remoteLog'
import { breaksDatabase, createSelfHosted, exportOf, failed, qslDateComplaint, rowOf, STATION_PROFILES, summaryOf } from './selfHosted'

const CLOUDLOG_KEYS = { full: 'clexamplerw0001', readOnly: 'clexamplero0001' }

const BACKUP = 'backup/logbook_2027_01_06_06_26_54.adi'
const PHP_NOTICE = '<div style="border:1px solid #990000;">\n<h4>A PHP Error was encountered</h4>\n<p>Severity: 8192</p>\n</div>'

/** `asShipped` puts PHP's notices before each upload's JSON. A null `slug` is a logbook that is not public. */
export function createCloudlog ({ address = 'https://log.example.org', stations = STATION_PROFILES, slug = 'demo-log', asShipped = true } = {}) {
  const keys = { [CLOUDLOG_KEYS.full]: 'rw', [CLOUDLOG_KEYS.readOnly]: 'r' }
  const { log, stationWithId, routes } = createSelfHosted({ keys, stations })
  const backups = []

  function importAll (string, station) {
    const messages = []
    let count = 0
    for (const record of parseRecords(string, { hashStartsRemark: true, keepsCutValues: true })) {
      if (!record.CALL) break
      log.received.push(record)
      if ((record.STATION_CALLSIGN ?? station.call) !== station.call) return failed(401, 'station callsign does not match station callsign in station profile.')
      const row = rowOf(record, station)
      if (breaksDatabase(row)) return { status: 500 }
      const isDuplicate = log.twinOf(row)
      const complaint = isDuplicate ? `${summaryOf(row)}  Duplicate<br>` : qslDateComplaint(record)
      if (!isDuplicate) log.add(row)
      if (complaint) messages.push(complaint)
      else count++
    }
    return { status: 201, json: { status: 'created', type: 'adif', string, imported_count: count, messages } }
  }

  function upload ({ text }) {
    const { key, station_profile_id: stationId, string } = text.endsWith('}') ? JSON.parse(text) : {}
    if (!keys[key]) return failed(401, 'missing api key')
    if (!stationWithId(stationId)) return failed(401, 'station id does not belong to the API key owner.')
    if (!string) return {}
    const reply = importAll(string, stationWithId(stationId))
    return asShipped && reply.json ? { ...reply, body: PHP_NOTICE + JSON.stringify(reply.json) } : reply
  }

  function recent (request, asked, count) {
    if (asked !== slug) return failed(404, 'logbook not found')
    const newest = log.all().sort((one, other) => momentOf(other).localeCompare(momentOf(one))).slice(0, Math.min(count, 50))
    const qsos = newest.map(row => ({
      date: dashedDate(row.QSO_DATE),
      time: momentOf(row).slice(11, 16),
      callsign: row.CALL,
      mode: row.SUBMODE ?? row.MODE,
      band: row.SAT_NAME ?? row.BAND,
      rst_sent: row.RST_SENT,
      rst_rcvd: row.RST_RCVD,
      name: row.NAME,
      qth: row.QTH,
      gridsquare: row.GRIDSQUARE,
      country: 'Not Found',
      lat: null,
      long: null
    }))
    return { json: { qsos, count: qsos.length, logbook_slug: slug } }
  }

  function slugs (request, key) {
    const logbooks = slug ? [{ logbook_id: 1, logbook_name: 'Main log', public_slug: slug }] : []
    return keys[key] ? { json: { status: 'success', count: logbooks.length, logbooks } } : failed(401, 'missing or invalid api key')
  }

  function makeBackup (request, key) {
    if (!keys[key]) return { body: '<title>Login</title>' }
    backups.push(exportOf(log.all().sort((one, other) => momentOf(one).localeCompare(momentOf(other))), 'Cloudlog'))
    return { body: `<a href="${address}/${BACKUP}">${address}/${BACKUP}</a>` }
  }

  return {
    kind: 'cloudlog',
    hosts: [new URL(address).host],
    values: { address, key: CLOUDLOG_KEYS.full },
    log,
    backups,
    store: record => log.add(rowOf(record, stations[0])),
    answer: router([
      ...routes,
      [/^POST \/index.php\/api\/qso$/, upload],
      [/^GET \/index.php\/api\/logbook_public_slugs\/(.*)/, slugs],
      [/^GET \/index.php\/api\/recent_qsos\/(.*)\/(\d+)$/, recent],
      [/^GET \/index.php\/backup\/adif\/(.*)/, makeBackup],
      [/^GET \/backup\/logbook_/, () => ({ body: backups.at(-1) })]
    ])
  }
}
