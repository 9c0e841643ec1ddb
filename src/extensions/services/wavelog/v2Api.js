// Wavelog's second API: requests, the token's scopes and the station profiles.

import { accountFault, badCredentials, outage, readOnlyAccess, serviceSaid } from '../../serviceFault'
import { once } from '../shared/once'
import { isSuccess, jsonIn, stopIfRateLimited } from '../shared/replies'

import { serverOf } from './server'
import { stationGone, testResult } from './stations'

function stopIfTurnedAway (reply, error) {
  stopIfRateLimited(reply, error?.details?.retry_after)
  if (error?.code === 'token_expired') throw badCredentials({ key: 'services.tokenExpired' })
  if (reply.status === 401) throw badCredentials()
  if (error?.code === 'forbidden') throw stationGone()
  if (error?.code !== 'insufficient_scope') return
  const scope = error.details?.required_scope
  throw scope === 'qso:write' ? readOnlyAccess() : accountFault({ key: 'services.wavelog.needsScope', values: { scope } })
}

export function v2Api (context) {
  const server = serverOf(context)

  /** Resolves to `{ status, data, meta, error }`, where an error is about the request and not about the account. */
  async function ask (path, request) {
    const reply = await server(`index.php/api/v2/${path}`, { ...request, headers: { Authorization: `Bearer ${context.values.key}` } })
    const { data, meta, error } = jsonIn(reply.text) ?? {}
    stopIfTurnedAway(reply, error)
    const isUnderstood = isSuccess(reply) ? data || reply.status === 204 : error?.code
    if (reply.status === 404 && !isUnderstood) throw accountFault({ key: 'services.wavelog.noSecondApi' })
    if (!isUnderstood) throw outage()
    return { status: reply.status, data, meta, error }
  }

  async function read (path, query) {
    const { error, ...reply } = await ask(path, { query })
    if (error) throw outage(serviceSaid(error.message))
    return reply
  }

  /** The rows of every page. */
  async function readAll (path, query) {
    const rows = []
    for (let page = 1; ; page++) {
      const { data, meta } = await read(path, { ...query, page, per_page: 1000 })
      rows.push(...data)
      if (!meta?.has_more || data.length === 0) return rows
    }
  }

  const scopes = once(async () => (await read('token')).data.scopes ?? [])
  const allows = async scope => (await scopes()).includes(scope)

  const stations = once(async () => (await read('station')).data.map(({ id, name, callsign, gridsquare, pota, active }) => (
    { id: String(id), name, call: callsign?.trim().toUpperCase(), grid: gridsquare?.toUpperCase(), park: pota, active }
  )))

  async function test () {
    const mayWrite = await allows('qso:write')
    return testResult(await stations(), mayWrite)
  }

  return { ask, read, readAll, allows, stations, test }
}
