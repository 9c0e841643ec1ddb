import { runOnHermes } from '../../../scripts/hermes.mjs'
import { createHttp } from '../../extensions/http'
import { outgoing } from '../../tools/outgoing'
import { MINUTE } from '../../tools/time'
import { contact } from '../testStation'

import { INTERFACES } from './interfaces'
import { openLiveApp, remoteContact } from './liveApp'
import { session } from './onHermes'

const qsos = [contact({ name: 'José', comment: '73 📻 <eor> &' }), contact({ call: 'K2CD' })].map(qso => outgoing({ ...qso, extraAdif: {} }))

it('makes the same requests and reads the same replies on Hermes as in Node', async () => {
  const [inputs, inNode] = [[], []]
  for (const name of Object.keys(INTERFACES)) {
    const { server, network, clock, device } = await openLiveApp(name)
    const http = createHttp({ send: network.send, clock })
    const input = { kind: server.kind, values: server.values, build: device.build, qsos, replies: [] }
    server.store?.(remoteContact({ NAME: 'Jürgen' }))
    inputs.push(input)
    inNode.push(await session(input, async request => {
      clock.advance(2 * MINUTE)
      const { status, headers, text } = await http(request)
      input.replies.push({ status, headers, text })
      return { status, headers, text }
    }))
  }

  expect(inNode.flatMap(({ outcomes }) => outcomes.map(({ status }) => status))).toEqual(Array(2 * inputs.length).fill('added'))
  expect(await runOnHermes('src/mocks/services/onHermes.js', inputs)).toEqual(inNode)
})
