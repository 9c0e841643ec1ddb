import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { App } from '../../App'
import { simulatedBluetooth } from '../../mocks/field/bluetooth'
import { civRadio } from '../../mocks/field/radios'
import { receiver } from '../../mocks/native/@react-native-community/geolocation'
import { expectFormClosed, expectInput, fill, input, openNewQso, pressEnter, renderNewQso } from '../../mocks/qsoForm'
import { press, renderApp, type } from '../../mocks/renderApp'
import { contact } from '../../mocks/testStation'
import { MINUTE, SECOND } from '../../tools/time'
import * as qsoList from '../components/QsoList'
import { HomeTabs } from '../HomeTabs'

jest.mock('../components/QsoList', () => {
  const actual = jest.requireActual('../components/QsoList')
  return { ...actual, QsoList: jest.fn(actual.QsoList) }
})

const K1AB = { Callsign: 'k1ab', Frequency: '14.074', Mode: 'FT8' }
const justLogged = fields => ({ prepare: ({ station }) => station.entry.save(contact({ qsoDateTimeUtc: '2026-06-10T11:59:00Z', ...fields })) })

it('acceptance check 1: K1AB on 14.074 in FT8 is listed with band 20m', async () => {
  const { logged } = await renderNewQso()
  await fill(K1AB)
  await press('Save')

  await expectFormClosed()
  expect(await screen.findByLabelText('K1AB, 20m, FT8, 12:00 UTC')).toBeTruthy()
  expect(await logged()).toMatchObject([{ freqMHz: 14.074, rstSent: '-10', myCall: 'N0CALL', myGrid: 'FN31pr', source: 'operator' }])
})

it('saves every field', async () => {
  const { logged } = await renderNewQso()
  for (const section of ['POTA/SOTA/WWFF', 'Contest', 'Propagation']) await press(section)
  await fill({ ...K1AB, Sent: '-03', Rcvd: '+02', 'Date (UTC)': '20260102', 'Time (UTC)': '0304', Name: 'Zoë', QTH: 'Köln', 'Their grid': 'jo30' })
  await fill({ 'My Grid': 'fn54', 'My call': 'n0call/p', Comment: 'Nice sig', Notes: 'private', 'Contest ID': 'cq-ww', 'Serial sent': '1', 'Serial rcvd': '22' })
  await fill({ 'Exchange sent': '5', 'Exchange rcvd': '14', 'Their POTA': 'de0001', 'Their SOTA': 'dm/nw-001', 'Their WWFF': 'dlff-0001' })
  await fill({ 'My POTA': 'us-0001, us-0002', 'My SOTA': 'w1/am-001', 'My WWFF': 'kff-0001' })
  await press('Propagation mode, None')
  await press('Sporadic E', 'radio')
  await press('Save')
  await expectFormClosed()

  const [qso] = await logged()
  expect(qso).toMatchObject({ rstSent: '-03', rstRcvd: '+02', qsoDateTimeUtc: '2026-01-02T03:04:00Z', name: 'Zoë', qth: 'Köln', gridsquare: 'JO30' })
  expect(qso).toMatchObject({ myGrid: 'FN54', myCall: 'N0CALL/P', comment: 'Nice sig', notes: 'private', contestId: 'CQ-WW', stx: 1, srx: 22 })
  expect(qso).toMatchObject({ stxString: '5', srxString: '14', potaRef: 'DE-0001', sotaRef: 'DM/NW-001', wwffRef: 'DLFF-0001' })
  expect(qso).toMatchObject({ myPotaRef: 'US-0001,US-0002', mySotaRef: 'W1/AM-001', myWwffRef: 'KFF-0001', propMode: 'ES' })
})

it('says what is wrong with each input, opens a closed section for it, and keeps the text', async () => {
  const { logged } = await renderNewQso()
  await press('POTA/SOTA/WWFF')
  await fill({ Callsign: 'K1 AB', 'Their grid': 'FN3', 'Date (UTC)': '20260230', 'Their SOTA': 'hill' })
  await press('POTA/SOTA/WWFF')
  await press('Save')

  const messages = [/only letters, digits/, /Enter a frequency/, /Enter a mode/, /4, 6 or 8/, /A summit looks like/]
  for (const message of messages) expect(screen.getByText(message)).toBeTruthy()
  expect(screen.getAllByRole('alert')).toHaveLength(6)
  expect(input('Their SOTA')).toHaveDisplayValue('HILL')
  expect(await logged()).toEqual([])
})

