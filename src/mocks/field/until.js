// Waits for something that a real socket or a simulated radio brings about in its own time.

import { setImmediate as nextTurn } from 'node:timers/promises'

const PATIENCE_MS = 30000

/** `meanwhile` runs between looks, and may move a test clock on. */
export async function until (isSo, meanwhile) {
  const deadline = Date.now() + PATIENCE_MS
  while (!await isSo()) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${isSo}`)
    meanwhile?.()
    await nextTurn()
  }
}
