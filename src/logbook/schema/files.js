// Format 1: past imports, and the user-defined ADIF fields that their files declared.

export const FILES_SCHEMA = [
  // `revivedIds` lists the contacts that the import brought back from the trash.
  `CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    report TEXT NOT NULL,
    revivedIds TEXT NOT NULL,
    undoneAt TEXT
  )`,
  'CREATE TABLE user_fields (name TEXT PRIMARY KEY, declaration TEXT NOT NULL, type TEXT NOT NULL)'
]
