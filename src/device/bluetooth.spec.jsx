import { runOnAndroid } from '../mocks/field/phones'
import { catRadio, civRadio, ic705 } from '../mocks/field/radios'
import { until } from '../mocks/field/until'
import { adapter, BleErrorCode } from '../mocks/native/react-native-ble-plx'
import { openTestApp } from '../mocks/testStation'

import { createBluetooth } from './bluetooth'

async function connectTo (radio, settings) {
  adapter.radio = radio
  const { station: { rig } } = await openTestApp({ bluetooth: createBluetooth(), settings: { rigName: radio.name, ...settings } })
  rig.connect()
  await until(() => ['connected', 'off'].includes(rig.status().phase))
  return rig
}

it.each([
  ['an IC-705', ic705(), {}, true],
  ['a Nordic UART', catRadio(), { rigProtocol: 'kenwood' }, true],
  ['an HM-10 that acknowledges no write', civRadio(), {}, false]
])('reads and tunes %s through the library, and lets go', async (_, radio, settings, acknowledges) => {
  adapter.acknowledges = acknowledges
  const rig = await connectTo(radio, settings)
  expect(rig.status().reading.freqMHz).toBe(radio.hertz / 1e6)
  expect(adapter.isScanning).toBe(false)

  await rig.tune(21.2)
  await rig.disconnect()

  expect(radio.hertz).toBe(21200000)
  expect([rig.status(), adapter.mtu]).toEqual([{ phase: 'off' }, undefined])
})

it.each([[BleErrorCode.DeviceDisconnected, 'lost'], [BleErrorCode.BluetoothPoweredOff, 'switchedOff']])('reports disconnection %d as %s', async (code, reason) => {
  const rig = await connectTo(ic705())

  adapter.dropConnection(code)

  expect(rig.status()).toEqual({ phase: 'off', problem: { key: `field.rig.${reason}` } })
})

it.each([['Unauthorized', 'denied'], ['PoweredOff', 'switchedOff'], ['Unsupported', 'unsupported']])('reports the state %s as %s', async (state, reason) => {
  adapter.state = state

  expect((await connectTo(ic705())).status().problem.key).toBe(`field.rig.${reason}`)
})

it('waits for the operator to answer iOS\'s question', async () => {
  adapter.state = 'Unknown'
  const prepared = createBluetooth().prepare()
  setTimeout(adapter.changeState, 10, 'Unauthorized')

  await expect(prepared).rejects.toMatchObject({ key: 'field.rig.denied' })
})

it.each([[31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']], [30, ['ACCESS_FINE_LOCATION']]])('asks Android %d for %j, and reports a refusal', async (version, names) => {
  const asked = runOnAndroid({ version, answer: 'never_ask_again' })

  expect((await connectTo(ic705())).status().problem.key).toBe('field.rig.denied')
  expect(asked).toEqual(names.map(name => `android.permission.${name}`))
})

it('reports a scan that an older Android refuses while Location is off', async () => {
  runOnAndroid({ version: 30 })
  adapter.scanError = BleErrorCode.LocationServicesDisabled

  expect((await connectTo(ic705())).status().problem.key).toBe('field.rig.locationOff')
})
