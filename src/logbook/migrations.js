// Brings a database up to this release's format. Released migrations are never edited: add one to the list.

import { Problem } from '../tools/problem'

import { BRIDGE_SCHEMA } from './schema/bridge'
import { ENTRY_SCHEMA } from './schema/entry'
import { EXPLORE_SCHEMA } from './schema/explore'
import { FILES_SCHEMA } from './schema/files'
import { QSO_SCHEMA } from './schema/qsos'
import { SYNC_SCHEMA } from './schema/sync'

const MIGRATIONS = [
  [
    ...QSO_SCHEMA,
    ...ENTRY_SCHEMA,
    ...BRIDGE_SCHEMA,
    ...FILES_SCHEMA,
    ...EXPLORE_SCHEMA,
    ...SYNC_SCHEMA
  ]
]

const CONNECTION_SETTINGS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'cache_size = -32000']

export async function migrate (sql, transaction) {
  const [{ user_version: version }] = await sql('PRAGMA user_version')
  if (version > MIGRATIONS.length) throw new Problem('common.newerDatabase')

  for (const setting of CONNECTION_SETTINGS) await sql(`PRAGMA ${setting}`)
  if (version === MIGRATIONS.length) return

  await transaction(async sql => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql(statement)
    await sql(`PRAGMA user_version = ${MIGRATIONS.length}`)
  })
}
