import fc from 'fast-check'

import { createCat, KENWOOD_MODES } from './cat'
import { createCiv } from './civ'

const bytes = hex => Buffer.from(hex.replaceAll(' ', ''), 'hex')

it.each([
  ['the answer to a frequency question', 'FE FE E0 A4 03 00 40 07 14 00 FD', [{ hertz: 14074000 }]],
  ['a dial turned', 'FE FE 00 A4 00 00 20 22 96 12 FD', [{ hertz: 1296222000 }]],
  ['an old radio\'s four bytes', 'FE FE E0 A4 03 00 40 07 14 FD', [{ hertz: 14074000 }]],
  ['six bytes at 10 GHz', 'FE FE E0 A4 03 00 00 10 68 03 01 FD', [{ hertz: 10368100000 }]],
  ['a mode with no filter byte', 'FE FE FE 00 A4 01 03 FD', [{ modeName: 'CW' }]],
  ['a whole frame after a broken one', 'FE FE E0 A4 03 00 FE FE E0 A4 04 01 01 FD', [{ modeName: 'USB' }]],
  ['USB-D, which the plain answer cannot overrule', 'FE FE E0 A4 26 00 01 01 01 FD FE FE 00 A4 01 01 01 FD', [{ modeName: null }]],
  ['nothing in its own echo', 'FE FE A4 E0 05 00 40 07 07 00 FD', []],
  ['nothing from another radio', 'FE FE 00 94 00 00 40 07 14 00 FD', []],
  ['nothing in a collision', 'FE FE E0 A4 03 00 40 FC 14 00 FD', []]
])('CI-V: reads %s', (_, hex, answers) => {
  expect(createCiv('A4').answersIn(bytes(hex))).toEqual(answers)
})

it('writes a frequency as each protocol documents it', () => {
  expect(Buffer.from(createCiv('A4').tuning(7074000))).toEqual(bytes('FE FE A4 E0 05 00 40 07 07 00 FD'))
  expect(Buffer.from(createCat(KENWOOD_MODES).tuning(7074000)).toString()).toBe('FA00007074000;')
})

it.each([
  ['CI-V', () => createCiv('A4'), bytes('00 FF FE FE E0 A4 03 00 75 98 45 01 FD FE FE E0 A4 04 05 01 FD FE FE E0 A4 FA FD')],
  ['CAT', () => createCat(KENWOOD_MODES), Buffer.from('\0FA00145987500;FB00007000000;MD4;?;')]
])('%s: reads the same however the bytes are split', (_, createProtocol, stream) => {
  fc.assert(fc.property(fc.array(fc.nat(stream.length)), cuts => {
    const protocol = createProtocol()
    const edges = [0, ...cuts.sort((one, other) => one - other)]
    const answers = edges.flatMap((edge, index) => protocol.answersIn(stream.subarray(edge, edges[index + 1])))
    expect(answers).toEqual([{ hertz: 145987500 }, { modeName: 'FM' }, { refused: true }])
  }))
})
