// The capabilities that also speak unasked. Bytes cross to and from the page as base64.

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'

export function relayUdp ({ udp }, post) {
  udp.packets.subscribe(bytes => post({ event: 'udp', base64: toBase64(bytes) }))
  return udp
}

export function relayBluetooth ({ bluetooth }, post) {
  bluetooth.events.subscribe(({ bytes, ...details }) => post({ event: 'bluetooth', ...details, base64: bytes && toBase64(bytes) }))
  return { ...bluetooth, write: base64 => bluetooth.write(fromBase64(base64)) }
}
