import { readFileSync } from 'node:fs'

import { recordsIn } from '../src/mocks/exportedApp'
import { DXQSO_TOKENS } from '../src/mocks/services/dxqso'

import { openTestPreview } from './testPreview'

async function openServices () {
  const preview = await openTestPreview()
  const { page } = preview
  const toServices = () => page.getByRole('button', { name: /^Logging Services/ }).last().click()
  await toServices()
  return {
    ...preview,
    toServices,
    shows: (card, text) => page.getByRole('group', { name: card, exact: true }).getByText(text).waitFor(),
    turnOnAutoSync: name => page.getByRole('switch', { name: `Auto Sync, ${name}` }).click()
  }
}

it('acceptance checks 3 and 4: a second Sync TO uploads 0 contacts, and 1 after a comment is edited', async () => {
  const { page, press, type, toServices, shows } = await openServices()
  await press('Sync TO, Wavelog')
  await shows('Wavelog', /^1\d\d contacts uploaded$/)

  await press('Sync TO, Wavelog')
  await shows('Wavelog', /^0 contacts uploaded$/)

  await press('Back')
  await page.getByRole('button', { name: /\d\d:\d\d/ }).first().click()
  await page.getByText(/^Sent \d/).waitFor()
  await press('Edit')
  await type('Comment', 'Edited in a test')
  await press('Save')
  await toServices()
  await press('Sync TO, Wavelog')
  await shows('Wavelog', /^1 contact uploaded$/)
})

it('acceptance check 6: a read-only token shows an amber tick, and Auto Sync only downloads', async () => {
  const { page, press, shows, turnOnAutoSync } = await openServices()
  await press('More, DxQSO')
  await press('Edit account')
  await page.getByLabel('Station token', { exact: true }).fill(DXQSO_TOKENS.readOnly)
  await press('Save')
  await press('Same logbook')

  await press('Test, DxQSO')
  await page.getByRole('status', { name: /^Amber tick/ }).waitFor()
  await turnOnAutoSync('DxQSO')

  await shows('DxQSO', /3 total, 3 new$/)
  await page.getByRole('button', { name: 'Auto Sync direction, DxQSO' }).click({ delay: 900 })
  await page.getByText('Auto Sync only downloads from DxQSO.').waitFor()
  expect(await page.getByRole('button', { name: 'Sync TO, DxQSO' }).isDisabled()).toBe(true)
  expect(await page.getByRole('button', { name: /pending, DxQSO/ }).getAttribute('aria-label')).toMatch(/^1\d\d /)
})

it('acceptance check 7: Auto Sync skips an eQSL download within the day, and Sync FROM runs it', async () => {
  const { page, press, shows, turnOnAutoSync } = await openServices()
  const requests = []
  page.on('websocket', socket => socket.on('framesent', ({ payload }) => requests.push(String(payload))))
  await page.reload()
  await page.getByRole('button', { name: /^Logging Services/ }).click()
  const downloads = () => requests.filter(text => text.includes('DownloadInBox')).length
  await press('Sync FROM, eQSL')
  await shows('eQSL', /11 total, 3 new$/)

  await turnOnAutoSync('eQSL')
  await shows('eQSL', 'Up to date')
  expect(downloads()).toBe(1)

  await press('Sync FROM, eQSL')
  await shows('eQSL', /total, 0 new$/)
  expect(downloads()).toBe(2)
})

it('exports the log for a desktop logger, and then has nothing new for it', async () => {
  const { page, press, shows } = await openServices()
  await press('Export for QLog')

  const [download] = await Promise.all([page.waitForEvent('download'), press('Share 1 file')])

  expect(download.suggestedFilename()).toMatch(/^QLog-\d{8}-\d{6}\.adi$/)
  await page.getByText(/^Nothing is new or changed/).waitFor()
  const { length } = recordsIn(readFileSync(await download.path(), 'utf8'))
  expect(length).toBeGreaterThanOrEqual(150)
  await press('Back')
  await shows('QLog', `${length} contacts in 1 file`)
})
