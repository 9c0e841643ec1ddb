// The simulators against exchanges recorded from real servers: the same requests, in order, must get the same replies.

import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { afterThisTest } from '../cleanUp'
import { startNetwork } from '../network'

import { fieldsNamed, parseRecords } from './adif'
import { createCloudlog } from './cloudlog'
import { STATION_PROFILES } from './selfHosted'
import { createWavelog } from './wavelog'

const SAMPLES = join(__dirname, '../../../../shared/samples/services')
const stations = [...STATION_PROFILES, { id: 3, name: 'Bulk', call: 'N0CALL', grid: 'FN31PR' }]
// A real export adds the station's address, the distance and the like.
const EXPORTED = ['CALL', 'QSO_DATE', 'TIME_ON', 'BAND', 'MODE', 'SUBMODE', 'FREQ', 'NAME', 'QTH', 'COMMENT', 'NOTES', 'STATION_CALLSIGN', 'MY_GRIDSQUARE', 'MY_POTA_REF']

const contactsIn = adif => parseRecords(adif).map(record => fieldsNamed(record, EXPORTED))

function comparable (body) {
  if (body.includes(' ADIF export\n')) return contactsIn(body)
  if (!/^[[{]/.test(body)) return body
  return JSON.parse(body, (name, value) => name === 'adif' && value ? contactsIn(value) : value)
}

async function replay (kind, simulator, skipped) {
  const network = await startNetwork([simulator])
  afterThisTest(network.close)
  const names = readdirSync(join(SAMPLES, kind)).filter(name => /^\d/.test(name) && !skipped.includes(parseInt(name)))
  for (const name of names.sort()) {
    const { request, response, rowsAdded } = JSON.parse(readFileSync(join(SAMPLES, kind, name), 'utf8'))
    const before = simulator.log.all().length
    const { status, bytes } = await network.send({ ...request, url: simulator.values.address + request.path })
    expect({ name, status, body: comparable(Buffer.from(bytes).toString()), rowsAdded: simulator.log.all().length - before })
      .toEqual({ name, status: response.status, body: comparable(response.body), rowsAdded })
  }
  return names.length
}

it('answers as Wavelog 2.0.5 did', async () => {
  // 11 and 12 are the web server's own doing, and 59 was recorded against another log.
  expect(await replay('wavelog', createWavelog({ stations }), [11, 12, 59])).toBe(58)
})

it('answers as Cloudlog 2.8.16 did', async () => {
  // 50 to 52 are routes that the app has no use for, and 55 and 56 were recorded against another log.
  expect(await replay('cloudlog', createCloudlog({ stations, asShipped: false }), [11, 12, 50, 51, 52, 55, 56])).toBe(49)
})
