// The two bar charts, as the screen and the shared image both show them.

import moment from 'moment'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { Rect } from 'react-native-svg'

import { Chart, ColumnLabels } from '../../../ui/charts/Chart'
import { Legend } from '../../../ui/charts/Legend'
import { Section } from '../../components/Section'
import { periodsOf, seriesOf, ticksUpTo } from '../bars'

const BAR_WIDTH = 0.7
const MOST_YEAR_LABELS = 7

export function Charts ({ statistics }) {
  const { t } = useTranslation()
  const periods = periodsOf(statistics)
  const monthly = statistics.span === 'months'
  const axis = monthly
    ? { labels: periods.map(month => moment.utc(month).format('MMM')) }
    : { labels: periods, step: Math.ceil(periods.length / MOST_YEAR_LABELS) }
  return ['byBand', 'byMode'].map(chart => <Bars key={chart} title={t(`explore.statistics.${chart}`)} counts={statistics[chart]} periods={periods} axis={axis} />)
}

function Bars ({ title, counts, periods, axis }) {
  const { t } = useTranslation()
  const { colors, fontScale } = useTheme()
  const series = seriesOf(counts, periods, colors.series.length)
  const colorOf = index => colors.series[series[index].name ? index : colors.series.length - 1]
  const stackedTo = (column, count) => series.slice(0, count).reduce((sum, { counts }) => sum + counts[column], 0)
  const totals = periods.map((_, column) => stackedTo(column, series.length))
  const ticks = ticksUpTo(Math.max(...totals))
  const top = ticks[ticks.length - 1]
  const spoken = axis.labels.flatMap((label, column) => totals[column] ? `${label}: ${totals[column]}` : [])

  return (
    <Section title={title}>
      <Chart label={[title, ...spoken].join(', ')} ticks={ticks.map(tick => top >= 10000 && tick > 0 ? `${tick / 1000}k` : tick)} columns={periods.length}>
        {series.flatMap(({ name, counts }, index) => counts.map((count, column) => count > 0 && (
          <Rect
            key={`${name}-${column}`}
            x={column + (1 - BAR_WIDTH) / 2}
            y={1 - stackedTo(column, index + 1) / top}
            width={BAR_WIDTH}
            height={count / top}
            fill={colorOf(index)}
          />
        )))}
      </Chart>
      <ColumnLabels step={fontScale > 1.1 ? 2 : 1} {...axis} />
      <Legend entries={series.map(({ name, total }, index) => ({ color: colorOf(index), name: name || t('explore.statistics.other'), detail: t('explore.count', { count: total }) }))} />
    </Section>
  )
}
