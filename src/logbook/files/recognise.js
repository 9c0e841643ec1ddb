// What kind of file the operator picked, judged by its first bytes and never by its name.

import { createTagFinder } from '../../tools/adif/tags'
import { csvBackup } from '../../tools/backup/csvBackup'
import { BACKUP_FORMAT } from '../../tools/backup/format'
import { jsonBackup } from '../../tools/backup/jsonBackup'
import { sniffCsvLog } from '../../tools/csv/readCsvLog'
import { Problem } from '../../tools/problem'
import { textOfBytes } from '../../tools/text'

export const BACKUPS = { json: jsonBackup, csv: csvBackup }

const MEGABYTE = 1e6
const LARGEST_LOG_MB = 100
const START_BYTES = 64 * 1024
const ADI_LANDMARKS = ['EOH', 'EOR', 'CALL']
const OTHER_KINDS = [
  [/^\s*$/, 'empty'],
  [/^PK[^]{2,28}(\[Content_Types]|mimetype|_rels|xl\/|docProps)|^ÐÏ/, 'workbook'],
  [/^PK/, 'archive'],
  [new RegExp(BACKUP_FORMAT), 'damagedBackup'],
  [/<ADX[\s>]/i, 'adx'],
  [/^\s*START-OF-LOG/i, 'cabrillo'],
  [/^/, 'notALog']
]

/** Resolves to `{ backup }`, one of BACKUPS, or to `{ log }`, 'adi' or 'csv'. Anything else is refused. */
export async function recognise (file) {
  const start = textOfBytes(await file.read(0, START_BYTES))
  const backup = Object.values(BACKUPS).find(({ recognises }) => recognises(start))
  if (backup) return { backup }

  if (file.size > LARGEST_LOG_MB * MEGABYTE) {
    throw new Problem('files.refused.tooLarge', { size: Math.ceil(file.size / MEGABYTE), limit: LARGEST_LOG_MB })
  }
  // A comment in a spreadsheet may hold a tag, and the header of an ADI file may list columns.
  const sheet = sniffCsvLog(start)
  if (!sheet?.isDated && hasAdiLandmark(start)) return { log: 'adi' }
  if (sheet) return { log: 'csv' }
  throw new Problem(`files.refused.${OTHER_KINDS.find(([pattern]) => pattern.test(start))[1]}`)
}

function hasAdiLandmark (start) {
  const tags = createTagFinder(start)
  let tag = tags.seek(0)
  while (tag && !ADI_LANDMARKS.includes(tag.name)) tag = tags.seek(tags.end)
  return Boolean(tag)
}
