// The real clock. Everything that depends on time is handed a clock, so that tests can drive one.

export const systemClock = {
  now: () => Date.now(),

  /** Returns a function that calls the timer off. */
  after (millis, callback) {
    const timer = setTimeout(callback, millis)
    return () => clearTimeout(timer)
  },

  /** Resolves after the time, or as soon as the signal aborts. */
  sleep (millis, signal) {
    return new Promise(resolve => {
      const timer = setTimeout(wake, signal?.aborted ? 0 : millis)
      signal?.addEventListener('abort', wake)
      function wake () {
        clearTimeout(timer)
        signal?.removeEventListener('abort', wake)
        resolve()
      }
    })
  },

  /** Lets the screen draw between two steps of long work. */
  breathe: () => new Promise(resolve => setTimeout(resolve, 0))
}
