// Seeded randomness, so that a generated log or history can be made again.

export function createRandom (seed) {
  let state = Math.imul(seed, 2654435761) >>> 0
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return state / 2 ** 32
  }
  const below = limit => Math.floor(next() * limit)
  return { below, chance: probability => next() < probability, pick: items => items[below(items.length)] }
}
