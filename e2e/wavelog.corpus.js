// Two real logs go through the screens to a Wavelog on the operator's own network, once and only once.

import { join } from 'node:path'

import { afterThisTest } from '../src/mocks/cleanUp'
import { startNetwork } from '../src/mocks/network'
import { createWavelog } from '../src/mocks/services/wavelog'
import { scratchFolder } from '../src/mocks/testStation'

import buildFirst from './buildFirst'
import { openTestPreview } from './testPreview'

const LOGS = ['log4om2.adi', 'n1mm.adi'].map(name => join(__dirname, '../../shared/samples/adif', name))
const stations = [{ id: 1, name: 'Minnesota', call: 'K9CTS', grid: 'EN34QU' }, { id: 2, name: 'New York', call: 'KI2D', grid: 'FN21' }]

beforeAll(buildFirst)

async function syncTo ({ page, press }, result) {
  await press('Sync TO, Wavelog')
  await page.getByText(result).waitFor()
}

const openServices = ({ page }) => page.getByRole('button', { name: /^Logging Services/ }).last().click()

it('sends Log4OM’s 122 contacts and N1MM’s 25, and none again, also after a restart', async () => {
  const wavelog = createWavelog({ stations })
  const network = await startNetwork([wavelog])
  afterThisTest(network.close)
  wavelog.hosts.push(network.host)
  const uploads = () => network.requests.filter(({ path }) => path.endsWith('/api/qso')).length
  const args = ['--data', scratchFolder()]

  const app = await openTestPreview({ args })
  await app.press('Skip')
  await app.press('Settings')
  await app.page.getByRole('button', { name: /^Import and export/ }).click()
  for (const log of LOGS) {
    const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.page.getByRole('button', { name: /^Import a log/ }).click()])
    await chooser.setFiles(log)
    await app.page.getByText('Import finished').waitFor()
    await app.press('Done')
  }
  await app.press('Back')
  await app.press('Back')
  await openServices(app)
  await app.press('Set up Wavelog')
  await app.type('Server address', `http://${network.host}/index.php/dashboard`)
  await app.type('API key', wavelog.values.key)
  await app.press('Save')
  await app.press('Use it')
  await syncTo(app, /147 contacts uploaded/)

  const heldAt = id => wavelog.log.all().filter(({ stationId }) => stationId === id).length
  expect([heldAt(1), heldAt(2), uploads()]).toEqual([122, 25, 2])
  expect(wavelog.log.received.filter(({ NOTES }) => NOTES)).toEqual([])

  await syncTo(app, /\b0 contacts uploaded/)
  await app.close()
  const restarted = await openTestPreview({ args })
  await openServices(restarted)
  await syncTo(restarted, /\b0 contacts uploaded/)
  await restarted.press('Sync FROM, Wavelog')
  await restarted.page.getByText(/147 total, 0 new/).waitFor()

  expect(uploads()).toBe(2)
})
