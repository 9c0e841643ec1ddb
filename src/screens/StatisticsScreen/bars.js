// Lays counts out as stacked bars.

import { groupedBy } from '../../tools/lists'

export const totalOf = counts => counts.reduce((sum, { count }) => sum + count, 0)

/** Every month of the year, or every year from the first to the last, so that a quiet spell shows as a gap. */
export function periodsOf ({ span, year, years }) {
  if (span === 'months') return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`)
  return Array.from({ length: years[years.length - 1] - years[0] + 1 }, (_, index) => String(Number(years[0]) + index))
}

/**
 * `{ name, total, counts }` for each name, busiest first, with a count for each period.
 * Blank names and those beyond `most` are gathered into a last series whose name is blank.
 */
export function seriesOf (counts, periods, most) {
  const named = Array.from(groupedBy(counts.filter(({ name }) => name), ({ name }) => name)).sort((one, other) => totalOf(other[1]) - totalOf(one[1]))
  const rest = [...counts.filter(({ name }) => !name), ...named.slice(most - 1).flatMap(([, group]) => group)]
  return [...named.slice(0, most - 1), ['', rest]].filter(([, group]) => group.length > 0).map(([name, group]) => {
    const byPeriod = groupedBy(group, ({ period }) => period)
    return { name, total: totalOf(group), counts: periods.map(period => totalOf(byPeriod.get(period) ?? [])) }
  })
}

/** Round whole numbers from 0 to at least `highest`. */
export function ticksUpTo (highest) {
  const power = 10 ** Math.floor(Math.log10(Math.max(highest / 4, 1)))
  const step = [1, 2, 5, 10].map(factor => factor * power).find(size => size * 4 >= highest)
  return Array.from({ length: Math.ceil(highest / step) + 1 }, (_, index) => index * step)
}
