// Callsign certificates as an account remembers them: plain details, with the name of their key in the secure store.

import { DAY } from '../../../tools/time'

/** An account holds one certificate for each callsign and entity, so a renewal takes the old one's place. */
export const placeOf = ({ callsign, dxcc }) => `${callsign} ${dxcc}`

export const certificatesIn = memory => Object.values(memory).filter(Boolean)

/** Whole UTC days after today on which it still signs. Once this is negative it signs nothing, not even old contacts. */
export function daysLeft ({ validTo }, now) {
  return Math.floor(Date.parse(validTo) / DAY) - Math.floor(now / DAY)
}

export function isOlder (one, other) {
  return one.validFrom === other.validFrom ? Number(one.serial) < Number(other.serial) : one.validFrom < other.validFrom
}