it('warns of a frequency outside every band, and saves it with a blank band', async () => {
  const { logged } = await renderNewQso()
  await fill({ ...K1AB, Frequency: '15.000' })
  expect(await screen.findByText(/Outside every amateur band/)).toBeTruthy()
  await press('Save')

  expect(await screen.findByText(/saved without a band/)).toBeTruthy()
  expect(await logged()).toMatchObject([{ freqMHz: 15, band: null }])
})

it('takes a band in place of a frequency, a mode from the row above the keyboard, and My Grid from the position', async () => {
  const { logged } = await renderNewQso()
  await fill(K1AB)
  await press('Band, 20m')
  await press(/^40m/, 'radio')
  fireEvent(input('Mode'), 'focus')
  await press('CW')
  await press('Use my position')
  await press('Save')
  await expectFormClosed()

  expect(await logged()).toMatchObject([{ freqMHz: null, band: '40m', mode: 'CW', rstSent: '599', myGrid: 'FN54vi' }])
})

it('says why there is no position', async () => {
  await renderNewQso()
  receiver.errorCode = 1
  await press('Use my position')

  expect(await screen.findByText(/may not use your position/)).toBeTruthy()
  expect(input('My Grid')).toHaveDisplayValue('FN31pr')
})

it('fills a satellite’s name, links and propagation mode from the list', async () => {
  const { logged } = await renderNewQso()
  await type('Callsign', 'K1AB')
  await press('Satellite')
  await press('Choose a satellite')
  await press(/^RS-44/, 'radio')
  await press('Save')
  await expectFormClosed()

  expect(await logged()).toMatchObject([
    { satName: 'RS-44', satMode: 'V/U', propMode: 'SAT', freqMHz: 145.965, band: '2m', freqRxMHz: 435.64, bandRx: '70cm', mode: 'SSB' }
  ])
})

it('starts from a spot, keeping a half-typed contact aside', async () => {
  const { station } = await renderApp({ prepare: ({ station }) => station.entry.keepDrafts([{ given: {}, typed: { call: 'W2' } }]) })
  const prefill = { call: 'K1AB', freqMHz: 7.032, mode: 'CW', potaRef: 'US-0001' }
  act(() => screen.UNSAFE_getByType(HomeTabs).props.navigation.navigate('QsoForm', { prefill }))
  await screen.findByRole('button', { name: 'Resume unsaved W2' })
  await press('Save')
  await expectFormClosed()

  expect(await station.entry.lastLogged(2)).toMatchObject([{ ...prefill, band: '40m', rstSent: '599' }])
  expect(await station.entry.drafts()).toMatchObject([{ typed: { call: 'W2' } }])
})

