// List helpers that Hermes lacks.

export function chunked (items, size) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size))
}

export function groupedBy (items, keyOf) {
  const groups = new Map()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

export function distinct (items) {
  return Array.from(new Set(items))
}

/** The list without the item if it has it, and with it if not. */
export function withToggled (items, item) {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item]
}
