import { screen, waitFor } from '@testing-library/react-native'

import { recordsIn } from '../../mocks/exportedApp'
import { createFakeService } from '../../mocks/fakeService'
import { shareSheet } from '../../mocks/native/react-native-share'
import { press, type } from '../../mocks/renderApp'
import { renderServices } from '../../mocks/servicesScreen'
import { contact } from '../../mocks/testStation'

const renderWith = fields => renderServices({ prepare: ({ station }) => station.logbook.add(contact(fields)) })
const sharedCalls = () => shareSheet.files.flatMap(({ text }) => recordsIn(text).map(({ call }) => call))

it('goes from an activation to all its programs\' files in two taps', async () => {
  await renderWith({ myPotaRef: 'US-0001,US-0002', mySotaRef: 'W1/HA-001', myWwffRef: 'KFF-0001' })

  await press(/^Export your activation, US-0001, US-0002, W1\/HA-001, KFF-0001/)
  await screen.findByText('N0CALL@KFF-0001 20260610.adi')
  await press('Share 4 files')

  await screen.findByText('4 files shared.')
  expect(shareSheet.files.map(({ name }) => name)).toEqual([
    'N0CALL@US-0001-20260610.adi',
    'N0CALL@US-0002-20260610.adi',
    'N0CALL@W1-HA-001-20260610.adi',
    'N0CALL@KFF-0001 20260610.adi'
  ])
  await press('Back')
  expect(await screen.findAllByText(/^Last export/)).toHaveLength(3)
  expect(screen.queryByText('Export your activation')).toBeNull()
})

it('counts nothing as exported when the share sheet is cancelled', async () => {
  const { station } = await renderWith()
  shareSheet.cancels = true
  await press('Export for QLog')

  await press('Share 1 file')

  await screen.findByText(/^Nothing was shared/)
  expect(await station.sync.accounts.list()).toEqual([])
})

it('leads from a warning to its contact, and lists the files again once it is corrected', async () => {
  await renderWith({ myWwffRef: 'KFF-0001', band: null, freqMHz: null })
  await press('Export for WWFF')
  await press(/^The band is missing/)
  await press(/^K1AB/)
  await type(/^Frequency/, '14.285')
  await press('Save')

  await screen.findByText('N0CALL@KFF-0001 20260610.adi')
  await press('Share 1 file')

  await screen.findByText('1 file shared.')
  expect(recordsIn(shareSheet.files[0].text)).toMatchObject([{ band: '20m' }])
})

it('repeats an export from its card, and takes it back as not delivered', async () => {
  const { station, clock } = await renderWith()
  await press('Export for QLog')
  await press('Share 1 file')
  await screen.findByText(/^Nothing is new or changed/)
  await press('Back')

  await press('More, QLog')
  await press('Repeat the last export')
  clock.advance(1000)
  await press('Share 1 file')
  await waitFor(async () => expect(await station.sync.overview()).toMatchObject([{ lastExport: { at: '2026-06-10T12:00:01Z' } }]))
  await press('Back')
  await press('More, QLog')
  await press('Mark the last export as not delivered')

  await screen.findByText('1 contact is new or changed')
  expect(sharedCalls()).toEqual(['K1AB', 'K1AB'])
})

it.each([['Count as sent', 0], ['Cancel', 1]])('exports a live service\'s pending contacts, and asks whether they count: %s', async (answer, due) => {
  const { station } = await renderServices({
    services: [createFakeService()],
    prepare: ({ station }) => Promise.all([station.logbook.add(contact()), station.sync.accounts.create('fake', { token: 'hunter2' })])
  })
  await press('More, Stand-in')
  await press('Export pending contacts as a file')
  await press('Share 1 file')
  await screen.findByText('Count these contacts as sent?')

  await press(answer)

  await screen.findByText('1 file shared.')
  expect(sharedCalls()).toEqual(['K1AB'])
  expect(await station.sync.overview()).toMatchObject([{ counts: { due } }])
})
