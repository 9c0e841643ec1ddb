// The app's UDP port, on Node's dgram.

import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'

import { createEmitter } from '../../src/tools/emitter'
import { Problem } from '../../src/tools/problem'

const LOOPBACK = '127.0.0.1'
// Room for a logger that sends its whole log at once.
const RECEIVE_BUFFER_BYTES = 8 * 1024 * 1024

/** Hears only this machine, unless `onLocalNetwork`. */
export function createUdp ({ onLocalNetwork = false } = {}) {
  const packets = createEmitter()
  const localAddresses = () => Object.values(networkInterfaces()).flat().filter(({ family, internal }) => family === 'IPv4' && !internal)
  let socket

  async function close () {
    const closing = socket
    socket = undefined
    if (closing) await once(closing.close(), 'close')
  }

  return {
    packets,
    addresses: async () => [...(onLocalNetwork ? localAddresses().map(({ address }) => address) : []), LOOPBACK],
    async listen (port) {
      socket = createSocket({ type: 'udp4', recvBufferSize: RECEIVE_BUFFER_BYTES }).on('message', packets.emit)
      await once(socket.bind(port, onLocalNetwork ? undefined : LOOPBACK), 'listening').catch(async () => {
        await close()
        throw new Problem('field.bridge.portTaken', { port })
      })
    },
    close
  }
}
