// All that a QSL card may say about a contact. The card is given this and not the contact, so Notes cannot reach it.

import { megahertz } from '../../tools/frequencies'
import { modeLabel } from '../../tools/modes'
import { PROGRAMS, referencesOf } from '../../tools/references'
import { shortDay, utcClock } from '../../ui/formats'

/** `station` is My station, which stands in where the contact has no own call. */
export function cardFacts (qso, station) {
  const myCall = qso.myCall ?? station.myCall
  const myGrid = qso.myGrid ?? (myCall === station.myCall && station.myGrid)
  return {
    myCall,
    whereabouts: [myGrid, ...PROGRAMS.flatMap(program => referencesOf(qso, program, 'mine'))].filter(Boolean).join(' · '),
    call: qso.call,
    name: qso.name,
    satellite: qso.satName,
    columns: {
      date: shortDay(qso.qsoDateTimeUtc),
      time: utcClock(qso.qsoDateTimeUtc),
      ...(qso.freqMHz ? { frequency: megahertz(qso.freqMHz) } : { band: qso.band }),
      mode: modeLabel(qso),
      report: qso.rstSent
    },
    comment: qso.comment?.replace(/\s+/g, ' ')
  }
}
