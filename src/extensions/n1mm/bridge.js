// The N1MM bridge: listens on a UDP port, and keeps the log in step with the contacts that arrive there.

import { saveBridgeContact, trashBridgeContact } from '../../logbook/bridgeContacts'
import { messageOf } from '../../tools/problem'
import { createQueue } from '../../tools/queue'
import { SECOND } from '../../tools/time'

import { createEditSieve } from './edits'
import { readPacket } from './packets'

const PACKETS_AT_A_TIME = 10
export const SAVE_RETRY_MS = 5 * SECOND

/** The text as a port that an app may open, or undefined. */
export function portOf (text) {
  const port = Number(text)
  return /^\d+$/.test(text) && port >= 1024 && port <= 65535 ? port : undefined
}

/** The status is `{ phase, port, problem, isSaving, received, malformed }`, in the phase 'off', 'listening' or 'disabled'. */
export function createBridge ({ udp, settings, clock, db }) {
  const socketTurn = createQueue()
  const workTurn = createQueue()
  const sieve = createEditSieve({ clock, onHeldLongEnough: expiry => enqueue(() => expiry) })
  // Readers, not packets: parsing waits for its turn, so that a burst leaves the socket as fast as it comes.
  const inbox = []
  let unsaved = []
  let cancelRetry
  let unsubscribe
  let status = { phase: 'off', isSaving: true, received: 0, malformed: 0 }

  function show (changes) {
    status = { ...status, ...changes }
    db.changes.emit('bridge')
  }

  function enqueue (read) {
    inbox.push(read)
    workTurn(workThroughInbox)
  }

  async function workThroughInbox () {
    while (inbox.length > 0) {
      inbox.splice(0, PACKETS_AT_A_TIME).forEach(read => take(read()))
      if (status.isSaving) await save()
      if (inbox.length >= PACKETS_AT_A_TIME) await clock.breathe()
    }
  }

  function take (packet) {
    if (packet.kind === 'other') return
    if (packet.kind === 'malformed') return show({ malformed: status.malformed + 1 })
    if (packet.kind !== 'expiry') show({ received: status.received + 1 })
    if (sieve.passes(packet)) unsaved.push(packet)
  }

  /** N1MM never sends a packet again, so one that cannot be saved is kept. */
  async function save () {
    if (unsaved.length === 0) return
    try {
      await db.write('log', async sql => {
        for (const packet of unsaved) await apply(sql, packet)
      })
      unsaved = []
      show({ isSaving: true })
    } catch {
      show({ isSaving: false })
      cancelRetry = clock.after(SAVE_RETRY_MS, () => workTurn(save))
    }
  }

  function apply (sql, { kind, id, formerId, key, fields }) {
    const at = new Date(clock.now()).toISOString()
    const { myCall, myGrid } = settings.get()
    const contact = { id, formerId, fields, isEdit: kind === 'replace', hasOwnId: id !== key }
    const defaults = { myCall, myGrid: (fields.myCall ?? myCall) === myCall ? myGrid : null }
    return kind === 'expiry' ? trashBridgeContact(sql, contact, at) : saveBridgeContact(sql, { ...contact, defaults }, at)
  }

  async function closeSocket () {
    if (!unsubscribe) return
    unsubscribe()
    unsubscribe = undefined
    await udp.close()
  }

  const stop = () => socketTurn(async () => {
    await closeSocket()
    await workTurn(sieve.forgetDeletes)
    if (status.phase !== 'off') show({ phase: 'off', problem: undefined })
  })

  return {
    status: () => status,
    addresses: () => udp.addresses(),

    /** Opens the port afresh. This is what asks for the local network, where the phone needs that. */
    listen: port => socketTurn(async () => {
      try {
        await closeSocket()
        unsubscribe = udp.packets.subscribe(bytes => enqueue(() => readPacket(bytes)))
        await udp.listen(port)
        show({ phase: 'listening', port, problem: undefined })
      } catch (error) {
        sieve.forgetDeletes()
        show({ phase: 'disabled', port, problem: messageOf(error) })
      }
    }),
    stop,
    close: () => stop().finally(() => cancelRetry?.())
  }
}
