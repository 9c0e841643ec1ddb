import { readFileSync } from 'node:fs'

import { contactDelete, contactEdit, contactInfo, contestTraffic, sendPackets } from '../../mocks/field/n1mm'
import { openTestBridge } from '../../mocks/field/testBridge'
import { until } from '../../mocks/field/until'
import { contact, openTestApp } from '../../mocks/testStation'
import { chunked } from '../../tools/lists'

import { SAVE_RETRY_MS } from './bridge'

const sample = name => readFileSync(`${__dirname}/../../mocks/field/packets/${name}.xml`)
const callsOf = qsos => qsos.map(({ call }) => call).sort()

describe('the sample packets', () => {
  it.each([
    ['contactinfo', { call: 'K1AB', qsoDateTimeUtc: '2026-10-03T14:05:30Z', freqMHz: 14.0255, band: '20m', mode: 'CW', contestId: 'CQ-WPX-CW', stx: 12, srx: 34 }],
    ['contactinfo-comma-band', { call: 'DL0XYZ', name: 'Jörg', band: '80m', mode: 'SSB', submode: 'LSB', rstSent: '59', rstRcvd: '57', contestId: null, stx: null }],
    ['dxlog-contactinfo', { call: 'G0XYZ', freqMHz: 1.83, band: '160m', rstRcvd: '579', sourceId: '1111aaaa2222bbbb3333cccc4444dddd' }],
    ['edit-2-contactreplace', { call: 'K1ABC', sourceId: '0a1b2c3d4e5f40718293a4b5c6d7e8f9' }]
  ])('logs %s', async (name, fields) => {
    const { send, log, station } = await openTestBridge()

    await send(sample(name))

    expect(await log()).toMatchObject([{ ...fields, myCall: 'N0CALL', myGrid: 'FN31pr', source: 'bridge', changeCause: 'bridge' }])
    expect(station.bridge.status()).toMatchObject({ received: 1, malformed: 0 })
  })

  it.each([['lookupinfo', 0], ['radioinfo', 0], ['malformed-cut-off', 1]])('logs nothing for %s, and counts %d as malformed', async (name, malformed) => {
    const { send, log, station } = await openTestBridge()

    await send(sample(name))

    expect(await log()).toEqual([])
    expect(station.bridge.status()).toMatchObject({ received: 0, malformed })
  })

  it('moves the contact to the trash on edit-1-contactdelete alone, and brings it back on a late replace', async () => {
    const { send, log, letDeletesPass } = await openTestBridge()
    await send(sample('contactinfo'), sample('edit-1-contactdelete'))
    await letDeletesPass()
    const [{ id }] = await log({ inTrash: true })
    expect(await log()).toEqual([])

    await send(sample('edit-2-contactreplace'))

    expect(await log()).toMatchObject([{ id, call: 'K1ABC' }])
  })
})

describe('an edit', () => {
  const ORDERS = ['DR', 'RD', 'DDRR', 'DRDR', 'DRD', 'DRRD', 'DRN', 'R']
  const EDITS = [['call', { call: 'K1ABC' }, {}], ['report', { rcv: '579' }, {}], ['call, with no id', { call: 'K1ABC' }, { ID: undefined }]]

  describe.each(EDITS)('of the %s', (_, changes, elements) => {
    it.each(ORDERS)('stays one contact when Delete, Replace and New arrive as %s', async order => {
      const { send, log, letDeletesPass } = await openTestBridge()
      const [D, R] = contactEdit(changes, elements)
      const packets = { D, R, N: contactInfo(elements) }
      await send(packets.N)
      const [{ id }] = await log()

      for (const letter of order) {
        await send(packets[letter])
        expect(await log({ inTrash: true })).toEqual([])
      }
      await letDeletesPass()

      expect(await log()).toMatchObject([{ id, call: changes.call ?? 'K1AB', rstRcvd: changes.rcv ?? '599' }])
    })
  })

  it('keeps what the phone added: notes, a name and a confirmation', async () => {
    const { send, log, station } = await openTestBridge()
    await send(contactInfo({ mode: 'USB' }))
    const added = { notes: 'private', name: 'Ann', myGrid: 'FN42', extraAdif: { LOTW_QSL_RCVD: 'Y' } }
    await station.logbook.edit((await log())[0].id, added)

    await send(...contactEdit({ mode: 'CW', name: '' }))

    expect(await log()).toMatchObject([{ ...added, mode: 'CW', submode: null }])
  })

  it('survives a restart between its two packets', async () => {
    const app = await openTestBridge()
    const [deletion, replacement] = contactEdit({ call: 'K1ABC' })
    await app.send(contactInfo(), deletion)
    const [{ id }] = await app.log()

    await app.restart()
    await app.listen()
    await app.letDeletesPass()
    expect(await app.log()).toMatchObject([{ id, call: 'K1AB' }])
    await app.send(replacement)

    expect(await app.log()).toMatchObject([{ id, call: 'K1ABC' }])
  })

  it('can be followed by a real delete', async () => {
    const { send, log, letDeletesPass } = await openTestBridge()
    await send(contactInfo(), ...contactEdit({ rcv: '579' }))
    await letDeletesPass()

    await send(contactDelete())
    await letDeletesPass()

    expect(await log({ inTrash: true })).toMatchObject([{ rstRcvd: '579', changeCause: 'bridge' }])
  })

  it('comes from DXLog.net as another contactinfo', async () => {
    const { send, log } = await openTestBridge()

    await send(contactInfo({ ID: undefined, guid: 'g' }), contactInfo({ ID: undefined, guid: 'g', call: 'K1ABC', newqso: 'False' }))

    expect(callsOf(await log())).toEqual(['K1ABC'])
  })
})

