// The Bluetooth of the preview's host: a simulated radio in practice, and otherwise none.

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'

import { createEmitter } from '../tools/emitter'

import { callHost, hostEvents } from './host.web'

export function createBluetooth () {
  const events = createEmitter()
  hostEvents.subscribe(({ event, base64, ...details }) => event === 'bluetooth' && events.emit({ ...details, bytes: base64 && fromBase64(base64) }))
  return {
    events,
    prepare: () => callHost('bluetooth.prepare'),
    scan: () => callHost('bluetooth.scan'),
    connect: id => callHost('bluetooth.connect', id),
    openPort: port => callHost('bluetooth.openPort', port),
    write: bytes => callHost('bluetooth.write', toBase64(bytes)),
    // A host that has gone has closed it already.
    close: () => callHost('bluetooth.close').catch(() => {})
  }
}
