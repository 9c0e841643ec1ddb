import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFeedSimulators } from '../mocks/feeds/feedSimulators'
import { connection } from '../mocks/native/@react-native-community/netinfo'
import { shareSheet } from '../mocks/native/react-native-share'
import { recordedMap } from '../mocks/RecordingMapView'
import { press, renderApp, type } from '../mocks/renderApp'
import { createTestClock } from '../mocks/testClock'
import { contact } from '../mocks/testStation'
import { gridCentre } from '../tools/grids'
import { HOUR } from '../tools/time'

jest.mock('../ui/MapView/MapView', () => require('../mocks/RecordingMapView'))

function open ({ qsos = [], prepare, ...options } = {}) {
  const clock = createTestClock()
  return renderApp({
    clock,
    simulators: createFeedSimulators(clock),
    async prepare (app) {
      for (const qso of qsos) await app.station.logbook.add(contact(qso))
      await prepare?.(app)
    },
    ...options
  })
}

async function openSegment (name) {
  const control = await screen.findByLabelText(name)
  await act(async () => { fireEvent.press(control) })
}

async function sharedText (button) {
  await press(button)
  await waitFor(() => expect(shareSheet.files).toHaveLength(1))
  return shareSheet.files[0]
}

const kindsOf = list => Array.from(new Set(recordedMap.shapes[list].map(({ kind }) => kind)))

it('acceptance check 9: the QSL card prints the comment and not the notes', async () => {
  await open({ qsos: [{ comment: 'Nice sig', notes: 'private' }] })
  await press(/^K1AB/)
  await press('Export QSL card')
  await press('Night', 'radio')
  const { name, text } = await sharedText('Share PNG')

  expect(name).toBe('QSL-K1AB-10-Jun-2026.png')
  expect(text.split('\n')).toEqual(expect.arrayContaining(['N0CALL', 'K1AB', '11:00', '14.074', 'Nice sig']))
  expect(text).not.toContain('private')
})

it('acceptance check 10: in airplane mode Spots shows the cached list with its age', async () => {
  await open({
    async prepare ({ station, clock, network }) {
      network.onNextRequest(() => ({ json: [{ dx_call: 'JA1AB', freq: 21023000, time: clock.now() / 1000 }] }))
      await station.feeds.refresh('dxCluster')
      clock.advance(3 * HOUR)
      network.onNextRequest(() => ({ drop: true }))
      connection.setConnected(false)
    }
  })
  await press('Spots', 'tab')

  expect(await screen.findByRole('button', { name: /^JA1AB, 21.023/ })).toBeTruthy()
  expect(screen.getByText('Updated 3 hours ago')).toBeTruthy()
  expect(screen.getByText(/You are offline/)).toBeTruthy()
})

it('prefills New QSO from a park spot', async () => {
  const { network, station } = await open()
  await press('Spots', 'tab')
  await screen.findByText(/^Updated/)
  network.onNextRequest(() => ({ json: [{ activator: 'W1AB', frequency: '14080', mode: 'FT4', reference: 'US-1234', spotTime: '2026-06-10T11:58:00' }] }))
  await openSegment('POTA')
  await press(/^W1AB/)
  await press('Save')

  await waitFor(async () => expect(await station.logbook.page()).toMatchObject([{ call: 'W1AB', freqMHz: 14.08, band: '20m', submode: 'FT4', potaRef: 'US-1234' }]))
})

it('fetches only what is opened, and no calendar until one is chosen', async () => {
  const { network } = await open()
  const hosts = () => network.requests.map(({ url }) => url.host)
  await press('Spots', 'tab')
  await screen.findByText(/^Updated/)
  await press('Refresh')
  await screen.findByText(/You can refresh in 2 minutes/)
  await openSegment('Contests')
  await screen.findByText(/Nothing is fetched until you choose/)
  expect(hosts()).toEqual(['spothole.app'])

  await press('Use WA7BNM')
  expect(await screen.findByText('Practice Sprint, CW')).toBeTruthy()
  expect(hosts()).toEqual(['spothole.app', 'www.contestcalendar.com'])
})

it('draws the log and each layer, fetches aurora only when it is on, and opens a tapped contact', async () => {
  const { network } = await open({ qsos: [{ call: 'DL1AB', gridsquare: 'JO50' }, { call: 'JA1AB' }] })
  await press('Map', 'tab')
  await waitFor(() => expect(recordedMap.shapes.lines).toHaveLength(2))
  expect(recordedMap.shapes.lines.map(({ points }) => points)).toContainEqual(['FN31pr', 'JO50'].map(gridCentre))
  expect(network.requests).toEqual([])

  for (const layer of ['Gray line', 'Aurora', 'Worked grids']) await press(layer, 'checkbox')
  await waitFor(() => expect(kindsOf('areas').sort()).toEqual(['aurora0', 'aurora1', 'aurora2', 'night', 'square']))
  await press('Aurora', 'checkbox')
  expect(kindsOf('areas')).toEqual(['night', 'square'])

  await act(async () => recordedMap.onPress({ latitude: 51, longitude: 12 }))
  await press(/^DL1AB/)
  expect(await screen.findByRole('button', { name: 'Export QSL card' })).toBeTruthy()
})

it('leaves the log alone while its tabs are hidden, and catches up on return', async () => {
  const { station } = await open({ qsos: [{ gridsquare: 'JO50' }] })
  await press('Map', 'tab')
  await press('Statistics', 'tab')
  await screen.findByRole('heading', { name: '2026' })
  await press('Log', 'tab')
  const reads = [jest.spyOn(station.statistics, 'read'), jest.spyOn(station.places, 'paths'), jest.spyOn(station.places, 'placeCalls')]

  await act(() => station.logbook.add(contact({ call: 'G4AB', band: '40m' })))
  await screen.findByRole('button', { name: /^G4AB/ })
  for (const read of reads) expect(read).not.toHaveBeenCalled()

  await press('Statistics', 'tab')
  await screen.findByLabelText('By band, Jun: 2')
  expect((await sharedText('Share image')).text).toMatch(/N0CALL Log 2026\n2 contacts[^]*40m[^]*FT8/)
})

it('shows the MUF, the sun, the heatmap and the path', async () => {
  const { network } = await open()
  await press('Propagation', 'tab')
  await type('To grid or callsign', 'PM95')
  expect(await screen.findByRole('heading', { name: 'Estimated MUF, FN31pr to PM95' })).toBeTruthy()

  await openSegment('Solar')
  for (const reading of ['SFI, 150', 'SSN, 112', 'A, 8', 'K, 2.33', 'X-ray, C1.2']) expect(await screen.findByLabelText(reading)).toBeTruthy()

  await openSegment('Heatmap')
  expect(await screen.findByLabelText(/^20m, North America: \d+/)).toBeTruthy()
  expect(network.requests.map(({ url }) => url.href).join()).not.toMatch(/N0CALL|FN31pr/i)

  await openSegment('Path')
  expect(await screen.findByLabelText(/^Short path, 334°, 10,8\d\d km/)).toBeTruthy()
  expect((await sharedText('Share image')).text).toContain('10 Jun 2026 12:00 UTC')
})

it('asks for a grid before it predicts a path', async () => {
  await open({ settings: { myGrid: '' } })
  await press('Propagation', 'tab')

  expect(await screen.findByRole('heading', { name: 'Where is your station?' })).toBeTruthy()
})
