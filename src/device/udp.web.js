// A UDP port, held by the preview's host.

import { fromBase64 } from '@exodus/bytes/base64.js'

import { createEmitter } from '../tools/emitter'

import { callHost, hostEvents } from './host.web'

export function createUdp () {
  const packets = createEmitter()
  hostEvents.subscribe(({ event, base64 }) => event === 'udp' && packets.emit(fromBase64(base64)))
  return {
    packets,
    addresses: () => callHost('udp.addresses'),
    listen: port => callHost('udp.listen', port),
    close: () => callHost('udp.close')
  }
}
