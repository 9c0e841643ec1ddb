// The MapView for tests: it draws nothing, and records what it was last given.

export const recordedMap = {}

export function MapView (props) {
  Object.assign(recordedMap, props)
  return null
}
