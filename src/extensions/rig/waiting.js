// Waits for the Bluetooth side to say something.

/** Resolves to the first event that `isWanted`, or to undefined once the time is up or the signal aborts. */
export function nextEvent (events, isWanted, { millis, clock, signal }) {
  return new Promise(resolve => {
    if (signal.aborted) return resolve(undefined)
    const giveUp = () => settle(undefined)
    const unsubscribe = events.subscribe(event => isWanted(event) && settle(event))
    const cancelTimer = clock.after(millis, giveUp)
    signal.addEventListener('abort', giveUp)

    function settle (event) {
      unsubscribe()
      cancelTimer()
      signal.removeEventListener('abort', giveUp)
      resolve(event)
    }
  })
}
