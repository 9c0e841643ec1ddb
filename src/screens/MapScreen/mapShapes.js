// What the map draws, as MapView's shapes. However large the log, each list is bounded.

import { geoCircle } from 'd3-geo'

import { mergedCells, WIDEST_SHAPE_DEGREES } from '../../tools/cells'
import { gridBounds, gridCentre } from '../../tools/grids'
import { groupedBy } from '../../tools/lists'
import { offsetBetween, worldPoint } from '../../tools/mercator'
import { lonLat, RADIANS } from '../../tools/paths'
import { subsolarPoint } from '../../tools/sun'

export const MOST_SQUARE_SHAPES = 1000
export const MOST_LABELS = 100

const LABEL_ROOM = [44, 26]
const TAP_REACH = 24

const cornersOf = ({ west, south, east, north }) => [[west, south], [east, south], [east, north], [west, north]].map(positionOf)
const positionOf = ([longitude, latitude]) => ({ latitude, longitude })
const firstOfEach = (items, keyOf) => Array.from(groupedBy(items, keyOf).values(), ([first]) => first)

/** Contacts without a My Grid start from `homeGrid`. With neither, a station gets its point but no line. */
export function pathShapes (paths, homeGrid) {
  const started = paths.map(path => ({ ...path, myGrid: path.myGrid || homeGrid })).filter(({ myGrid }) => myGrid)
  const pairOf = ({ myGrid, grid }) => `${myGrid}-${grid}`
  return {
    lines: firstOfEach(started, pairOf).map(path => ({ key: pairOf(path), kind: 'path', points: [path.myGrid, path.grid].map(gridCentre) })),
    points: [
      ...firstOfEach(paths, ({ grid }) => grid).map(({ grid, area, areaLength }) => ({ key: grid, kind: 'station', at: gridCentre(grid), place: { area, areaLength } })),
      ...firstOfEach(started, ({ myGrid }) => myGrid).map(({ myGrid }) => ({ key: `home-${myGrid}`, kind: 'home', at: gridCentre(myGrid) }))
    ]
  }
}

/** The place of the station nearest to a tap, if one is within a fingertip. */
export function placeNear (position, points, zoom) {
  const reached = points.filter(({ place }) => place).map(({ at, place }) => ({ place, distance: Math.hypot(...offsetBetween(position, at, zoom)) }))
  return reached.filter(({ distance }) => distance <= TAP_REACH).sort((one, other) => one.distance - other.distance)[0]?.place
}

/** Too many squares are joined with their neighbours. If that is not enough, `incomplete` says so. */
export function squareShapes (squares, zoom) {
  const cells = squares.map(gridBounds)
  const boxes = cells.length > MOST_SQUARE_SHAPES ? mergedCells(cells) : cells
  return {
    areas: boxes.slice(0, MOST_SQUARE_SHAPES).map(box => ({ key: `square-${box.west},${box.south},${box.east}`, kind: 'square', corners: cornersOf(box) })),
    labels: namesWithRoom(squares, cells, zoom),
    incomplete: boxes.length > MOST_SQUARE_SHAPES
  }
}

function namesWithRoom (squares, cells, zoom) {
  const [roomAcross, roomDown] = LABEL_ROOM.map(dp => dp / zoom)
  const placed = []
  for (let index = 0; index < squares.length && placed.length < MOST_LABELS; index++) {
    const { west, south, east, north } = cells[index]
    const middle = { latitude: (south + north) / 2, longitude: (west + east) / 2 }
    const [x, y] = worldPoint(middle)
    if (placed.some(other => Math.abs(other.x - x) < roomAcross && Math.abs(other.y - y) < roomDown)) continue
    // The name would hide a small square, so it goes just above.
    const [, height] = offsetBetween({ ...middle, latitude: north }, { ...middle, latitude: south }, zoom)
    const lift = height > 0 && height < LABEL_ROOM[1] ? 0.5 + LABEL_ROOM[1] / 3 / height : 0
    placed.push({ x, y, square: squares[index], at: { ...middle, latitude: Math.min(middle.latitude + lift, north + 10, 90) } })
  }
  return placed.map(({ square, at }) => ({ key: square, kind: 'label', text: square, at }))
}

/** The terminator, and the night side in slices from it to the dark pole. */
export function grayLineShapes (time) {
  const sun = subsolarPoint(time)
  const darkPole = sun.latitude > 0 ? -90 : 90
  const terminatorAt = longitude => ({
    longitude,
    latitude: Math.atan(-Math.cos((longitude - sun.longitude) * RADIANS) / Math.tan(sun.latitude * RADIANS)) / RADIANS
  })
  const sliceFrom = west => [
    ...Array.from({ length: WIDEST_SHAPE_DEGREES + 1 }, (_, degrees) => terminatorAt(west + degrees)),
    { longitude: west + WIDEST_SHAPE_DEGREES, latitude: darkPole },
    { longitude: west, latitude: darkPole }
  ]
  return {
    areas: [-180, -90, 0, 90].map(west => ({ key: `night${west}`, kind: 'night', corners: sliceFrom(west) })),
    lines: [{ key: 'grayLine', kind: 'grayLine', points: geoCircle().center(lonLat(sun)).radius(90)().coordinates[0].map(positionOf) }]
  }
}

export function auroraShapes ({ strips }) {
  return { areas: strips.map(strip => ({ key: `aurora${strip.west},${strip.south}`, kind: `aurora${strip.level}`, corners: cornersOf(strip) })) }
}

/** Later layers are drawn on top. A layer that is off is falsy. */
export function stacked (layers) {
  return Object.fromEntries(['areas', 'lines', 'points', 'labels'].map(list => [list, layers.flatMap(layer => layer?.[list] ?? [])]))
}
