// SQLite 3.39, the release that the phone's library holds, in memory. `npm run test:old-sqlite` puts every test on it.

let loading

export async function openOldSqlite () {
  const { Database } = await (loading ??= import('sql.js/dist/sql-asm-memory-growth.js').then(({ default: load }) => load()))
  const database = new Database()
  return {
    async execute (sql, params) {
      const [{ columns, values } = { values: [] }] = database.exec(sql, params)
      return values.map(row => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
    },
    // The data lives on, for a test that restarts the app.
    close () {}
  }
}
