// Maidenhead locators and the places they name.

const DIVISIONS = [18, 10, 24, 10]

export function isGrid (text) {
  return /^[A-R]{2}\d\d([A-X]{2}(\d\d)?)?$/i.test(text)
}

/** The customary spelling: FN31pr. */
export function cleanGrid (text) {
  const grid = text.trim()
  return grid.slice(0, 4).toUpperCase() + grid.slice(4).toLowerCase()
}

export function gridBounds (grid) {
  let [west, south, width, height] = [-180, -90, 360, 180]
  DIVISIONS.slice(0, grid.length / 2).forEach((divisions, pair) => {
    const indexAt = position => parseInt(grid[position], 36) - (divisions === 10 ? 0 : 10)
    width /= divisions
    height /= divisions
    west += indexAt(pair * 2) * width
    south += indexAt(pair * 2 + 1) * height
  })
  return { west, south, east: west + width, north: south + height }
}

export function gridCentre (grid) {
  const { west, south, east, north } = gridBounds(grid)
  return { latitude: (south + north) / 2, longitude: (west + east) / 2 }
}

/** The six-character locator of a position. */
export function gridAt ({ latitude, longitude }) {
  let fractions = [((longitude + 540) % 360) / 360, Math.min((latitude + 90) / 180, 1 - 1e-12)]
  const pairs = DIVISIONS.slice(0, 3).map(divisions => {
    const indexes = fractions.map(fraction => Math.floor(fraction * divisions))
    fractions = fractions.map((fraction, axis) => fraction * divisions - indexes[axis])
    return indexes.map(index => (index + (divisions === 10 ? 0 : 10)).toString(36)).join('')
  })
  return cleanGrid(pairs.join(''))
}
