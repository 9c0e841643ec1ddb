// What is known of a station without asking anyone: from the callsign cache and from earlier contacts.

import { baseCall } from '../tools/callsigns'

import { cachedCallsigns } from './callsignCache'
import { workedBefore } from './entryReads'

/** Resolves to `{ call, name, qth, grid, country, photoUrl, worked }`. Away from home, only the home call's name and photo hold. */
export async function knownStation (sql, call, options) {
  const entries = await cachedCallsigns(sql, [call, baseCall(call)])
  const [own, home] = [call, baseCall(call)].map(wanted => entries.find(entry => entry.call === wanted))
  const worked = await workedBefore(sql, call, options)
  return { ...own, call, name: own?.name ?? home?.name ?? worked?.name, photoUrl: own?.photoUrl ?? home?.photoUrl, worked }
}
