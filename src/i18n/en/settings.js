// Settings and the first run.

export const settings = {}
