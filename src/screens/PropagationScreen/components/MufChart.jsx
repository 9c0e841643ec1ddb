// The estimated MUF of a path for 24 hours, over a strip for each band that shows when it is open.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Path } from 'react-native-svg'

import { HF_BANDS } from '../../../data/hfBands'
import { forecastPath } from '../../../tools/bandConditions'
import { Chart, ChartRow, ColumnLabels } from '../../../ui/charts/Chart'
import { Legend } from '../../../ui/charts/Legend'
import { Section } from '../../components/Section'

// The model overshoots above this.
const HIGHEST_SHOWN_MHZ = 32
const TICKS = ['0', '8', '16', '24', '32+']
// Height tells the three apart as well as colour.
const OPENINGS = { open: { color: 'good', share: 1 }, marginal: { color: 'accent', share: 0.5 }, closed: { color: 'outlineVariant', share: 0.15 } }

export function MufChart ({ path, now, zone }) {
  const { t } = useTranslation()
  const { colors, space } = useTheme()
  const hours = forecastPath({ ...path, start: zone.at(now).startOf('hour').valueOf() })
  const clocks = hours.map(({ time }) => zone.at(time).format('HH:mm'))
  const shown = mufMHz => mufMHz > HIGHEST_SHOWN_MHZ ? `${HIGHEST_SHOWN_MHZ}+` : Math.round(mufMHz)

  const heights = hours.map(({ mufMHz }) => 1 - Math.min(mufMHz / HIGHEST_SHOWN_MHZ, 0.99))
  const curve = `M0 ${heights[0]}${heights.map((y, hour) => `L${hour + 0.5} ${y}`).join('')}H${hours.length}`
  const title = t('explore.muf.title', { from: path.from.name, to: path.to.name })
  const marks = Object.entries(OPENINGS).map(([opening, { color, share }]) => ({ name: t(`explore.muf.${opening}`), color: colors[color], share }))

  const bandRows = HF_BANDS.map(({ band }, index) => {
    const openAt = clocks.filter((_, hour) => hours[hour].openings[index] === 'open')
    return (
      <ChartRow key={band} name={band} label={t(openAt.length > 0 ? 'explore.muf.openAt' : 'explore.muf.neverOpen', { band, hours: openAt.join(', ') })}>
        {hours.map(({ time, openings }) => {
          const { color, share } = OPENINGS[openings[index]]
          return <View key={time} style={{ flex: 1, alignSelf: 'center', height: space(1.75) * share, backgroundColor: colors[color] }} />
        })}
      </ChartRow>
    )
  })

  return (
    <Section title={title} detail={t('explore.muf.detail', { mufMHz: shown(hours[0].mufMHz), flux: Math.round(path.flux), zone: t(`explore.zones.${zone.name}`) })}>
      <Chart label={[title, ...hours.map(({ mufMHz }, hour) => `${clocks[hour]} ${shown(mufMHz)} MHz`)].join(', ')} ticks={TICKS} columns={hours.length}>
        <Path d={`${curve}V1H0Z`} fill={colors.primary} opacity={0.15} />
        <Path d={curve} fill='none' stroke={colors.primary} strokeWidth={2} strokeLinejoin='round' vectorEffect='non-scaling-stroke' />
      </Chart>
      <ColumnLabels labels={clocks} step={4} />
      {bandRows.reverse()}
      <Legend entries={marks} />
    </Section>
  )
}
