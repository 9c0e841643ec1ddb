import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { willPick } from '../../mocks/native/@react-native-documents/picker'
import { shareSheet } from '../../mocks/native/react-native-share'
import { press, renderApp, type } from '../../mocks/renderApp'
import { contact } from '../../mocks/testStation'

const CONTACTS = [
  { call: 'K1AB', extraAdif: { LOTW_QSL_RCVD: 'Y', TX_PWR: '5' }, notes: 'Met at the club', srx: 0 },
  { call: 'DL2XY', band: '40m', freqMHz: 7.03, mode: 'CW', gridsquare: 'JO31' },
  { call: 'W4PRK', potaRef: 'US-1234', qsoDateTimeUtc: '2025-12-31T23:59:00Z' }
]

const renderLog = (contacts = CONTACTS) => renderApp({
  async prepare ({ station }) {
    for (const fields of contacts) await station.logbook.add(contact(fields))
  }
})
const row = (call, role = 'button') => screen.findByRole(role, { name: new RegExp(`^${call},`) })
const listedCalls = () => screen.queryAllByLabelText(/\d UTC/).map(({ props }) => props.accessibilityLabel.split(',')[0]).sort()
const expectListed = calls => waitFor(() => expect(listedCalls()).toEqual(calls))
const ownGrids = async logbook => Object.fromEntries((await logbook.page({})).map(({ call, myGrid }) => [call, myGrid]))

it('acceptance check 1: on a fresh install, K1AB on 14.074 in FT8 is listed as 1 contact on 20m', async () => {
  await renderApp({ settings: { welcomed: false, myCall: '', myGrid: '' } })
  await press('Skip')
  await press('Add')
  await type('Callsign', 'K1AB')
  await type('Frequency', '14.074')
  await type('Mode', 'FT8')
  await press('Save')

  expect(await row('K1AB')).toHaveTextContent(/20m.*FT8/)
  expect(await screen.findByText('1 contact')).toBeTruthy()
})

it('imports a file from the empty log', async () => {
  await renderLog([])
  willPick('old.adi', '<CALL:5>G4OLD<QSO_DATE:8>19990102<TIME_ON:4>0304<BAND:3>80m<MODE:2>CW<EOR>')

  await press('Import')
  await press('Done')

  await expectListed(['G4OLD'])
})

it('exports just what the filter shows, or just what is ticked', async () => {
  await renderLog()
  async function exportedCalls () {
    await press(/^ADIF/)
    await waitFor(() => expect(shareSheet.files).toHaveLength(1))
    return shareSheet.files.pop().text.match(/(?<=<CALL:\d>)\w+/g).sort()
  }
  await press('Band')
  await press('20m', 'radio')
  await expectListed(['K1AB', 'W4PRK'])

  await press('Export these contacts')
  expect(await exportedCalls()).toEqual(['K1AB', 'W4PRK'])

  fireEvent(await row('W4PRK'), 'longPress')
  await press('Export')
  expect(await exportedCalls()).toEqual(['W4PRK'])
})

it('lists contacts under their UTC day, with confirmations, and shows a new one at once', async () => {
  const { station } = await renderLog()
  expect(await screen.findByLabelText('K1AB, 20m, FT8, 11:00 UTC, confirmed by LoTW')).toBeTruthy()
  expect(screen.getAllByRole('heading', { name: 'Wed 31 Dec 2025' })).not.toEqual([])

  await act(() => station.logbook.add(contact({ call: 'N0NEW' })))

  await expectListed(['DL2XY', 'K1AB', 'N0NEW', 'W4PRK'])
  expect(await screen.findByText('4 contacts')).toBeTruthy()
})

it('marks a held contact, leaves it out of the count, and offers its review', async () => {
  await renderLog([{}, { call: 'G4HLD', heldReason: 'claim' }])

  expect(await screen.findByLabelText(/^G4HLD.*held for review/)).toBeTruthy()
  expect(await screen.findByText('1 contact')).toBeTruthy()
  expect(await screen.findByRole('button', { name: 'Review 1 held contact' })).toBeTruthy()
})

