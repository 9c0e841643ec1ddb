import { HF_BANDS } from '../data/hfBands'

import { forecastPath, rateBands } from './bandConditions'
import { continentOfField } from './continents'
import { maximumUsableFrequency, sunspotsForFlux } from './muf'
import { subsolarPoint, sunTimes } from './sun'
import { HOUR, MINUTE } from './time'

const [BOSTON, BERLIN] = [{ latitude: 42.4, longitude: -71.1 }, { latitude: 52.5, longitude: 13.4 }]

it.each([[3, 29.9], [4, 25], [6, 20.9], [12, 14.6], [13, 14.1], [14, 13.7], [16, 27.6]])('gives the MUF that the Navy published for %i UTC', (hour, mufMHz) => {
  const path = { from: { latitude: 21, longitude: -156.1 }, to: { latitude: 38, longitude: -122.1 } }

  expect(maximumUsableFrequency({ ...path, time: Date.UTC(2026, 9, 17, hour), sunspots: 110 })).toBeCloseTo(mufMHz, 1)
})

it.each([[60, 0], [100, 47.1], [200, 157.1], [500, 250]])('turns a flux of %i into sunspots', (flux, sunspots) => {
  expect(sunspotsForFlux(flux)).toBeCloseTo(sunspots, 1)
})

it('opens the low bands at night and the high bands by day', () => {
  const hours = forecastPath({ from: BOSTON, to: BERLIN, start: Date.UTC(2026, 9, 15), flux: 150 })
  const opening = (hour, name) => hours[hour].openings[HF_BANDS.findIndex(({ band }) => band === name)]

  expect([opening(3, '80m'), opening(3, '15m')]).toEqual(['open', 'closed'])
  expect([opening(14, '80m'), opening(14, '20m')]).toEqual(['closed', 'open'])
})

it.each([['itself', BOSTON], ['its antipode', { latitude: -42.4, longitude: 108.9 }]])('has a MUF from a place to %s', (_, to) => {
  for (const { mufMHz } of forecastPath({ from: BOSTON, to, start: 0, flux: 150 })) expect(mufMHz).toBeGreaterThan(2)
})

it.each([
  [{ flux: 70, kIndex: 1 }, 'pppffgfppp', 'ggggfppppp'],
  [{ flux: 150 }, 'pppffgggff', 'gggggffppp'],
  [{ flux: 200, kIndex: 2, xrayClass: 'M4.9' }, 'pppffggggf', 'ggggggfppp'],
  [{ flux: 150, kIndex: 4.67 }, 'pppppfffpp', 'fffffppppp'],
  [{ flux: 150, kIndex: 7 }, 'pppppppppp', 'pppppppppp'],
  [{ flux: 150, xrayClass: 'M5.0' }, 'pppppfffpp', 'gggggffppp'],
  [{ flux: 150, xrayClass: 'X1.2' }, 'pppppppppp', 'gggggffppp']
])('rates the bands at %j', (readings, day, night) => {
  const initials = when => rateBands(readings).map(rating => rating[when][0]).join('')

  expect([initials('day'), initials('night')]).toEqual([day, night])
})

describe('the sun at the June solstice', () => {
  const noon = Date.UTC(2026, 5, 21, 12)

  it('stands over the tropic', () => {
    expect(subsolarPoint(noon + 6 * HOUR)).toEqual({ latitude: expect.closeTo(23.44, 1), longitude: expect.closeTo(-89.5, 0) })
  })

  it('rises in London at 03:43 UTC and sets at 20:21', () => {
    const { sunrise, sunset } = sunTimes({ latitude: 51.5, longitude: -0.13 }, noon)

    expect(Math.abs(sunrise - Date.UTC(2026, 5, 21, 3, 43))).toBeLessThan(2 * MINUTE)
    expect(Math.abs(sunset - Date.UTC(2026, 5, 21, 20, 21))).toBeLessThan(2 * MINUTE)
  })

  it('neither rises nor sets near the poles', () => {
    expect([80, -80].map(latitude => sunTimes({ latitude, longitude: 0 }, noon))).toEqual([{ polar: 'day' }, { polar: 'night' }])
  })
})

it('knows the continent of a field', () => {
  expect(['FN31', 'gg66', 'IO91', 'KG44', 'PM95', 'QF56', 'BL11', 'IB59', 'ZZ', '12', ''].map(continentOfField))
    .toEqual(['NA', 'SA', 'EU', 'AF', 'AS', 'OC', 'OC', 'AN', undefined, undefined, undefined])
})
