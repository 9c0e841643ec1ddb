import { screen, waitFor } from '@testing-library/react-native'

import { createFixedLookup } from '../../mocks/lookup/fixedLookup'
import { createQrzXmlSimulator, QRZ_LOGIN } from '../../mocks/lookup/qrzXmlSimulator'
import { expectFormClosed, expectInput, fill, input, renderNewQso } from '../../mocks/qsoForm'
import { press, type } from '../../mocks/renderApp'
import { contact } from '../../mocks/testStation'
import { DAY } from '../../tools/time'

const DIAL = { Frequency: '14.074', Mode: 'FT8' }
const signIn = ({ station }) => station.lookup.account.signIn(QRZ_LOGIN)

async function withQrz (records, prepare) {
  const qrz = createQrzXmlSimulator({ records })
  const app = await renderNewQso({ simulators: [qrz], prepare: app => signIn(app).then(() => prepare?.(app)) })
  return Object.assign(app, { qrz })
}

/** Resolves, once the next request has arrived, to a function that lets it be answered. */
const holdNextRequest = network => new Promise(resolve => {
  network.onNextRequest(answer => new Promise(release => resolve(release)).then(answer))
})

it('asks once when typing stops, and fills only what was not typed', async () => {
  const lookupService = createFixedLookup()
  const { logged } = await renderNewQso({ lookupService, prepare: signIn })
  await fill({ ...DIAL, QTH: 'Their boat' })
  for (const text of ['K1A', 'K1AB', 'K1ABC']) await type('Callsign', text)
  await expectInput('Name', 'Alex Example')
  await press('Save')
  await expectFormClosed()

  expect(lookupService.asked).toEqual(['K1ABC'])
  expect(await logged()).toMatchObject([{ name: 'Alex Example', qth: 'Their boat', gridsquare: 'FN42ab' }])
})

it('shows the photo, and drops what it filled when the call changes', async () => {
  await withQrz()
  await type('Callsign', 'K1AB')
  expect(await screen.findByLabelText('Photo of K1AB')).toBeTruthy()
  await type('Callsign', 'K1')

  expect(input('Name')).toHaveDisplayValue('')
  expect(screen.queryByLabelText(/Photo of/)).toBeNull()
})

it('takes nothing from a late answer for another call', async () => {
  const { network, station } = await withQrz({ K1AB: { call: 'K1AB', fname: 'Late' } })
  const held = holdNextRequest(network)
  await type('Callsign', 'K1AB')
  const release = await held
  await type('Callsign', 'W2XY')
  release()
  await screen.findByText('Not listed at QRZ.')

  expect(await station.lookup.known('K1AB')).toMatchObject({ name: 'Late' })
  expect(input('Name')).toHaveDisplayValue('')
})

it('shows a stale entry while it is refreshed, and saves without waiting', async () => {
  const { network, clock, logged } = await withQrz({ K1AB: { call: 'K1AB', fname: 'Alex' } }, ({ station }) => station.lookup.refresh('K1AB'))
  clock.advance(40 * DAY)
  const held = holdNextRequest(network)
  await fill({ ...DIAL, Callsign: 'K1AB' })
  await held
  await expectInput('Name', 'Alex')
  await press('Save')
  await expectFormClosed()

  expect(await logged()).toMatchObject([{ call: 'K1AB', name: 'Alex' }])
})

it('says when QRZ cannot be reached', async () => {
  const { network } = await withQrz()
  network.onNextRequest(() => ({ drop: true }))
  await type('Callsign', 'K1AB')

  expect(await screen.findByText(/could not be reached/)).toBeTruthy()
})

it('tells country, path, earlier contacts and what is new, with no account', async () => {
  const { network } = await renderNewQso({ prepare: ({ station }) => station.logbook.add(contact({ call: 'JA1ABC', name: 'Fumiko' })) })
  await fill({ Frequency: '7.074', Callsign: 'JA1ABC', 'Their grid': 'PM95' })

  expect(await screen.findByText('Worked before: 10 Jun 2026 20m FT8')).toBeTruthy()
  expect(await screen.findByText(/^Japan · 10,8\d\d km · 334°$/)).toBeTruthy()
  expect(await screen.findByText('New band')).toBeTruthy()
  expect(input('Name')).toHaveDisplayValue('Fumiko')

  await type('Callsign', 'VK2XYZ')
  await screen.findByText('New country')
  await waitFor(() => expect(screen.queryByText(/Worked before/)).toBeNull())
  expect(network.requests).toEqual([])
})
