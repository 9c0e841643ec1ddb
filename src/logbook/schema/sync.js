// Format 1: accounts, and what each has been sent. docs/sync.md describes a link.

const countIn = `INSERT INTO link_counts VALUES (NEW.accountSeq, NEW.status, NEW.reason, 1)
  ON CONFLICT DO UPDATE SET count = count + 1;`
const countOut = `UPDATE link_counts SET count = count - 1
  WHERE accountSeq = OLD.accountSeq AND status = OLD.status AND reason = OLD.reason;`

export const SYNC_SCHEMA = [
  `CREATE TABLE accounts (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    details TEXT NOT NULL
  )`,

  `CREATE TABLE links (
    qsoSeq INTEGER NOT NULL REFERENCES qsos ON DELETE CASCADE,
    accountSeq INTEGER NOT NULL,
    status TEXT NOT NULL,
    reason TEXT NOT NULL,
    details TEXT NOT NULL,
    PRIMARY KEY (qsoSeq, accountSeq)
  ) WITHOUT ROWID`,
  "CREATE INDEX links_unsettled ON links (accountSeq, status, qsoSeq) WHERE status <> 'sent'",

  // Kept by triggers, so that a card's counts cost the same however long the log is.
  `CREATE TABLE link_counts (
    accountSeq INTEGER NOT NULL, status TEXT NOT NULL, reason TEXT NOT NULL, count INTEGER NOT NULL,
    PRIMARY KEY (accountSeq, status, reason)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER link_added AFTER INSERT ON links BEGIN ${countIn} END`,
  `CREATE TRIGGER link_changed AFTER UPDATE ON links BEGIN ${countOut} ${countIn} END`,
  `CREATE TRIGGER link_removed AFTER DELETE ON links BEGIN ${countOut} END`,

  // The next two only index what the links hold, for matching.
  `CREATE TABLE remote_ids (
    accountSeq INTEGER NOT NULL, remoteId TEXT NOT NULL, qsoSeq INTEGER NOT NULL,
    PRIMARY KEY (accountSeq, remoteId, qsoSeq)
  ) WITHOUT ROWID`,
  `CREATE TABLE former_keys (
    qsoSeq INTEGER NOT NULL REFERENCES qsos ON DELETE CASCADE,
    myCall TEXT NOT NULL, call TEXT NOT NULL, qsoDateTimeUtc TEXT NOT NULL, band TEXT NOT NULL, mode TEXT NOT NULL, submode TEXT NOT NULL,
    PRIMARY KEY (call, qsoDateTimeUtc, qsoSeq, band, mode)
  ) WITHOUT ROWID`,
  'CREATE INDEX former_keys_by_qso ON former_keys (qsoSeq)',
  "CREATE INDEX qsos_by_imported_call ON qsos (asImported ->> 'call', asImported ->> 'qsoDateTimeUtc') WHERE asImported IS NOT NULL"
]
