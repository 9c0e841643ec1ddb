import { willPick } from '@react-native-documents/picker'
import { screen, waitFor } from '@testing-library/react-native'
import { shareSheet } from 'react-native-share'

import { createFakeService } from '../../mocks/fakeService'
import { press, renderApp } from '../../mocks/renderApp'
import { sampleContacts } from '../../mocks/sampleLog'
import { openSyncedApp } from '../../mocks/syncedApp'
import { adiOf, backupOf, storedContacts } from '../../mocks/testFiles'
import { contact } from '../../mocks/testStation'
import { systemClock } from '../../tools/clock'
import { QSO_FIELDS } from '../../tools/qsoFields'

async function renderFiles (options) {
  const app = await renderApp(options)
  await press('Settings')
  await press(/^Import and export/)
  return app
}

async function pick (name, contents, row = /^Import a log/) {
  willPick(name, contents)
  await press(row)
}

async function shared () {
  await waitFor(() => expect(shareSheet.files).toHaveLength(1))
  return shareSheet.files[0]
}

it('acceptance check 2: export, erase and import give back every field, accents included', async () => {
  const fields = { name: 'José Müller', qth: 'Łódź', notes: 'private\n📻', potaRef: 'US-0001,US-0002', stx: 7, extraAdif: { TX_PWR: '5' } }
  const app = await renderFiles({ prepare: ({ station }) => station.logbook.add(contact(fields)) })
  const ownFields = async () => (await storedContacts(app)).map(qso => [...QSO_FIELDS, 'extraAdif'].map(field => qso[field]))
  const original = await ownFields()

  await press(/^Export the log/)
  await press(/^ADIF, For/)
  const { name, text } = await shared()
  await press(/^Erase the log/)
  await press('Erase')
  await screen.findByText('The log is erased.')
  expect(await ownFields()).toEqual([])
  await pick(name, text)

  expect(await screen.findByText('1 contact added')).toBeTruthy()
  expect(name).toBe('ham-logbook-2026-06-10.adi')
  expect(text).toContain('<NAME:11>José Müller')
  expect(await ownFields()).toEqual(original)
})

it('asks for the date order, reports what was skipped, and undoes the import from the list', async () => {
  const app = await renderFiles()
  await pick('summer.csv', 'Call,Date,Time\nK1AB,04/05/2024,1200\nK2CD,soon,1200')
  await press('Day first')

  expect(await screen.findByText('1 skipped: the date is not a real one')).toBeTruthy()
  expect(screen.getByText('Row 3 · K2CD · soon')).toBeTruthy()
  expect(screen.getByText('1 had no own callsign, and took N0CALL from My station')).toBeTruthy()
  expect(await storedContacts(app)).toMatchObject([{ qsoDateTimeUtc: '2024-05-04T12:00:00Z' }])

  await press('Done')
  await press(/^summer.csv, 1 contact/)
  await press('Undo import')
  await screen.findByText('Undo this import?')
  await press('Undo import')
  expect(await screen.findByRole('button', { name: /^summer.csv, Undone/ })).toBeTruthy()
  expect(await storedContacts(app)).toEqual([])
})

it('says why a file is refused', async () => {
  await renderFiles()
  await pick('notes.txt', 'Dear diary')

  expect(await screen.findByText(/^This file is not a log/)).toBeTruthy()
})

it('shows progress, and can be cancelled', async () => {
  let now = 0
  let resume
  const held = new Promise(resolve => { resume = resolve })
  // Time flies, so that the import pauses after every step, and it is held once its progress shows.
  const breathe = () => systemClock.breathe().then(() => screen.queryByText(/^\d00 contacts$/) && held)
  const app = await renderFiles({ clock: { ...systemClock, now: () => (now += 50), breathe } })
  await pick('big.adi', adiOf(sampleContacts({ count: 1000 })))
  await screen.findByText(/^\d00 contacts$/)
  await press('Cancel')
  resume()

  expect(await screen.findByText('Cancelled. Your log is as it was.')).toBeTruthy()
  expect(await storedContacts(app)).toEqual([])
})

it('offers a backup before erasing, and erases nothing then', async () => {
  const app = await renderFiles({ prepare: ({ station }) => station.logbook.add(contact()) })
  await press(/^Erase the log/)
  await press('Back up first')
  await press(/^JSON/)

  expect(JSON.parse((await shared()).text).contacts).toMatchObject([{ call: 'K1AB' }])
  expect(await storedContacts(app)).toHaveLength(1)
})

it('lists the credentials to enter again after a restore', async () => {
  const old = await openSyncedApp()
  await old.add()
  await renderFiles({ services: [createFakeService()] })
  await pick('backup.csv', await backupOf(old, 'csv'), /^Restore a backup/)

  expect(await screen.findByText('Enter these credentials again')).toBeTruthy()
  expect(screen.getByText('Stand-in')).toBeTruthy()
  expect(screen.getByText('Auto Sync is off for the restored accounts')).toBeTruthy()
})
