// ADIF's dates, times and frequencies. Each function returns undefined for text that is not one.

import { BANDS } from '../../data/bands'

const DATE = /^\s*(\d{4})[-/.]?(\d\d)[-/.]?(\d\d)\s*$/
const TIME = /^\s*([01]?\d|2[0-3]):?([0-5]\d)(?::?([0-5]\d))?Z?\s*$/i
const DECIMAL = /^\s*(\d{1,12}[.,]?\d*|[.,]\d+)\s*$/
const FIRST_YEAR = 1930
const DAYS_IN_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]
const EDGES_OF = new Map(BANDS.map(edges => [edges.band, edges]))

const isLeapYear = year => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0)

/** As YYYY-MM-DD. */
export function dayOf (text) {
  const parts = DATE.exec(text)
  if (!parts) return undefined
  const year = Number(parts[1])
  const month = Number(parts[2])
  const day = Number(parts[3])
  const isReal = year >= FIRST_YEAR && day >= 1 && day <= DAYS_IN_MONTH[month - 1] && (month !== 2 || day < 29 || isLeapYear(year))
  return isReal ? parts[1] + '-' + parts[2] + '-' + parts[3] : undefined
}

/** As HH:MM:SS. */
export function timeOf (text) {
  const parts = TIME.exec(text)
  return parts ? parts[1].padStart(2, '0') + ':' + parts[2] + ':' + (parts[3] ?? '00') : undefined
}

/** To 1 Hz. Some programs write kilohertz or hertz, which shows when only that reading fits the band. */
export function megahertzOf (text, band) {
  if (!DECIMAL.test(text)) return undefined
  const number = Number(text.replace(',', '.'))
  const edges = EDGES_OF.get(band)
  const fits = perMHz => number / perMHz >= edges.lowMHz && number / perMHz <= edges.highMHz
  const perMHz = (edges && !fits(1) && [1e3, 1e6].find(fits)) || 1
  return Math.round(number / perMHz * 1e6) / 1e6 || undefined
}
