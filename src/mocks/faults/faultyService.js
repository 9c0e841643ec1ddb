// The client of a remote log, and a network between them that fails in every way.

import { outage, rateLimited } from '../../extensions/serviceFault'
import { chunked } from '../../tools/lists'
import { MINUTE } from '../../tools/time'

import { KINDS } from './remoteLog'

export const FAULTS = ['timeout', 'lostReply', 'rateLimit', 'errorBefore', 'errorAfter', 'cutOff']

export function serviceOfKind (kind) {
  return {
    kind,
    type: 'live',
    ...KINDS[kind],
    connect ({ http }) {
      async function call (method, argument) {
        const reply = await http({ url: `${kind}/${method}`, json: { argument } })
        if (reply.status === 429) throw rateLimited(MINUTE)
        try {
          return JSON.parse(reply.text)
        } catch {
          throw outage()
        }
      }
      return {
        upload: qsos => call('upload', qsos),
        remove: copies => call('remove', copies),
        find: key => call('find', key),
        async download (since, { onPage }) {
          const { records, cursor } = await call('download', { since })
          for (const page of chunked(records, 3)) await onPage(page)
          return { cursor }
        }
      }
    }
  }
}

/** `observe ({ log, method, argument, isAnswered })` sees each request that arrives. */
export function createFaultyTransport ({ logs, clock, nextFault, observe }) {
  const reply = (status, text) => ({ status, headers: {}, bytes: Buffer.from(text) })

  return async function send ({ url, body }) {
    const [kind, method] = url.split('/')
    const { argument } = JSON.parse(body)
    const log = logs.find(log => log.kind === kind)
    const fault = nextFault()
    if (fault === 'rateLimit') return reply(429, '')
    if (fault === 'errorBefore') return reply(500, '<html>')
    if (fault === 'timeout') {
      clock.advance(2 * MINUTE)
      throw new Error('aborted')
    }

    observe({ log, method, argument, isAnswered: !fault })
    const text = JSON.stringify(log.calls[method](argument))
    if (fault === 'lostReply') throw new Error('connection reset')
    if (fault === 'errorAfter') return reply(500, '')
    return reply(200, fault === 'cutOff' ? text.slice(0, -1) : text)
  }
}
