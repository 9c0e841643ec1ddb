import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { createFakeService } from '../../mocks/fakeService'
import { connection } from '../../mocks/native/@react-native-community/netinfo'
import { press, renderApp, type } from '../../mocks/renderApp'
import { createDxqso, DXQSO_TOKENS } from '../../mocks/services/dxqso'
import { createEqsl } from '../../mocks/services/eqsl'
import { flip, renderServices } from '../../mocks/servicesScreen'
import { contact } from '../../mocks/testStation'
import { HOUR, MINUTE } from '../../tools/time'

const roundOver = ({ station }) => act(() => station.sync.auto.wake())

it('acceptance check 6: a read-only token shows an amber tick, and Auto Sync only downloads', async () => {
  const dxqso = createDxqso()
  dxqso.store({ CALL: 'G4AAA', QSO_DATE: '20260601', TIME_ON: '101500', BAND: '40m', MODE: 'CW' })
  const app = await renderServices({ simulators: [dxqso], prepare: ({ station }) => station.logbook.add(contact()) })
  await press('Set up DxQSO')
  await type('Station token', DXQSO_TOKENS.readOnly)
  await press('Save')

  await press('Test, DxQSO')
  await screen.findByLabelText(/^Amber tick/)
  await flip('Auto Sync, DxQSO', true)

  await screen.findByText(/1 total, 1 new$/)
  await roundOver(app)
  await press('Auto Sync direction, DxQSO')
  await screen.findByText('Auto Sync only downloads from DxQSO.')
  expect(app.network.requests.filter(({ method }) => method !== 'GET')).toEqual([])
  expect(screen.getByRole('button', { name: '1 pending, DxQSO' })).toBeTruthy()
})

it('acceptance check 7: Auto Sync skips eQSL 2 hours after a download, and Sync FROM runs it', async () => {
  const eqsl = createEqsl()
  const app = await renderServices({ simulators: [eqsl], prepare: ({ station }) => station.sync.accounts.create('eqsl', eqsl.values) })
  const downloads = () => app.network.requests.filter(({ path }) => path.includes('DownloadInBox')).length
  await press('Sync FROM, eQSL')
  await screen.findByText(/^Last download/)
  app.clock.advance(2 * HOUR)
  await app.station.logbook.add(contact())

  await flip('Auto Sync, eQSL', true)
  await screen.findByLabelText('1 sent, eQSL')
  await roundOver(app)
  expect(downloads()).toBe(1)

  await press('Sync FROM, eQSL')
  await waitFor(() => expect(downloads()).toBe(2))
})

it('starts no round while offline or in the background, and lets netinfo make no request', async () => {
  const service = createFakeService()
  connection.setConnected(false)
  AppState.addEventListener.mockClear()
  const app = await renderApp({ services: [service], prepare: ({ station }) => station.sync.accounts.create('fake', { token: 'hunter2' }, { autoSync: true }) })
  const becomes = state => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state))
  async function roundsAfter (change) {
    change()
    await roundOver(app)
    app.clock.advance(15 * MINUTE - 1)
    return service.remote.calls.length
  }

  expect(await roundsAfter(() => {})).toBe(0)
  expect(await roundsAfter(() => connection.setConnected(true))).toBe(1)
  becomes('background')
  expect(await roundsAfter(() => app.clock.advance(HOUR))).toBe(1)
  expect(await roundsAfter(() => becomes('active'))).toBe(2)
  expect(connection.configuration.reachabilityShouldRun()).toBe(false)
})
