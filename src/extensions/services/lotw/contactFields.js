// A contact as LoTW takes it: the ten values that are signed, and what LoTW would refuse in them.

import { splitMode } from '../../../tools/modes'

import { BAND_EDGES, MODE_OF_ADIF_MODE, MODE_OF_VARIANT, MODES, PROPAGATION_MODES, SATELLITE_OF_ALIAS, SATELLITES } from './tables'

const CALLSIGN = /^(?=.{3,20}$)(?=.*[A-Z])(?=.*\d)(?![0Q]|1[^AMS])[A-Z\d]+(\/[A-Z\d]+)*$/

const inCapitals = text => text?.trim().toUpperCase() || undefined

/** The order is the file's. A value that LoTW does not know is kept as it is, for `refusalOf` to find. */
export function contactFields (qso) {
  const [band, frequency] = bandAndFrequency(qso.band, qso.freqMHz)
  const [receiveBand, receiveFrequency] = bandAndFrequency(qso.bandRx, qso.freqRxMHz)
  return {
    CALL: inCapitals(qso.call),
    BAND: band,
    MODE: modeOf(inCapitals(qso.mode), inCapitals(qso.submode)),
    FREQ: frequency,
    FREQ_RX: receiveFrequency,
    PROP_MODE: inCapitals(qso.propMode),
    SAT_NAME: qso.satName ? satelliteOf(inCapitals(qso.satName)) : undefined,
    BAND_RX: receiveBand,
    QSO_DATE: qso.qsoDateTimeUtc.slice(0, 10),
    QSO_TIME: qso.qsoDateTimeUtc.slice(11)
  }
}

/** The name of the reason why LoTW would refuse these fields, if it would. One such contact can lose a whole file. */
export function refusalOf ({ CALL, BAND, BAND_RX, MODE, PROP_MODE, SAT_NAME }) {
  if (!CALLSIGN.test(CALL)) return 'callsign'
  if (!BAND_EDGES.has(BAND) || (BAND_RX && !BAND_EDGES.has(BAND_RX))) return 'band'
  if (!MODES.has(MODE)) return 'mode'
  if (PROP_MODE && !PROPAGATION_MODES.has(PROP_MODE)) return 'propagation'
  if ((PROP_MODE === 'SAT') !== Boolean(SAT_NAME)) return 'halfSatellite'
  if (SAT_NAME && !SATELLITES.has(SAT_NAME)) return 'satellite'
}

/** A frequency outside its band is left out, as TQSL does. It is spelt to the hertz, with no trailing zeros. */
function bandAndFrequency (statedBand, megahertz) {
  const stated = inCapitals(statedBand)
  if (!megahertz) return [stated]
  const isWithin = band => megahertz >= BAND_EDGES.get(band)?.[0] && megahertz <= BAND_EDGES.get(band)[1]
  const band = stated ?? Array.from(BAND_EDGES.keys()).find(isWithin)
  return [band, isWithin(band) ? String(Math.round(megahertz * 1e6) / 1e6) : undefined]
}

function modeOf (mode, submode) {
  const named = name => MODES.has(name) ? name : MODE_OF_ADIF_MODE.get(name) ?? MODE_OF_VARIANT.get(name)
  const namedOrParent = name => named(name) ?? named(splitMode(name).mode)
  return namedOrParent(submode) ?? namedOrParent(mode) ?? mode
}

function satelliteOf (name) {
  return SATELLITE_OF_ALIAS.get(name) ?? name?.replace(/-0+(?=\d)/, '-')
}
