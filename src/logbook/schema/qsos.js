// Format 1: the master log. docs/architecture.md explains the bookkeeping columns.

const importedText = name => `CASE WHEN instr(extraAdif, '"${name}"') THEN extraAdif ->> '${name}' END`

const SEARCHED = ['gridsquare', 'potaRef', 'sotaRef', 'wwffRef', 'myPotaRef', 'mySotaRef', 'myWwffRef', importedText('SIG_INFO'), importedText('MY_SIG_INFO')]

/** All that a search looks through. A query that spells it just so is answered from the index, without reading a row. */
export const SEARCH_TEXT = `upper(call${SEARCHED.map(value => ` || coalesce(' ' || (${value}), '')`).join('')})`

const tally = (row, change) => `
  INSERT INTO qso_tallies SELECT coalesce(${row}.band, ''), coalesce(${row}.mode, ''), coalesce(${row}.submode, ''), ${change}
  WHERE ${row}.deletedAt IS NULL ON CONFLICT DO UPDATE SET count = count + ${change};`

export const QSO_SCHEMA = [
  `CREATE TABLE qsos (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    call TEXT NOT NULL,
    qsoDateTimeUtc TEXT NOT NULL,
    freqMHz REAL, band TEXT, mode TEXT, submode TEXT, rstSent TEXT, rstRcvd TEXT,
    name TEXT, qth TEXT, gridsquare TEXT, myGrid TEXT, myCall TEXT, comment TEXT, notes TEXT,
    potaRef TEXT, sotaRef TEXT, wwffRef TEXT, myPotaRef TEXT, mySotaRef TEXT, myWwffRef TEXT,
    contestId TEXT, srx INTEGER, stx INTEGER, srxString TEXT, stxString TEXT,
    propMode TEXT, satName TEXT, satMode TEXT, freqRxMHz REAL, bandRx TEXT,
    extraAdif TEXT NOT NULL,
    source TEXT NOT NULL,
    sourceId TEXT,
    heldReason TEXT,
    asImported TEXT,
    revision INTEGER NOT NULL,
    changeCause TEXT NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deletedAt TEXT, purgedAt TEXT
  )`,
  `CREATE INDEX qsos_by_time ON qsos (qsoDateTimeUtc, seq, band, mode, submode, ${SEARCH_TEXT}) WHERE deletedAt IS NULL`,
  'CREATE INDEX qsos_by_call ON qsos (call, qsoDateTimeUtc)',
  'CREATE INDEX qsos_by_revision ON qsos (revision)',
  'CREATE INDEX qsos_in_trash ON qsos (qsoDateTimeUtc) WHERE deletedAt IS NOT NULL AND purgedAt IS NULL',
  'CREATE INDEX qsos_held ON qsos (qsoDateTimeUtc) WHERE heldReason IS NOT NULL AND deletedAt IS NULL',
  // The live contacts by band and mode, so that the log's size and its filters' choices need no scan.
  'CREATE TABLE qso_tallies (band TEXT, mode TEXT, submode TEXT, count INTEGER NOT NULL, PRIMARY KEY (band, mode, submode)) WITHOUT ROWID',
  `CREATE TRIGGER tally_insert AFTER INSERT ON qsos BEGIN ${tally('new', 1)} END`,
  `CREATE TRIGGER tally_delete AFTER DELETE ON qsos BEGIN ${tally('old', -1)} END`,
  `CREATE TRIGGER tally_update AFTER UPDATE OF band, mode, submode, deletedAt ON qsos BEGIN ${tally('old', -1)} ${tally('new', 1)} END`,
  'CREATE TABLE revision_counter (latest INTEGER NOT NULL)',
  'INSERT INTO revision_counter VALUES (0)'
]