it('searches, filters, and says what to do when nothing matches', async () => {
  await renderLog()

  fireEvent.changeText(await screen.findByPlaceholderText('Callsign, grid or reference'), 'us-12')
  await expectListed(['W4PRK'])
  await press('Mode')
  await press('CW', 'radio')
  expect(await screen.findByText('No contacts match')).toBeTruthy()

  await press('Clear filters')
  await press('Band')
  await press('20m', 'radio')
  await expectListed(['K1AB', 'W4PRK'])
  await press('Dates')
  await press('This year')
  await expectListed(['K1AB'])
})

it('refuses dates that are no days, or the wrong way round', async () => {
  await renderLog()
  await press('Dates')

  await type('From', '20250230')
  expect(await screen.findByText(/^Enter a date/)).toBeTruthy()
  await type('From', '20251231')
  await type('To', '20251230')
  expect(await screen.findByText('This is before the first day.')).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled()

  await type('To', '20251231')
  await press('Apply')
  await expectListed(['W4PRK'])
})

it('shows every field of a contact, and deletes it after a question, with an undo', async () => {
  const { station } = await renderLog()
  fireEvent.press(await row('K1AB'))
  for (const text of ['10 Jun 2026 11:00:15 UTC', '14.074 MHz', 'Met at the club', 'Serial rcvd', 'TX_PWR']) expect(await screen.findByText(text)).toBeTruthy()

  await press('Delete')
  await press('Cancel')
  expect(await station.logbook.count()).toBe(3)

  await press('Delete')
  await screen.findByText('Delete this contact?')
  await press('Delete')
  await expectListed(['DL2XY', 'W4PRK'])

  await press('Undo')
  await expectListed(['DL2XY', 'K1AB', 'W4PRK'])
})

it('mends the grid of the ticked contacts only, and refuses a bad one', async () => {
  const { station } = await renderLog()
  fireEvent(await row('K1AB'), 'longPress')
  fireEvent.press(await row('W4PRK', 'checkbox'))
  await screen.findByText('2 selected')
  await press('Edit')
  await press('My Grid', 'checkbox')

  await type('My Grid', 'FN4')
  await press('Save')
  expect(await screen.findByText(/^A grid has 4, 6 or 8/)).toBeTruthy()
  await type('My Grid', 'fn42AB')
  await press('Save')
  await screen.findByText(/My Grid becomes FN42ab/)
  await press('Change')

  await screen.findByText('2 contacts changed')
  expect(await ownGrids(station.logbook)).toEqual({ K1AB: 'FN42ab', W4PRK: 'FN42ab', DL2XY: 'FN31pr' })
})

it('deletes all that a filter finds, but for those unticked', async () => {
  const { station } = await renderLog([...CONTACTS, { call: 'N6TWO' }])
  await press('Band')
  await press('20m', 'radio')
  await expectListed(['K1AB', 'N6TWO', 'W4PRK'])
  await press('Select contacts')
  await press('Select all')
  fireEvent.press(await row('W4PRK', 'checkbox'))
  await screen.findByText('2 selected')

  await press('Delete')
  await screen.findByText('Delete 2 contacts?')
  await press('Delete')

  await expectListed(['W4PRK'])
  expect(Object.keys(await ownGrids(station.logbook)).sort()).toEqual(['DL2XY', 'W4PRK'])
})

it('drops the selection when the filter changes, so that "all" never widens unseen', async () => {
  await renderLog()
  await press('Band')
  await press('40m', 'radio')
  await press('Select contacts')
  await press('Select all')
  await screen.findByText('1 selected')

  await press('Clear filters')

  await expectListed(['DL2XY', 'K1AB', 'W4PRK'])
  expect(screen.queryByText(/selected/)).toBeNull()
})

it('restores one contact from the trash, and empties the rest after a question', async () => {
  const { station } = await renderLog(CONTACTS.map(fields => ({ ...fields, deletedAt: '2026-06-10T12:00:00Z' })))
  await press('Settings')
  await press('Trash, 3 contacts')
  fireEvent.press(await row('DL2XY'))
  await press('Restore')
  await screen.findByText('Back in the log')
  await press('Back')

  await press('Empty trash')
  await screen.findByText(/^2 contacts will be deleted for good/)
  await press('Delete for good')

  expect(await screen.findByText('The trash is empty')).toBeTruthy()
  expect(Object.keys(await ownGrids(station.logbook))).toEqual(['DL2XY'])
})
