// Walks through the app in Chromium, and pauses at every screen, dialog and state.

import { openNodeDevice } from '../../preview/device'
import { openApp } from '../../src/store/openApp'

// Longer than a dialog's fade, whose half-drawn text would be measured as faint.
const SETTLE_MS = 300
// A segment's label fades for as long as its page slides.
const SEGMENTS_ARE_STILL = 'Array.from(document.querySelectorAll(\'[role=tab] [style*=opacity]\')).every(({ style }) => style.opacity % 1 === 0)'

/** Leaves an empty log in `folder`, with the text size already chosen, since the first run has no way to Settings. */
export async function prepareEmptyLog (folder, fontScale) {
  const { settings, close } = await openApp(openNodeDevice(folder))
  settings.merge({ fontScale })
  await close()
}

export async function chooseTextSize ({ page, press }, fontScale) {
  await press('Settings')
  const chosen = page.getByText(`${Math.round(fontScale * 100)}%`, { exact: true })
  while (!await chosen.isVisible()) await press(fontScale > 1 ? 'Larger text' : 'Smaller text')
  await press('Back')
}

/** Walks one leg from the first screen. `visit(name)` is awaited at each stop, once `text` has appeared there. */
export async function walk (preview, leg, visit) {
  const { page } = preview

  async function stop (name, text) {
    if (text) await page.getByText(text).filter({ visible: true }).last().waitFor()
    await page.mouse.move(0, 0)
    await page.waitForTimeout(SETTLE_MS)
    await page.waitForFunction(SEGMENTS_ARE_STILL)
    await visit(name)
  }

  async function pickFile (button, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), preview.press(button)])
    await chooser.setFiles(file)
  }

  await page.reload()
  await leg({ ...preview, stop, pickFile })
}
