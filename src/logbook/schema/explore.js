// Format 1: the tallies behind the map and the statistics, and the last result of each feed.

import { TALLY_SCHEMA } from '../tallies'

export const EXPLORE_SCHEMA = [
  ...TALLY_SCHEMA,
  // Where a callsign's country lies, for contacts without a grid. Blank for an unknown prefix.
  'CREATE TABLE call_grids (call TEXT PRIMARY KEY, grid TEXT NOT NULL) WITHOUT ROWID',
  `CREATE TABLE feed_results (
    feed TEXT NOT NULL,
    subject TEXT NOT NULL,
    data TEXT, fetchedAt TEXT,
    failure TEXT, askedAt TEXT NOT NULL, restsUntil TEXT NOT NULL,
    PRIMARY KEY (feed, subject)
  )`
]
