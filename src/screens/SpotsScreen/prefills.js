// What a spot or a contest fills into New QSO.

import { bandAt } from '../../tools/bands'
import { splitMode } from '../../tools/modes'

export const freqMHzOf = ({ freqKHz }) => Math.round(freqKHz * 1000) / 1e6

export function prefillOfSpot (spot) {
  const freqMHz = freqMHzOf(spot)
  return {
    call: spot.call,
    freqMHz,
    band: bandAt(freqMHz),
    ...(spot.mode && splitMode(spot.mode)),
    ...(spot.reference && { potaRef: spot.reference }),
    ...(spot.grid && { gridsquare: spot.grid })
  }
}

/** A calendar gives no ADIF contest id, and ADIF allows any text in its place. */
export const prefillOfContest = ({ name }) => ({ contestId: name.toUpperCase() })
