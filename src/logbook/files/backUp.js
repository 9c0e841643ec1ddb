// Writes everything that the app stores, secrets apart, as a backup.

import { BACKUP_FORMAT, BACKUP_VERSION } from '../../tools/backup/format'
import { dumpAccounts, dumpLinks } from '../syncBackup'

import { BACKUP_TABLES } from './backupTables'

const CONTACTS_PER_PAGE = 200
// Few enough that a page fits the 32,767 characters of a spreadsheet's cell.
const OTHERS_PER_PAGE = 40
// They mean something only in this database.
const LOCAL_COLUMNS = ['seq', 'revision', 'changeCause']

const SECTIONS = {
  contacts: { name: 'qsos', key: 'seq', where: 'purgedAt IS NULL', limit: CONTACTS_PER_PAGE, itemsOf: contactsOf },
  tombstones: { name: 'qsos', key: 'seq', where: 'purgedAt IS NOT NULL', itemsOf: contactsOf },
  ...BACKUP_TABLES
}

/** Runs inside one transaction, so that the backup is of one moment. `details` go into its head. Resolves to the number of contacts. */
export async function backUp (sql, backup, { details, append, step }) {
  const counts = {}
  for (const [section, { name, where = 'true' }] of Object.entries(SECTIONS)) {
    [{ count: counts[section] }] = await sql(`SELECT count(*) AS count FROM ${name} WHERE ${where}`)
  }
  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, counts, ...details, accounts: await dumpAccounts(sql) }

  let count = 0
  const pagerOf = (section, { name, key, where = 'true', limit = OTHERS_PER_PAGE, itemsOf }) => {
    let after = key === 'seq' ? 0 : ''
    return async () => {
      const rows = counts[section] > 0 ? await sql(`SELECT * FROM ${name} WHERE ${key} > ? AND ${where} ORDER BY ${key} LIMIT ?`, [after, limit]) : []
      after = rows[rows.length - 1]?.[key]
      if (section === 'contacts') count += rows.length
      await step({ fraction: count / Math.max(1, counts.contacts), count })
      return itemsOf ? itemsOf(sql, rows) : rows
    }
  }
  const sections = Object.fromEntries(Object.entries(SECTIONS).map(([section, table]) => [section, pagerOf(section, table)]))
  await backup.write({ head, sections }, append)
  return counts.contacts
}

async function contactsOf (sql, rows) {
  const linksOf = await dumpLinks(sql, rows.map(({ seq }) => seq))
  const columns = Object.keys(rows[0] ?? {}).filter(column => !LOCAL_COLUMNS.includes(column))
  return rows.map(row => {
    const contact = {}
    for (const column of columns) {
      if (row[column] !== null) contact[column] = row[column]
    }
    contact.extraAdif = JSON.parse(row.extraAdif)
    contact.sync = linksOf.get(row.seq)
    return contact
  })
}
