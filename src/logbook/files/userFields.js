// The declarations of user-defined ADIF fields, kept from each import for the header of an export.

import { insertRows } from '../statements'

/** A field's first declaration stands. */
export function keepUserFields (sql, userFields) {
  const rows = userFields.map(({ declaration, type }) => [declaration.split(',')[0].trim().toUpperCase(), declaration, type])
  return insertRows(sql, { into: 'user_fields', columns: ['name', 'declaration', 'type'], onConflict: 'ON CONFLICT DO NOTHING' }, rows)
}

export function allUserFields (sql) {
  return sql('SELECT declaration, type FROM user_fields ORDER BY rowid')
}
