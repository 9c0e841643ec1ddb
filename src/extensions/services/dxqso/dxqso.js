// DxQSO, a hosted log that mirrors ours both ways, and may pass contacts on to LoTW and QRZ.

import { distinct } from '../../../tools/lists'
import { adifDate, adifTime, MINUTE, utcText } from '../../../tools/time'
import { outage, serviceSaid } from '../../serviceFault'
import { needsBandAndMode } from '../shared/checks'
import { tokenField } from '../shared/fields'
import { adifFields, adifMoment, downloaded } from '../shared/incoming'
import { added, kept, refused, removed, unclear, updated } from '../shared/outcomes'
import { BLANKS_OF_AN_EDIT, jsonRecord } from '../shared/outgoing'

import { claimsOf, dxqsoApi, HOST } from './api'

const FORWARDING_FLAGS = { lotw: 'is_lotw_upload', qrz: 'is_qrz_upload' }
const OVERLAP = 2 * MINUTE
const MOST_PAGES = 2000

/** Undefined unless every station says the same, so that what the operator ticked then stands. */
function forwardingOf (stations) {
  const flags = Object.entries(FORWARDING_FLAGS)
  const isAgreed = flag => stations[0]?.[flag] != null && stations.every(station => station[flag] === stations[0][flag])
  return flags.every(([, flag]) => isAgreed(flag)) ? flags.filter(([, flag]) => stations[0][flag]).map(([kind]) => kind) : undefined
}

/** `qso_id` names the record to overwrite, so it is never taken from an imported field of that name. */
function rowOf (qso) {
  const remoteId = qso.sentAs?.remoteId
  return { ...(remoteId && BLANKS_OF_AN_EDIT), ...jsonRecord(qso), qso_id: remoteId }
}

function outcomeOf (qso, result = {}) {
  const { QSO_DATE, TIME_ON } = adifMoment(`${result.qso_date} ${result.time_on}`)
  const isEcho = result.call?.toUpperCase() === qso.call &&
    QSO_DATE === adifDate(qso.qsoDateTimeUtc) && TIME_ON.slice(0, 4) === adifTime(qso.qsoDateTimeUtc).slice(0, 4)
  if (!isEcho || !result.action) return unclear()
  if (result.action === 'rejected') return refused(serviceSaid(result.reason ?? result.action))
  const wasThere = result.action === 'updated' || (result.qso_id != null && result.qso_id === qso.sentAs?.remoteId)
  return wasThere ? updated(result.qso_id) : added(result.qso_id)
}

function recordsOf (row) {
  const { QSO_ID: remoteId, DELETED, ...fields } = adifFields(row)
  return DELETED?.toLowerCase() === 'true' ? [{ remoteId, deleted: true }] : downloaded(fields, { remoteId })
}

function connect (context) {
  const ask = dxqsoApi(context)

  async function listIn (name, path, request) {
    const reply = await ask(path, request)
    if (!Array.isArray(reply.body[name])) throw outage()
    return { list: reply.body[name], next: reply.headers['x-next-token'] || reply.body.next_token }
  }

  async function test () {
    const { body } = await ask('/logbook/station/station_info/')
    const stations = body.stations ?? [body]
    const claims = claimsOf(context.values.token) ?? {}
    const served = claims.callsigns?.length > 0 ? claims.callsigns : stations.flatMap(station => station.call_sign ?? [])
    const calls = distinct(served.map(call => call.toUpperCase()))
    return {
      access: claims.scope === 'account_read' || context.memory.readOnly ? 'readOnly' : 'full',
      message: calls.length > 0 ? { key: 'services.dxqso.serves', values: { calls: calls.join(', ') } } : undefined,
      calls,
      forwardsTo: forwardingOf(stations)
    }
  }

  async function upload (qsos) {
    const { list } = await listIn('results', '/upload', { json: { qsos: qsos.map(rowOf) } })
    return qsos.map((qso, index) => outcomeOf(qso, list[index]))
  }

  async function remove (copies) {
    const { list } = await listIn('results', '/logbook/delete', { json: { qso_ids: copies.map(({ remoteId }) => remoteId) } })
    return copies.map(({ remoteId }) => {
      const result = list.find(({ qso_id: id }) => String(id) === remoteId)
      if (!result) throw outage()
      return result.action === 'rejected' ? kept({ key: 'services.dxqso.kept', values: { reason: result.reason ?? result.action } }) : removed()
    })
  }

  /** A short page need not be the last, and the last may still carry a token, so only a missing or repeated token ends it. */
  async function readPages (filter, onPage) {
    const tokens = new Set()
    const seen = new Set()
    const isNew = ({ remoteId, deleted }) => deleted || !remoteId || (!seen.has(remoteId) && seen.add(remoteId))
    for (let token; tokens.size < MOST_PAGES; tokens.add(token)) {
      const { list, next } = await listIn('qsos', '/logbook/download', { query: { format: 'json', ...filter }, headers: token && { 'X-Next-Token': token } })
      await onPage(list.flatMap(recordsOf).filter(isNew))
      if (!next || tokens.has(next)) return
      token = next
    }
    throw outage()
  }

  async function find ({ qsoDateTimeUtc, band }) {
    const found = []
    const day = adifDate(qsoDateTimeUtc)
    await readPages({ qso_start_date: day, qso_end_date: day, qso_band: band }, records => found.push(...records))
    return found.filter(({ deleted }) => !deleted)
  }

  async function download (since, { onPage }) {
    const cursor = utcText(context.clock.now() - OVERLAP)
    await readPages({ qso_since: since }, onPage)
    return { cursor }
  }

  return { test, upload, remove, find, download }
}

export const dxqso = {
  kind: 'dxqso',
  name: 'DxQSO',
  type: 'live',
  hosts: [HOST],
  accountFields: [{ ...tokenField('token'), resetsMemory: true }, { ...tokenField('vendorToken'), optional: true, identity: false }],
  abilities: { edit: 'update', remove: true, download: true, dropsDuplicates: true, lookUp: true, needsIds: true, bringsEdits: true, updatesInPlace: true },
  identity: ['call', 'band'],
  batchSize: 500,
  removeBatchSize: 500,
  canForwardTo: Object.keys(FORWARDING_FLAGS),
  refreshesBeforeSync: true,
  checker: needsBandAndMode,
  connect
}
