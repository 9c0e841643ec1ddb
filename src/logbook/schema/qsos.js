// Format 1: the master log. docs/architecture.md explains the bookkeeping columns.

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
  'CREATE INDEX qsos_by_time ON qsos (qsoDateTimeUtc) WHERE deletedAt IS NULL',
  'CREATE INDEX qsos_by_call ON qsos (call, qsoDateTimeUtc)',
  'CREATE INDEX qsos_by_revision ON qsos (revision)',
  'CREATE INDEX qsos_in_trash ON qsos (qsoDateTimeUtc) WHERE deletedAt IS NOT NULL AND purgedAt IS NULL',
  'CREATE INDEX qsos_held ON qsos (qsoDateTimeUtc) WHERE heldReason IS NOT NULL AND deletedAt IS NULL',
  'CREATE TABLE revision_counter (latest INTEGER NOT NULL)',
  'INSERT INTO revision_counter VALUES (0)'
]
