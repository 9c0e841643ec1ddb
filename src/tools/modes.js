// Modes as operators say them (FT4, USB) and as ADIF files them (MFSK + FT4, SSB + USB).

import { SUBMODES_BY_MODE } from '../data/modes'

const MODE_OF_SUBMODE = new Map(
  Object.entries(SUBMODES_BY_MODE).flatMap(([mode, submodes]) => submodes.map(submode => [submode, mode]))
)
const GROUP_OF_MODE = new Map([
  ['CW', 'CW'],
  ...['PHONE', 'SSB', 'AM', 'FM', 'DIGITALVOICE'].map(mode => [mode, 'PHONE']),
  ...['IMAGE', 'ATV', 'FAX', 'SSTV'].map(mode => [mode, 'IMAGE'])
])
const GROUP_NAMES = ['PHONE', 'IMAGE', 'DATA']

/** The ADIF pair for a mode or submode name. An unknown name stays a mode. */
export function splitMode (name) {
  const mode = MODE_OF_SUBMODE.get(name)
  return mode ? { mode, submode: name } : { mode: name, submode: null }
}

/** The name that an operator would use: FT4 rather than MFSK, but SSB rather than USB. */
export function modeLabel ({ mode, submode }) {
  return (mode !== 'SSB' && submode) || mode
}

export function modeGroup (mode) {
  return GROUP_OF_MODE.get(mode) ?? 'DATA'
}

// LoTW files QPSK31 as PSK31.
const baseSubmode = ({ submode }) => submode.replace(/^[BQ]PSK/, 'PSK')

/** Whether two records can be the same contact. Services drop submodes, and LoTW may give only the group. */
export function modesAgree (one, other) {
  if (one.mode === other.mode) {
    return one.mode === 'SSB' || !one.submode || !other.submode || baseSubmode(one) === baseSubmode(other)
  }
  const oneIsOnlyAGroup = GROUP_NAMES.includes(one.mode) || GROUP_NAMES.includes(other.mode)
  return oneIsOnlyAGroup && modeGroup(one.mode) === modeGroup(other.mode)
}