describe('a run of contacts', () => {
  it('carries the dial and the contest over, counts the serial up, and takes the time at saving', async () => {
    const { logged, clock } = await renderNewQso()
    await press('Contest')
    await fill({ ...K1AB, 'Contest ID': 'WW-DIGI', 'Serial sent': '9', 'Serial rcvd': '3', Name: 'Al', Sent: '+05', 'Time (UTC)': '1150' })
    await press('Save & next')
    await type('Callsign', 'W2XY')
    act(() => clock.advance(5 * MINUTE))
    await pressEnter()

    expect(await screen.findAllByText('W2XY')).not.toEqual([])
    expect(await logged()).toMatchObject([
      { call: 'K1AB', stx: 9, qsoDateTimeUtc: '2026-06-10T11:50:00Z' },
      { call: 'W2XY', stx: 10, qsoDateTimeUtc: '2026-06-10T12:05:00Z', freqMHz: 14.074, contestId: 'WW-DIGI', srx: null, name: null, rstSent: '-10' }
    ])
    await press('Save')
    await expectFormClosed()
  })

  it.each(['Save', 'Save & next'])('saves once for a double tap on %s', async name => {
    const { logged } = await renderNewQso()
    await fill(K1AB)
    const button = screen.getByRole('button', { name })
    await act(async () => [1, 2].forEach(() => fireEvent.press(button)))

    await waitFor(async () => expect(await logged()).toHaveLength(1))
    expect(screen.queryByText(/Possible duplicate|Enter the other/)).toBeNull()
  })

  it('asks about a duplicate, and gives the contact back on Cancel', async () => {
    const { logged } = await renderNewQso(justLogged())
    await fill({ Callsign: 'K1AB', Comment: 'again' })
    await pressEnter()
    expect(await screen.findByText('K1AB is already in the log on 20m FT8 at 11:59 UTC.')).toBeTruthy()
    await press('Cancel')
    await expectInput('Comment', 'again')
    expect(await logged()).toHaveLength(1)

    await press('Save')
    await press('Save anyway')
    await expectFormClosed()
    expect(await logged()).toHaveLength(2)
  })

  it('sets a contact aside, at its own time, if saving fails while the next is being typed', async () => {
    const { logged, device, clock } = await renderNewQso(justLogged())
    await device.driver.execute("CREATE TRIGGER full BEFORE INSERT ON qsos BEGIN SELECT RAISE(ABORT, 'disk is full'); END", [])
    await type('Callsign', 'W2XY')
    fireEvent(input('Callsign'), 'submitEditing')
    fireEvent.changeText(input('Callsign'), 'N3')
    expect(await screen.findByText(/W2XY was not saved.*disk is full/)).toBeTruthy()
    expect(input('Callsign')).toHaveDisplayValue('N3')

    await device.driver.execute('DROP TRIGGER full', [])
    act(() => clock.advance(MINUTE))
    await press('Resume unsaved W2XY')
    await pressEnter()
    await press('Resume unsaved N3')
    await waitFor(async () => expect((await logged())[1]).toMatchObject({ call: 'W2XY', qsoDateTimeUtc: '2026-06-10T12:00:00Z' }))
  })

  it('puts a digit at the cursor', async () => {
    await renderNewQso()
    await type('Callsign', 'EAK1AB')
    fireEvent(input('Callsign'), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } })
    await press('8')
    await press('/')

    expect(input('Callsign')).toHaveDisplayValue('EA8/K1AB')
  })

  it('does not draw the log list again for a keystroke', async () => {
    await renderNewQso(justLogged())
    expect(qsoList.QsoList).toHaveBeenCalled()
    qsoList.QsoList.mockClear()
    for (const text of ['K', 'K1', 'K1A', 'K1AB']) await type('Callsign', text)
    await screen.findByText(/Worked before/)

    expect(qsoList.QsoList).not.toHaveBeenCalled()
  })
})

describe('a half-typed contact', () => {
  it('is lost only after a question', async () => {
    await renderNewQso()
    await type('Callsign', 'K1A')
    await press('Back')
    await press('Cancel')
    await press('Back')
    await press('Keep for later')
    await expectFormClosed()

    await openNewQso()
    expect(input('Callsign')).toHaveDisplayValue('K1A')
    await press('Back')
    await press('Discard')
    await expectFormClosed()
    await openNewQso()
    expect(input('Callsign')).toHaveDisplayValue('')
  })

  it('survives the app being closed', async () => {
    const app = await renderNewQso()
    await fill({ Callsign: 'K1A', Notes: 'half a thought' })
    screen.unmount()
    await app.restart()
    render(<App open={async () => app} />)
    await openNewQso()

    expect(input('Notes')).toHaveDisplayValue('half a thought')
    await press('Clear this contact')
    await press('Discard')
    await expectInput('Notes', '')
  })
})

describe('with a radio', () => {
  async function withRadio (options) {
    const radio = civRadio(options)
    const app = await renderNewQso({ ...justLogged(), bluetooth: simulatedBluetooth([radio]), settings: { rigName: radio.name } })
    app.station.rig.connect()
    await expectInput('Frequency', '14.285')
    const turnTo = changes => {
      Object.assign(radio, changes)
      act(() => app.clock.advance(SECOND))
    }
    return { radio, turnTo }
  }

  it('follows its frequency and mode, and sends it a typed frequency', async () => {
    const { radio, turnTo } = await withRadio()
    await expectInput('Mode', 'USB')
    turnTo({ hertz: 10118500, mode: '03' })
    await expectInput('Frequency', '10.1185')
    await expectInput('Sent', '599')

    await type('Frequency', '7030')
    await press('Tune the radio to 7.030')
    await waitFor(() => expect(radio.hertz).toBe(7030000))
  })

  it('leaves a typed frequency alone', async () => {
    const { turnTo } = await withRadio()
    await type('Frequency', '1296.2')
    turnTo({ hertz: 28200000, mode: '03' })
    await expectInput('Mode', 'CW')

    expect(input('Frequency')).toHaveDisplayValue('1296.2')
  })

  it('keeps the last data mode while the radio says only "data"', async () => {
    await withRadio({ dataFlag: '01' })

    expect(input('Mode')).toHaveDisplayValue('FT8')
  })
})
