// react-native-udp: the library's own JavaScript, over a stand-in for its native module that binds real sockets on loopback.

import { createSocket } from 'node:dgram'

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

const sockets = new Map()

/** `sent` keeps what would have left the phone. Nothing does. */
export const localNetwork = { openSockets: () => sockets.size }

beforeEach(() => { Object.assign(localNetwork, { isAllowed: true, sent: [] }) })

// iOS reports a failure as text, and Android as an object.
const failure = message => Platform.OS === 'ios' ? message : { code: 'socketAlreadyBoundError', message }

NativeModules.UdpSockets = {
  createSocket: id => sockets.set(id, createSocket('udp4')),
  bind (id, port, address, options, done) {
    if (Platform.OS === 'android' && !localNetwork.isAllowed) return done(failure('bind failed: EACCES (Permission denied)'))
    sockets.get(id)
      .on('error', () => done(failure('Address already in use')))
      .on('message', (bytes, from) => DeviceEventEmitter.emit(`udp-${id}-data`, { data: bytes.toString('base64'), ...from, ts: String(Date.now()) }))
      .bind(port, '127.0.0.1', () => done(null, { address, port }))
  },
  send (id, base64, port, address, done) {
    localNetwork.sent.push({ port, address })
    if (localNetwork.isAllowed) done()
  },
  close (id, done) {
    sockets.get(id).close(() => done())
    sockets.delete(id)
  }
}

export default require('react-native-udp/src')
