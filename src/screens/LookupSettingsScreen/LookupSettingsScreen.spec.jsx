import { screen } from '@testing-library/react-native'

import { createQrzXmlSimulator, QRZ_LOGIN } from '../../mocks/lookup/qrzXmlSimulator'
import { press, renderApp, type } from '../../mocks/renderApp'
import { contact } from '../../mocks/testStation'

async function openLookupSettings (options) {
  const app = await renderApp({ simulators: [createQrzXmlSimulator(options)] })
  await press('Settings')
  await press(/^Callsign lookup/)
  return app
}

async function signIn (password = QRZ_LOGIN.password) {
  await type('Username', ' n0call ')
  await type('Password', password)
  await press('Save and test')
}

it('turns down a Logbook key and a wrong password, then signs in', async () => {
  const { station, network } = await openLookupSettings()
  await signIn('1A2B-3C4D-5E6F-7A8B')
  expect(await screen.findByText(/This is a QRZ Logbook key/)).toBeTruthy()
  expect(network.requests).toEqual([])

  await signIn('wrong')
  expect(await screen.findByText('QRZ rejected this username and password.')).toBeTruthy()
  expect(await station.lookup.account.status()).toBeUndefined()

  await signIn(`${QRZ_LOGIN.password}\n`)
  expect(await screen.findByText(/Lookups bring name, QTH, grid and photo/)).toBeTruthy()
})

it('says that a free account gives no grid or photo', async () => {
  await openLookupSettings({ subscribed: false })
  await signIn()

  expect(await screen.findByText(/no grid or photo/)).toBeTruthy()
})

it('keeps an account that is entered offline, to be tested later, and removes it', async () => {
  const { network, device } = await openLookupSettings()
  network.onNextRequest(() => ({ drop: true }))
  await signIn()
  await screen.findByText(/could not be reached/)
  await press('Test')
  await screen.findByText(/^Signed in/)

  await press('Remove account')
  await press('Remove account')
  await screen.findByText(/^With a QRZ.com account/)
  expect(await device.secrets.get('qrz-lookup')).toBeUndefined()
})

it('fills in contacts, shows the size of the cache and clears it', async () => {
  const { station } = await openLookupSettings()
  const { id } = await station.logbook.add(contact())
  await signIn()
  await screen.findByText(/^Signed in/)
  await press(/^Fill in recent contacts/)
  await screen.findByText('Filled in 1 of 1 contact.')

  await press('Clear the cache, 1 callsign, 0 MB of photos')
  await press('Clear')
  await screen.findByText('0 callsigns, 0 MB of photos')
  expect(await station.logbook.get(id)).toMatchObject({ qth: 'Sampletown' })
})
