// The app with its bridge listening on loopback, and N1MM at hand.

import { setImmediate as nextTurn } from 'node:timers/promises'

import { DELETE_HOLD_MS } from '../../extensions/n1mm/edits'
import { openTestApp } from '../testStation'

import { freePort, sendPackets } from './n1mm'
import { until } from './until'

/** Adds `{ port, listen, send, letDeletesPass, log }` to the app that `open` gives. */
export async function openTestBridge (open = openTestApp) {
  const app = await open()
  const port = await freePort()
  const listen = () => app.station.bridge.listen(port)
  // Once a packet is in, the bridge waits for nothing but the database, where a read takes its turn behind it.
  const settle = () => nextTurn().then(() => app.station.logbook.count())
  await listen()

  return Object.assign(app, {
    port,
    listen,
    async send (...packets) {
      let arrived = 0
      const unsubscribe = app.device.udp.packets.subscribe(() => arrived++)
      await sendPackets(port, packets)
      await until(() => arrived === packets.length)
      unsubscribe()
      await settle()
    },
    async letDeletesPass () {
      app.clock.advance(DELETE_HOLD_MS)
      await settle()
    },
    log: selection => app.station.logbook.page(selection, { limit: 10000 })
  })
}
