// An operator's whole day, in small: import, services, an activation, a mend, sync, review, export, backup and restore.

import { readFileSync } from 'node:fs'

import { recordsIn } from '../src/mocks/exportedApp'
import { sampleContacts } from '../src/mocks/sampleLog'
import { adiOf } from '../src/mocks/testFiles'
import { DAY } from '../src/tools/time'

import { openTestPreview } from './testPreview'

const SERVICES = ['LoTW', 'eQSL', 'QRZ Logbook', 'Wavelog', 'DxQSO']
const HUNTERS = Array.from({ length: 10 }, (_, digit) => `W${digit}PA`)
const OLD_LOG = adiOf(['N0CALL', 'N0CALL/P', 'KN0OLD'].flatMap((myCall, index) => (
  sampleContacts({ count: 100, seed: 70 + index, myCall, until: Date.now() - (500 + index) * DAY, spanMs: 1000 * DAY })
)))

async function openDay () {
  const preview = await openTestPreview()
  const { page, press } = preview
  return {
    ...preview,
    see: text => page.getByText(text).last().waitFor(),
    async pressAll (...names) {
      for (const name of names) await press(name)
    },
    async choose (button, buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(button)])
      await chooser.setFiles({ name: 'file.txt', mimeType: 'text/plain', buffer })
    },
    async receive (button) {
      const [download] = await Promise.all([page.waitForEvent('download'), press(button)])
      return readFileSync(await download.path())
    }
  }
}

async function importOldLog ({ press, pressAll, choose, see }) {
  await pressAll('Settings', /^Import and export/)
  await choose(/^Import a log/, Buffer.from(OLD_LOG))
  await see('300 contacts added')
  await pressAll('Done', 'Back', 'Back', /^Logging Services/)
  for (const name of SERVICES) {
    await press(`Decide, ${name}`)
    await press(/^They are already there/, 'radio')
    await press('Continue')
  }
  await see('Nothing to send')
  await press('Back')
}

async function activateAndMend ({ page, press, pressAll, type, see }) {
  await pressAll('New QSO', 'POTA/SOTA/WWFF')
  await type('My POTA', 'US-0001')
  await page.getByRole('textbox', { name: 'Callsign', exact: true }).focus()
  await page.keyboard.type(HUNTERS.map(call => `${call}\n`).join(''))
  await see(HUNTERS.at(-1))
  await press('Save')
  await see('460 contacts')

  await page.getByPlaceholder('Callsign, grid or reference').fill('US-0001')
  await see('10 found')
  await pressAll('Select contacts', 'Select all', 'Edit')
  await press('My Grid', 'checkbox')
  await type('My Grid', 'FN32ab')
  await pressAll('Save', 'Change')
  await see('10 contacts changed')
}

async function syncAndReview ({ page, pressAll, see }) {
  await pressAll(/^Logging Services/, 'Sync all', 'Sign and upload')
  await see(/^Sync finished$/)
  await pressAll('Close', /^Review 3 held/, 'Discard all')
  await see('Discard all: 3 contacts')
  await pressAll('Discard all')
  await page.getByText('Nothing to review').waitFor()
  await pressAll('Back')
}

async function startAfresh ({ pressAll, see }) {
  await pressAll(/^Erase the log/, 'Erase')
  await see('The log is erased.')
  await pressAll('Back', /^Logging Services/)
  for (const name of SERVICES) await pressAll(`More, ${name}`, 'Edit account', /^Remove account/, 'Remove')
  await pressAll('Back', /^Import and export/)
}

it('gets through a day, and has nothing to send after a restore on an empty install', async () => {
  const day = await openDay()
  const { page, press, pressAll, choose, receive, see } = day
  const counts = () => page.getByRole('main').last().getByLabel(/^[\d,]+ (pending|waiting|refused|sent), /).evaluateAll(all => all.map(count => count.ariaLabel))

  await importOldLog(day)
  await activateAndMend(day)
  await syncAndReview(day)
  const synced = await counts()
  expect(synced).toEqual(expect.arrayContaining(SERVICES.map(name => `0 pending, ${name}`)))
  // Wavelog has no station profile for the mended grid, which shows that the mend was sent.
  expect(synced).toContain('10 refused, Wavelog')

  await press(/^Export your activation/)
  expect(recordsIn(String(await receive('Share 1 file'))))
    .toMatchObject(HUNTERS.map(call => ({ call, my_sig_info: 'US-0001' })))

  await pressAll('Back', 'Back', 'Settings', /^Import and export/, /^Back up everything/)
  const backup = await receive(/^JSON/)
  await startAfresh(day)
  await choose(/^Restore a backup/, backup)
  await see('Enter these credentials again')
  await pressAll('Logging Services', 'Sync TO, Wavelog')

  await see(/^0 contacts uploaded$/)
  expect(await counts()).toEqual(synced)
  await page.getByRole('group', { name: 'Wavelog', exact: true }).getByText('Check credentials').waitFor()
}, 240000)
