import { scratchFolder } from '../src/mocks/testStation'

import { openTestPreview } from './testPreview'

const seen = (page, text) => page.getByText(text).last().waitFor()

it('acceptance check 5: a US certificate and a contact from a German grid show 1 waiting, with its reason and no error', async () => {
  const { page, press, type } = await openTestPreview({ args: ['--data', scratchFolder()] })
  await type('My call', 'N0CALL')
  await type('My Grid', 'JO62')
  await press('Start logging')
  await press('Add')
  await type('Callsign', 'K1AB')
  await type('Frequency', '14.074')
  await type('Mode', 'FT8')
  await press('Save')

  await press(/^Logging Services/)
  await press('Set up LoTW')
  const chooser = page.waitForEvent('filechooser')
  await press('Import certificate')
  await (await chooser).setFiles('src/mocks/lotw/samples/n0call-renewed-aes-nopass.p12')
  await type('Default grid', 'FN31pr')
  await press('Save')

  await seen(page, '1 waiting: grid outside certificate country')
  expect(await page.getByRole('group', { name: 'LoTW', exact: true }).getByRole('alert').count()).toBe(0)
})

it('signs the practice log in the page, and downloads its confirmations', async () => {
  const { page, press } = await openTestPreview()
  await press(/^Logging Services/)
  await press('Sync TO, LoTW')
  await press('Sign and upload')
  await page.getByLabel('150 sent, LoTW').waitFor()
  await press('Sync FROM, LoTW')

  const lastDownload = page.getByRole('group', { name: 'LoTW', exact: true }).getByText(/Last download/)
  expect(await lastDownload.textContent()).toMatch(/150\D+0 new/)
})
