// NOAA's OVATION forecast: the chance of visible aurora, in 65,160 cells of one degree.

import { mergedCells } from '../../tools/cells'
import { wrapLongitude } from '../../tools/paths'
import { utcText } from '../../tools/time'

import { swpcFeed } from './solar'
import { timeIn } from './values'

// Percent. The model puts false values below the first along the equator.
export const AURORA_LEVELS = [5, 15, 40]

/** Stores `{ forecastFor, strips }`, where a strip is a run of cells of one level: `{ west, south, east, north, level }`. */
export const aurora = swpcFeed('/json/ovation_aurora_latest.json', async (text, clock) => {
  const { coordinates, 'Forecast Time': forecastFor } = JSON.parse(text)
  if (!Array.isArray(coordinates[0])) throw new Error('The forecast has no cells')
  await clock.breathe()

  const cells = coordinates.filter(cell => cell?.[2] >= AURORA_LEVELS[0]).map(([longitude, latitude, chance]) => {
    const [west, south] = [wrapLongitude(Number(longitude)), Number(latitude) - 0.5]
    return { west, east: west + 1, south, north: south + 1, level: AURORA_LEVELS.filter(least => chance >= least).length - 1 }
  })
  await clock.breathe()
  return { forecastFor: utcText(timeIn(forecastFor)), strips: mergedCells(cells) }
})
