// Practice: a throwaway data folder with a sample log, on a network where every service is simulated.

import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { simulatedBluetooth } from '../../src/mocks/field/bluetooth'
import { ic705 } from '../../src/mocks/field/radios'
import { startNetwork } from '../../src/mocks/network'
import { SAMPLE_STATION, sampleContacts } from '../../src/mocks/sampleLog'
import { createSimulators, SIMULATED_BUILD } from '../../src/mocks/simulators'
import { openApp } from '../../src/store/openApp'
import { DAY } from '../../src/tools/time'
import { openNodeDevice } from '../device'

/** Resolves to a function that opens the practice device. */
export async function startPractice () {
  const folder = mkdtempSync(join(tmpdir(), 'ham-logbook-practice-'))
  process.on('exit', () => rmSync(folder, { recursive: true }))
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit())

  const simulators = createSimulators()
  const { send } = await startNetwork(simulators)
  const openDevice = () => ({ ...openNodeDevice(folder), send, bluetooth: simulatedBluetooth([ic705()]), build: SIMULATED_BUILD })

  const { station, settings, close } = await openApp(openDevice())
  settings.merge({ welcomed: true, ...SAMPLE_STATION })
  for (const contact of sampleContacts({ count: 150, until: Date.now(), spanMs: 400 * DAY })) await station.logbook.add(contact)
  for (const simulator of simulators) await simulator.setUp?.(station)
  await close()
  return openDevice
}
