import { contactEdit, contactInfo, freePort, sendPackets } from '../src/mocks/field/n1mm'
import { utcText } from '../src/tools/time'

import { openTestPreview } from './testPreview'

// The specification's own limit.
const APPEARS_WITHIN = { timeout: 2000 }

it('acceptance check 8: without a microphone, Rover Mode shows the keyboard entry and says why', async () => {
  const { page, press } = await openTestPreview()

  await press('Rover Mode')
  await page.getByText('Dictation needs a phone. In this preview, type the callsign.').waitFor()
  await page.locator('input:focus').waitFor()
  await page.keyboard.type('k')
  await press('1')
  await page.keyboard.type('zz')
  await press('Save')
  await page.getByText(/^Saved K1ZZ at/).waitFor()
  await press('Back')

  await page.getByText('K1ZZ', { exact: true }).waitFor()
})

it('acceptance check 11: a contactinfo datagram is in the list within 2 s, and its edit stays one contact', async () => {
  const port = await freePort()
  const { page, press, type } = await openTestPreview()
  await press('Settings')
  await press(/^N1MM/)
  await type('UDP port', String(port))
  await press(`Use port ${port}`)
  await press('Listen for N1MM Logger+', 'switch')
  await page.getByText(`Listening on port ${port}`).last().waitFor()
  await press('Back')
  await press('Back')
  const contact = { call: 'VP8ZZ', timestamp: utcText(Date.now()).replace('T', ' ').replace('Z', '') }

  await sendPackets(port, [contactInfo(contact)])
  await page.getByText('VP8ZZ', { exact: true }).waitFor(APPEARS_WITHIN)

  await sendPackets(port, contactEdit({ call: 'VP8YY' }, contact))
  await page.getByText('VP8YY', { exact: true }).waitFor()
  expect(await page.getByText('VP8ZZ', { exact: true }).count()).toBe(0)
})

it('lets the simulated radio fill Rover Mode and New QSO, and tunes it', async () => {
  const { page, press, type } = await openTestPreview()
  await press('Settings')
  await press(/^Rig/)
  await press('Discover radios')
  await press('ICOM BT(IC-705)')
  await page.getByText('14.285 MHz').waitFor()
  await press('Back')
  await press('Back')

  await press('Rover Mode')
  await page.getByRole('button', { name: 'Mode, USB' }).waitFor()
  expect(await page.getByRole('textbox', { name: 'Frequency' }).inputValue()).toBe('14.285')

  await type('Frequency', '21300')
  await press('Tune the radio to 21.300')
  await page.getByRole('button', { name: /^Tune the radio/ }).waitFor({ state: 'detached' })
  expect(await page.getByRole('textbox', { name: 'Frequency' }).inputValue()).toBe('21.300')

  await press('Back')
  await press('New QSO')
  await page.waitForFunction(() => Array.from(document.querySelectorAll('input')).some(({ value }) => value === '21.300'))
})
