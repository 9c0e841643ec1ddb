// Running counts of the log, so that the map and the statistics never read every contact.
// An insert costs nothing: new rows are added when a tally is next read. Triggers follow changes to rows already counted.

/** Each of these takes a contact's table or alias. */
export const isCounted = qso => `${qso}.deletedAt IS NULL AND ${qso}.heldReason IS NULL`

/** A grid column in capitals, to six characters at most. Blank if it holds no grid, as an imported one may not. */
export const locatorIn = column => `CASE
  WHEN upper(${column}) GLOB '[A-R][A-R][0-9][0-9][A-X][A-X]*' THEN upper(substr(${column}, 1, 6))
  WHEN upper(${column}) GLOB '[A-R][A-R][0-9][0-9]*' THEN upper(substr(${column}, 1, 4))
  ELSE '' END`

const TALLIES = {
  month_tallies: {
    follows: ['qsoDateTimeUtc', 'band', 'mode', 'submode'],
    keyOf: qso => ({
      month: `substr(${qso}.qsoDateTimeUtc, 1, 7)`,
      band: `coalesce(${qso}.band, '')`,
      mode: `coalesce(${qso}.mode, '')`,
      submode: `coalesce(${qso}.submode, '')`
    })
  },
  path_tallies: {
    follows: ['gridsquare', 'myGrid', 'call'],
    keyOf: qso => ({
      grid: locatorIn(`${qso}.gridsquare`),
      myGrid: locatorIn(`${qso}.myGrid`),
      call: `CASE ${locatorIn(`${qso}.gridsquare`)} WHEN '' THEN ${qso}.call ELSE '' END`
    })
  }
}

const LAST_SEQ = '(SELECT coalesce(max(seq), 0) FROM qsos)'
const countedUpTo = table => `(SELECT seq FROM tally_marks WHERE tally = '${table}')`

function adding (table, qso, condition) {
  const source = qso === 'qsos' ? 'FROM qsos' : ''
  return `INSERT INTO ${table} SELECT ${Object.values(TALLIES[table].keyOf(qso)).join()}, 1 ${source} WHERE ${condition}
    ON CONFLICT DO UPDATE SET count = count + 1`
}

function removingOld (table) {
  const itsRow = Object.entries(TALLIES[table].keyOf('old')).map(([column, value]) => `${column} = ${value}`).join(' AND ')
  return `UPDATE ${table} SET count = count - 1 WHERE ${isCounted('old')} AND ${itsRow};
    DELETE FROM ${table} WHERE count = 0 AND ${itsRow}`
}

export const TALLY_SCHEMA = [
  'CREATE TABLE tally_marks (tally TEXT PRIMARY KEY, seq INTEGER NOT NULL) WITHOUT ROWID',
  ...Object.entries(TALLIES).flatMap(([table, { follows, keyOf }]) => {
    const key = Object.keys(keyOf('qsos'))
    return [
      `CREATE TABLE ${table} (${key.map(column => `${column} TEXT`).join()}, count INTEGER NOT NULL, PRIMARY KEY (${key.join()})) WITHOUT ROWID`,
      `INSERT INTO tally_marks VALUES ('${table}', 0)`,
      `CREATE TRIGGER ${table}_after_update AFTER UPDATE OF ${follows.join()}, deletedAt, heldReason ON qsos
       WHEN old.seq <= ${countedUpTo(table)} BEGIN
         ${removingOld(table)};
         ${adding(table, 'new', isCounted('new'))};
       END`,
      // The mark falls back, because the seq of a deleted last row is used again.
      `CREATE TRIGGER ${table}_after_delete AFTER DELETE ON qsos
       WHEN old.seq <= ${countedUpTo(table)} BEGIN
         ${removingOld(table)};
         UPDATE tally_marks SET seq = ${LAST_SEQ} WHERE tally = '${table}' AND seq > ${LAST_SEQ};
       END`
    ]
  })
]

/** Adds the contacts that came since the tally was last read. */
export function updateTally (db, table) {
  return db.transaction(async sql => {
    await sql(adding(table, 'qsos', `seq > ${countedUpTo(table)} AND ${isCounted('qsos')}`))
    await sql(`UPDATE tally_marks SET seq = ${LAST_SEQ} WHERE tally = ? AND seq <> ${LAST_SEQ}`, [table])
  })
}

export async function updateTallies (db) {
  for (const table of Object.keys(TALLIES)) await updateTally(db, table)
}
