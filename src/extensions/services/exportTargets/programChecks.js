// What an award program would refuse or not count. A warning is `{ message, qsos }`, and never stops an export.

import { isCallsign } from '../../../tools/callsigns'
import { isReference, referencesOf } from '../../../tools/references'

const FLAWS = {
  noOwnCall: qso => !qso.myCall,
  badCallsign: qso => !isCallsign(qso.call) || (qso.myCall && !isCallsign(qso.myCall)),
  withOneself: qso => qso.call === qso.myCall,
  noBand: qso => !qso.band,
  noMode: qso => !qso.mode,
  inFuture: (qso, now) => Date.parse(qso.qsoDateTimeUtc) > now,
  repeater: qso => qso.propMode === 'RPT'
}

export function warning (name, qsos, values) {
  return { message: { key: `exporting.warnings.${name}`, values }, qsos }
}

export function flawless (qsos, now) {
  return qsos.filter(qso => !Object.values(FLAWS).some(hasFlaw => hasFlaw(qso, now)))
}

/** `reference` is the operator's own, which a chaser lacks. */
export function programWarnings ({ reference, qsos }, program, now) {
  const malformed = text => !isReference(program, text)
  return [
    warning(`badOwnReference.${program}`, reference && malformed(reference) ? qsos : [], { reference }),
    warning(`badReference.${program}`, qsos.filter(qso => referencesOf(qso, program, 'theirs').some(malformed))),
    ...Object.entries(FLAWS).map(([name, hasFlaw]) => warning(name, qsos.filter(qso => hasFlaw(qso, now))))
  ].filter(found => found.qsos.length > 0)
}
