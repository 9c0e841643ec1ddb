// Makes the page's requests for it: to the services' own hosts, and to addresses that the operator entered.

import { KNOWN_HOSTS } from '../../src/extensions/hosts'

const MOST_REDIRECTS = 5

export function createRelay ({ send }) {
  const running = new Map()

  async function follow (request, redirectsLeft) {
    const { protocol, host, origin } = new URL(request.url)
    const isKnown = protocol === 'https:' && KNOWN_HOSTS.includes(host)
    if (!isKnown && origin !== request.enteredOrigin) throw new Error(`The preview does not relay to ${host}`)

    const reply = await send({ ...request, redirect: 'manual' })
    const redirected = request.method === 'GET' && reply.headers.location && reply.status >= 300 && redirectsLeft > 0
    if (!redirected) return reply
    const url = new URL(reply.headers.location, request.url)
    const { Authorization, ...anonymous } = request.headers
    return follow({ ...request, url: url.href, headers: url.origin === origin ? request.headers : anonymous }, redirectsLeft - 1)
  }

  return {
    async send (id, { base64, enteredAddress, ...request }) {
      running.set(id, new AbortController())
      try {
        const { bytes, ...reply } = await follow({
          ...request,
          enteredOrigin: enteredAddress && new URL(enteredAddress).origin,
          body: base64 && Buffer.from(base64, 'base64'),
          signal: running.get(id).signal
        }, MOST_REDIRECTS)
        return { ...reply, base64: Buffer.from(bytes).toString('base64') }
      } finally {
        running.delete(id)
      }
    },
    abort: id => running.get(id)?.abort(),
    close: () => running.forEach(controller => controller.abort())
  }
}
