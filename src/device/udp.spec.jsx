import { contactInfo, freePort, sendPackets } from '../mocks/field/n1mm'
import { runOnAndroid } from '../mocks/field/phones'
import { openTestBridge } from '../mocks/field/testBridge'
import { until } from '../mocks/field/until'
import { localNetwork } from '../mocks/native/react-native-udp'
import { openTestApp } from '../mocks/testStation'

import { createUdp } from './udp'

jest.mock('@react-native-community/netinfo', () => ({ refresh: async () => ({ type: 'wifi', details: { ipAddress: '192.168.1.23' } }) }))

// The library logs every step in a development build.
beforeEach(() => jest.spyOn(console, 'log').mockImplementation(() => {}))

describe.each([['iOS', () => {}], ['Android', runOnAndroid]])('on %s', (_, usePhone) => {
  beforeEach(() => { usePhone() })

  it('carries a datagram from the native module into the log', async () => {
    const { station } = await openTestApp({ udp: createUdp() })
    const port = await freePort()
    await station.bridge.listen(port)

    await sendPackets(port, [contactInfo({ name: 'Jörg' })])
    await until(() => station.logbook.count())
    await station.bridge.stop()

    expect(await station.logbook.page()).toMatchObject([{ call: 'K1AB', name: 'Jörg' }])
    expect(localNetwork.openSockets()).toBe(0)
  })

  it('reports a refused local network, and leaves no socket open', async () => {
    localNetwork.isAllowed = false

    await expect(createUdp().listen(await freePort())).rejects.toMatchObject({ key: 'field.bridge.denied' })
    expect(localNetwork.openSockets()).toBe(0)
  })

  it('reports a port that is taken', async () => {
    const { port } = await openTestBridge()

    await expect(createUdp().listen(port)).rejects.toMatchObject({ key: 'field.bridge.portTaken', values: { port } })
  })
})

it('raises iOS\'s question only when it starts to listen, by a datagram to the phone itself', async () => {
  const udp = createUdp()
  expect(await udp.addresses()).toEqual(['192.168.1.23'])
  expect(localNetwork.sent).toEqual([])

  await udp.listen(await freePort())
  await udp.close()

  expect(localNetwork.sent).toEqual([{ address: '192.168.1.23', port: 9 }])
})
