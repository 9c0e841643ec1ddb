// Writes the README's pictures from the tour of the practice log: `node scripts/runInNode.mjs scripts/drawScreenshots.js`.

import { mkdirSync } from 'node:fs'

import { openPreview } from '../e2e/preview'
import { PRACTICE_LEGS } from '../e2e/tour/practiceLegs'
import { walk } from '../e2e/tour/tour'

const FOLDER = 'docs/screenshots'
const STOPS = {
  light: { log: 'log', entry: 'form', services: 'services' },
  dark: { rover: 'rover', explore: 'muf', contact: 'contact' }
}

async function draw (colorScheme) {
  const preview = await openPreview({ colorScheme, bypassCSP: true })
  const { page } = preview
  const images = []
  for (const [leg, wanted] of Object.entries(STOPS[colorScheme])) {
    await walk(preview, PRACTICE_LEGS[leg], async stop => stop === wanted && images.push(await page.locator('#app').screenshot()))
  }

  await page.goto('about:blank')
  await page.setViewportSize({ width: 1920, height: 1080 })
  const pictures = images.map(png => `<img style="border-radius: 16px; border: 1px solid #8888" src="data:image/png;base64,${png.toString('base64')}">`)
  await page.setContent(`<main style="display: inline-flex; gap: 20px">${pictures.join('')}</main>`)
  await page.locator('main').screenshot({ path: `${FOLDER}/${colorScheme}.png`, omitBackground: true })
  await preview.close()
}

mkdirSync(FOLDER, { recursive: true })
await Promise.all(Object.keys(STOPS).map(draw))
