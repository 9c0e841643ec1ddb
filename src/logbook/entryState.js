// What the contact form remembers between visits, by name.

export async function readEntryState (sql, name) {
  const [row] = await sql('SELECT json FROM entry_state WHERE name = ?', [name])
  return row && JSON.parse(row.json)
}

export function writeEntryState (sql, name, value) {
  return sql('REPLACE INTO entry_state VALUES (?, ?)', [name, JSON.stringify(value)])
}

export function eraseEntryState (sql) {
  return sql('DELETE FROM entry_state')
}
