import { screen, waitFor } from '@testing-library/react-native'

import { SERVICES } from '../../extensions/services'
import { i18n } from '../../i18n'
import { createFakeService } from '../../mocks/fakeService'
import { press, type } from '../../mocks/renderApp'
import { createWavelog } from '../../mocks/services/wavelog'
import { flip, renderServices } from '../../mocks/servicesScreen'
import { contact } from '../../mocks/testStation'

async function editSyncedAccount () {
  const service = createFakeService()
  const app = await renderServices({
    services: [service],
    async prepare ({ station }) {
      await station.logbook.add(contact())
      await station.sync.upload((await station.sync.accounts.create('fake', { token: 'hunter2' })).id)
    }
  })
  await press('More, Stand-in')
  await press('Edit account')
  return app
}

it('has words for every service and each of its fields', () => {
  const keys = SERVICES.flatMap(({ kind, accountFields }) => ['about', 'setUp', ...accountFields.map(({ key }) => `fields.${key}.label`)].map(key => `services.${kind}.${key}`))

  expect(keys.filter(key => !i18n.exists(key))).toEqual([])
})

it('checks the form before any request', async () => {
  const { network } = await renderServices({ simulators: [createWavelog()] })
  await press('Set up Wavelog')
  await type('Server address', 'http://wavelog.example.org')
  await type('Own callsigns (optional)', 'K1AB, W!')

  await press('Test')

  await screen.findByText(/^Use https/)
  expect(screen.getByText('This is needed.')).toBeTruthy()
  expect(screen.getByText(/only letters, digits/)).toBeTruthy()
  expect(network.requests).toEqual([])
})

it('asks before plain http, offers what Test found, and saves it with its tick but no secret in the store', async () => {
  const wavelog = createWavelog({ address: 'http://192.168.1.9' })
  const { station, store, network } = await renderServices({ simulators: [wavelog] })
  await press('Set up Wavelog')
  await type('Server address', ' http://192.168.1.9/index.php/dashboard ')
  await type('API key', wavelog.values.key)
  await press('Test')
  await screen.findByText('Use an unencrypted address?')
  expect(network.requests).toEqual([])
  await press('Use it')
  await screen.findByLabelText(/^Green tick/)

  await press(/^Preferred station profile/)
  await press(/N0CALL/, 'radio')
  await flip('Forwards to eQSL', true)
  await press('Save')

  await screen.findByRole('button', { name: 'Sync TO, Wavelog' })
  expect(screen.getByLabelText(/^Green tick/)).toBeTruthy()
  expect(await station.sync.accounts.list()).toMatchObject([
    { config: { address: 'http://192.168.1.9', station: expect.stringMatching(/\d/) }, calls: expect.arrayContaining(['N0CALL']), forwardsTo: ['eqsl'] }
  ])
  expect(JSON.stringify(store.getState())).not.toContain(wavelog.values.key)
})

it('drops a Test result when the credentials change', async () => {
  await editSyncedAccount()
  await press('Test')
  await screen.findByLabelText(/^Green tick/)

  await type('token', 'another')

  expect(screen.queryByLabelText(/^Green tick/)).toBeNull()
})

it.each([['Same logbook', 'Up to date'], ['Another logbook', '1 to send']])('asks whether a new key is the same logbook: %s', async (answer, standing) => {
  const { station } = await editSyncedAccount()
  await type('token', 'hunter3')
  await press('Save')

  await press(answer)

  await screen.findByText(standing)
  const [{ id }] = await station.sync.accounts.list()
  expect(await station.sync.accounts.values(id)).toEqual({ token: 'hunter3' })
})

it('puts a second account on the same card, with its own callsign\'s contacts', async () => {
  const { station } = await editSyncedAccount()
  await station.logbook.add(contact({ myCall: 'N0CALL/P' }))
  await press('Back')
  await press('More, Stand-in')
  await press('Add another account')
  await type('token', 'hunter3')
  await type('Own callsigns (optional)', 'n0call/p')

  await press('Save')

  await screen.findByRole('button', { name: '1 pending, Stand-in N0CALL/P' })
  expect(screen.getByLabelText('0 pending, Stand-in 1')).toBeTruthy()
})

it('switches an account off, and on again from its card', async () => {
  await editSyncedAccount()
  await flip('Switched on', false)
  await press('Save')
  await screen.findByText('Switched off')
  expect(screen.queryByRole('button', { name: /^Sync/ })).toBeNull()

  await press('Switch on, Stand-in')

  await screen.findByLabelText('1 sent, Stand-in')
})

it('removes an account and its secret after a question, and no contact', async () => {
  const { station, device } = await editSyncedAccount()
  const [{ credentialRef }] = await station.sync.accounts.list()
  await press('Remove account')

  await press('Remove')

  await screen.findByRole('button', { name: 'Set up Stand-in' })
  expect(await device.secrets.get(credentialRef)).toBeFalsy()
  expect(await station.logbook.count()).toBe(1)
})

it('asks before typed text is lost', async () => {
  await editSyncedAccount()
  await type('token', 'half a k')
  await press('Back')
  await press('Cancel')
  expect(screen.getByDisplayValue('half a k')).toBeTruthy()

  await press('Back')
  await press('Discard')

  await waitFor(() => expect(screen.queryByDisplayValue('half a k')).toBeNull())
})
