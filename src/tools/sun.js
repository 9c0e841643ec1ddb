// Where the sun stands, by the Astronomical Almanac's low-precision formulas. Times are milliseconds.

import { geoDistance } from 'd3-geo'

import { lonLat, RADIANS, wrapLongitude } from './paths'
import { DAY } from './time'

const J2000 = Date.UTC(2000, 0, 1, 12)
// Refraction and the sun's own radius put sunrise a little below the horizon.
const SUNRISE_ELEVATION = -0.833 * RADIANS

/** The position that has the sun straight overhead. */
export function subsolarPoint (time) {
  const days = (time - J2000) / DAY
  const anomaly = (357.528 + 0.9856003 * days) * RADIANS
  const ecliptic = (280.46 + 0.9856474 * days + 1.915 * Math.sin(anomaly) + 0.02 * Math.sin(2 * anomaly)) * RADIANS
  const obliquity = (23.439 - 0.0000004 * days) * RADIANS
  const rightAscension = Math.atan2(Math.cos(obliquity) * Math.sin(ecliptic), Math.cos(ecliptic)) / RADIANS
  return {
    latitude: Math.asin(Math.sin(obliquity) * Math.sin(ecliptic)) / RADIANS,
    longitude: wrapLongitude(rightAscension - 280.4606 - 360.98564737 * days)
  }
}

export function isDaylight (position, time) {
  return geoDistance(lonLat(position), lonLat(subsolarPoint(time))) < Math.PI / 2
}

/** `{ sunrise, sunset }` either side of the noon nearest to `time`, or `{ polar }`, which is 'day' or 'night'. */
export function sunTimes (position, time) {
  const noon = time + wrapLongitude(subsolarPoint(time).longitude - position.longitude) / 360 * DAY
  const [latitude, declination] = [position.latitude * RADIANS, subsolarPoint(noon).latitude * RADIANS]
  const cosHourAngle = (Math.sin(SUNRISE_ELEVATION) - Math.sin(latitude) * Math.sin(declination)) / (Math.cos(latitude) * Math.cos(declination))
  if (Math.abs(cosHourAngle) > 1) return { polar: cosHourAngle < 0 ? 'day' : 'night' }

  const halfDay = Math.acos(cosHourAngle) / (2 * Math.PI) * DAY
  return { sunrise: noon - halfDay, sunset: noon + halfDay }
}
