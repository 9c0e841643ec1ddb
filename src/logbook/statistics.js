// How many contacts were made in each month or year, by band and by mode.

import { modeLabel } from '../tools/modes'

import { updateTally } from './tallies'

export function createStatistics ({ db }) {
  const countBy = (columns, periodLength, year = '') => db.sql(
    `SELECT substr(month, 1, ?) AS period, ${columns}, sum(count) AS count FROM month_tallies
     WHERE month BETWEEN ? AND ? || '~' GROUP BY period, ${columns}`,
    [periodLength, year, year]
  )

  return {
    /**
     * `span` is 'months' of one year, the latest unless given, or 'years'. Resolves to `{ span, years, year, byBand, byMode }`.
     * The counts are `{ period, name, count }`, with a blank name for contacts that lack a band or mode.
     */
    async read ({ span, year: wantedYear }) {
      await updateTally(db, 'month_tallies')
      const years = (await db.sql('SELECT DISTINCT substr(month, 1, 4) AS year FROM month_tallies ORDER BY year')).map(row => row.year)
      const year = years.includes(wantedYear) ? wantedYear : years[years.length - 1]
      const period = span === 'months' ? ['YYYY-MM'.length, year] : ['YYYY'.length]
      const [bands, modes] = await Promise.all([countBy('band', ...period), countBy('mode, submode', ...period)])
      return {
        span,
        years,
        year,
        byBand: bands.map(({ period, band, count }) => ({ period, name: band, count })),
        byMode: modes.map(({ period, count, ...mode }) => ({ period, name: modeLabel(mode), count }))
      }
    }
  }
}
