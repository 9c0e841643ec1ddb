// The tables that a backup holds row for row, by section. The others hold contacts and accounts, or are derived from them.

import { cacheCallsigns } from '../callsignCache'
import { insertRows } from '../statements'

function table (name, columns) {
  const into = { into: name, columns, onConflict: 'ON CONFLICT DO NOTHING' }
  return { name, key: columns[0], restore: (sql, rows) => insertRows(sql, into, rows.map(row => columns.map(column => row[column] ?? null))) }
}

export const BACKUP_TABLES = {
  imports: table('imports', ['id', 'fileName', 'importedAt', 'report', 'revivedIds', 'undoneAt']),
  userFields: table('user_fields', ['name', 'declaration', 'type']),
  entryState: table('entry_state', ['name', 'json']),
  callsignCache: { name: 'callsign_cache', key: 'call', restore: cacheCallsigns }
}
