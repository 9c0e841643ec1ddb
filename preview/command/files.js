// `ham-logbook import` and `ham-logbook export`: the app's own code, on a data folder.

import { existsSync } from 'node:fs'
import { promisify } from 'node:util'

import { inWords } from '../../src/i18n'
import { reportLines } from '../../src/i18n/importReport'
import { openApp } from '../../src/store/openApp'
import { DATE_ORDERS } from '../../src/tools/csv/dates'
import { openNodeDevice } from '../device'
import { openFile } from '../device/openFile'

const EXPORTS = new Map([
  ['adif', (files, append) => files.exportLog({ format: 'adif', append })],
  ['csv', (files, append) => files.backUp({ format: 'csv', append })],
  ['json', (files, append) => files.backUp({ format: 'json', append })]
])
const DATE_ORDER_HINT = `Add ${DATE_ORDERS.map(order => `--date-order ${order}`).join(' or ')}.`

async function withFiles (folder, work) {
  const { station, close } = await openApp(openNodeDevice(folder))
  try {
    return await work(station.files)
  } finally {
    await close()
  }
}

export async function importFile ({ data, operands: [path, ...others], 'date-order': dateOrder }) {
  if (!path || others.length > 0) throw new Error('Name one file to import.')
  if (dateOrder && !DATE_ORDERS.includes(dateOrder)) throw new Error(`Unknown date order "${dateOrder}". ${DATE_ORDER_HINT}`)
  if (!existsSync(path)) throw new Error(`There is no file at ${path}.`)

  const file = await openFile(path)
  const report = await withFiles(data, files => files.importFile(file, { dateOrder })).finally(file.discard).catch(error => {
    throw error.key === 'files.dateOrder.unknown' ? new Error(`${inWords(error)} ${DATE_ORDER_HINT}`) : error
  })

  const text = reportLines(report).flatMap(({ text, details }) => [text, ...details.map(detail => `  ${detail}`)]).join('\n')
  const allWereSkipped = Object.keys(report.skipped ?? {}).length > 0 && report.added + report.present + report.revived === 0
  if (allWereSkipped) throw new Error(text)
  console.log(text)
}

export function exportFile ({ data, format }) {
  if (!EXPORTS.has(format)) throw new Error(`Unknown format "${format}". Choose one of ${Array.from(EXPORTS.keys()).join(', ')}.`)
  // A reader that stops early, as `head` does, fails the write that is under way, and that is report enough.
  process.stdout.on('error', () => {})
  const append = promisify(process.stdout.write.bind(process.stdout))
  return withFiles(data, files => EXPORTS.get(format)(files, append))
}
