// Solar and geomagnetic readings from NOAA's Space Weather Prediction Center.

import { MINUTE } from '../../tools/time'

import { numberIn } from './values'

const HOST = 'services.swpc.noaa.gov'

export const swpcFeed = (path, read) => ({
  host: HOST,
  paceMs: 15 * MINUTE,
  credit: () => ({ name: 'NOAA SWPC', url: 'https://www.swpc.noaa.gov' }),
  request: () => ({ url: `https://${HOST}${path}` }),
  read
})

export const solarIndices = swpcFeed('/text/wwv.txt', text => {
  const [, flux, aIndex] = text.match(/Solar flux (\d+) and estimated planetary A-index (\d+)\./)
  // A reply that is cut short lacks the line's end, and would turn 2.67 into 2.
  const [, kIndex] = text.match(/K-index at .* was (\d(?:\.\d+)?)\.\s/)
  return { flux: Number(flux), aIndex: Number(aIndex), kIndex: Number(kIndex) }
})

export const dailySolar = swpcFeed('/text/daily-solar-indices.txt', text => {
  if (!text.endsWith('\n')) throw new Error('The table is cut short')
  const days = text.match(/^\d{4} \d\d \d\d .*/gm).map(line => line.split(/\s+/).map(numberIn))
  // A missing value is -999 or an asterisk.
  const fluxes = days.map(day => day[3]).filter(flux => flux > 0)
  return {
    sunspotNumber: days.map(day => day[4]).filter(count => count >= 0).pop(),
    meanFlux: fluxes.length > 0 ? fluxes.reduce((sum, flux) => sum + flux) / fluxes.length : undefined
  }
})

export const xray = swpcFeed('/json/goes/primary/xray-flares-latest.json', text => {
  const [xrayClass] = JSON.parse(text)[0].current_class.match(/^[ABCMX][\d.]+$/)
  return { xrayClass }
})
