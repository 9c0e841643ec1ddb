// A simulated QRZ Logbook: one book, for one exact callsign and a range of dates.

import { systemClock } from '../../tools/clock'

import { minuteKey, parseRecords } from './adif'
import { createRemoteLog } from './remoteLog'

const KEY = 'ABCD-0A0B-1C1D-2E2F'
const PARAMETERS = ['KEY', 'ACTION', 'ADIF', 'OPTION', 'LOGIDS']

const fail = (reason, extended = '') => `STATUS=FAIL&RESULT=FAIL&REASON=${reason}&EXTENDED=${extended}`

/** Only the tag brackets are escaped, and QRZ adds fields of its own. */
function printed ({ id, changedOn, ...fields }) {
  const all = { APP_QRZLOG_LOGID: String(id), APP_QRZLOG_STATUS: 'N', MY_IOTA: 'none', QRZCOM_QSO_DOWNLOAD_STATUS: 'Y', ...fields }
  const lines = Object.entries(all).map(([name, value]) => `&lt;${name.toLowerCase()}:${Buffer.byteLength(value)}&gt;${value}\n`)
  return `${lines.join('')}&lt;eor&gt;\n\n`
}

export function createQrzLogbook ({ clock = systemClock, callsign = 'N0CALL', key = KEY } = {}) {
  const log = createRemoteLog(minuteKey('CALL', 'BAND', 'MODE'), { firstId: 1000000101 })
  const rowOf = record => ({
    STATION_CALLSIGN: callsign,
    ...record,
    TIME_ON: record.TIME_ON.slice(0, 4),
    changedOn: new Date(clock.now()).toISOString().slice(0, 10)
  })

  function insert ({ ADIF, OPTION }) {
    const [record, ...others] = parseRecords(ADIF, { unit: 'bytes' })
    if (!record?.CALL || others.length > 0) return fail('missing &lt;eor&gt; in record')
    log.received.push(record)
    if (record.STATION_CALLSIGN !== callsign) return fail(`wrong station_callsign for this logbook ${record.STATION_CALLSIGN} doesnt match book callsign ${callsign}`)
    if (record.QSO_DATE < '19900101') return fail('QRZ Internal Error: Unable to add QSO to database.', 'add_qso: outside date range,')
    if (!/\d/.test(record.CALL)) return fail(`Replace error on record: DXCC could not be determined for ${record.CALL}`)
    const twin = log.twinOf(record)
    if (!twin) return `LOGID=${log.add(rowOf(record)).id}&RESULT=OK&COUNT=1`
    return OPTION === 'REPLACE' ? `COUNT=1&RESULT=REPLACE&LOGID=${log.replace(twin.id, rowOf(record)).id}` : fail('Unable to add QSO to database: duplicate')
  }

  function remove ({ LOGIDS }) {
    const ids = LOGIDS.split(',')
    const missing = ids.filter(id => !log.remove(id))
    if (missing.length === ids.length) return 'RESULT=FAIL&COUNT=0'
    return missing.length > 0 ? `RESULT=PARTIAL&COUNT=${ids.length - missing.length}&LOGIDS=${missing}` : `RESULT=OK&COUNT=${ids.length}`
  }

  function fetch ({ OPTION }) {
    const { MAX, AFTERLOGID = 0, MODSINCE = '', CALL } = Object.fromEntries(OPTION.split(',').map(option => option.split(':')))
    const rows = log.all().filter(row => row.id >= AFTERLOGID && row.changedOn >= MODSINCE && (!CALL || row.CALL === CALL))
    return rows.length > 0 ? `COUNT=${rows.length}&ADIF=${rows.slice(0, MAX).map(printed).join('')}&RESULT=OK` : 'COUNT=0&RESULT=FAIL'
  }

  const status = () => `RESULT=OK&ACTION=STATUS&COUNT=${log.all().length}&CALLSIGN=${callsign}&BOOK_NAME=${callsign} Logbook&START_DATE=1990-01-01&END_DATE=2099-12-31`
  const ACTIONS = { STATUS: status, INSERT: insert, DELETE: remove, FETCH: fetch }

  async function answer (request) {
    const form = await request.form()
    if (Object.keys(form).some(name => !PARAMETERS.includes(name))) return { body: fail('unrecognized parameter') }
    return { body: form.KEY === key ? ACTIONS[form.ACTION](form) : `STATUS=AUTH&REASON=invalid api key ${form.KEY.replaceAll('-', '')}\n&EXTENDED=` }
  }

  return {
    kind: 'qrz',
    hosts: ['logbook.qrz.com'],
    values: { key },
    log,
    store: record => log.add(rowOf(record)),
    confirm: record => log.replace(record.id, rowOf({ ...record, APP_QRZLOG_STATUS: 'C' })),
    answer
  }
}
