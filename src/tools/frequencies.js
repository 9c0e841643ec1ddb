// A frequency as operators type it: 14.074, 14,074, 14074 (kHz), 14.074.000 (as a radio shows it) or 14074 kHz.

import { bandAt } from './bands'

const HERTZ_IN = { hz: 1, khz: 1e3, mhz: 1e6, ghz: 1e9 }
// Lowest reading first: 10120 is far more often 30m than 3cm.
const UNSTATED_UNITS = ['hz', 'khz', 'mhz']

/** In MHz, or undefined if the text is no frequency. A number without a unit takes the one that puts it in a band, or else MHz. */
export function readFrequency (text) {
  const [, digits, unit] = text.toLowerCase().replace(/\s/g, '').replace(/,/g, '.').match(/^([\d.]+)([kmg]?hz)?$/) ?? []
  // A dial has a second point after the kilohertz. With a unit, the first point only groups thousands.
  const number = Number(digits?.replace(/^(\d+)\.(\d{3})\.(\d*)$/, unit === 'khz' ? '$1$2.$3' : '$1.$2$3'))
  if (!(number > 0)) return undefined

  const inMegahertz = name => Math.round(number * HERTZ_IN[name]) / HERTZ_IN.mhz
  return inMegahertz(unit ?? UNSTATED_UNITS.find(name => bandAt(inMegahertz(name))) ?? 'mhz')
}

/** At least kilohertz, and finer only where the frequency is: 14.074, 7.0305. */
export function megahertz (freqMHz) {
  return freqMHz.toFixed(6).replace(/0{1,3}$/, '')
}

/** Text that reads back as the same frequency. */
export function frequencyText (freqMHz) {
  const text = megahertz(freqMHz)
  return readFrequency(text) === Number(text) ? text : `${text} MHz`
}
