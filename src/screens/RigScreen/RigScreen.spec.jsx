import { act, screen } from '@testing-library/react-native'

import { simulatedBluetooth } from '../../mocks/field/bluetooth'
import { catRadio } from '../../mocks/field/radios'
import { press, renderApp } from '../../mocks/renderApp'
import { Problem } from '../../tools/problem'

async function openRig (bluetooth) {
  await renderApp({ bluetooth })
  await press('Settings')
  await press(/^Rig/)
}

it('discovers a radio, connects, shows a lost connection, and connects again by name', async () => {
  const bluetooth = simulatedBluetooth([catRadio()])
  await openRig(bluetooth)
  await press('Protocol, Icom CI-V')
  await press('Elecraft CAT', 'radio')

  await press('Discover radios')
  await press('KX2 bridge')
  expect(await screen.findByText('7.0305 MHz')).toBeTruthy()

  act(bluetooth.goOutOfRange)
  expect(await screen.findByText(/connection to the radio was lost/)).toBeTruthy()
  await press('Connect')
  expect(await screen.findByText('Connected to KX2 bridge')).toBeTruthy()
})

it('shows a denied permission, and the way to change it', async () => {
  await openRig({ ...simulatedBluetooth([]), prepare: () => Promise.reject(new Problem('field.rig.denied')) })

  await press('Discover radios')

  expect(await screen.findByText(/may not use Bluetooth/)).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Open the phone\'s settings' })).toBeTruthy()
})
