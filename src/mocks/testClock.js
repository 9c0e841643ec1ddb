// A clock that a test drives. Sleeping moves it forward at once, so that pacing can be checked without waiting.

export function createTestClock (start = '2026-06-10T12:00:00Z') {
  let now = Date.parse(start)
  const timers = new Set()

  function advance (millis) {
    const end = now + millis
    for (;;) {
      const [next] = [...timers].filter(({ at }) => at <= end).sort((one, other) => one.at - other.at)
      if (!next) break
      timers.delete(next)
      now = Math.max(now, next.at)
      next.callback()
    }
    now = end
  }

  return {
    now: () => now,
    advance,
    after (millis, callback) {
      const timer = { at: now + millis, callback }
      timers.add(timer)
      return () => timers.delete(timer)
    },
    // Timers do not fire, or one account's pause would time out another's request.
    sleep: async millis => { now += millis },
    breathe: async () => {}
  }
}
