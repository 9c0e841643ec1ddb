// N1MM's side of the bridge: its packets, and a real socket that sends them on loopback.

import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { promisify } from 'node:util'

import { createRandom } from '../random'

const LOOPBACK = '127.0.0.1'

// Elements that the bridge does not read, which give a packet its real size.
const BALLAST = ['contestnr', 'countryprefix', 'wpxprefix', 'stationprefix', 'continent', 'misctext', 'ismultiplier1', 'ismultiplier2', 'ismultiplier3']
  .concat('points', 'radionr', 'run1run2', 'RoverLocation', 'RadioInterfaced', 'NetworkedCompNr', 'IsOriginal', 'NetBiosName', 'IsRunQSO', 'StationName')

const CONTACT = {
  app: 'N1MM',
  contestname: 'CQWPXCW',
  timestamp: '2026-06-10 11:05:30',
  mycall: 'N0CALL',
  band: '14',
  rxfreq: '1402550',
  txfreq: '1402550',
  mode: 'CW',
  call: 'K1AB',
  snt: '599',
  rcv: '599',
  ID: 'a1',
  ...Object.fromEntries(BALLAST.map(name => [name, '1']))
}

/** An element that is undefined is left out. Texts go in as they are, unescaped. */
function packet (root, elements) {
  const lines = Object.entries(elements).filter(([, text]) => text !== undefined).map(([name, text]) => `\t<${name}>${text}</${name}>\n`)
  return `<?xml version="1.0" encoding="utf-8"?>\n<${root}>\n${lines.join('')}</${root}>`
}

export const contactInfo = elements => packet('contactinfo', { ...CONTACT, ...elements })

export function contactDelete (elements) {
  const { app, timestamp, mycall, band, call, ID } = { ...CONTACT, ...elements }
  return packet('contactdelete', { app, timestamp, mycall, band, call, ID })
}

/** The two packets of an edit, in N1MM's order. */
export function contactEdit (changes, elements) {
  const before = { ...CONTACT, ...elements }
  return [contactDelete(before), packet('contactreplace', { ...before, oldcall: before.call, oldtimestamp: before.timestamp, ...changes })]
}

/** A contest's packets, a tenth of them malformed or repeated. Returns `{ packets, malformed, calls }`, with the calls left in N1MM's log. */
export function contestTraffic ({ count, seed }) {
  const random = createRandom(seed)
  const logged = []
  const packets = []
  let malformed = 0

  while (packets.length < count) {
    const roll = random.below(100)
    const isEstablished = logged.length > 10
    if (isEstablished && roll < 5) {
      malformed++
      packets.push(random.pick([contactInfo().slice(0, 40 + random.below(400)), contactInfo({ call: '' }), contactInfo({ timestamp: 'soon' }), 'hello']))
    } else if (isEstablished && roll < 11) {
      packets.push(packets.findLast(sent => sent.startsWith('<?xml') && sent.includes('<ID>id-') && sent.endsWith('>')))
    } else if (isEstablished && roll < 17 && packets.length < count - 1) {
      const contact = random.pick(logged)
      const edit = contactEdit({ call: `${contact.call}X` }, contact)
      contact.call += 'X'
      packets.push(...random.chance(0.2) ? edit.reverse() : edit)
    } else if (isEstablished && roll < 20) {
      packets.push(contactDelete(...logged.splice(random.below(logged.length), 1)))
    } else {
      logged.push({ ID: `id-${packets.length}`, call: `K${packets.length}A` })
      packets.push(contactInfo(logged.at(-1)))
    }
  }
  return { packets, malformed, calls: logged.map(({ call }) => call) }
}

export async function freePort () {
  const socket = createSocket('udp4')
  await once(socket.bind(0, LOOPBACK), 'listening')
  const { port } = socket.address()
  await once(socket.close(), 'close')
  return port
}

export async function sendPackets (port, packets) {
  const socket = createSocket('udp4')
  await once(socket.bind(0, LOOPBACK), 'listening')
  for (const sent of packets) await promisify(socket.send).call(socket, sent, port, LOOPBACK)
  socket.close()
}
