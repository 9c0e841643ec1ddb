// The first API, which Wavelog inherited from Cloudlog: the key's rights, the station profiles and uploads.

import { MINUTE } from '../../../tools/time'
import { accountFault, badCredentials, outage, readOnlyAccess, serviceSaid } from '../../serviceFault'
import { once } from '../shared/once'
import { oneIsAtFault, unclear } from '../shared/outcomes'
import { adiForUpload, standardRecord } from '../shared/outgoing'
import { jsonIn, stopIfRateLimited } from '../shared/replies'

import { complaintsIn, outcomesOfComplaints } from './importMessages'
import { serverOf } from './server'
import { sendByStation, stationGone, testResult } from './stations'

const UPLOAD_TIMEOUT = 2 * MINUTE

/** Cloudlog ships with PHP's notices switched on, and they come before the JSON. */
const bodyOf = ({ text }) => jsonIn(text.slice(Math.max(0, text.search(/\[?\{\s*"/))))

function stopIfTurnedAway (reply, body) {
  stopIfRateLimited(reply, body?.retry_after)
  const reason = body?.reason ?? ''
  if (/^missing .*api key/i.test(reason)) throw badCredentials()
  if (/write permission/i.test(reason)) throw readOnlyAccess()
  if (/^station id/i.test(reason)) throw stationGone()
}

function outcomesOf (qsos, body) {
  const complaints = complaintsIn(body.messages)
  const isWavelog = 'adif_count' in body
  const read = isWavelog ? body.adif_count : body.imported_count + complaints.length
  const hidesAFault = body.status === 'abort' && complaints.length === 0
  if (Number(read) !== qsos.length || hidesAFault) return qsos.map(() => unclear())
  // Cloudlog stores a contact even while it complains of one of its fields.
  return outcomesOfComplaints(qsos, complaints.filter(line => isWavelog || !line.startsWith('Error QSO')))
}

export function v1Api (context) {
  const { key, station: preferredId } = context.values
  const server = serverOf(context)

  /** `:key` in the path stands for the API key. Resolves to `{ status, text, body }`. */
  async function ask (path, request) {
    const reply = await server(`index.php/${path.replace(':key', encodeURIComponent(key))}`, request)
    const body = bodyOf(reply)
    stopIfTurnedAway(reply, body)
    return { status: reply.status, text: reply.text, body }
  }

  async function mayWrite () {
    const { status, text } = await ask('api/auth/:key')
    if (status === 404) throw accountFault({ key: 'services.wavelog.notThere' })
    if (!text.includes('</auth>')) throw outage()
    if (!text.includes('<status>Valid</status>')) throw badCredentials()
    return text.includes('<rights>rw</rights>')
  }

  const stations = once(async () => {
    const { body } = await ask('api/station_info/:key')
    if (!Array.isArray(body)) throw outage()
    return body.map(row => ({
      id: String(row.station_id),
      name: row.station_profile_name,
      call: row.station_callsign?.trim().toUpperCase(),
      grid: row.station_gridsquare?.toUpperCase(),
      park: row.station_pota,
      active: Number(row.station_active) === 1
    }))
  })

  async function uploadTo (station, qsos) {
    const json = { key, station_profile_id: station.id, type: 'adif', string: adiForUpload(qsos.map(standardRecord)) }
    const { status, body } = await ask('api/qso', { json, timeoutMs: UPLOAD_TIMEOUT })
    if (['created', 'abort'].includes(body?.status)) return outcomesOf(qsos, body)
    if (/^station callsign/i.test(body?.reason)) return oneIsAtFault(qsos, serviceSaid(body.reason))
    if (status !== 500) throw outage(body?.reason && serviceSaid(body.reason))
    // One value that the database cannot hold gives a 500 too. The batch is worth splitting only if the server is well.
    await mayWrite()
    return qsos.map(() => unclear({ key: 'services.wavelog.couldNotStore' }))
  }

  return {
    ask,
    stations,
    async test () {
      const writes = await mayWrite()
      return testResult(await stations(), writes)
    },
    upload: async qsos => sendByStation(qsos, { stations: await stations(), preferredId }, uploadTo)
  }
}
