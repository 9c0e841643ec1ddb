// A test station that exports into memory, and reads each file back with a parser that is not ours.

import { AdifParser } from 'adif-parser-ts'

import { contact, openTestApp } from './testStation'

export const recordsIn = text => AdifParser.parseAdi(text).records ?? []

export async function openExportedApp (options) {
  const app = await openTestApp(options)
  const plan = (kind, choice) => app.station.sync.exports.plan({ kind, choice: { scope: 'new', ...choice } })

  async function write (...plans) {
    const createFile = async name => {
      const parts = []
      return { name, parts, append: async text => { parts.push(text) } }
    }
    const { files, deliveries } = await app.station.sync.exports.write(plans, { createFile })
    return { deliveries, files: files.map(({ name, parts }) => ({ name, parts, text: parts.join(''), records: recordsIn(parts.join('')) })) }
  }

  return Object.assign(app, {
    plan,
    write,
    add: fields => app.station.logbook.add(contact(fields), fields?.cause),

    /** Exports and delivers. Resolves to the files, each `{ name, text, records }`. */
    async exportTo (kind, choice) {
      const { files, deliveries } = await write(await plan(kind, choice))
      for (const delivery of deliveries) await app.station.sync.exports.markDelivered(delivery)
      app.clock.advance(1000)
      return files
    }
  })
}
