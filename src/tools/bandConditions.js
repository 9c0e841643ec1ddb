// Which bands should be open: hour by hour on one path, and for DX in general. docs/exploring.md gives the rules.

import { HF_BANDS } from '../data/hfBands'

import { maximumUsableFrequency, sunspotsForFlux } from './muf'
import { distanceKm, pointAlong } from './paths'
import { isDaylight } from './sun'
import { HOUR } from './time'

const WORKING_SHARE_OF_MUF = 0.85
const ABSORBED_BEYOND_KM = 1000

const RATINGS = ['poor', 'fair', 'good']
const [POOR, FAIR, GOOD] = RATINGS.keys()
const BEST_BY_DAY = { heavy: POOR, some: FAIR }

/** 24 of `{ time, mufMHz, openings }` from `start` on. `openings` has 'open', 'marginal' or 'closed' for each of HF_BANDS. */
export function forecastPath ({ from, to, start, flux }) {
  const sunspots = sunspotsForFlux(flux)
  const midpoint = pointAlong(from, to, 0.5)
  const isLong = distanceKm(from, to) > ABSORBED_BEYOND_KM

  return Array.from({ length: 24 }, (_, hour) => {
    const time = start + hour * HOUR
    const mufMHz = maximumUsableFrequency({ from, to, time, sunspots })
    const absorbing = isLong && isDaylight(midpoint, time)
    const openings = HF_BANDS.map(({ freqMHz, absorption }) => {
      if (freqMHz > mufMHz || (absorbing && absorption === 'heavy')) return 'closed'
      return freqMHz <= WORKING_SHARE_OF_MUF * mufMHz ? 'open' : 'marginal'
    })
    return { time, mufMHz, openings }
  })
}

/** `{ band, day, night }` for each of HF_BANDS. `kIndex` and `xrayClass` may be missing. */
export function rateBands ({ flux, kIndex, xrayClass }) {
  const sunspots = sunspotsForFlux(flux)
  const storm = stormPenalty(kIndex)
  const named = rating => RATINGS[Math.max(POOR, rating)]

  return HF_BANDS.map(({ band, freqMHz, absorption }) => {
    const byDay = Math.min(ratingUnder(16.7 + 0.085 * sunspots, freqMHz), BEST_BY_DAY[absorption] ?? GOOD)
    const byNight = ratingUnder(10.5 + 0.044 * sunspots, freqMHz)
    return { band, day: named(byDay - storm - blackoutPenalty(xrayClass)), night: named(byNight - storm) }
  })
}

function ratingUnder (typicalMufMHz, freqMHz) {
  if (freqMHz <= WORKING_SHARE_OF_MUF * typicalMufMHz) return GOOD
  return freqMHz <= 1.2 * typicalMufMHz ? FAIR : POOR
}

// Both penalties follow NOAA's scales: one step for G1, G2 or R2, and two from G3 or R3.
function stormPenalty (kIndex) {
  return [5, 7].filter(threshold => Math.round(kIndex) >= threshold).length
}

function blackoutPenalty (xrayClass) {
  if (xrayClass?.startsWith('X')) return 2
  return xrayClass?.startsWith('M') && Number(xrayClass.slice(1)) >= 5 ? 1 : 0
}
