// QRZ Logbook. A key opens one book, which takes one exact callsign.

import { readAdi } from '../../../tools/adif/readAdi'
import { bytesOfText } from '../../../tools/text'
import { DAY, utcText } from '../../../tools/time'
import { accountFault, badCredentials, outage, readOnlyAccess, serviceSaid } from '../../serviceFault'
import { needsBandAndMode } from '../shared/checks'
import { tokenField } from '../shared/fields'
import { downloaded } from '../shared/incoming'
import { added, duplicate, oneByOne, refused, removed, updated } from '../shared/outcomes'
import { adiForUpload, standardRecord } from '../shared/outgoing'
import { stopIfRateLimited } from '../shared/replies'

import { readReply } from './reply'

const HOST = 'logbook.qrz.com'
const PAGE_SIZE = 250
const WRITES = ['INSERT', 'DELETE']

function stopIfTurnedAway (action, { RESULT, REASON = '' }) {
  if (!RESULT) throw outage()
  // The reason repeats the key, without its dashes, so it is never shown.
  if (/invalid api key/i.test(REASON)) throw badCredentials()
  if (/subscription/i.test(REASON)) throw accountFault({ key: 'services.qrz.needsSubscription' })
  if (RESULT === 'AUTH') throw WRITES.includes(action) ? readOnlyAccess() : badCredentials()
}

function refusalOf ({ REASON = '', EXTENDED = '' }) {
  const [, call, book] = REASON.match(/wrong station_callsign for this logbook (\S+) doesnt match book callsign (\S+)/) ?? []
  if (book) return { key: 'services.qrz.wrongBook', values: { call, book } }
  if (/outside date range/.test(EXTENDED)) return { key: 'services.qrz.outsideDates' }
  return serviceSaid(`${REASON} ${EXTENDED}`.replace(/&lt;/g, '<').replace(/&gt;/g, '>').trim())
}

function recordOf ({ APP_QRZLOG_LOGID: remoteId, MY_IOTA, ...fields }) {
  return downloaded(MY_IOTA && MY_IOTA !== 'none' ? { ...fields, MY_IOTA } : fields, { remoteId })
}

function connect ({ http, values: { key }, clock }) {
  async function ask (action, fields) {
    const response = await http({ url: `https://${HOST}/api`, form: { KEY: key, ACTION: action, ...fields } })
    stopIfRateLimited(response)
    const reply = readReply(response.text)
    stopIfTurnedAway(action, reply)
    return reply
  }

  async function test () {
    const reply = await ask('STATUS')
    if (reply.RESULT !== 'OK') throw outage(refusalOf(reply))
    const call = reply.CALLSIGN?.toUpperCase()
    return { access: 'full', calls: call && [call], message: { key: 'services.qrz.book', values: { call, from: reply.START_DATE, to: reply.END_DATE } } }
  }

  async function send (qso) {
    const ADIF = adiForUpload([standardRecord(qso)], { lengthOf: value => bytesOfText(value).length })
    // Replacing a record drops its confirmation until QRZ matches it again, so only a real edit does.
    const reply = await ask('INSERT', { ADIF, OPTION: qso.sentAs && 'REPLACE' })
    const id = reply.LOGID ?? reply.LOGIDS
    if (reply.RESULT === 'OK') return added(id)
    if (reply.RESULT === 'REPLACE') return updated(id)
    if (reply.RESULT !== 'FAIL' || !reply.REASON) throw outage()
    return /duplicate/i.test(reply.REASON) ? duplicate() : refused(refusalOf(reply))
  }

  /** PARTIAL and FAIL say that some or all of the records were not found, which leaves them just as gone. */
  async function remove (copies) {
    const reply = await ask('DELETE', { LOGIDS: copies.map(({ remoteId }) => remoteId).join() })
    const isSettled = ['OK', 'PARTIAL'].includes(reply.RESULT) || (reply.RESULT === 'FAIL' && !/error/i.test(reply.REASON))
    if (!isSettled) throw outage(reply.REASON && refusalOf(reply))
    return copies.map(removed)
  }

  async function fetchPages (filters, onPage) {
    for (let from = 0; ;) {
      const reply = await ask('FETCH', { OPTION: [...filters, `MAX:${PAGE_SIZE}`, `AFTERLOGID:${from}`].join() })
      if (reply.REASON) throw outage(refusalOf(reply))
      const { records } = readAdi(reply.ADIF ?? '')
      if (records.length === 0 && reply.COUNT !== '0') throw outage()
      await onPage(records.flatMap(recordOf))
      if (records.length < PAGE_SIZE) return
      // AFTERLOGID includes the id that it names.
      const next = Math.max(...records.map(record => Number(record.APP_QRZLOG_LOGID))) + 1
      if (!(next > from)) throw outage()
      from = next
    }
  }

  async function find ({ call }) {
    const found = []
    await fetchPages([`CALL:${call}`], records => found.push(...records))
    return found
  }

  /** MODSINCE takes a date in QRZ's own time zone, so the cursor lies a day back. */
  async function download (since, { onPage }) {
    const cursor = utcText(clock.now() - DAY).slice(0, 10)
    await fetchPages(since ? [`MODSINCE:${since}`] : [], onPage)
    return { cursor }
  }

  return { test, upload: oneByOne(send), remove, find, download }
}

export const qrz = {
  kind: 'qrz',
  name: 'QRZ Logbook',
  type: 'live',
  hosts: [HOST],
  accountFields: [tokenField('key')],
  abilities: { edit: 'update', remove: true, download: true, dropsDuplicates: true, lookUp: true, needsIds: true },
  removeBatchSize: 100,
  pace: { gapMs: 100 },
  statusFields: { sent: 'QRZCOM_QSO_UPLOAD_STATUS', sentDate: 'QRZCOM_QSO_UPLOAD_DATE' },
  confirmation: 'qrz',
  // Learning the book's callsign first makes other callsigns' contacts wait, where QRZ would refuse them one by one.
  refreshesBeforeSync: true,
  checker: needsBandAndMode,
  connect
}
