// wspr.live, a copy of WSPRnet: where beacons in the operator's field were heard in the last 24 hours.

import { HF_BANDS } from '../../data/hfBands'
import { continentOfField } from '../../tools/continents'
import { Problem } from '../../tools/problem'
import { MINUTE } from '../../tools/time'

import { numberIn, readRows } from './values'

const HOST = 'db1.wspr.live'
const BAND_OF_WHOLE_MHZ = new Map(HF_BANDS.map(({ band, freqMHz }) => [Math.floor(freqMHz), band]))

/** Its subject is a two-letter field. Stores `{ band, continent, utcHour, count }` rows. */
export const wspr = {
  host: HOST,
  paceMs: 5 * MINUTE,
  credit: () => ({ name: 'wspr.live, WSPRnet', url: 'https://wspr.live' }),

  request ({ subject }) {
    // The service takes SQL with no parameters.
    if (!/^[A-R]{2}$/.test(subject)) throw new Problem('common.badGrid')
    const query = `SELECT band, toHour(time) AS hour, upper(substring(rx_loc, 1, 2)) AS field, count() AS spots
      FROM wspr.rx WHERE time > now() - INTERVAL 24 HOUR AND band IN (${Array.from(BAND_OF_WHOLE_MHZ.keys()).join()})
      AND substring(tx_loc, 1, 2) = '${subject}'
      GROUP BY band, hour, field ORDER BY spots DESC LIMIT 5000 FORMAT JSON`
    return { url: `https://${HOST}/`, query: { query: query.replace(/\s+/g, ' ') } }
  },

  read: text => readRows(JSON.parse(text).data, ({ band, hour, field, spots }) => {
    const row = { band: BAND_OF_WHOLE_MHZ.get(numberIn(band)), continent: continentOfField(field ?? ''), utcHour: numberIn(hour), count: numberIn(spots) }
    return !Object.values(row).includes(undefined) && row
  })
}
