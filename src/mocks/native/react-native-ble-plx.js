// react-native-ble-plx: the library's own JavaScript, over a stand-in for its native module with one simulated radio in range.

import { DeviceEventEmitter, NativeModules } from 'react-native'

import { notificationsOf } from '../field/bluetooth'

const NOT_CONNECTED = 205
const DISCONNECTED = 201
const WRITE_FAILED = 401

const nativeError = errorCode => JSON.stringify({ errorCode, attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null })
const refuse = errorCode => Promise.reject(new Error(nativeError(errorCode)))
const nativeDevice = () => ({ id: adapter.radio.id, name: null, localName: adapter.radio.name, serviceUUIDs: [adapter.radio.port.service] })
let monitor

export const adapter = {
  changeState (state) {
    adapter.state = state
    DeviceEventEmitter.emit('StateChangeEvent', state)
  },
  dropConnection (errorCode = DISCONNECTED) {
    adapter.mtu = undefined
    monitor?.reject(new Error(nativeError(DISCONNECTED)))
    DeviceEventEmitter.emit('DisconnectionEvent', [errorCode && nativeError(errorCode), nativeDevice()])
  }
}

beforeEach(() => { Object.assign(adapter, { state: 'PoweredOn', radio: undefined, scanError: undefined, isScanning: false, mtu: undefined, acknowledges: true }) })

NativeModules.BlePlx = {
  ...Object.fromEntries(['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].map(name => [name, name])),
  addListener () {},
  removeListeners () {},
  createClient () {},
  state: async () => adapter.state,

  async startDeviceScan () {
    adapter.isScanning = true
    DeviceEventEmitter.emit('ScanEvent', adapter.scanError ? [nativeError(adapter.scanError), null] : [null, nativeDevice()])
  },
  stopDeviceScan: async () => { adapter.isScanning = false },

  isDeviceConnected: async () => Boolean(adapter.mtu),
  async connectToDevice (id, { requestMTU = 23 }) {
    adapter.mtu = requestMTU
    adapter.radio.onConnect?.()
    return nativeDevice()
  },
  async cancelDeviceConnection () {
    if (!adapter.mtu) return refuse(NOT_CONNECTED)
    adapter.dropConnection(null)
    return nativeDevice()
  },

  discoverAllServicesAndCharacteristicsForDevice: async () => nativeDevice(),
  servicesForDevice: async () => [{ uuid: '00001800-0000-1000-8000-00805f9b34fb' }, { uuid: adapter.radio.port.service }],
  characteristicsForDevice: async () => [adapter.radio.port.listenTo, adapter.radio.port.writeTo]
    .map(uuid => ({ id: uuid, uuid, isWritableWithResponse: adapter.acknowledges })),
  monitorCharacteristicForDevice: (id, service, uuid, transactionId) => new Promise((resolve, reject) => { monitor = { uuid, transactionId, reject } }),

  async writeCharacteristic (id, base64, withResponse) {
    const { radio, mtu, acknowledges } = adapter
    const bytes = Buffer.from(base64, 'base64')
    if (!mtu) return refuse(NOT_CONNECTED)
    if (id !== radio.port.writeTo || bytes.length > mtu - 3 || (withResponse && !acknowledges)) return refuse(WRITE_FAILED)
    for (const piece of notificationsOf(radio.answer(bytes))) {
      if (monitor.uuid === radio.port.listenTo) DeviceEventEmitter.emit('ReadEvent', [null, { value: piece.toString('base64') }, monitor.transactionId])
    }
    return { id }
  }
}

export const { BleErrorCode, BleManager, State } = require('react-native-ble-plx/src')
