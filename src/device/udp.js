// A UDP port on the local network, through react-native-udp.

import NetInfo from '@react-native-community/netinfo'
import { Platform } from 'react-native'
import dgram from 'react-native-udp'

import { createEmitter } from '../tools/emitter'
import { Problem } from '../tools/problem'
import { SECOND } from '../tools/time'

const DENIED = 'field.bridge.denied'
const DISCARD_PORT = 9
const PROBE_WAIT_MS = 2 * SECOND

export function createUdp () {
  const packets = createEmitter()
  let socket

  return {
    /** Emits each datagram's bytes. */
    packets,
    addresses,

    async listen (port) {
      if (Platform.OS === 'ios' && !await isAllowedOnIos()) throw new Problem(DENIED)
      socket = await openSocket(port).catch(({ message }) => {
        throw new Problem(/EACCES|EPERM|not permitted|denied/i.test(message) ? DENIED : 'field.bridge.portTaken', { port })
      })
      socket.on('message', packets.emit)
    },

    async close () {
      if (socket) await closeSocket(socket)
      socket = undefined
    }
  }
}

async function addresses () {
  const { details } = await NetInfo.refresh()
  return details?.ipAddress && details.ipAddress !== '0.0.0.0' ? [details.ipAddress] : []
}

function openSocket (port) {
  return new Promise((resolve, reject) => {
    const socket = dgram.createSocket({ type: 'udp4' })
    socket.once('listening', () => resolve(socket))
    socket.once('error', error => closeSocket(socket).then(() => reject(error)))
    socket.bind(port)
  })
}

function closeSocket (socket) {
  return new Promise(resolve => socket.removeAllListeners('error').on('error', resolve).close(resolve))
}

/**
 * iOS has no call that asks for the local network, or says whether it is allowed: it asks when an app first sends there.
 * So one byte goes to the phone's own discard port. A refused send closes its socket and never calls back.
 */
async function isAllowedOnIos () {
  const [ownAddress] = await addresses()
  if (!ownAddress) return true

  const probe = await openSocket(0)
  const wasSent = await new Promise(resolve => {
    const timer = setTimeout(resolve, PROBE_WAIT_MS, false)
    probe.send('!', undefined, undefined, DISCARD_PORT, ownAddress, error => {
      clearTimeout(timer)
      resolve(!error)
    })
  })
  await closeSocket(probe)
  return wasSent
}
