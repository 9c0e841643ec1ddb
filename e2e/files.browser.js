import { readFileSync } from 'node:fs'

import { adiOf } from '../src/mocks/testFiles'
import { contact, scratchFolder } from '../src/mocks/testStation'

import { runCommand } from './command'
import { openTestPreview } from './testPreview'

async function openFilesScreen () {
  const data = scratchFolder()
  const preview = await openTestPreview({ args: ['--data', data] })
  const { page, press } = preview
  await press('Skip')
  await press('Settings')
  await press(/^Import and export/)

  async function importFile (name, contents) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(/^Import a log/)])
    await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) })
    await page.getByText('1 contact added').waitFor()
    await press('Done')
  }
  return { ...preview, importFile, exported: () => runCommand('export', '--data', data).stdout }
}

it('acceptance check 2: a contact exported as ADIF comes back whole in a wiped app', async () => {
  const original = adiOf([contact({ name: 'José Müller 📻', comment: 'swr <1.5', notes: 'two\nlines', extraAdif: { APP_X_Y: 'kept' } })])
  const before = await openFilesScreen()
  await before.importFile('original.adi', original)
  await before.press(/^Export the log/)
  const [download] = await Promise.all([before.page.waitForEvent('download'), before.press(/^ADIF, For/)])

  const wiped = await openFilesScreen()
  await wiped.importFile(download.suggestedFilename(), readFileSync(await download.path()))

  expect(download.suggestedFilename()).toMatch(/^ham-logbook-[\d-]+\.adi$/)
  expect(wiped.exported()).toBe(original)
})
