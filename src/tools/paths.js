// Distance and bearing along the great circle between two positions.

import { geoDistance, geoInterpolate } from 'd3-geo'

const EARTH_RADIUS_KM = 6371

export const RADIANS = Math.PI / 180
export const EARTH_CIRCUMFERENCE_KM = 2 * Math.PI * EARTH_RADIUS_KM

/** A position as d3 and GeoJSON write it. */
export const lonLat = ({ longitude, latitude }) => [longitude, latitude]

/** The same meridian, from -180 up to 180. */
export const wrapLongitude = degrees => degrees - 360 * Math.floor((degrees + 180) / 360)

export function distanceKm (from, to) {
  return geoDistance(lonLat(from), lonLat(to)) * EARTH_RADIUS_KM
}

/** The position that lies a fraction of the way along the short path. */
export function pointAlong (from, to, fraction) {
  const [longitude, latitude] = geoInterpolate(lonLat(from), lonLat(to))(fraction)
  return { latitude, longitude }
}

/** Degrees clockwise from true north, at the start of the short path. */
export function bearing (from, to) {
  const [start, end] = [from.latitude * RADIANS, to.latitude * RADIANS]
  const across = (to.longitude - from.longitude) * RADIANS
  const east = Math.sin(across) * Math.cos(end)
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across)
  return (Math.atan2(east, north) / RADIANS + 360) % 360
}
