// Frequencies, bands and other numbers as spreadsheets show them.

import { BANDS } from '../../data/bands'
import { bandAt } from '../bands'

const PER_MHZ = new Map([['hz', 1e6], ['khz', 1e3], ['mhz', 1], ['ghz', 1e-3]])
const FREQUENCY = /^([\d.,'’\s]*\d)\s*([kmg]?hz)?$/i

export const isFrequencyUnit = unit => PER_MHZ.has(unit)

/** In MHz, or undefined. "14,074" kHz has a thousands mark and "7,032" MHz a decimal comma: the reading inside a band wins. */
export function readFrequency (cell, columnUnit) {
  const [, digits, ownUnit] = FREQUENCY.exec(cell) ?? []
  if (!digits) return undefined
  const perMHz = PER_MHZ.get(ownUnit?.toLowerCase() ?? columnUnit) ?? 1
  const groups = digits.replace(/['’\s]/g, '').split(/[.,]/)
  const [first, ...rest] = groups

  const asDecimal = rest.length === 0 ? first : `${groups.slice(0, -1).join('')}.${rest[rest.length - 1]}`
  // A rig's display reads 14.074.00.
  const asOnDial = `${first}.${rest.join('')}`
  const isGrouped = rest.every(group => group.length === 3)
  const readings = [asDecimal / perMHz, ...(isGrouped ? [groups.join('') / perMHz] : []), ...(rest.length > 1 ? [Number(asOnDial)] : [])]
  return readings.find(bandAt) ?? readings[0]
}

export function readBand (cell) {
  const name = cell.toLowerCase().replace(/\s/g, '').replace(',', '.').replace(/met(er|re)s?$/, 'm')
  return BANDS.find(({ band }) => band === name || band === `${name}m`)?.band
}

/** Undoes a cell's number format: full-width digits, an exponent, a typographic or bracketed minus, and ".0" on a whole number. */
export function unformatted (cell) {
  return cell.normalize('NFKC')
    .replace(/^\d+([.,]\d+)?E[+-]\d+$/i, number => String(Number(number.replace(',', '.'))))
    .replace(/^\((\d+)\)$|^[−–](\d+)$|^(\d+)-$/, '-$1$2$3')
    .replace(/^([+-]?\d+)[.,]0$/, '$1')
}

/** Where commas separate the cells, the comma in "1,500" is a thousands mark. Elsewhere it is a decimal point. */
export function readNumber (cell, delimiter) {
  const grouped = delimiter === ',' ? /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/ : /^[1-9]\d{0,2}( \d{3})+$/
  return grouped.test(cell) ? cell.replace(/[, ]/g, '') : cell.replace(/^(-?\d+),(\d+)$/, '$1.$2')
}