it('writes nothing for a repeated packet', async () => {
  const { send, log } = await openTestBridge()
  await send(contactInfo({ operator: 'K2OP' }))
  const before = await log()

  await send(contactInfo({ operator: 'K2OP' }))

  expect(await log()).toEqual(before)
})

it('tells apart, with no id, one station worked on two bands in the same minute', async () => {
  const { send, log, letDeletesPass } = await openTestBridge()
  const onTwoMetres = { ID: undefined, band: '144', txfreq: '14420000', rxfreq: '14420000' }
  await send(contactInfo({ ID: undefined }), contactInfo(onTwoMetres), contactDelete(onTwoMetres))
  await letDeletesPass()

  expect(await log()).toMatchObject([{ band: '20m' }])
  expect(await log({ inTrash: true })).toMatchObject([{ band: '2m' }])
})

it('changes no contact that it did not make', async () => {
  const { send, log, letDeletesPass, station } = await openTestBridge()
  const twin = contact({ qsoDateTimeUtc: '2026-06-10T11:05:30Z', mode: 'CW' })
  const others = [await station.logbook.add({ ...twin, sourceId: 'a1' }, 'import'), await station.logbook.add(twin)]

  await send(contactDelete(), contactDelete({ ID: undefined }), contactDelete({ ID: others[1].id }))
  await letDeletesPass()
  await send(...contactEdit({ call: 'K1ABC' }))

  expect(await log()).toEqual([expect.objectContaining({ call: 'K1ABC', source: 'bridge' }), ...others.reverse()])
})

it('leaves deleted a contact that the operator deleted on the phone', async () => {
  const { send, log, station } = await openTestBridge()
  await send(contactInfo())
  await station.logbook.trash({})

  await send(contactInfo(), ...contactEdit({ call: 'K1ABC' }))

  expect(await log()).toEqual([])
})

it('gives My Grid only to contacts made under my own call', async () => {
  const { send, log } = await openTestBridge()

  await send(contactInfo({ mycall: 'W1AW', operator: 'N0CALL' }))

  expect(await log()).toMatchObject([{ myCall: 'W1AW', myGrid: null, extraAdif: { OPERATOR: 'N0CALL' } }])
})

it('keeps contacts that cannot be saved, says so, and saves them later', async () => {
  const { send, log, station, device, clock } = await openTestBridge()
  await device.driver.execute('PRAGMA query_only = ON', [])
  await send(contactInfo(), contactInfo({ ID: 'a2', call: 'K2CD' }))
  expect(station.bridge.status().isSaving).toBe(false)

  await device.driver.execute('PRAGMA query_only = OFF', [])
  clock.advance(SAVE_RETRY_MS)
  await until(() => station.bridge.status().isSaving)

  expect(callsOf(await log())).toEqual(['K1AB', 'K2CD'])
})

it('says when its port is taken, and has it once it is free', async () => {
  const first = await openTestBridge()
  const { station } = await openTestApp()

  await station.bridge.listen(first.port)
  expect(station.bridge.status()).toMatchObject({ phase: 'disabled', problem: { key: 'field.bridge.portTaken' } })

  await first.station.bridge.stop()
  await station.bridge.listen(first.port)
  await sendPackets(first.port, [contactInfo()])
  await until(() => station.logbook.count())
  expect(await first.log()).toEqual([])
})

it('opens no port for the station alone, as in the command\'s import and export', async () => {
  const app = await openTestApp({ settings: { n1mmOn: true } })

  await app.restart()

  expect(app.station.bridge.status().phase).toBe('off')
})

it('ends 5,000 packets, a tenth malformed or repeated, with exactly the right contacts and counts', async () => {
  const { send, log, letDeletesPass, station } = await openTestBridge()
  const { packets, malformed, calls } = contestTraffic({ count: 5000, seed: 9 })

  // No more at once than the system's smallest socket buffer holds.
  for (const burst of chunked(packets, 40)) await send(...burst)
  await letDeletesPass()

  expect(callsOf(await log())).toEqual(calls.sort())
  expect(station.bridge.status()).toMatchObject({ received: 5000 - malformed, malformed })
})
