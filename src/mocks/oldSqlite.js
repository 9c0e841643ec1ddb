// SQLite 3.39, the release that the phone's library holds, in memory. `npm run test:old-sqlite` puts every test on it.

import { sqlJsDriver } from './sqlJsDriver'

let loading

export async function openOldSqlite () {
  return sqlJsDriver(await (loading ??= import('sql.js/dist/sql-asm-memory-growth.js').then(({ default: load }) => load())))
}
