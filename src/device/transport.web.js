// One HTTP exchange, relayed by the preview's host, since a page may not call the services itself.

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'

import { bytesOfText } from '../tools/text'

import { callHost } from './host.web'

let lastId = 0

export async function send ({ signal, body, ...request }) {
  const id = ++lastId
  signal.addEventListener('abort', () => callHost('relay.abort', id))
  const bytes = typeof body === 'string' ? bytesOfText(body) : body
  const { base64, ...reply } = await callHost('relay.send', id, { ...request, base64: bytes && toBase64(bytes) })
  return { ...reply, bytes: fromBase64(base64) }
}
