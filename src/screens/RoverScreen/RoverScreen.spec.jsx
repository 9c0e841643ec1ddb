import { act, screen, waitFor } from '@testing-library/react-native'
import { TextInput } from 'react-native'

import { simulatedBluetooth } from '../../mocks/field/bluetooth'
import { runOnAndroid } from '../../mocks/field/phones'
import { ic705 } from '../../mocks/field/radios'
import { speechEngine } from '../../mocks/native/@react-native-voice/voice'
import { display } from '../../mocks/native/@sayem314/react-native-keep-awake'
import { press, renderApp, type } from '../../mocks/renderApp'
import { contact } from '../../mocks/testStation'
import { SECOND } from '../../tools/time'

const PREVIOUS = contact({ call: 'W1AW', freqMHz: 7.2, band: '40m', mode: 'SSB', submode: 'LSB', myPotaRef: 'US-1234' })

async function openRover (options) {
  const app = await renderApp({ prepare: ({ station }) => station.entry.save(PREVIOUS), ...options })
  await press('Rover Mode')
  await screen.findByLabelText('Callsign')
  return app
}

async function saved ({ station }, call) {
  await press('Save')
  await screen.findByText(`Saved ${call} at 12:00 UTC`)
  return (await station.entry.lastLogged(1))[0]
}

it.each([
  ['iOS', () => { speechEngine.isAllowed = false }],
  ['Android', () => runOnAndroid({ answer: 'denied' })]
])('acceptance check 8: with the microphone denied on %s, the keyboard entry shows with an explanation', async (_, deny) => {
  deny()
  TextInput.prototype.focus.mockClear()
  const app = await openRover()

  expect(await screen.findByText(/may not use the microphone, so type the callsign/)).toBeTruthy()
  expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull()
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled())
  await type('Callsign', 'k1ab')
  expect(await saved(app, 'K1AB')).toMatchObject({ call: 'K1AB' })
})

it('explains a phone that cannot recognise speech by itself', async () => {
  speechEngine.worksOnDevice = false
  await openRover()

  expect(await screen.findByText(/without sending audio away/)).toBeTruthy()
})

it('shows a dictated callsign for confirmation, and one tap saves it on the last band and mode', async () => {
  const app = await openRover()

  await press('Dictate')
  speechEngine.hear('kilo one alpha bravo')
  await press('Stop listening')

  expect(await screen.findByDisplayValue('K1AB')).toBeTruthy()
  expect(screen.getByText('Heard "kilo one alpha bravo". Check it, then save.')).toBeTruthy()
  expect(await app.station.logbook.count()).toBe(1)
  expect(await saved(app, 'K1AB')).toMatchObject({ call: 'K1AB', band: '40m', submode: 'LSB', rstSent: '59', myPotaRef: 'US-1234' })
  expect(screen.queryByText(/Heard/)).toBeNull()
  expect(screen.getByLabelText('Callsign').props.value).toBe('')
})

it('keeps the typed callsign when speech spells none', async () => {
  runOnAndroid()
  await openRover()
  await type('Callsign', 'K1A')

  await press('Dictate')
  speechEngine.hear('good morning')

  expect(await screen.findByText(/Heard "good morning", which spells no callsign/)).toBeTruthy()
  expect(screen.getByDisplayValue('K1A')).toBeTruthy()
})

it('keeps a chosen band and mode for the next contact, but not the old frequency or a report', async () => {
  const app = await openRover()
  await press('Band, 40m')
  await press('2m', 'radio')
  await press('Mode, SSB')
  await press('CW', 'radio')
  await type('Rcvd', '449')
  await type('Callsign', 'K1AB')
  expect(await saved(app, 'K1AB')).toMatchObject({ band: '2m', freqMHz: null, mode: 'CW', rstRcvd: '449' })

  await type('Callsign', 'K2CD')

  expect(await saved(app, 'K2CD')).toMatchObject({ band: '2m', mode: 'CW', rstRcvd: '599' })
})

it('asks before it saves a duplicate', async () => {
  const app = await openRover()
  await type('Callsign', 'K1AB')
  await saved(app, 'K1AB')
  await type('Callsign', 'K1AB')

  await press('Save')
  await screen.findByText('Possible duplicate')
  await press('Cancel')

  expect(screen.getByDisplayValue('K1AB')).toBeTruthy()
  expect(await app.station.logbook.count()).toBe(2)
})

it('says what a first contact lacks, and saves nothing', async () => {
  const { station } = await openRover({ prepare: undefined })
  await type('Callsign', 'K1AB')

  await press('Save')

  expect(await screen.findByText('Not saved. Enter a frequency, or choose a band.')).toBeTruthy()
  expect(await station.logbook.count()).toBe(0)
})

it('keeps the screen awake, asks before a callsign is lost, and frees the microphone on leaving', async () => {
  await openRover()
  await type('Callsign', 'K1AB')
  await press('Dictate')
  expect([display.isKeptAwake, speechEngine.isListening]).toEqual([true, true])

  await press('Back')
  await press('Discard')

  await waitFor(() => expect([display.isKeptAwake, speechEngine.isListening]).toEqual([false, false]))
})

it('follows the radio, tunes it on request, and says when it is lost', async () => {
  const radio = ic705()
  const bluetooth = simulatedBluetooth([radio])
  const app = await openRover({ bluetooth, settings: { rigName: radio.name } })
  app.station.rig.connect()
  await screen.findByRole('button', { name: 'Mode, USB' })

  Object.assign(radio, { hertz: 10118500, mode: '03' })
  app.clock.advance(SECOND)
  await screen.findByRole('button', { name: 'Mode, CW' })
  await type('Callsign', 'K1AB')
  expect(await saved(app, 'K1AB')).toMatchObject({ freqMHz: 10.1185, band: '30m', mode: 'CW' })

  await type('Frequency', '7030')
  await press('Tune the radio to 7.030')
  await waitFor(() => expect(radio.hertz).toBe(7030000))

  act(bluetooth.goOutOfRange)
  expect(await screen.findByText(/connection to the radio was lost/)).toBeTruthy()
})

it('asks for the mode while the radio is in a data mode, and keeps the answer as the dial turns', async () => {
  const radio = ic705({ dataFlag: '01' })
  const app = await openRover({ bluetooth: simulatedBluetooth([radio]), settings: { rigName: radio.name } })
  app.station.rig.connect()
  await press('Mode, Choose')
  await press('FT4', 'radio')

  radio.hertz = 14080000
  app.clock.advance(SECOND)
  await screen.findByDisplayValue('14.080')

  expect(screen.getByRole('button', { name: 'Mode, FT4' })).toBeTruthy()
})
