// Club Log's REST API, which needs only a token that the operator makes.

import { MINUTE } from '../../../tools/time'
import { accountFault, badCredentials, outage, serviceSaid } from '../../serviceFault'
import { deliverAdi } from '../shared/incoming'
import { once } from '../shared/once'
import { added, duplicate, kept, oneIsAtFault, refused, removed, unclear, updated } from '../shared/outcomes'
import { isSuccess, jsonIn, stopIfRateLimited } from '../shared/replies'

import { blocked } from './blocking'
import { adiOfEach, exportedBy, HOST } from './records'

const ACCEPTED = { created: added, updated, duplicate }

const testMode = () => accountFault({ key: 'services.clublog.testMode' })
const foreignCall = call => accountFault({ key: 'services.clublog.foreignCall', values: { call } })

function outcomeOf ({ status, qsoid, message, test_mode: isTestMode }, callsign) {
  if (isTestMode) throw testMode()
  // A batch says this of each contact, though none of them is at fault.
  if (status === 'rejected' && /callsign.*account/i.test(message)) throw foreignCall(callsign)
  if (status === 'rejected') return refused(serviceSaid(message))
  return ACCEPTED[status]?.(qsoid) ?? unclear()
}

export function connectRest ({ http, values: { callsign, token }, clock }) {
  const ownLog = `/logs/${encodeURIComponent(callsign)}`

  /** Resolves to `{ text, body }`, or to a `refusal` if the request itself is at fault. */
  async function ask (path, request) {
    const reply = await http({ url: `https://${HOST}/api/v1${path}`, headers: { Authorization: `Bearer ${token}` }, ...request })
    const body = jsonIn(reply.text)
    stopIfRateLimited(reply, body?.error?.details?.retry_after)
    if (reply.status === 401) throw badCredentials()
    if (reply.status === 403) throw body?.error ? foreignCall(callsign) : blocked()
    if ([400, 422].includes(reply.status) && body?.error) return { refusal: serviceSaid(body.error.message) }
    if (reply.status === 404 && body && request.method === 'DELETE') return { body: { status: 'not_found' } }
    if (!isSuccess(reply)) throw outage()
    return { text: reply.text, body }
  }

  /** Reading the callsign's own log proves both the token and the callsign, in one of the day's requests. */
  async function test () {
    const { body, refusal } = await ask(`${ownLog}/qsos`, { query: { limit: 1 } })
    if (!body) throw outage(refusal)
    return { access: 'full' }
  }

  async function upload (qsos) {
    const items = (await adiOfEach(qsos, clock)).map(adif => ({ call: callsign, adif }))
    const { body, refusal } = items.length === 1 ? await ask('/qso', { json: items[0] }) : await ask('/qso/batch', { json: { qsos: items } })
    if (refusal) return oneIsAtFault(qsos, refusal)
    const results = items.length === 1 ? body && [body] : body?.results
    if (results?.length !== qsos.length) throw outage()
    return results.map(result => outcomeOf({ test_mode: body.test_mode, ...result }, callsign))
  }

  async function remove (copies) {
    const qsoids = copies.map(({ remoteId }) => Number(remoteId))
    const { body, refusal } = qsoids.length === 1 ? await ask(`/qso/${qsoids[0]}`, { method: 'DELETE' }) : await ask('/qso/deletions', { json: { qsoids } })
    if (refusal) return copies.map(() => kept(refusal))
    if (body?.test_mode) throw testMode()
    return qsoids.map(id => {
      const result = qsoids.length === 1 ? body : body?.results?.find(({ qsoid }) => Number(qsoid) === id)
      if (!result?.status) throw outage()
      return /deleted|not.?found|unknown/.test(result.status) ? removed() : kept(serviceSaid(result.message ?? result.status))
    })
  }

  async function download (since, { onPage }) {
    const { text, refusal } = await ask(`${ownLog}/adif-export`, { json: {}, timeoutMs: 10 * MINUTE })
    if (refusal) throw outage(refusal)
    await deliverAdi(text, { convert: exportedBy(callsign), onPage })
    return {}
  }

  // The export is the only known way to a record's id, and one serves a whole run.
  const recordsByCall = once(async () => {
    const byCall = new Map()
    const file = ({ qso: { extraAdif, ...qso }, remoteId }) => byCall.set(qso.call, [...byCall.get(qso.call) ?? [], { qso, remoteId }])
    await download(undefined, { onPage: records => records.filter(({ remoteId }) => remoteId).forEach(file) })
    return byCall
  })

  return { test, upload, remove, download, find: async ({ call }) => (await recordsByCall()).get(call) ?? [] }
}
