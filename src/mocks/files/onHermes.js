// An entry for the Hermes VM: takes contacts out to each kind of file and back, through bytes.

import { openLog } from '../../logbook/files/openLog'
import { readBackup } from '../../logbook/files/readBackup'
import { BACKUPS, recognise } from '../../logbook/files/recognise'
import { qsoFromRecord, recordFromQso } from '../../tools/adif/qsoRecord'
import { writeAdi } from '../../tools/adif/writeAdi'
import { BACKUP_FORMAT, BACKUP_VERSION } from '../../tools/backup/format'
import { bytesOfText } from '../../tools/text'

const fileOf = bytes => ({ size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) })

async function contactsIn (bytes) {
  const file = fileOf(bytes)
  const { backup, log } = await recognise(file)
  const contacts = []
  if (backup) {
    await readBackup(file, backup, { onHead () {}, onItems: (section, items) => contacts.push(...items) })
  } else {
    const source = await openLog(file, log, { step: async () => {} })
    for (let entries = source.next(); entries; entries = source.next()) contacts.push(...entries.map(({ record }) => qsoFromRecord(record).qso))
  }
  return contacts
}

async function backedUp (backup, qsos) {
  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, counts: { contacts: qsos.length }, settings: {}, accounts: [] }
  const pages = [qsos]
  let text = ''
  await backup.write({ head, sections: { contacts: async () => pages.shift() ?? [] } }, piece => { text += piece })
  return text
}

/** `foreign` are files of other programs, each a list of bytes. */
export async function run ({ qsos, foreign }) {
  const written = [writeAdi(qsos.map(recordFromQso)), await backedUp(BACKUPS.csv, qsos), await backedUp(BACKUPS.json, qsos)]
  return Promise.all([...written.map(text => bytesOfText(text)), ...foreign.map(bytes => Uint8Array.from(bytes))].map(contactsIn))
}
