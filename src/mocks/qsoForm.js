// Drives the contact form in a screen test.

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { press, renderApp, type } from './renderApp'

export const input = label => screen.getAllByLabelText(label).at(-1)

export const expectInput = (label, text) => waitFor(() => expect(input(label)).toHaveDisplayValue(text))

export async function fill (texts) {
  for (const [label, text] of Object.entries(texts)) await type(label, text)
}

export const pressEnter = () => act(async () => { fireEvent(input('Callsign'), 'submitEditing') })

export const expectFormClosed = () => waitFor(() => expect(screen.queryByLabelText('Callsign')).toBeNull())

export async function openNewQso () {
  await press(/^(New QSO|Add)$/)
  await screen.findByLabelText('Callsign')
}

/** Takes `renderApp`'s options. The result also has `logged ()`, the log's contacts in the order of entry. */
export async function renderNewQso (options) {
  const app = await renderApp(options)
  await openNewQso()
  return Object.assign(app, { logged: async () => (await app.station.logbook.page({})).sort((one, other) => one.seq - other.seq) })
}
