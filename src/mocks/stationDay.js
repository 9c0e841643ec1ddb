// An operator's day on the whole station, using nothing of Node's, so that it can run on the Hermes VM too.

import { openStation } from '../station'
import { recordFromQso } from '../tools/adif/qsoRecord'
import { writeAdi } from '../tools/adif/writeAdi'
import { bytesOfText } from '../tools/text'

import { createFakeService } from './fakeService'
import { SAMPLE_STATION, sampleContacts } from './sampleLog'
import { sqlJsDriver } from './sqlJsDriver'
import { createTestClock } from './testClock'

function fileOf (text) {
  const bytes = bytesOfText(text)
  return { name: 'log', size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) }
}

async function written (write) {
  let text = ''
  await write(piece => { text += piece })
  return text
}

function openPhone (driver, service, secrets) {
  return openStation({
    driver,
    clock: createTestClock(),
    services: [service],
    settings: { get: () => SAMPLE_STATION, merge () {} },
    secrets: { get: async name => secrets.get(name), set: async (name, text) => secrets.set(name, text) }
  })
}

export async function playDay (openDriver) {
  const service = createFakeService({ statusFields: { sent: 'LOTW_QSL_SENT' } })
  const secrets = new Map()
  const { files, logbook, sync } = await openPhone(await openDriver(), service, secrets)
  const [remoteOnly, ...contacts] = sampleContacts({ count: 41 })
  const { id } = await sync.accounts.create('fake', { token: 'x' })

  const { added } = await files.importFile(fileOf(writeAdi(contacts.map(recordFromQso))))
  const first = await sync.upload(id)
  const [edited, deleted] = await logbook.page({})
  await logbook.edit(edited.id, { comment: 'Grüße <eor> 📻' })
  await logbook.trash({ ids: [deleted.id] })
  service.remote.downloads = [remoteOnly, ...contacts].map(qso => ({ qso }))
  const [{ downloaded, uploaded }] = await sync.all()

  const phone = await openPhone(await openDriver(), service, secrets)
  await phone.files.importFile(fileOf(await written(append => files.backUp({ format: 'csv', append }))))
  const afterRestore = await phone.sync.upload(id)
  const adif = await written(append => phone.files.exportLog({ format: 'adif', append }))

  return { counts: [added, first.sent, downloaded.added, uploaded.sent, uploaded.removed, afterRestore.sent], records: adif.split('<EOH>')[1] }
}

/** The entry on Hermes, where a prelude has defined `initSqlJs` and `AbortController`. */
export const run = () => playDay(() => globalThis.initSqlJs().then(sqlJsDriver))
