import { periodsOf, seriesOf, ticksUpTo } from './bars'

it('keeps a year with no contacts as a gap', () => {
  expect(periodsOf({ span: 'years', years: ['2019', '2021'] })).toEqual(['2019', '2020', '2021'])
})

it('gathers blank and rare names into a last series, and loses no contact', () => {
  const counts = [['2025', 'CW', 2], ['2026', 'SSB', 5], ['2026', 'SSB', 1], ['2026', 'AM', 1], ['2025', '', 9]].map(([period, name, count]) => ({ period, name, count }))

  expect(seriesOf(counts, ['2025', '2026'], 3)).toEqual([
    { name: 'SSB', total: 6, counts: [0, 6] },
    { name: 'CW', total: 2, counts: [2, 0] },
    { name: '', total: 10, counts: [9, 1] }
  ])
})

it.each([[1, [0, 1]], [7, [0, 2, 4, 6, 8]], [10450, [0, 5000, 10000, 15000]]])('scales to %i in round whole numbers', (highest, ticks) => {
  expect(ticksUpTo(highest)).toEqual(ticks)
})
