// Our tables against those of TQSL 2.8.2.

import { readFileSync } from 'node:fs'

import { contact } from '../../../mocks/testStation'
import { gridAt, gridCentre } from '../../../tools/grids'
import { distinct } from '../../../tools/lists'

import { contactFields } from './contactFields'
import { loadEntityGrids } from './entityGrids'
import { BAND_EDGES, MODES, PROPAGATION_MODES, SATELLITES } from './tables'

const tqsl = name => JSON.parse(readFileSync(`../shared/data/lotw-${name}.json`))
const ENTITIES = Object.entries(tqsl('dxcc-grids').grids).map(([dxcc, squares]) => ({ dxcc: Number(dxcc), squares: squares.split(' ') }))
const BUSIEST = [291, 1, 339, 230, 223, 248, 281, 227, 150]

const pairsOf = (entities, squaresOf) => entities.flatMap(entity => squaresOf(entity).map(square => [entity.dxcc, square]))

function squaresNear (squares, distance) {
  const steps = Array.from({ length: 2 * distance + 1 }, (_, index) => index - distance)
  const widened = (from, move) => distinct(from.map(gridCentre).flatMap(centre => steps.map(step => move(centre, step)))
    .filter(({ latitude }) => Math.abs(latitude) < 90).map(point => gridAt(point).slice(0, 4)))
  const sideways = widened(squares, (centre, step) => ({ ...centre, longitude: centre.longitude + 2 * step }))
  return widened(sideways, (centre, step) => ({ ...centre, latitude: centre.latitude + step }))
}

it("accepts 99% of TQSL's squares, and all of them for the busiest countries", async () => {
  const canLieIn = await loadEntityGrids()
  const pairs = pairsOf(ENTITIES, ({ squares }) => squares)
  const refused = pairs.filter(pair => !canLieIn(...pair))

  expect(refused.length / pairs.length).toBeLessThanOrEqual(0.01)
  expect(refused.filter(([dxcc]) => BUSIEST.includes(dxcc))).toEqual([])
})

it('refuses 97% of the squares that lie three to five squares outside an entity', async () => {
  const canLieIn = await loadEntityGrids()
  const pairs = pairsOf(ENTITIES, ({ squares }) => {
    const close = new Set(squaresNear(squares, 2))
    return squaresNear(squares, 5).filter(square => !close.has(square))
  })

  expect(pairs.filter(pair => !canLieIn(...pair)).length / pairs.length).toBeGreaterThanOrEqual(0.97)
})

it('maps each ADIF mode as TQSL does', () => {
  const { adifMap } = tqsl('modes')
  const ours = Object.keys(adifMap).map(name => {
    const [mode, submode] = name.split('%')
    return [name, contactFields(contact({ mode, submode })).MODE]
  })

  expect(Object.fromEntries(ours)).toEqual(adifMap)
})

it('lists the same modes, bands, propagation modes and satellites', () => {
  expect(MODES).toEqual(new Set(Object.keys(tqsl('modes').modes)))
  expect(Array.from(BAND_EDGES, ([band, [, high]]) => [band, high])).toEqual(tqsl('bands').bands.map(({ band, highMHz }) => [band, highMHz]))
  expect(PROPAGATION_MODES).toEqual(new Set(Object.keys(tqsl('propagation-modes').propagationModes)))
  expect(SATELLITES).toEqual(new Set([...tqsl('satellites').satellites.map(({ name }) => name), 'RS95S']))
})
