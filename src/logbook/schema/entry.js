// Format 1: what the contact form keeps, and the callsign cache.

export const ENTRY_SCHEMA = [
  "CREATE INDEX qsos_logged_here ON qsos (seq) WHERE source = 'operator' AND deletedAt IS NULL",
  'CREATE TABLE entry_state (name TEXT PRIMARY KEY, json TEXT NOT NULL)',
  // `answer` is 'full', 'thin' (from an account without a subscription) or 'missing'.
  `CREATE TABLE callsign_cache (
    call TEXT PRIMARY KEY,
    name TEXT, qth TEXT, grid TEXT, country TEXT, photoUrl TEXT,
    answer TEXT NOT NULL,
    fetchedAt TEXT NOT NULL
  ) WITHOUT ROWID`,
  // Derived from the log, one row a contact. `dxcc` is null for a contact that does not count.
  `CREATE TABLE worked_countries (
    seq INTEGER PRIMARY KEY REFERENCES qsos (seq) ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    dxcc INTEGER,
    band TEXT
  )`,
  'CREATE INDEX worked_countries_by_band ON worked_countries (dxcc, band)',
  'CREATE INDEX worked_countries_by_revision ON worked_countries (revision)'
]
