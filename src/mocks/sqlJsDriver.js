// The app's database driver on sql.js, which is SQLite compiled to JavaScript.

export function sqlJsDriver ({ Database }) {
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
