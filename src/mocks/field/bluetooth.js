// The device's Bluetooth, with simulated radios in range. Their answers come in pieces that ignore where frames end.

import { createEmitter } from '../../tools/emitter'
import { chunked } from '../../tools/lists'
import { Problem } from '../../tools/problem'

const NOTIFICATION_BYTES = 4

export const notificationsOf = bytes => chunked(bytes, NOTIFICATION_BYTES)

export function simulatedBluetooth (radios) {
  const events = createEmitter()
  const servicesOf = ({ port }) => port ? [port.service] : []
  let connected

  return {
    events,
    prepare: async () => {},
    scan: async () => radios.forEach(radio => events.emit({ device: { id: radio.id, names: [radio.name], services: servicesOf(radio) } })),
    async connect (id) {
      connected = radios.find(radio => radio.id === id)
      connected.onConnect?.()
      return servicesOf(connected)
    },
    openPort: async () => {},
    async write (bytes) {
      if (!connected) throw new Problem('field.rig.lost')
      for (const piece of notificationsOf(connected.answer(Buffer.from(bytes)))) events.emit({ bytes: piece })
    },
    close: async () => { connected = undefined },

    isConnected: () => Boolean(connected),
    goOutOfRange () {
      connected = undefined
      events.emit({ problem: { key: 'field.rig.lost' } })
    }
  }
}
