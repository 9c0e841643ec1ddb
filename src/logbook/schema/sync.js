// Format 1: accounts, and what each has been sent.

export const SYNC_SCHEMA = []
