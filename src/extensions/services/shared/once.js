// Asks a server once in a run, however often the answer is needed.

export function once (ask) {
  let answer
  return () => (answer ??= ask())
}
