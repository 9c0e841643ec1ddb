// The whole app below its screens, for a test: real SQLite in a scratch folder, and a simulated network.

import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { openNodeDevice } from '../../preview/device'
import { openApp } from '../store/openApp'

import { afterThisTest } from './cleanUp'
import { startNetwork } from './network'
import { openOldSqlite } from './oldSqlite'
import { SAMPLE_STATION } from './sampleLog'
import { SIMULATED_BUILD } from './simulators'
import { createTestClock } from './testClock'

export function contact (fields) {
  return {
    ...SAMPLE_STATION,
    call: 'K1AB',
    qsoDateTimeUtc: '2026-06-10T11:00:15Z',
    freqMHz: 14.074,
    band: '20m',
    mode: 'FT8',
    rstSent: '-10',
    rstRcvd: '-12',
    ...fields
  }
}

export function scratchFolder () {
  const folder = mkdtempSync(join(tmpdir(), 'ham-logbook-'))
  afterThisTest(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/**
 * Resolves to `{ station, store, settings, network, clock, folder, device, restart () }`. Anything else given replaces that
 * part of the device. `restart` closes the app, opens it on the same data, and updates the object.
 */
export async function openTestApp ({ simulators = [], settings, clock = createTestClock(), ...overrides } = {}) {
  const folder = scratchFolder()
  const network = await startNetwork(simulators)
  const oldDriver = process.env.OLD_SQLITE && await openOldSqlite()
  const app = { network, clock, folder }

  async function open () {
    const device = { ...openNodeDevice(folder), ...(oldDriver && { driver: oldDriver }), send: network.send, build: SIMULATED_BUILD, clock, ...overrides }
    return Object.assign(app, { device }, await openApp(device))
  }
  app.restart = () => app.close().then(open)

  await open()
  app.settings.merge({ welcomed: true, tipsOn: false, ...SAMPLE_STATION, ...settings })
  afterThisTest(() => network.close().then(app.close))
  return app
}
