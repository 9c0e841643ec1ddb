// The real app, screens and all, on a test station.

import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '../App'

import { afterThisTest } from './cleanUp'
import { openTestApp } from './testStation'

/** Takes `openTestApp`'s options, and a `prepare (app)` that runs before the first screen shows. */
export async function renderApp ({ prepare, ...options } = {}) {
  const app = await openTestApp(options)
  await prepare?.(app)
  const { unmount } = render(<App open={async () => app} />)
  afterThisTest(unmount)
  await act(async () => {})
  return app
}

/** Presses the last control with this spoken name, which is the one on top. */
export async function press (name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1)
  await act(async () => { fireEvent.press(control) })
}

export async function type (label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text)
}
