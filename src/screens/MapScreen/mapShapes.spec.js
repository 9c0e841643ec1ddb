import { geoDistance } from 'd3-geo'

import { gridAt } from '../../tools/grids'
import { outlineOf, WORLD } from '../../tools/mercator'
import { lonLat } from '../../tools/paths'
import { subsolarPoint } from '../../tools/sun'

import { grayLineShapes, MOST_LABELS, MOST_SQUARE_SHAPES, pathShapes, squareShapes } from './mapShapes'

/** The pieces in which the outline map draws a path, each a list of `[x, y]`. */
function drawn (myGrid, grid) {
  const [{ points }] = pathShapes([{ myGrid, grid }]).lines
  const pieces = outlineOf({ type: 'LineString', coordinates: points.map(lonLat) }).split('M').slice(1)
  return pieces.map(piece => piece.split('L').map(point => point.split(',').map(Number)))
}

it('draws California to Japan across the date line, not across the Atlantic', () => {
  const [eastPacific, westPacific] = drawn('CM87', 'PM95')

  expect(Math.max(...eastPacific.map(([x]) => x))).toBeLessThan(WORLD / 4)
  expect(Math.min(...westPacific.map(([x]) => x))).toBeGreaterThan(WORLD * 3 / 4)
})

it('draws a path over the pole off the top of the map and back', () => {
  const [up, down] = drawn('FN31', 'ON31')

  expect([up.at(-1)[1], down[0][1]]).toEqual([0, 0])
})

it('starts from My station where a contact has no My Grid, and draws no line with neither', () => {
  const paths = [{ myGrid: '', grid: 'JO50' }, { myGrid: 'FN31', grid: 'JO50' }, { myGrid: '', grid: 'PM95' }]

  expect(pathShapes(paths, 'FN31').lines.map(({ key }) => key)).toEqual(['FN31-JO50', 'FN31-PM95'])
  expect(pathShapes(paths).lines.map(({ key }) => key)).toEqual(['FN31-JO50'])
})

it('draws a square at its real size, with its name', () => {
  const { areas: [{ corners }], labels } = squareShapes(['FN31'], 50)

  expect(corners.map(lonLat)).toEqual([[-74, 41], [-72, 41], [-72, 42], [-74, 42]])
  expect(labels).toMatchObject([{ text: 'FN31', at: { latitude: 41.5, longitude: -73 } }])
})

it('draws every square in the world with a bounded number of shapes', () => {
  const middles = Array.from({ length: 180 * 180 }, (_, index) => ({ latitude: index % 180 - 89.5, longitude: Math.floor(index / 180) * 2 - 179 }))
  const squares = middles.map(middle => gridAt(middle).slice(0, 4))
  const { areas, labels, incomplete } = squareShapes(squares, 1)

  expect(areas.length).toBeLessThanOrEqual(MOST_SQUARE_SHAPES)
  expect(labels).toHaveLength(MOST_LABELS)
  expect(incomplete).toBe(false)
})

it.each([['2026-06-21T12:00:00Z', -90], ['2026-12-21T03:00:00Z', 90], ['2026-03-20T18:00:00Z', -90]])('shades the night of %s', (moment, darkPole) => {
  const time = Date.parse(moment)
  const { areas, lines } = grayLineShapes(time)
  const edge = [...lines[0].points, ...areas.flatMap(({ corners }) => corners.slice(0, -2))]

  for (const point of edge) expect(geoDistance(lonLat(point), lonLat(subsolarPoint(time)))).toBeCloseTo(Math.PI / 2)
  expect(areas.map(({ corners }) => corners.at(-1).latitude)).toEqual(Array(4).fill(darkPole))
})
