// Answers one page's calls. Each page has a device of its own, so closing it rolls back whatever it left unfinished.

import { relayBluetooth, relayUdp } from './listeners'
import { createRelay } from './relay'

export function serveCalls (socket, { openDevice, isPractice }) {
  const device = openDevice()
  const post = message => socket.send(JSON.stringify(message))

  // A capability's `close`, if it has one, is called when the page goes.
  const capabilities = {
    sqlite: device.driver,
    secrets: device.secrets,
    photos: device.photos,
    storage: device.storage,
    build: { read: () => device.build, isPractice: () => isPractice },
    udp: relayUdp(device, post),
    bluetooth: relayBluetooth(device, post),
    relay: createRelay(device)
  }

  socket.on('close', () => Object.values(capabilities).forEach(capability => capability.close?.()))
  socket.on('message', async data => {
    const { id, method, args } = JSON.parse(data)
    const [capability, name] = method.split('.')
    try {
      post({ id, result: await capabilities[capability][name](...args) })
    } catch ({ key, values, message, code }) {
      post({ id, error: { key, values, message, code } })
    }
  })
}
