// Format 1: finding a contact by N1MM's id for it.

export const BRIDGE_SCHEMA = [
  "CREATE INDEX qsos_by_bridge_id ON qsos (sourceId) WHERE source = 'bridge'"
]
