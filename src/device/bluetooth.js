// One Bluetooth LE serial link, through react-native-ble-plx.

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'
import { PermissionsAndroid, Platform } from 'react-native'
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx'

import { createEmitter } from '../tools/emitter'
import { messageOf, Problem } from '../tools/problem'
import { SECOND } from '../tools/time'

// The IC-705 wants 41 bytes in one write, and its first pairing is slow.
const CONNECTION = { requestMTU: 185, timeout: 40 * SECOND }

const DENIED = 'field.rig.denied'
const SWITCHED_OFF = 'field.rig.switchedOff'
const UNSUPPORTED = 'field.rig.unsupported'
const LOST = 'field.rig.lost'
const KEY_OF_STATE = { [State.Unauthorized]: DENIED, [State.PoweredOff]: SWITCHED_OFF, [State.Unsupported]: UNSUPPORTED }
const KEY_OF_ERROR = {
  [BleErrorCode.BluetoothUnauthorized]: DENIED,
  [BleErrorCode.BluetoothPoweredOff]: SWITCHED_OFF,
  [BleErrorCode.BluetoothUnsupported]: UNSUPPORTED,
  [BleErrorCode.LocationServicesDisabled]: 'field.rig.locationOff'
}

const problemOf = (error, otherwise) => new Problem(KEY_OF_ERROR[error?.errorCode] ?? otherwise)
const failAs = key => error => { throw problemOf(error, key) }

/** Its events are `{ device: { id, names, services } }` while scanning, then `{ bytes }`, and `{ problem }` if either breaks off. */
export function createBluetooth () {
  const events = createEmitter()
  const breakOff = (error, key) => events.emit({ problem: messageOf(problemOf(error, key)) })
  let manager
  let deviceId
  let output
  let disconnection

  return {
    events,

    /** Asks for permission. iOS asks as soon as there is a manager, so none is made earlier. */
    async prepare () {
      if (Platform.OS === 'android' && !await isAllowedOnAndroid()) throw new Problem(DENIED)
      manager ??= new BleManager()
      const key = KEY_OF_STATE[await settledState(manager)]
      if (key) throw new Problem(key)
    },

    scan: () => manager.startDeviceScan(null, null, (error, device) => {
      if (error) return breakOff(error, 'field.rig.searchFailed')
      events.emit({ device: { id: device.id, names: [device.localName, device.name].filter(Boolean), services: device.serviceUUIDs ?? [] } })
    }).catch(failAs('field.rig.searchFailed')),

    /** Resolves to the UUIDs of the device's services. */
    async connect (id) {
      deviceId = id
      const device = await manager.connectToDevice(id, CONNECTION)
        .then(() => manager.discoverAllServicesAndCharacteristicsForDevice(id))
        .catch(failAs('field.rig.connectFailed'))
      return device.serviceUUIDs
    },

    async openPort ({ service, writeTo, listenTo }) {
      const id = deviceId
      disconnection = manager.onDeviceDisconnected(id, error => breakOff(error, LOST))
      // The library ends this by itself with the connection, and then reports an error that is no news.
      manager.monitorCharacteristicForDevice(id, service, listenTo, (error, characteristic) => {
        if (!error) events.emit({ bytes: fromBase64(characteristic.value ?? '') })
      })
      const characteristics = await manager.characteristicsForDevice(id, service).catch(failAs(LOST))
      output = characteristics.find(({ uuid }) => uuid === writeTo)
      if (!output) throw new Problem('field.rig.notARadio')
    },

    async write (bytes) {
      // Many HM-10 bridges take only writes without a response.
      const method = output.isWritableWithResponse ? 'writeWithResponse' : 'writeWithoutResponse'
      await output[method](toBase64(bytes)).catch(failAs(LOST))
    },

    /** Ends the scan or the connection. The library rejects if there is none, which is the state that is wanted. */
    async close () {
      const id = deviceId
      disconnection?.remove()
      deviceId = disconnection = undefined
      await Promise.allSettled([manager?.stopDeviceScan(), id && manager.cancelDeviceConnection(id)])
    }
  }
}

async function isAllowedOnAndroid () {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
  const answers = await PermissionsAndroid.requestMultiple(Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION])
  return Object.values(answers).every(answer => answer === PermissionsAndroid.RESULTS.GRANTED)
}

function settledState (manager) {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      if (state === State.Unknown || state === State.Resetting) return
      subscription.remove()
      resolve(state)
    }, true)
  })
}
