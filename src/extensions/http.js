// The one way that the app makes a request.

import { PRODUCT } from '../data/product'
import { Problem, stopIfCancelled } from '../tools/problem'
import { bytesOfText, textOfBytes } from '../tools/text'
import { SECOND } from '../tools/time'

import { outage } from './serviceFault'

const TIMEOUT = 60 * SECOND
const COMMON_HEADERS = { 'User-Agent': `${PRODUCT.programId}/${PRODUCT.version}`, 'Accept-Language': 'en' }

/**
 * `send` is the device's transport. The result takes `{ method, url, query, headers, timeoutMs, signal }` and at most
 * one of `json`, `form` and `multipart`, and resolves to `{ status, headers, bytes, text }` whatever the status.
 * A request to a server that the operator chose names it as `enteredAddress`, or the preview will not relay it.
 */
export function createHttp ({ send, clock }) {
  return async function http ({ url, query, headers, timeoutMs = TIMEOUT, signal, enteredAddress, ...request }) {
    stopIfCancelled(signal)
    const { type, body } = bodyOf(request)
    const controller = new AbortController()
    const abort = () => controller.abort()
    const stopTimer = clock.after(timeoutMs, abort)
    signal?.addEventListener('abort', abort)
    try {
      const reply = await send({
        method: request.method ?? (body ? 'POST' : 'GET'),
        url: query ? `${url}?${urlEncoded(query)}` : url,
        headers: { ...COMMON_HEADERS, ...(type && { 'Content-Type': type }), ...headers },
        body,
        enteredAddress,
        signal: controller.signal
      })
      let text
      return { ...reply, get text () { return (text ??= textOfBytes(reply.bytes)) } }
    } catch (error) {
      stopIfCancelled(signal)
      if (error instanceof Problem) throw error
      // The transport's own message is dropped: it may quote an address, and some addresses hold a key.
      throw outage({ key: controller.signal.aborted ? 'common.timedOut' : 'common.unreachable' })
    } finally {
      stopTimer()
      signal?.removeEventListener('abort', abort)
    }
  }
}

function urlEncoded (fields) {
  return Object.entries(fields)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(value)}`)
    .join('&')
}

function bodyOf ({ json, form, multipart }) {
  if (json) return { type: 'application/json', body: JSON.stringify(json) }
  if (form) return { type: 'application/x-www-form-urlencoded', body: urlEncoded(form) }
  return multipart ? multipartBody(multipart) : {}
}

/** Each value is text or `{ fileName, bytes }`. React Native's FormData takes files only by path, so the body is built here. */
function multipartBody (fields) {
  const boundary = `----${PRODUCT.programId}${Math.random().toString(36).slice(2)}`
  const pieces = Object.entries(fields).flatMap(([name, value]) => {
    const asFile = value.bytes ? `; filename="${value.fileName}"\r\nContent-Type: application/octet-stream` : ''
    return [`--${boundary}\r\nContent-Disposition: form-data; name="${name}"${asFile}\r\n\r\n`, value.bytes ?? value, '\r\n']
  }).concat(`--${boundary}--\r\n`).map(piece => typeof piece === 'string' ? bytesOfText(piece) : piece)

  const body = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0))
  pieces.reduce((offset, piece) => {
    body.set(piece, offset)
    return offset + piece.length
  }, 0)
  return { type: `multipart/form-data; boundary=${boundary}`, body }
}
