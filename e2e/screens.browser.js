import { scratchFolder } from '../src/mocks/testStation'

import { openTestPreview } from './testPreview'
import { faultsOn } from './tour/audit'
import { EMPTY_LEGS } from './tour/emptyLegs'
import { PRACTICE_LEGS } from './tour/practiceLegs'
import { chooseTextSize, prepareEmptyLog, walk } from './tour/tour'

const PHONES = [
  { viewport: { width: 390, height: 844 }, colorScheme: 'light', fontScale: 1 },
  { viewport: { width: 320, height: 640 }, colorScheme: 'dark', fontScale: 2 }
]

async function faultsAlong (preview, legs) {
  const faults = []
  for (const leg of Object.values(legs)) {
    await walk(preview, leg, async stop => faults.push(...(await faultsOn(preview.page)).map(fault => `${stop}: ${fault}`)))
  }
  return faults
}

describe.each(PHONES)('at $viewport.width x $viewport.height, $colorScheme, with text at $fontScale x', ({ fontScale, ...phone }) => {
  it('a new install has nothing unreadable, nameless or cut off', async () => {
    const folder = scratchFolder()
    await prepareEmptyLog(folder, fontScale)
    const preview = await openTestPreview({ args: ['--data', folder], bypassCSP: true, ...phone })

    expect(await faultsAlong(preview, EMPTY_LEGS)).toEqual([])
  })

  it('the practice log has nothing unreadable, nameless or cut off', async () => {
    const preview = await openTestPreview({ bypassCSP: true, ...phone })
    await chooseTextSize(preview, fontScale)

    expect(await faultsAlong(preview, PRACTICE_LEGS)).toEqual([])
  })
})

it('the audit sees faint text, a nameless button and a line that runs off the page', async () => {
  const { page } = await openTestPreview({ args: ['--data', scratchFolder()], bypassCSP: true })
  await page.setContent(`<html lang="en"><title>Faults</title><main id="app">
    <p style="color: #ddd">Faint</p> <button>\u{F0415}</button> <p dir="auto" style="width: 200vw">Long</p>
  </main></html>`)

  expect((await faultsOn(page)).map(fault => fault.split(':')[0])).toEqual(expect.arrayContaining(['color-contrast', 'no spoken name', 'overflows sideways']))
})
