import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createUdp } from '../../../preview/device/udp'
import { contactInfo, freePort, sendPackets } from '../../mocks/field/n1mm'
import { press, renderApp, type } from '../../mocks/renderApp'
import { Problem } from '../../tools/problem'

async function openBridge (options) {
  const app = await renderApp(options)
  await press('Settings')
  await press(/^N1MM/)
  return app
}

const flipSwitch = async on => fireEvent(await screen.findByRole('switch', { name: 'Listen for N1MM Logger+' }), 'valueChange', on)

it('acceptance check 11: with the bridge on from the start, a contactinfo packet puts a QSO in the list', async () => {
  const n1mmPort = await freePort()
  const { station } = await renderApp({ settings: { n1mmOn: true, n1mmPort } })
  await screen.findByText('No contacts yet')
  await waitFor(() => expect(station.bridge.status().phase).toBe('listening'))

  await sendPackets(n1mmPort, [contactInfo({ call: 'DL0XYZ' })])

  expect(await screen.findByText('DL0XYZ')).toBeTruthy()
})

it('listens on the port that was set, only while it is switched on, and counts packets', async () => {
  const port = await freePort()
  const { station } = await openBridge()
  await type('UDP port', '80')
  expect(screen.getByText(/A port is a number from 1024/)).toBeTruthy()
  await type('UDP port', String(port))
  await press(`Use port ${port}`)
  expect(await screen.findByText(`127.0.0.1:${port}`)).toBeTruthy()
  expect(station.bridge.status().phase).toBe('off')

  await flipSwitch(true)
  await screen.findByText(`Listening on port ${port}`)
  await sendPackets(port, [contactInfo(), 'hello', contactInfo({ ID: 'a2' })])
  expect(await screen.findByText('2')).toBeTruthy()
  expect(screen.getByText('1')).toBeTruthy()

  await flipSwitch(false)
  await waitFor(() => expect(station.bridge.status().phase).toBe('off'))
})

it('shows itself disabled, with the reason, when the local network is denied', async () => {
  await openBridge({ udp: { ...createUdp(), listen: () => Promise.reject(new Problem('field.bridge.denied')) } })

  await flipSwitch(true)

  expect(await screen.findByText(/^Disabled. Ham Logbook may not use the local network/)).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Open the phone\'s settings' })).toBeTruthy()
})
