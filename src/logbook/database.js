// The one SQLite connection. Everything takes its turn, so no write is ever caught up in another's rollback.

import { createEmitter } from '../tools/emitter'
import { createQueue } from '../tools/queue'

import { migrate } from './migrations'

/**
 * `driver` is `{ execute (sql, params) → rows, close () }`.
 * Query functions take a `sql (text, params) → rows`: either `db.sql` or the one that a transaction hands out.
 */
export async function openDatabase (driver) {
  const inTurn = createQueue()
  const changes = createEmitter()
  const execute = (text, params = []) => driver.execute(text, params)

  const transaction = work => inTurn(async () => {
    await execute('BEGIN IMMEDIATE')
    try {
      const result = await work(execute)
      await execute('COMMIT')
      return result
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and refuses to do so again.
      await execute('ROLLBACK').catch(() => {})
      throw error
    }
  })

  await migrate(execute, transaction)

  return {
    sql: (text, params) => inTurn(() => execute(text, params)),
    transaction,
    /** A transaction that, once committed, tells the screens which topic to read again. */
    async write (topic, work) {
      const result = await transaction(work)
      changes.emit(topic)
      return result
    },
    changes,
    close: () => inTurn(() => driver.close())
  }
}
