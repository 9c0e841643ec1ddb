// What long work does between two steps: report, let the screen draw, and stop if it was cancelled.

import { stopIfCancelled } from '../../tools/problem'

// Waiting for a frame after every step would take longer than the work.
const LONGEST_STRETCH_MS = 30

/** Returns `step ({ fraction, count })`. */
export function createPace (clock, { signal, onProgress }) {
  let lastBreath = clock.now()
  return async function step (progress) {
    if (progress) onProgress?.(progress)
    if (clock.now() - lastBreath >= LONGEST_STRETCH_MS) {
      await clock.breathe()
      lastBreath = clock.now()
    }
    stopIfCancelled(signal)
  }
}
