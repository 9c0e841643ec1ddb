// Callsign lookup.

export const lookup = {}
