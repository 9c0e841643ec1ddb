// The live contacts that a record may be, though its time is too far off to match.

import { neighboursOf } from '../logbook/matching'
import { modeGroup } from '../tools/modes'

export const NEAR_SECONDS = 30 * 60

/** The same call, band and mode group within 30 minutes, nearest first. Rows are as `neighboursOf` gives them. */
export async function nearContacts (sql, qsos) {
  const rows = await neighboursOf(sql, qsos, NEAR_SECONDS)
  return rows
    .filter(row => {
      const { band, mode } = qsos[row.position]
      return !row.deleted && !row.isFormer && row.band === (band || null) && modeGroup(row.mode) === modeGroup(mode)
    })
    .sort((one, other) => one.seconds - other.seconds)
}
