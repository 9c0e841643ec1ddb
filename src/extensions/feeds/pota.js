// Parks on the Air: the latest spot of each activator.

import { isGrid } from '../../tools/grids'
import { MINUTE } from '../../tools/time'

import { newestFirst, numberIn, readRows, spotOf, textIn, timeIn } from './values'

const HOST = 'api.pota.app'
const TEST_PARK = 'K-TEST'

export const pota = {
  host: HOST,
  paceMs: MINUTE,
  credit: () => ({ name: 'Parks on the Air', url: 'https://pota.app' }),
  request: () => ({ url: `https://${HOST}/spot/activator` }),
  read: text => readRows(JSON.parse(text), row => spotOf({
    source: 'pota',
    call: row.activator,
    freqKHz: numberIn(row.frequency),
    mode: row.mode,
    time: timeIn(row.spotTime),
    reference: textIn(row.reference),
    park: textIn(row.name),
    grid: [row.grid6, row.grid4].find(isGrid),
    spotter: textIn(row.spotter),
    comment: textIn(row.comments),
    hasStopped: /\bQRT\b/i.test(row.comments)
  })).filter(({ reference }) => reference !== TEST_PARK).sort(newestFirst)
}
