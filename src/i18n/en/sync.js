// What the sync engine reports.

export const sync = {}
