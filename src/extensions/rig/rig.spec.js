import { simulatedBluetooth } from '../../mocks/field/bluetooth'
import { catRadio, civRadio, ic705 } from '../../mocks/field/radios'
import { until } from '../../mocks/field/until'
import { openTestApp } from '../../mocks/testStation'

const HEADPHONES = { id: 'other', name: 'Headphones' }

async function openRig (radios, settings) {
  const bluetooth = simulatedBluetooth(radios)
  const { station: { rig }, clock, ...app } = await openTestApp({ bluetooth, settings })
  const statusOnce = async isWanted => {
    await until(() => isWanted(rig.status()), () => clock.advance(100))
    return rig.status()
  }
  const connect = () => {
    rig.connect()
    return statusOnce(({ phase }) => phase === 'connected' || phase === 'off')
  }
  return { rig, bluetooth, settings: app.settings, statusOnce, connect }
}

describe.each([
  ['an IC-705', ic705, {}, /^fefea4e0(03|04|2600|05\d{10})fd$/],
  ['a CI-V radio on an HM-10', civRadio, { rigProtocol: 'civ', rigAddress: '94' }, /^fefe94e0(03|04|2600|05\d{10})fd$/],
  ['a Kenwood on a Nordic UART', catRadio, { rigProtocol: 'kenwood' }, /^(FA|MD|FA\d{11});$/]
])('%s', (_, createRadio, settings, harmlessCommands) => {
  async function connected () {
    const radio = createRadio({ hertz: 14074000 })
    const rig = await openRig([HEADPHONES, radio], { ...settings, rigName: ` ${radio.name.toLowerCase()}` })
    await rig.connect()
    return { radio, ...rig }
  }

  it('is found by its name, and its dial is followed', async () => {
    const { radio, rig, statusOnce } = await connected()
    expect(rig.status().reading.freqMHz).toBe(14.074)

    radio.hertz = 145987500

    expect(await statusOnce(({ reading }) => reading.freqMHz !== 14.074)).toMatchObject({ reading: { freqMHz: 145.9875 } })
  })

  it('is tuned, and is never sent anything that could transmit', async () => {
    const { radio, rig } = await connected()

    await rig.tune(7.0305)

    expect([radio.hertz, rig.status().reading.freqMHz]).toEqual([7030500, 7.0305])
    expect(radio.received.filter(command => !harmlessCommands.test(command))).toEqual([])
  })

  it.each([1296.2, 1e21, NaN, -7])('says that it did not take %d MHz', async freqMHz => {
    const { radio, rig } = await connected()

    await expect(rig.tune(freqMHz)).rejects.toMatchObject({ key: 'field.rig.notTuned' })
    expect(radio.hertz).toBe(14074000)
  })

  it('shows a lost connection with no stale reading, and connects again', async () => {
    const { rig, bluetooth, connect } = await connected()

    bluetooth.goOutOfRange()

    expect(rig.status()).toEqual({ phase: 'off', problem: { key: 'field.rig.lost' } })
    await expect(rig.tune(7.1)).rejects.toMatchObject({ key: 'field.rig.notConnected' })
    expect(await connect()).toMatchObject({ phase: 'connected' })
  })
})

it.each([
  ['LSB', civRadio({ mode: '00' }), 'civ', { mode: 'SSB', submode: 'LSB' }],
  ['CW-R', civRadio({ mode: '07' }), 'civ', { mode: 'CW', submode: null }],
  ['DV', civRadio({ mode: '17' }), 'civ', { mode: 'DIGITALVOICE', submode: 'DSTAR' }],
  ['USB-D as no mode', civRadio({ dataFlag: '01' }), 'civ', {}],
  ['FM on an Icom too old for the data flag', civRadio({ mode: '05', dataFlag: undefined }), 'civ', { mode: 'FM', submode: null }],
  ['a Kenwood\'s 6 as RTTY', catRadio({ mode: 6 }), 'kenwood', { mode: 'RTTY', submode: null }],
  ['an Elecraft\'s 6 as no mode', catRadio({ mode: 6 }), 'elecraft', {}]
])('reads %s', async (_, radio, rigProtocol, mode) => {
  const { connect } = await openRig([radio], { rigName: radio.name, rigProtocol })

  expect((await connect()).reading).toEqual({ freqMHz: radio.hertz / 1e6, ...mode })
})

it('lists radios when the name is empty, and writes to none before the operator chooses', async () => {
  const radios = [ic705(), civRadio()]
  const { rig, connect, statusOnce, settings } = await openRig([HEADPHONES, ...radios])

  const { found } = await connect()
  expect(found.map(({ name }) => name)).toEqual(['ICOM BT(IC-705)', 'HMSoft'])
  expect(radios.flatMap(({ received }) => received)).toEqual([])

  rig.choose(found[1])
  expect(await statusOnce(({ reading }) => reading)).toMatchObject({ name: 'HMSoft' })
  expect(settings.get().rigName).toBe('HMSoft')
})

it.each([
  ['noneFound', [HEADPHONES], {}],
  ['nameNotFound', [ic705()], { rigName: 'IC-7300' }],
  ['notARadio', [HEADPHONES], { rigName: 'Headphones' }],
  ['badAddress', [civRadio()], { rigName: 'HMSoft', rigAddress: 'FD' }],
  ['notPaired', [ic705({ pairingReception: false })], { rigName: 'ICOM BT(IC-705)' }]
])('lets go and reports %s', async (reason, radios, settings) => {
  const { connect, bluetooth } = await openRig(radios, settings)

  expect(await connect()).toMatchObject({ phase: 'off', problem: { key: `field.rig.${reason}` } })
  expect(bluetooth.isConnected()).toBe(false)
})

it('is known to a paired IC-705 the next time', async () => {
  const radio = ic705()
  const { rig, connect, bluetooth } = await openRig([radio], { rigName: radio.name })
  await connect()
  await rig.disconnect()
  expect(bluetooth.isConnected()).toBe(false)
  radio.pairingReception = false

  expect(await connect()).toMatchObject({ phase: 'connected' })
})

it('drops the reading while the radio behind a bridge is silent, and recovers', async () => {
  const radio = civRadio()
  const { connect, statusOnce } = await openRig([radio], { rigName: radio.name })
  await connect()

  radio.address = '98'
  expect(await statusOnce(({ reading }) => !reading)).toMatchObject({ phase: 'connected', problem: { key: 'field.rig.silent' } })

  radio.address = '94'
  expect(await statusOnce(({ reading }) => reading)).not.toHaveProperty('problem')
})

it('says that Bluetooth needs a phone where there is none', async () => {
  const { station: { rig } } = await openTestApp()

  rig.connect()
  await until(() => rig.status().phase === 'off')

  expect(rig.status().problem.key).toBe('field.rig.needsPhone')
})
