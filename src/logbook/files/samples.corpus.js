// Real logs and known failure cases, each imported and then exported.

import { readFileSync } from 'node:fs'

import { backupOf, exportOf, importInto, storedContacts } from '../../mocks/testFiles'
import { openTestApp } from '../../mocks/testStation'
import { readAdi } from '../../tools/adif/readAdi'
import { textOfBytes } from '../../tools/text'

const SAMPLES = ['adif', 'adif-cases'].flatMap(name => {
  const folder = `../shared/samples/${name}`
  const expected = JSON.parse(readFileSync(`${folder}/expected.json`, 'utf8'))
  return Object.entries(expected).map(([file, expectation]) => [file, readFileSync(`${folder}/${file}`), expectation])
})

function comparable (name, value = '') {
  const text = value.trim().replace(/\r\n/g, '\n')
  if (/^FREQ(_RX)?$/.test(name)) return Number(text)
  if (/^TIME_(ON|OFF)$/.test(name)) return text.padEnd(6, '0')
  return /^(CALL|BAND|BAND_RX|MODE|SUBMODE|(MY_)?GRIDSQUARE)$/.test(name) ? text.toUpperCase() : text
}

const comparables = (record, names = Object.keys(record)) => Object.fromEntries(names.map(name => [name, comparable(name, record[name])]))

async function imported (contents) {
  const app = await openTestApp({ settings: { myCall: '' } })
  await importInto(app, contents)
  return app
}

const logOf = async app => readAdi(await exportOf(app)).records.map(record => comparables(record))

describe.each(SAMPLES)('%s', (file, bytes, { records, qsos }) => {
  it('gives its expected contacts', async () => {
    const exported = readAdi(await exportOf(await imported(bytes))).records

    expect(exported).toHaveLength(records)
    for (const qso of qsos) {
      const candidates = exported.map(record => comparables(record, Object.keys(qso)))
      expect(candidates).toContainEqual(comparables(qso))
      exported.splice(candidates.findIndex(candidate => JSON.stringify(candidate) === JSON.stringify(comparables(qso))), 1)
    }
  })

  it('adds nothing the second time, nor does its export', async () => {
    const app = await imported(bytes)

    for (const again of [bytes, await exportOf(app), await exportOf(app, 'csv')]) {
      expect(await importInto(app, again)).toMatchObject({ added: 0, present: records })
    }
  })

  it('survives each export and each backup', async () => {
    const app = await imported(bytes)

    for (const format of ['adif', 'csv']) expect(await logOf(await imported(await exportOf(app, format)))).toEqual(await logOf(app))
    for (const format of ['json', 'csv']) expect(await storedContacts(await imported(await backupOf(app, format)))).toEqual(await storedContacts(app))
  })

  it('gives the same log however it was saved', async () => {
    const text = textOfBytes(bytes)
    const log = await logOf(await imported(bytes))
    const resaved = [
      text.replace(/\r?\n/g, '\n'),
      `\uFEFF${text.replace(/\r?\n/g, '\r\n')}`,
      Buffer.from(`\uFEFF${text}\n\n`, 'utf16le')
    ]

    for (const contents of resaved) expect(await logOf(await imported(contents))).toEqual(log)
  })
})
