// The real app on its Logging Services screen, and short ways to read and work a card.

import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { press, renderApp } from './renderApp'

export async function renderServices (options) {
  const app = await renderApp(options)
  await press(/^Logging Services/)
  await screen.findByRole('heading', { name: 'Logging Services' })
  return app
}

export const cardOf = async name => within((await screen.findAllByLabelText(name)).filter(({ props }) => props.role === 'group').at(-1))

export async function flip (name, on) {
  const control = (await screen.findAllByLabelText(name)).at(-1)
  await act(async () => { fireEvent(control, 'valueChange', on) })
}
