// Values as feeds give them: numbers as text, times without a zone, and any field missing.

import { SUBMODES_BY_MODE } from '../../data/modes'
import { cleanCallsign, isCallsign } from '../../tools/callsigns'
import { splitMode } from '../../tools/modes'
import { utcText } from '../../tools/time'

export function numberIn (value) {
  const number = textIn(value) === undefined ? NaN : Number(value)
  return Number.isFinite(number) ? number : undefined
}

export function textIn (value) {
  return String(value ?? '').trim() || undefined
}

/** Milliseconds, or NaN. Feeds keep UTC, whether they say so or not. */
export function timeIn (value) {
  return Date.parse(String(value).replace(/Z?$/, 'Z'))
}

/** Leaves out each row that `readRow` gives nothing for. A list without one good row has changed its shape. */
export function readRows (rows, readRow) {
  const results = rows.map(row => row && readRow(row)).filter(Boolean)
  if (results.length === 0 && rows.length > 0) throw new Error('No row can be read')
  return results
}

/** A Spot, or nothing if it lacks a call, a frequency or a time. Group names such as DATA are not modes. */
export function spotOf ({ call: givenCall, freqKHz, mode: givenMode, time, ...details }) {
  const call = cleanCallsign(textIn(givenCall) ?? '')
  if (!isCallsign(call) || !(freqKHz > 0) || Number.isNaN(new Date(time).getTime())) return undefined
  const mode = textIn(givenMode)?.toUpperCase()
  return { call, freqKHz, mode: SUBMODES_BY_MODE[splitMode(mode).mode] && mode, time: utcText(time), ...details }
}

export const newestFirst = (one, other) => Date.parse(other.time) - Date.parse(one.time)
