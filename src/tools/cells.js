// Joins the cells of a grid into strips, so that a map has fewer shapes to draw.

// Google's map joins two corners the short way round, so no shape may be as wide as half the world.
export const WIDEST_SHAPE_DEGREES = 90

/** Cells are `{ west, south, east, north }`, with a `level` if only like ones may join. */
export function mergedCells (cells) {
  const strips = []
  for (const cell of [...cells].sort((one, other) => one.south - other.south || one.west - other.west)) {
    const last = strips[strips.length - 1]
    const continues = last?.south === cell.south && last.east === cell.west && last.level === cell.level
    if (continues && cell.east - last.west <= WIDEST_SHAPE_DEGREES) last.east = cell.east
    else strips.push({ ...cell })
  }
  return strips
}
