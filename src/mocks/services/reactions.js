// Tries one reply on one method of a service.

import { createHttp } from '../../extensions/http'
import { confirmationsOf } from '../../tools/confirmations'
import { modeLabel } from '../../tools/modes'
import { outgoing } from '../../tools/outgoing'
import { contact } from '../testStation'

import { openLiveApp } from './liveApp'

/**
 * No engine is in between. `call (connection, qso)` is the method to try, and
 * `pattern` picks the request that gets the reply, or each of a list of them.
 * Resolves to the method's result, or to the type of its fault.
 */
export async function reactionTo (name, reply, { pattern, call }) {
  const app = await openLiveApp(name)
  const { clock, server, network, device, station } = app
  const service = station.sync.services.find(({ kind }) => kind === server.kind)
  const connection = service.connect({ http: createHttp({ send: network.send, clock }), values: server.values, memory: {}, clock, build: device.build })
  for (const each of [reply].flat()) app.replyTo(pattern, each)
  try {
    return await call(connection, fields => outgoing({ extraAdif: {}, ...contact(fields) }))
  } catch (error) {
    if (!error.type) throw error
    return error.retryAfterMs ? `${error.type} ${error.retryAfterMs / 1000}` : error.type
  }
}

const inBrief = outcomes => outcomes.map(({ status, remoteId }) => remoteId ? `${status} ${remoteId}` : status).join(', ')

/** The steps for `reactionTo`. Each result is brief text. */
export const STEPS = {
  test: (pattern = /./) => ({ pattern, call: async ({ test }) => (await test()).access }),
  upload: (...contacts) => ({
    pattern: new RegExp(`^(POST|PATCH) [^]*${contacts[0]?.call ?? 'K1AB'}`),
    call: async ({ upload }, qso) => inBrief(await upload((contacts.length > 0 ? contacts : [{}]).map(qso)))
  }),
  edit: remoteId => ({ pattern: /K1AB/, call: async ({ upload }, qso) => inBrief(await upload([{ ...qso(), sentAs: { ...qso(), remoteId } }])) }),
  remove: (...ids) => ({ pattern: /delet/i, call: async ({ remove }, qso) => inBrief(await remove(ids.map(remoteId => ({ ...qso(), remoteId })))) }),
  download: (pattern, since) => ({
    pattern,
    async call ({ download }) {
      const records = []
      await download(since, { onPage: page => records.push(...page) })
      return records.map(({ qso, deleted }) => deleted ? 'deleted' : [qso.call, qso.band, modeLabel(qso), ...confirmationsOf(qso)].join(' ')).join(', ')
    }
  })
}
