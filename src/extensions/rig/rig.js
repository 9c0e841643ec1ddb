// Rig control: finds a radio over Bluetooth LE, connects, and keeps its frequency and mode at hand.

import uuid from 'react-native-uuid'

import { messageOf, Problem, stopIfCancelled } from '../../tools/problem'
import { createQueue } from '../../tools/queue'
import { SECOND } from '../../tools/time'

import { createCat, ELECRAFT_MODES, KENWOOD_MODES } from './cat'
import { createCiv, isCivAddress } from './civ'
import { IC705_ADDRESS, introduceToIc705 } from './ic705'
import { talkToRadio } from './radio'
import { IC705_PORT, serialPortAmong } from './serialPorts'
import { nextEvent } from './waiting'

const SEARCH_MS = 15 * SECOND
const HIGHEST_MHZ = 99999

/** What a serial bridge may carry. It cannot tell us, so the operator does. */
export const RIG_PROTOCOLS = {
  civ ({ rigAddress }) {
    if (!isCivAddress(rigAddress)) throw new Problem('field.rig.badAddress')
    return createCiv(rigAddress)
  },
  kenwood: () => createCat(KENWOOD_MODES),
  elecraft: () => createCat(ELECRAFT_MODES)
}

const looksLikeRadio = ({ names, services }) => Boolean(serialPortAmong(services)) || names.some(name => name.startsWith('ICOM BT'))

/** The status is `{ phase, found, name, reading, problem }`, in the phase 'off', 'searching', 'connecting' or 'connected'. */
export function createRig ({ bluetooth, settings, clock, db }) {
  const inTurn = createQueue()
  let status = { phase: 'off' }
  let attempt
  let radio

  function show (next) {
    if (JSON.stringify(next) === JSON.stringify(status)) return
    status = next
    db.changes.emit('rig')
  }

  function end (outcome) {
    if (!attempt) return show({ phase: 'off', ...outcome })
    attempt.abort()
    attempt = radio = undefined
    show({ phase: 'off', ...outcome })
    // Called at once, since it is also what interrupts a connection that is still being made.
    const released = bluetooth.close()
    return inTurn(() => released)
  }

  /** One attempt at a time. An attempt that was ended reports nothing more. */
  function begin (firstStatus, work) {
    end()
    const { signal } = attempt = new AbortController()
    const unsubscribe = bluetooth.events.subscribe(({ problem }) => problem && end({ problem }))
    signal.addEventListener('abort', unsubscribe)
    show(firstStatus)

    inTurn(async () => {
      try {
        stopIfCancelled(signal)
        await work({ bluetooth, clock, signal, report: next => signal.aborted || show(next) })
      } catch (error) {
        if (!signal.aborted) end({ problem: messageOf(error) })
      }
    })
  }

  /** Lists what it finds. Many gadgets share the bridges' services, so only a name or the operator's choice connects. */
  async function search (link) {
    const name = settings.get().rigName.trim()
    const found = new Map()

    function isNamed ({ device }) {
      if (!device) return false
      if (name) return device.names.some(known => known.toLowerCase() === name.toLowerCase())
      if (looksLikeRadio(device)) found.set(device.id, { id: device.id, name: device.names[0] ?? found.get(device.id)?.name })
      link.report({ phase: 'searching', found: Array.from(found.values()) })
      return false
    }

    await bluetooth.prepare()
    stopIfCancelled(link.signal)
    const [named] = await Promise.all([nextEvent(bluetooth.events, isNamed, { ...link, millis: SEARCH_MS }), bluetooth.scan()])
    stopIfCancelled(link.signal)

    if (named) connectTo({ id: named.device.id, name })
    else if (found.size > 0) end({ found: Array.from(found.values()) })
    else throw new Problem(name ? 'field.rig.nameNotFound' : 'field.rig.noneFound', { name })
  }

  function connectTo ({ id, name }) {
    begin({ phase: 'connecting', name }, async link => {
      const port = serialPortAmong(await bluetooth.connect(id))
      stopIfCancelled(link.signal)
      if (!port) throw new Problem('field.rig.notARadio')

      const protocol = port === IC705_PORT ? createCiv(IC705_ADDRESS) : RIG_PROTOCOLS[settings.get().rigProtocol](settings.get())
      await bluetooth.openPort(port)
      if (port === IC705_PORT) await introduceToIc705(ownIdentity(), link)
      stopIfCancelled(link.signal)

      const onReading = reading => link.report({ phase: 'connected', name, ...(reading ? { reading } : { problem: { key: 'field.rig.silent' } }) })
      radio = talkToRadio(protocol, onReading, link)
      await radio.follow()
    })
  }

  function ownIdentity () {
    if (!settings.get().rigIdentity) settings.merge({ rigIdentity: uuid.v4().toUpperCase() })
    return settings.get().rigIdentity
  }

  return {
    status: () => status,
    /** Connects to the radio named in the settings; with no name, lists the radios nearby. */
    connect: () => begin({ phase: 'searching', found: [] }, search),
    choose (found) {
      settings.merge({ rigName: found.name ?? '' })
      connectTo(found)
    },
    disconnect: async () => { await end() },
    async tune (freqMHz) {
      if (!status.reading) throw new Problem('field.rig.notConnected')
      if (!(freqMHz > 0 && freqMHz <= HIGHEST_MHZ)) throw new Problem('field.rig.notTuned')
      await radio.tune(freqMHz)
    }
  }
}
