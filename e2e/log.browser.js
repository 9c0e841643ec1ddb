import { contact, openTestApp, scratchFolder } from '../src/mocks/testStation'
import { HOUR, utcText } from '../src/tools/time'

import { logRow, scrollLog } from './logList'
import { openTestPreview } from './testPreview'

async function logK1ab ({ press, type }) {
  await type('Callsign', 'K1AB')
  await type('Frequency', '14.074')
  await type('Mode', 'FT8')
  await press('Save')
}

/** The calls are N0X, N1X and so on, newest first. */
async function openLogOf (count) {
  const app = await openTestApp()
  const calls = Array.from({ length: count }, (_, index) => `N${index}X`)
  for (const [index, call] of calls.entries()) await app.station.logbook.add(contact({ call, qsoDateTimeUtc: utcText(app.clock.now() - index * 5 * HOUR) }))
  await app.restart()

  const preview = await openTestPreview({ args: ['--data', app.folder] })
  await logRow(preview.page, calls[0]).waitFor()
  return { ...preview, calls }
}

/** Every call that passes by, in order, until `last` shows. */
async function scrollUntil (page, last, pixels) {
  const seen = new Set()
  for (let step = 0; step < 500 && !seen.has(last); step++) {
    const calls = await scrollLog(page, step === 0 ? 0 : pixels)
    for (const call of pixels > 0 ? calls : calls.reverse()) seen.add(call)
  }
  return Array.from(seen)
}

it('acceptance check 1: on a fresh install, K1AB on 14.074 in FT8 is listed as 1 contact on 20m', async () => {
  const preview = await openTestPreview({ args: ['--data', scratchFolder()] })
  await preview.press('Skip')
  await preview.press('Add')
  await logK1ab(preview)

  await preview.page.getByText('1 contact', { exact: true }).waitFor()
  expect(await logRow(preview.page).innerText()).toMatch(/K1AB[^]*20m[^]*FT8/)
})

it('scrolls through a log far longer than it holds, down and back up, without skipping a contact', async () => {
  const { page, calls } = await openLogOf(700)

  expect(await scrollUntil(page, calls.at(-1), 300)).toEqual(calls)
  expect(await scrollUntil(page, calls[0], -300)).toEqual([...calls].reverse())
})

it('returns to the newest contact for a save, and on a tap of the Log tab', async () => {
  const preview = await openLogOf(400)
  const { page, press } = preview

  await scrollUntil(page, 'N350X', 500)
  await press('New QSO')
  await logK1ab(preview)
  await logRow(page, 'K1AB').waitFor()
  expect((await scrollLog(page)).slice(0, 2)).toEqual(['K1AB', 'N0X'])

  await scrollUntil(page, 'N350X', 500)
  await press('Log', 'tab')
  await logRow(page, 'K1AB').waitFor()
  expect((await scrollLog(page))[0]).toBe('K1AB')
})

it('keeps its place while a contact is opened and deleted', async () => {
  const { page, press } = await openLogOf(400)
  await scrollUntil(page, 'N330X', 500)
  const [first, second, third, fourth] = await scrollLog(page)

  await logRow(page, third).click()
  await press('Delete')
  await page.getByText('Delete this contact?').waitFor()
  await press('Delete')
  await page.getByText('Moved to the trash').waitFor()
  await logRow(page, third).waitFor({ state: 'detached' })

  expect((await scrollLog(page)).slice(0, 3)).toEqual([first, second, fourth])
})
