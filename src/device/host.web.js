// The page's line to the preview's host, which stands in for the phone's native modules.

import { createEmitter } from '../tools/emitter'
import { Problem } from '../tools/problem'

const socket = new WebSocket(`ws://${location.host}/${location.search}`)
const opened = new Promise(resolve => socket.addEventListener('open', resolve))
const closed = new Promise(resolve => socket.addEventListener('close', resolve))
const awaited = new Map()
let lastId = 0

/** Emits `{ event, ...details }` for whatever the host reports unasked. */
export const hostEvents = createEmitter()

socket.addEventListener('message', ({ data }) => {
  const message = JSON.parse(data)
  if (message.event) return hostEvents.emit(message)
  awaited.get(message.id)(message)
  awaited.delete(message.id)
})

// A host that closes the line on purpose gives a message key as its reason.
const hostGone = closed.then(({ reason }) => ({ error: { key: reason || 'common.previewStopped' } }))
hostGone.then(failure => awaited.forEach(settle => settle(failure)))

export async function callHost (method, ...args) {
  if (socket.readyState === WebSocket.CONNECTING) await Promise.race([opened, closed])
  const { result, error } = await new Promise(resolve => {
    if (socket.readyState !== WebSocket.OPEN) return resolve(hostGone)
    awaited.set(++lastId, resolve)
    socket.send(JSON.stringify({ id: lastId, method, args }))
  })
  if (error) throw error.key ? new Problem(error.key, error.values) : Object.assign(new Error(error.message), { code: error.code })
  return result ?? undefined
}
