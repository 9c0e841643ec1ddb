import { readFileSync } from 'node:fs'

import { createTestClock } from '../../mocks/testClock'

import { FEEDS } from '.'

const read = async (feed, sample) => FEEDS[feed].read(readFileSync(`../shared/samples/feeds/${sample}`, 'utf8'), createTestClock('2026-10-13T06:00:00Z'))
const sum = numbers => numbers.reduce((total, number) => total + number, 0)

it('reads the solar indices', async () => {
  expect(await read('solarIndices', 'swpc-wwv.txt')).toEqual({ flux: 126, aIndex: 20, kIndex: 2.67 })
  expect(await read('dailySolar', 'swpc-daily-solar-indices.txt')).toEqual({ sunspotNumber: 78, meanFlux: expect.closeTo(125.4, 1) })
  expect(await read('xray', 'swpc-xray-flares-latest.json')).toEqual({ xrayClass: 'B3.3' })
})

it('keeps every aurora cell of 5% or more, in few strips', async () => {
  const { strips } = await read('aurora', 'swpc-ovation-aurora.json')

  expect(sum(strips.map(({ west, east }) => east - west))).toBe(5689)
  expect(strips.find(({ south, north, west, east }) => south < -57 && north > -57 && west <= 82 && east > 82).level).toBe(1)
  expect(strips.length).toBeLessThan(300)
})

it('reads PSK Reporter', async () => {
  expect(sum((await read('pskReporter', 'pskreporter-sender.xml')).map(({ count }) => count))).toBe(340)
  expect(await read('pskReporter', 'pskreporter-2026.xml')).toEqual([{ band: '40m', continent: 'NA', count: 1 }, { band: '40m', continent: 'EU', count: 1 }])
  expect(await read('pskReporter', 'pskreporter-empty.xml')).toEqual([])
})

it('reads wspr.live', async () => {
  const rows = await read('wspr', 'wspr-live-heatmap.json')

  expect(rows).toHaveLength(30)
  expect(rows[0]).toEqual({ band: '30m', utcHour: 22, continent: 'NA', count: 62 })
  expect(await read('wspr', 'wspr-live-empty.json')).toEqual([])
})

it('reads the spots that can be used', async () => {
  const parks = await read('pota', 'pota-activator.json')

  expect((await read('dxCluster', 'spothole-cluster.json')).map(({ call, freqKHz, mode }) => [call, freqKHz, mode]))
    .toEqual([['3B8ZQX', 21023, 'CW'], ['JA1ZQX', 14074.5, 'FT8'], ['EA8/G0ZQX', 7155, undefined]])
  expect(parks).toHaveLength(11)
  expect(parks).toContainEqual(expect.objectContaining({ call: '9W2EZV', freqKHz: 28074, reference: 'MY-0179', time: '2026-10-13T05:21:25Z' }))
})

it('reads a folded and escaped calendar', async () => {
  expect(await read('contests', 'wa7bnm-calendar.ics')).toEqual([
    { name: 'DARC RTTY Sprint', start: '2026-10-13T18:00:00Z', end: '2026-10-13T19:29:00Z' },
    { name: 'Example DX Contest, SSB', start: '2026-10-24T00:00:00Z', end: '2026-10-25T23:59:00Z' }
  ])
})

it.each([['xray', 'swpc-xray-flares-torn.txt'], ['pskReporter', 'pskreporter-rate-limited.json'], ['wspr', 'wspr-live-error.txt']])('refuses a bad %s reply', async (feed, sample) => {
  await expect(read(feed, sample)).rejects.toThrow()
})
