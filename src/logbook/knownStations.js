// What is known of a station without asking anyone: from the callsign cache and from earlier contacts.

import { baseCall } from '../tools/callsigns'
import { detailsFor } from '../tools/stationDetails'

import { cachedCallsigns } from './callsignCache'
import { workedBefore } from './entryReads'
import { qsosBySeq } from './qsoReads'
import { updateQsos, withSeqs } from './qsoWrites'

/** Resolves to `{ call, name, qth, grid, country, photoUrl, worked }`. Away from home, only the home call's name and photo hold. */
export async function knownStation (sql, call, options) {
  const entries = await cachedCallsigns(sql, [call, baseCall(call)])
  const [own, home] = [call, baseCall(call)].map(wanted => entries.find(entry => entry.call === wanted))
  const worked = await workedBefore(sql, call, options)
  return { ...own, call, name: own?.name ?? home?.name ?? worked?.name, photoUrl: own?.photoUrl ?? home?.photoUrl, worked }
}

/** Fills whatever these contacts with the call still lack. Resolves to how many of them changed. */
export async function fillBlanks (sql, call, seqs, at) {
  const known = await knownStation(sql, call)
  let filled = 0
  for (const qso of await qsosBySeq(sql, seqs)) {
    const blanks = Object.entries(detailsFor(qso, known)).filter(([name]) => !qso[name])
    if (blanks.length === 0 || qso.call !== call || qso.deletedAt) continue
    filled += await updateQsos(sql, withSeqs([qso.seq]), Object.fromEntries(blanks), { cause: 'bulk', at })
  }
  return filled
}
