// Writes the table of grid squares per DXCC entity, from packaged geography: `npm run generate:entity-grids`.

import { writeFileSync } from 'node:fs'

import { DXCC_BY_CODE } from '@ham2k/lib-dxcc-data'
import { featuresContaining } from '@rapideditor/country-coder'
import { geoContains, geoDistance } from 'd3-geo'
import { feature } from 'topojson-client'
import fineAtlas from 'world-atlas/countries-10m.json'
import coarseAtlas from 'world-atlas/land-110m.json'

import { gridAt } from '../../src/tools/grids'
import { groupedBy } from '../../src/tools/lists'

import { ASIATIC_RUSSIA, ENTITIES_OF_REGION, MORE_SQUARES, REACH_OF_ENTITY } from './entities'

const OUTPUT = 'src/extensions/services/lotw/entitySquares.json'
const EARTH_RADIUS_KM = 6371
// A wrong refusal stops an operator, while LoTW only flags a wrong grid. So each entity is widened by this many degrees.
const MARGIN = { longitude: 1, latitude: 0.6 }

const regionAt = point => featuresContaining(point).find(({ geometry }) => geometry)?.properties.nameEn

const entities = Object.values(DXCC_BY_CODE).filter(({ deleted }) => !deleted).map(({ dxccCode, lon, lat }) => {
  // The DXCC data counts longitude westwards.
  const centre = [-lon, lat]
  return { dxcc: dxccCode, centre, region: regionAt(centre), reachKm: REACH_OF_ENTITY[dxccCode] }
})
const entitiesByRegion = groupedBy(entities, ({ region }) => region)

function entitiesAt (point) {
  const region = regionAt(point)
  const centred = entitiesByRegion.get(region) ?? []
  const parts = centred.filter(({ centre, reachKm }) => geoDistance(point, centre) * EARTH_RADIUS_KM < reachKm)
  if (parts.length > 0) return parts.map(({ dxcc }) => dxcc)
  const owners = ENTITIES_OF_REGION[region] ?? centred.filter(({ reachKm }) => reachKm === undefined).map(({ dxcc }) => dxcc)
  return region === ASIATIC_RUSSIA.reachesInto && point[0] > ASIATIC_RUSSIA.eastOf ? [...owners, ASIATIC_RUSSIA.dxcc] : owners
}

/** Every corner of a coast or a border, and a lattice over the land between them. */
function landPoints () {
  const outlines = feature(fineAtlas, fineAtlas.objects.countries).features
    .flatMap(({ geometry }) => geometry.coordinates.flat(geometry.type === 'Polygon' ? 1 : 2))
  const land = feature(coarseAtlas, coarseAtlas.objects.land)
  const lattice = Array.from({ length: 360 * 180 }, (_, index) => [index % 360 - 179.5, Math.floor(index / 360) - 89.5])
  return outlines.concat(lattice.filter(point => regionAt(point) && geoContains(land, point)))
}

function squaresAround ([longitude, latitude]) {
  return [-1, 0, 1].flatMap(east => [-1, 0, 1].map(north => gridAt({
    longitude: longitude + east * MARGIN.longitude,
    latitude: Math.max(-90, latitude + north * MARGIN.latitude)
  }).slice(0, 4)))
}

const squaresByEntity = new Map(entities.map(({ dxcc, centre }) => [dxcc, new Set([...squaresAround(centre), ...MORE_SQUARES[dxcc] ?? []])]))
for (const point of landPoints()) {
  const squares = squaresAround(point)
  for (const dxcc of entitiesAt(point)) squares.forEach(square => squaresByEntity.get(dxcc).add(square))
}

const table = Object.fromEntries(Array.from(squaresByEntity, ([dxcc, squares]) => [dxcc, Array.from(squares).sort().join(' ')]))
writeFileSync(OUTPUT, `${JSON.stringify(table, null, 2)}\n`)
