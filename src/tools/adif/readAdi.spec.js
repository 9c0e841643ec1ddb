import fc from 'fast-check'

import { createAdiReader, readAdi } from './readAdi'
import { adiHeader, adiRecord, writeAdi } from './writeAdi'

const RUNS = { seed: 73, numRuns: 300 }
const firstRecord = text => readAdi(text).records[0]

describe('a length', () => {
  it.each([
    ['UTF-8 bytes', '<NAME:15>Jörg Süßmann<CALL:4>K1AB<EOR>', 'Jörg Süßmann'],
    ['UTF-8 bytes, where the space after would pass for a character', '<NAME:5>José <CALL:4>K1AB<EOR>', 'José'],
    ['UTF-8 bytes, where a whole field would pass for characters', '<NAME:18>健太健太健太<CALL:4>K1AB<EOR>', '健太健太健太'],
    ['UTF-16 units', '<NAME:5>Al 📻<CALL:4>K1AB<EOR>', 'Al 📻'],
    ['code points', '<NAME:4>📻 Al<CALL:4>K1AB<EOR>', '📻 Al'],
    ['CRLF that has become LF', '<NAME:7>a\nb\nc<CALL:4>K1AB<EOR>', 'a\nb\nc'],
    ['LF that has become CRLF', '<NAME:5>a\r\nb\r\nc\r\n<CALL:4>K1AB<EOR>', 'a\r\nb\r\nc'],
    ['the line break after the value', '<NAME:5>Bob\r\n<CALL:4>K1AB<EOR>', 'Bob'],
    ['letters whose accents were split off later', '<NAME:4>Le\u0301ne\u0301 <CALL:4>K1AB<EOR>', 'Le\u0301ne\u0301'],
    ['more than there is', '<NAME:9>Bob <CALL:4>K1AB <EOR>', 'Bob'],
    ['characters, before a remark', '<NAME:4>José // first name\n<CALL:4>K1AB<EOR>', 'José'],
    ['tags inside the value', '<NAME:22>a <EOR> b <CALL:4>TEST <CALL:4>K1AB <EOR>', 'a <EOR> b <CALL:4>TEST'],
    ['with leading zeros and a type', '<name:003:s>Bob<call:4>K1AB<eor>', 'Bob']
  ])('may count %s', (_, text, name) => {
    expect(readAdi(text).records).toEqual([{ NAME: name, CALL: 'K1AB' }])
  })
})

it('skips whatever is not a tag', () => {
  const { header, records } = readAdi('By <me@example.org> <PROGRAMID>X a < b <ADIF_VER:1>3<eoh><CALL:4>K1AB // x > y\n<eor><eor><APP_LoTW_EOF>')

  expect(header).toEqual({ ADIF_VER: '3' })
  expect(records).toEqual([{ CALL: 'K1AB' }])
})

it('keeps the first value of a repeated field, and takes an empty one as absent', () => {
  expect(firstRecord('<NAME:0><NAME:2>Al<NAME:3>Bob<QTH:0><EOR>')).toEqual({ NAME: 'Al' })
})

it('carries user field declarations from a header it read to one it writes', () => {
  const { userFields } = readAdi('<USERDEF1:12:n>VOLTS,{0:30}<USERDEF2:4>TENT<EOH>')

  expect(userFields).toEqual([{ declaration: 'VOLTS,{0:30}', type: 'N' }, { declaration: 'TENT', type: '' }])
  expect(readAdi(adiHeader(userFields)).userFields).toEqual(userFields)
})

it.each([
  ['<CALL:4>K1AB<EOR>\nThe end', true, 1],
  ['<PROGRAMID:1>X<EOH>', true, 0],
  ['<CALL:4>K1AB<EOR><CALL:4>K2CD', false, 2],
  ['<CALL:4>K1AB<EOR><BAND:3>20', false, 1],
  ['<CALL:4>K1AB<EOR><CA', false, 1]
])('knows whether %j ended whole', (text, endedWhole, count) => {
  expect(readAdi(text)).toMatchObject({ endedWhole, records: { length: count } })
})

it('writes lengths in code points, or as a service counts them', () => {
  expect(adiRecord({ NAME: 'Zoë 📻', QTH: '', STX: 0 })).toBe('<NAME:5>Zoë 📻 <STX:1>0 <EOR>\n')
  expect(adiRecord({ NAME: 'Zoë' }, { lengthOf: Buffer.byteLength, separator: '' })).toBe('<NAME:4>Zoë<EOR>\n')
})

const piece = fc.constantFrom('a', 'é', '健', '📻', '📻📻📻📻📻', ' ', '\n', '\r\n', '<', '>', '<EOR>', ' <EOR>', '<A:1>', '<EOH>')
const value = fc.array(piece, { minLength: 1, maxLength: 6 }).map(pieces => pieces.join(''))
const records = fc.array(fc.record({ CALL: value, NAME: value, NOTES: value }), { maxLength: 4 })

it('reads back exactly what it wrote, however many records are read at a time', () => {
  fc.assert(fc.property(records, written => {
    const reader = createAdiReader(writeAdi(written))

    expect([...reader.read(1), ...reader.read(2), ...reader.read(5)]).toEqual(written)
    expect(reader.read(1)).toEqual([])
  }), { ...RUNS, numRuns: 2000 })
})

it('reads a damaged file without throwing, and keeps the records before the damage', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(5), fc.oneof(piece, fc.constantFrom(':', '9', '99999999999', '\uD83D'))), { maxLength: 8 })
  fc.assert(fc.property(records, damage, (written, cuts) => {
    const damaged = cuts.reduce(
      (text, [at, length, insert]) => text.slice(0, at % (text.length + 1)) + insert + text.slice(at % (text.length + 1) + length),
      written.map(record => adiRecord(record)).join('')
    )

    expect(firstRecord(`<CALL:4>K1AB<EOR>${damaged}`)).toEqual({ CALL: 'K1AB' })
  }), RUNS)
})
