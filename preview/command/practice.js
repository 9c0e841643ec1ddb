// Practice: a throwaway data folder with a sample log, on a network where every service is simulated.

import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { inWords } from '../../src/i18n'
import { simulatedBluetooth } from '../../src/mocks/field/bluetooth'
import { ic705 } from '../../src/mocks/field/radios'
import { startNetwork } from '../../src/mocks/network'
import { SAMPLE_STATION, sampleContacts } from '../../src/mocks/sampleLog'
import { createSimulators, SIMULATED_BUILD } from '../../src/mocks/simulators'
import { openApp } from '../../src/store/openApp'
import { DAY } from '../../src/tools/time'
import { openNodeDevice } from '../device'

function hintsFor (simulators, services) {
  const hintOf = ({ kind, values }) => {
    const fields = Object.entries(values).map(([key, value]) => `${inWords({ key: `services.${kind}.fields.${key}.label` })}: ${value}`)
    return `  ${services.find(service => service.kind === kind).name.padEnd(20)}${fields.join('    ')}`
  }
  return ['To add a simulated service, type these into its account form:', ...simulators.filter(({ kind, values }) => kind && values).map(hintOf)]
}

/** Resolves to `{ openDevice, hints }`: a function that opens the practice device, and lines for the newcomer. */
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
  return { openDevice, hints: hintsFor(simulators, station.sync.services) }
}
