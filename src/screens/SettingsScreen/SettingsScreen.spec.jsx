import { act, fireEvent, screen } from '@testing-library/react-native'

import { tips } from '../../i18n/en/tips'
import { press, renderApp, type } from '../../mocks/renderApp'
import { contact } from '../../mocks/testStation'
import { DAY } from '../../tools/time'

const FRESH = { settings: { welcomed: false, myCall: '', myGrid: '' } }

describe('the first run', () => {
  it('takes a callsign and a grid, once they are right', async () => {
    const { settings } = await renderApp(FRESH)
    await type('My call', 'k1 ab!')
    await type('My Grid', 'fn31PR')
    await press('Start logging')
    expect(await screen.findByText(/^A callsign has only/)).toBeTruthy()

    await type('My call', 'k1ab')
    await press('Start logging')

    expect(await screen.findByText('No contacts yet')).toBeTruthy()
    expect(settings.get()).toMatchObject({ welcomed: true, myCall: 'K1AB', myGrid: 'FN31pr' })
  })

  it('can be skipped', async () => {
    const { settings } = await renderApp(FRESH)
    await press('Skip')

    expect(await screen.findByText('No contacts yet')).toBeTruthy()
    expect(settings.get()).toMatchObject({ welcomed: true, myCall: '' })
  })
})

it('offers My station\'s callsign to the contacts that have none', async () => {
  const { station: { logbook } } = await renderApp()
  await act(async () => {
    await logbook.add(contact({ myCall: null }))
    await logbook.add(contact({ myCall: 'W1OLD' }))
  })
  await press('Settings')
  await press(/^My station/)
  await type('My call', 'W1NEW')
  await press('Save')
  await press('Fill in')

  await screen.findByText('1 contact changed')
  expect((await logbook.page({})).map(({ myCall }) => myCall)).toEqual(['W1OLD', 'W1NEW'])
})

it('sets the theme, and scales text up to 200%', async () => {
  const { settings } = await renderApp()
  await press('Settings')
  await press(/^Theme/)
  await press('Dark', 'radio')

  fireEvent(screen.getByLabelText('Text size'), 'slidingComplete', 190)
  await press('Larger text')

  expect(settings.get()).toMatchObject({ theme: 'dark', fontScale: 2 })
  expect(screen.getByText('Theme')).toHaveStyle({ fontSize: 32 })
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled()
})

it('shows the next tip on each visit, rests a closed one for a day, and none when they are off', async () => {
  const { clock } = await renderApp({ settings: { tipsOn: true } })
  async function tipOnNextVisit () {
    await press('Back')
    await press('Settings')
    return tips.Settings.findIndex(text => screen.queryByText(text))
  }
  await press('Settings')
  expect(await tipOnNextVisit()).toBe(1)

  await press('Hide tip')
  expect(await tipOnNextVisit()).toBe(-1)
  clock.advance(DAY)
  expect(await tipOnNextVisit()).toBe(2)

  fireEvent(screen.getByLabelText('Tips'), 'valueChange', false)
  expect(await tipOnNextVisit()).toBe(-1)
})
