// A generated log of any size, for practice mode and the benchmarks. Its calls and names are made up.

import { bandAt } from '../tools/bands'
import { gridAt } from '../tools/grids'
import { splitMode } from '../tools/modes'
import { DAY, MINUTE, utcText } from '../tools/time'

import { createRandom } from './random'

export const SAMPLE_STATION = { myCall: 'N0CALL', myGrid: 'FN31pr' }

const PLACES = [
  ['K1', 291, 'Hartford', 42, -72],
  ['W4', 291, 'Atlanta', 34, -84],
  ['N6', 291, 'Fresno', 37, -120],
  ['K0', 291, 'Omaha', 41, -97],
  ['W5', 291, 'Austin', 31, -98],
  ['VE3', 1, 'Toronto', 45, -79],
  ['DL2', 230, 'Kassel', 51, 10],
  ['G4', 223, 'Leeds', 53, -1],
  ['F5', 227, 'Lyon', 46, 3],
  ['EA4', 281, 'Madrid', 40, -4],
  ['IK2', 248, 'Milano', 45, 10],
  ['OH2', 224, 'Espoo', 62, 25],
  ['JA1', 339, 'Tokyo', 36, 139],
  ['VK2', 150, 'Sydney', -33, 149],
  ['PY2', 108, 'Campinas', -22, -47],
  ['ZS6', 462, 'Pretoria', -26, 28]
]
const DIALS = [
  [14.074, 'FT8'],
  [7.074, 'FT8'],
  [21.074, 'FT8'],
  [28.074, 'FT8'],
  [14.08, 'FT4'],
  [14.025, 'CW'],
  [7.032, 'CW'],
  [10.118, 'CW'],
  [14.285, 'USB'],
  [7.185, 'LSB'],
  [3.85, 'LSB'],
  [18.13, 'USB'],
  [21.085, 'RTTY'],
  [50.313, 'FT8']
]
const NAMES = ['Anna', 'Bob', 'Carla', 'Dave', 'Erik', 'Fumiko', 'Greg', 'Helen', 'Ivan', 'José']
const COMMENTS = ['Nice signal', 'Thanks for the contact', 'QSB on the path', 'Wire antenna, 5 W', 'First time on this band']
const REPORTS = { CW: ['599', '579', '559'], RTTY: ['599'], SSB: ['59', '57', '55'] }
const DECIBELS = ['-03', '-12', '+04', '-18']
const PER_SESSION = 8

/** Oldest first, in sessions of a few contacts, 25 ADIF fields each. */
export function sampleContacts ({ count, seed = 1, until = Date.UTC(2026, 11, 1), spanMs = 20 * 365 * DAY, ...station }) {
  const { below, pick, chance } = createRandom(seed)
  const letter = () => String.fromCharCode(65 + below(26))
  const sessionGapMs = spanMs / Math.ceil(count / PER_SESSION)

  return Array.from({ length: count }, (_, index) => {
    const fromEnd = count - 1 - index
    const time = until - Math.floor(fromEnd / PER_SESSION) * sessionGapMs - (fromEnd % PER_SESSION + 1) * 4 * MINUTE + below(2 * MINUTE)
    const [prefix, dxcc, qth, latitude, longitude] = pick(PLACES)
    const [freqMHz, modeName] = pick(DIALS)
    const { mode, submode } = splitMode(modeName)
    return {
      ...SAMPLE_STATION,
      ...station,
      call: prefix + letter() + letter() + letter(),
      qsoDateTimeUtc: utcText(time),
      freqMHz,
      band: bandAt(freqMHz),
      mode,
      submode,
      rstSent: pick(REPORTS[mode] ?? DECIBELS),
      rstRcvd: pick(REPORTS[mode] ?? DECIBELS),
      name: pick(NAMES),
      qth,
      gridsquare: gridAt({ latitude: latitude + below(300) / 100 - 1.5, longitude: longitude + below(500) / 100 - 2.5 }),
      comment: pick(COMMENTS),
      potaRef: dxcc === 291 && chance(0.2) ? `US-${1000 + below(9000)}` : null,
      extraAdif: {
        DXCC: String(dxcc),
        CQZ: String(1 + below(40)),
        ITUZ: String(1 + below(75)),
        TX_PWR: pick(['5', '50', '100']),
        OPERATOR: station.myCall ?? SAMPLE_STATION.myCall,
        MY_RIG: 'IC-705',
        MY_ANTENNA: 'End-fed half wave',
        QSL_SENT: 'N',
        QSL_RCVD: chance(0.1) ? 'Y' : 'N',
        LOTW_QSL_RCVD: 'N',
        EQSL_QSL_RCVD: chance(0.2) ? 'Y' : 'N'
      }
    }
  })
}
