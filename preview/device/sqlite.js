// The app's database driver, on better-sqlite3.

import { setTimeout as sleep } from 'node:timers/promises'

import Database from 'better-sqlite3'

const STATEMENTS_KEPT = 200
const BUSY_RETRY_MS = 20

export function openDriver (path) {
  // SQLite's own waiting would block this process, and with it the connection that holds the lock.
  const database = new Database(path, { timeout: 0 })
  const statements = new Map()

  function run (sql, params) {
    if (!statements.has(sql)) {
      if (statements.size === STATEMENTS_KEPT) statements.clear()
      statements.set(sql, database.prepare(sql))
    }
    const statement = statements.get(sql)
    if (statement.reader) return statement.all(params)
    statement.run(params)
    return []
  }

  return {
    async execute (sql, params) {
      for (;;) {
        try {
          return run(sql, params)
        } catch (error) {
          if (error.code !== 'SQLITE_BUSY') throw error
          await sleep(BUSY_RETRY_MS)
        }
      }
    },
    close: () => { database.close() }
  }
}
