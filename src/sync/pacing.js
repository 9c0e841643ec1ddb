// Keeps an account's requests to its service's pace. What must outlast a restart is stored before the request is made.

import { rateLimited } from '../extensions/serviceFault'
import { stopIfCancelled } from '../tools/problem'
import { DAY, SECOND } from '../tools/time'

const LONG_GAP = 5 * SECOND

/** `usage` is `{ lastAt, day, count }`, and is changed in place. */
export function createPacer ({ pace: { gapMs = 0, perDay }, usage, clock, signal, report, store }) {
  const today = () => Math.floor(clock.now() / DAY)

  async function waitForTurn () {
    if (usage.day === today() && usage.count >= perDay) throw rateLimited((today() + 1) * DAY - clock.now())
    // Never more than one gap, in case the phone's clock was set back.
    const wait = Math.min((usage.lastAt ?? -Infinity) + gapMs - clock.now(), gapMs)
    if (wait >= LONG_GAP) report({ waitingUntil: clock.now() + wait })
    if (wait > 0) await clock.sleep(wait, signal)
    if (wait >= LONG_GAP) report({ waitingUntil: undefined })
    stopIfCancelled(signal)
  }

  const paced = http => async request => {
    await waitForTurn()
    Object.assign(usage, { lastAt: clock.now(), count: usage.day === today() ? usage.count + 1 : 1, day: today() })
    if (gapMs >= LONG_GAP || perDay) await store()
    return http({ ...request, signal })
  }

  return { waitForTurn, paced }
}
