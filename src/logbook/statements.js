// Statement shapes that several tables share.

import { chunked } from '../tools/lists'

const VALUES_PER_STATEMENT = 4000

/** Binds a list of any length as one parameter: `seq IN ${LIST}` with `JSON.stringify(seqs)`. */
export const LIST = '(SELECT value FROM json_each(?))'

/** Many rows a statement, because every statement is a round trip to the native side. Rows are arrays in column order. */
export async function insertRows (sql, { into, columns, onConflict = '' }, rows) {
  const placeholders = `(${columns.map(() => '?').join()})`
  for (const chunk of chunked(rows, Math.floor(VALUES_PER_STATEMENT / columns.length))) {
    await sql(`INSERT INTO ${into} (${columns.join()}) VALUES ${chunk.map(() => placeholders).join()} ${onConflict}`, [].concat(...chunk))
  }
}
