// Files in and out of a test's station.

import { fileOfBytes } from '../../preview/device/fileOfBytes'
import { recordFromQso } from '../tools/adif/qsoRecord'
import { writeAdi } from '../tools/adif/writeAdi'

export const adiOf = qsos => writeAdi(qsos.map(recordFromQso))

/** `contents` is text, to be saved as UTF-8, or bytes. */
export function importInto ({ station }, contents, options) {
  return station.files.importFile(fileOfBytes('log.txt', Buffer.from(contents)), options)
}

async function collected (write) {
  const pieces = []
  await write(text => { pieces.push(text) })
  return pieces.join('')
}

export const exportOf = ({ station }, format = 'adif', selection) => collected(append => station.files.exportLog({ format, selection, append }))
export const backupOf = ({ station }, format) => collected(append => station.files.backUp({ format, append }))

/** Every stored contact, the trash and tombstones too, less the columns that mean something only in one database. */
export async function storedContacts ({ device }) {
  const rows = await device.driver.execute('SELECT * FROM qsos ORDER BY id', [])
  return rows.map(({ seq, revision, changeCause, ...row }) => row)
}
