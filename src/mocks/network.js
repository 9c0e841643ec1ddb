// A network of simulators behind one real HTTP server on loopback. A request for any other host goes nowhere.

import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'

import { send } from '../device/transport'

/**
 * A simulator is `{ hosts, answer (request) }`. A request is `{ method, url, path, query, headers, bytes, text, json (), form () }`.
 * A reply is `{ status, headers }` with a `body` or `json`, or one of `{ drop: true }` and `{ hang: true }`; `cutOff` loses its end.
 */
export async function startNetwork (simulators) {
  const requests = []
  const interceptors = []
  const simulatorFor = host => simulators.find(({ hosts }) => hosts.includes(host))

  const server = createServer(async (incoming, response) => {
    const request = await readRequest(incoming)
    requests.push(request)
    const answer = () => simulatorFor(request.url.host).answer(request)
    const intercept = interceptors.shift()
    writeReply(response, await (intercept ? intercept(answer, request) : answer()))
  })
  // On a busy machine an idle connection would be closed just as it is used again, which looks like an outage.
  server.keepAliveTimeout = 0
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    requests,
    /** A simulator that lists this among its hosts can be called directly, by another process. */
    host: `127.0.0.1:${server.address().port}`,
    async send ({ url, headers, ...request }) {
      if (!simulatorFor(new URL(url).host)) throw new Error('No such host on the simulated network')
      return send({ ...request, url: `http://127.0.0.1:${server.address().port}/`, headers: { ...headers, 'x-simulated-url': new URL(url).href } })
    },
    /** `intercept (answer, request)` gives the next reply, and may call `answer ()` to let the simulator act first. */
    onNextRequest: intercept => { interceptors.push(intercept) },
    close () {
      server.closeAllConnections()
      return once(server.close(), 'close')
    }
  }
}

async function readRequest (incoming) {
  const { 'x-simulated-url': address = `http://${incoming.headers.host}${incoming.url}`, ...headers } = incoming.headers
  const url = new URL(address)
  const bytes = await buffer(incoming)
  const text = bytes.toString()
  return {
    method: incoming.method,
    url,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers,
    bytes,
    text,
    json: () => JSON.parse(text),
    /** URL-encoded or multipart; a file part is a File. */
    form: async () => Object.fromEntries(await new Response(bytes, { headers }).formData())
  }
}

function writeReply (response, { status = 200, headers, json, body = JSON.stringify(json) ?? '', drop, hang, cutOff }) {
  if (hang) return
  if (drop) return response.destroy()
  const bytes = Buffer.from(body)
  response.writeHead(status, { ...(json && { 'Content-Type': 'application/json' }), ...headers })
  response.end(cutOff ? bytes.subarray(0, bytes.length >> 1) : bytes)
}
