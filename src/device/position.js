// Where the phone is, asked for once. The library has its own browser build, so this file needs no twin.

import Geolocation from '@react-native-community/geolocation'

import { Problem } from '../tools/problem'
import { MINUTE, SECOND } from '../tools/time'

const PERMISSION_DENIED = 1
// Satellites, since a portable station is often out of reach of any mast.
const OPTIONS = { enableHighAccuracy: true, timeout: 30 * SECOND, maximumAge: MINUTE }

/** Resolves to `{ latitude, longitude }`. The library asks for permission on first use. */
export function readPosition () {
  return new Promise((resolve, reject) => Geolocation.getCurrentPosition(
    ({ coords }) => resolve(coords),
    ({ code }) => reject(new Problem(code === PERMISSION_DENIED ? 'entry.position.denied' : 'entry.position.unknown')),
    OPTIONS
  ))
}
