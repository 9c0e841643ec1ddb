import { readFileSync } from 'node:fs'

import Papa from 'papaparse'

import { maximumUsableFrequency } from './muf'

function casesIn (name) {
  const { data } = Papa.parse(readFileSync(`../shared/samples/muf/${name}.csv`, 'utf8'), { header: true, dynamicTyping: true, skipEmptyLines: true })
  return data.map(row => ({
    expected: row.muf_mhz,
    predicted: maximumUsableFrequency({
      from: { latitude: row.tx_lat, longitude: row.tx_lon },
      to: { latitude: row.rx_lat, longitude: row.rx_lon },
      time: Date.UTC(2026, row.month - 1, row.day ?? 15, row.utc_hour),
      sunspots: row.ssn
    })
  }))
}

it.each([['minimuf-published', 7, 0.1], ['minimuf-vectors', 216, 0.02]])('matches %s', (name, count, toleranceMHz) => {
  const misses = casesIn(name).map(({ expected, predicted }) => Math.abs(expected - predicted))

  expect(misses).toHaveLength(count)
  expect(Math.max(...misses)).toBeLessThanOrEqual(toleranceMHz)
})

it('is within 4 MHz RMS of VOACAP, both clipped at 32 MHz', () => {
  const squares = casesIn('voacap-hourly').map(({ expected, predicted }) => (Math.min(expected, 32) - Math.min(predicted, 32)) ** 2)

  expect(squares).toHaveLength(1152)
  expect(Math.sqrt(squares.reduce((sum, square) => sum + square) / squares.length)).toBeLessThanOrEqual(4)
})
