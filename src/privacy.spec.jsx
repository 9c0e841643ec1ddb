import { act, screen } from '@testing-library/react-native'

import { fill, openNewQso, pressEnter } from './mocks/qsoForm'
import { press, renderApp } from './mocks/renderApp'
import { systemClock } from './tools/clock'
import { DAY, SECOND } from './tools/time'

it('makes no request at start-up, or while logging with no account', async () => {
  const send = jest.fn()
  const fetched = jest.spyOn(globalThis, 'fetch')
  const { clock } = await renderApp({ send })

  await openNewQso()
  await fill({ Callsign: 'DL1ABC', Frequency: '14.074', Mode: 'FT8' })
  // Past the lookup's delay.
  await act(() => systemClock.sleep(SECOND))
  await pressEnter()
  await press('Save')
  await screen.findByText('1 contact')
  await press('Map', 'tab')
  await press('Statistics', 'tab')
  await act(async () => clock.advance(DAY))

  expect([send.mock.calls, fetched.mock.calls]).toEqual([[], []])
})
