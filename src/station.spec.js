import { readFileSync } from 'node:fs'

import { openDriver } from '../preview/device/sqlite'
import { runOnHermes } from '../scripts/hermes.mjs'

import { playDay } from './mocks/stationDay'

const PRELUDE = `
  var console = { log: print, warn: print, error: print };
  function AbortController () { this.signal = {} }
  ${readFileSync(require.resolve('sql.js/dist/sql-asm-memory-growth.js'), 'utf8')};`

it('imports, syncs, backs up, restores and exports on the Hermes VM and SQLite 3.39 just as on Node', async () => {
  const onNode = await playDay(() => openDriver(':memory:'))

  expect(onNode.counts).toEqual([40, 40, 1, 1, 1, 0])
  expect(await runOnHermes('src/mocks/stationDay.js', undefined, PRELUDE)).toEqual(onNode)
})
