// `ham-logbook`: serves the app on the operator's data folder, or on a practice one.

import { openNodeDevice } from '../device'
import { createUdp } from '../device/udp'
import { startHost } from '../host/server'

export async function serve ({ data, port, practice, pageFolder }) {
  const openOwnDevice = () => ({ ...openNodeDevice(data), udp: createUdp({ onLocalNetwork: true }) })
  const { openDevice = openOwnDevice, hints = [] } = practice ? await (await import('./practice')).startPractice() : {}
  const address = await startHost({ port: Number(port), pageFolder, openDevice, isPractice: Boolean(practice) })
  console.log([`Ham Logbook${practice ? ' (practice)' : ''} is at ${address}`, ...hints].join('\n'))
}
