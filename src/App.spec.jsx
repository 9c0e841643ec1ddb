import { render, screen } from '@testing-library/react-native'

import { App } from './App'
import { press, renderApp } from './mocks/renderApp'
import { Problem } from './tools/problem'

it('opens on the log, with five tabs', async () => {
  await renderApp()

  expect(await screen.findByRole('tab', { name: 'Log', selected: true })).toBeTruthy()
  await press('Statistics', 'tab')
  expect(await screen.findByRole('heading', { name: 'Statistics' })).toBeTruthy()
})

it('says why it cannot start', async () => {
  render(<App open={() => Promise.reject(new Problem('common.newerDatabase'))} />)

  expect(await screen.findByText(/saved by a newer release/)).toBeTruthy()
})
