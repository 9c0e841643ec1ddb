import { join } from 'node:path'

import Database from 'better-sqlite3'

import { scratchFolder } from '../src/mocks/testStation'

import { openTestPreview } from './testPreview'

async function openEmptyLog () {
  const folder = scratchFolder()
  const preview = await openTestPreview({ args: ['--data', folder] })
  await preview.press('Skip')
  await preview.press('Add')
  await preview.type('Frequency', '14.074')
  await preview.type('Mode', 'FT8')

  function logged () {
    const database = new Database(join(folder, 'logbook.sqlite'), { readonly: true })
    const rows = database.prepare('SELECT call, freqMHz, band, mode, rstSent, stx FROM qsos ORDER BY seq').all()
    database.close()
    return rows
  }
  return { ...preview, logged }
}

const callsign = page => page.getByRole('textbox', { name: 'Callsign', exact: true })

it('acceptance check 1: on a fresh install, K1AB on 14.074 in FT8 is listed with band 20m', async () => {
  const { page, press, type, logged } = await openEmptyLog()
  await type('Callsign', 'k1ab')
  await press('Save')

  await page.getByRole('button', { name: /^K1AB, 20m, FT8/ }).waitFor()
  expect(logged()).toHaveLength(1)
})

it('logs 50 contacts from nothing but callsigns and Enter, with no pause between them', async () => {
  const { page, press, type, logged } = await openEmptyLog()
  await press('Contest')
  await type('Serial sent', '1')
  const calls = Array.from({ length: 50 }, (_, index) => `${['K', 'DL', 'EA8/G', 'JA', '2E'][index % 5]}${index % 10}A${String.fromCharCode(65 + index / 10)}`)

  await callsign(page).focus()
  await page.keyboard.type(calls.map(call => `${call.toLowerCase()}\n`).join(''))
  await page.getByText(calls.at(-1), { exact: true }).last().waitFor()
  await press('Save')
  await page.getByText('50 contacts').waitFor()

  expect(logged()).toEqual(calls.map((call, index) => ({ call, freqMHz: 14.074, band: '20m', mode: 'FT8', rstSent: '-10', stx: index + 1 })))
})

it('types digits at the cursor, and keeps a half-typed contact when the page is reloaded', async () => {
  const { page, press } = await openEmptyLog()
  await callsign(page).pressSequentially('kb')
  await page.keyboard.press('ArrowLeft')
  await press('1')
  await page.keyboard.type('a')
  await page.getByText('New country').waitFor()

  await page.reload()
  await press('Add')
  expect(await callsign(page).inputValue()).toBe('K1AB')
})

it('shows a looked-up name and photo without the page calling any other host', async () => {
  const { page, address, press, type } = await openTestPreview()
  const hosts = new Set()
  page.on('request', request => hosts.add(new URL(request.url()).host))
  await press('New QSO')
  await type('Callsign', 'ZL2AB')

  await page.getByRole('img', { name: 'Photo of ZL2AB' }).first().waitFor()
  expect(await page.getByRole('textbox', { name: 'QTH' }).inputValue()).toBe('Sampletown')
  expect([...hosts].filter(host => host && host !== new URL(address).host)).toEqual([])
})
