// Fills in the names and places of contacts that were logged without a signal, or faster than QRZ could answer.

import { incompleteSince } from '../../logbook/entryReads'
import { fillBlanks } from '../../logbook/knownStations'
import { groupedBy } from '../../tools/lists'
import { stopIfCancelled } from '../../tools/problem'
import { DAY, utcText } from '../../tools/time'

// QRZ knows where a station is today, which says less and less about an older contact.
export const FILL_IN_DAYS = 30

/** Resolves to `{ incomplete, filled }`. Each call's contacts are written as it is answered, so a failure keeps what came before. */
export async function fillInRecent ({ db, clock, refresh }, { signal, onProgress } = {}) {
  const qsos = await incompleteSince(db.sql, utcText(clock.now() - FILL_IN_DAYS * DAY))
  const byCall = groupedBy(qsos, qso => qso.call)
  let [done, filled] = [0, 0]

  for (const [call, contacts] of byCall) {
    onProgress?.({ done: done++, total: byCall.size })
    await refresh(call)
    stopIfCancelled(signal)
    filled += await db.write('log', sql => fillBlanks(sql, call, contacts.map(qso => qso.seq), new Date(clock.now()).toISOString()))
  }
  return { incomplete: qsos.length, filled }
}
