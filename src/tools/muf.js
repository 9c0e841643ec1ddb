// MINIMUF 3.5: the median maximum usable frequency of an F2-layer path.
// R. B. Rose and J. N. Martin, US Naval Ocean Systems Center, Technical Document 201 (1978). Its constants are empirical.

import { geoDistance } from 'd3-geo'

import { lonLat, pointAlong, RADIANS } from './paths'

const { abs, atan2, cos, exp, max, min, PI, sign, sin, sqrt } = Math

const QUIET_SUN_FLUX = 63.7
const MOST_SUNSPOTS = 250
// The day lasts until the sun is 15° below the horizon, since the F2 layer stays lit.
const DUSK = -0.26

const modulo = (value, divisor) => (value % divisor + divisor) % divisor

/** The smoothed sunspot number that goes with a 10.7 cm solar flux. */
export function sunspotsForFlux (flux) {
  return min(MOST_SUNSPOTS, (sqrt(0.728 ** 2 + 0.00356 * max(0, flux - QUIET_SUN_FLUX)) - 0.728) / 0.00178)
}

/** In MHz, on the short path. `time` is in milliseconds. */
export function maximumUsableFrequency ({ from, to, time, sunspots }) {
  const pathAngle = geoDistance(lonLat(from), lonLat(to))
  const hops = max(1, 1.59 * pathAngle)
  const hopAngle = hops === 1 ? pathAngle : pathAngle / 2
  const distanceFactor = 1 + 2.5 * sin(min(2.5 * hopAngle, PI / 2)) ** 1.5
  const hemisphereFactor = 1 + 0.1 * (1 - sign(from.latitude) * sign(to.latitude))

  const controlPoints = [1 / (2 * hops), 1 - 1 / (2 * hops)].map(fraction => pointAlong(from, to, fraction))
  const weakest = min(...controlPoints.map(point => criticalFrequency(point, new Date(time))))
  return (1 + sunspots / 250) * distanceFactor * hemisphereFactor * weakest
}

function criticalFrequency (point, date) {
  const { dayHours, ionisation } = sunlightAt(point, date)
  const longDayFactor = 1 - 0.1 * exp((dayHours - 24) / 3)
  const highLatitudeFactor = 1 - 0.1 * (1 + sign(abs(point.latitude) - 45))
  return sqrt(6 + 58 * sqrt(ionisation)) * longDayFactor * highLatitudeFactor
}

/** The layer lags behind the sun by day, and decays through the night. */
function sunlightAt (point, date) {
  const latitude = point.latitude * RADIANS
  const season = 0.0172 * (10 + 30.4 * date.getUTCMonth() + date.getUTCDate())
  const tilt = 0.409 * cos(season)
  if (cos(latitude + tilt) <= DUSK) return { dayHours: 0, ionisation: 0 }

  const noonHour = 3.82 * modulo(-point.longitude * RADIANS, 2 * PI) + 12 + 0.13 * (sin(season) + 1.2 * sin(2 * season))
  const cosDusk = (DUSK + sin(tilt) * sin(latitude)) / (cos(tilt) * cos(latitude) + 0.001)
  const dayHours = 12 - 7.639437 * atan2(cosDusk, sqrt(abs(1 - cosDusk ** 2)))
  const sinceDawn = modulo(date.getUTCHours() + date.getUTCMinutes() / 60 - (noonHour - dayHours / 2), 24)

  const noonSun = abs(cos(latitude + tilt))
  const lagHours = max(0.1, 9.7 * noonSun ** 9.6)
  const lagAngle = PI * lagHours / dayHours
  const byDay = hours => noonSun * (sin(PI * hours / dayHours) + lagAngle * (exp(-hours / lagHours) - cos(PI * hours / dayHours))) / (1 + lagAngle ** 2)
  const byNight = hours => byDay(dayHours) * exp((dayHours - hours) / 2)
  return { dayHours, ionisation: sinceDawn < dayHours ? max(byDay(sinceDawn), byNight(24)) : byNight(sinceDawn) }
}
