// What the CSV and JSON backups share. A backup is a head and named sections of items, each written and read in pieces.
// The head counts every section, which is how a backup that lost its end is known.

import { Problem } from '../problem'

export const BACKUP_FORMAT = 'HamLogbook backup'
export const BACKUP_VERSION = 1

export const damagedBackup = () => new Problem('files.refused.damagedBackup')

export function parsedJson (text) {
  try {
    return JSON.parse(text)
  } catch {
    throw damagedBackup()
  }
}

export function checkHead (head) {
  if (head?.version > BACKUP_VERSION) throw new Problem('files.refused.newerBackup')
  if (head?.format !== BACKUP_FORMAT || !head.counts || !head.settings || !Array.isArray(head.accounts)) throw damagedBackup()
}
