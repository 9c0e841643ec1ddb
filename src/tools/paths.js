// Distance and bearing along the great circle between two positions.

import { geoDistance } from 'd3-geo'

const EARTH_RADIUS_KM = 6371
const RADIANS = Math.PI / 180

export function distanceKm (from, to) {
  return geoDistance([from.longitude, from.latitude], [to.longitude, to.latitude]) * EARTH_RADIUS_KM
}

/** Degrees clockwise from true north, at the start of the short path. */
export function bearing (from, to) {
  const [start, end] = [from.latitude * RADIANS, to.latitude * RADIANS]
  const across = (to.longitude - from.longitude) * RADIANS
  const east = Math.sin(across) * Math.cos(end)
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across)
  return (Math.atan2(east, north) / RADIANS + 360) % 360
}
