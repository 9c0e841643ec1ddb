// What a looked-up station adds to a contact.

import { PROGRAMS, referencesOf } from './references'

/** A station in a park or on a summit is not at its home address. */
export function detailsFor (qso, { name, qth, grid }) {
  const isAway = PROGRAMS.some(program => referencesOf(qso, program, 'theirs').length > 0)
  const details = isAway ? { name } : { name, qth, gridsquare: grid }
  return Object.fromEntries(Object.entries(details).filter(([, value]) => value))
}
