// What counts as a callsign when an operator types one.

import { parseCallsign } from '@ham2k/lib-callsigns'

export function cleanCallsign (text) {
  return text.trim().toUpperCase().replace(/Ø/g, '0')
}

export function isCallsign (text) {
  return /^[A-Z0-9]+(\/[A-Z0-9]+)*$/.test(text)
}

/** The call without its prefix or suffix: K1AB for EA8/K1AB/P. */
export function baseCall (call) {
  return parseCallsign(call).baseCall ?? call
}

/** Whether the text has a callsign's whole shape, as K1A has and K1 has not. */
export function isWholeCallsign (text) {
  return isCallsign(text) && /[A-Z0-9]\d[A-Z]/.test(text)
}
