import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { createServer } from 'node:net'

import { afterThisTest } from '../src/mocks/cleanUp'
import { createFeedSimulators } from '../src/mocks/feeds/feedSimulators'
import { createTestClock } from '../src/mocks/testClock'
import { contact, openTestApp } from '../src/mocks/testStation'
import { HOUR, utcText } from '../src/tools/time'

import { logRow } from './logList'
import { openTestPreview } from './testPreview'

async function download ({ page, press }, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(button)])
  return readFileSync(await file.path())
}

/** Decodes a PNG in the browser, and resolves to its size and a digest of its pixels. */
async function pixelsOf (page, png) {
  // This runs in the page, so it avoids await, which jest would rewrite with a helper that the page lacks.
  const { size, pixels } = await page.evaluate(base64 => createImageBitmap(new Blob([Uint8Array.fromBase64(base64)])).then(bitmap => {
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')
    canvas.drawImage(bitmap, 0, 0)
    return { size: [bitmap.width, bitmap.height], pixels: new Uint8Array(canvas.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer).toBase64() }
  }), png.toString('base64'))
  return { size, digest: createHash('sha256').update(pixels).digest('hex') }
}

it('acceptance check 9: Notes leave the card\'s pixels the same, and Comment changes them', async () => {
  const { station, folder } = await openTestApp()
  const { id } = await station.logbook.add(contact())
  const preview = await openTestPreview({ args: ['--data', folder] })

  async function cardWith (fields) {
    await station.logbook.edit(id, fields)
    await preview.page.goto('about:blank')
    await preview.page.goto(preview.address)
    await logRow(preview.page, 'K1AB').click()
    await preview.press('Export QSL card')
    return pixelsOf(preview.page, await download(preview, 'Share PNG'))
  }
  const card = await cardWith({ comment: 'Nice sig', notes: 'private' })

  expect(card.size).toEqual([1650, 1050])
  expect(await cardWith({ notes: 'something else entirely' })).toEqual(card)
  expect((await cardWith({ comment: 'Weak sig' })).digest).not.toBe(card.digest)
})

it('acceptance check 10: with no network Spots shows the cached list with its age', async () => {
  const clock = createTestClock(utcText(Date.now() - 3 * HOUR))
  const { station, folder } = await openTestApp({ clock, simulators: createFeedSimulators(clock) })
  await station.feeds.refresh('dxCluster')
  const [spot] = (await station.feeds.stored('dxCluster')).data

  const deadLine = createServer(socket => socket.resetAndDestroy()).listen(0, '127.0.0.1')
  await once(deadLine, 'listening')
  afterThisTest(() => deadLine.close())
  const env = { SPOTHOLE_ADDRESS: `http://127.0.0.1:${deadLine.address().port}` }
  const { page, press } = await openTestPreview({ args: ['--data', folder], env })
  await press('Spots', 'tab')
  await page.getByText(/Spothole: The server could not be reached/).waitFor()

  expect(await page.getByText('Updated 3 hours ago').isVisible()).toBe(true)
  expect(await page.getByText(spot.call, { exact: true }).isVisible()).toBe(true)
})

it('keeps the path in local time on screen while its image is made', async () => {
  const preview = await openTestPreview({ timezoneId: 'Asia/Kolkata' })
  const { page, press } = preview
  await page.clock.setFixedTime('2026-06-10T12:00:00Z')
  await press('Propagation', 'tab')
  await press('Path', 'tab')
  const [png] = await Promise.all([download(preview, 'Share image'), page.getByText('10 Jun 2026 12:00 UTC').waitFor({ state: 'attached' })])

  expect((await pixelsOf(page, png)).size[0]).toBe(1320)
  expect(await page.getByRole('heading', { name: '10 Jun 2026 17:30 local time' }).isVisible()).toBe(true)
})

it('opens the summary of a point after the map is dragged', async () => {
  const { station, folder } = await openTestApp({ settings: { tipsOn: false } })
  await station.logbook.add(contact({ call: 'W1AB', gridsquare: 'FN31pq' }))
  const { page, press } = await openTestPreview({ args: ['--data', folder] })
  await press('Map', 'tab')
  const map = page.getByRole('img', { name: 'World map with 1 worked place' })
  for (let step = 0; step < 3; step++) await press('Zoom in')
  const { x, y, width, height } = await map.boundingBox()
  const [middleX, middleY] = [x + width / 2, y + height / 2]

  await page.mouse.move(middleX, middleY)
  await page.mouse.down()
  await page.mouse.move(middleX - 90, middleY + 120, { steps: 5 })
  await page.mouse.up()
  await page.mouse.click(middleX - 90, middleY + 120)
  await page.getByRole('heading', { name: 'FN31pq' }).waitFor()

  expect(await page.getByRole('button', { name: /^W1AB/ }).last().textContent()).toContain('10 Jun 2026')
})
