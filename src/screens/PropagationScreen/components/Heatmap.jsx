// Reception reports as a row of cells for each band, the stronger the more reports.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { HF_BANDS } from '../../../data/hfBands'
import { useStyles } from '../../../styles/useStyles'
import { groupedBy } from '../../../tools/lists'
import { ChartRow, ColumnLabels, Figure } from '../../../ui/charts/Chart'
import { Legend } from '../../../ui/charts/Legend'
import { Note } from '../../../ui/Note'

// Opacities of the primary colour. They skip the middle, where neither light nor dark figures would read.
const HEATS = [{ least: 1, alpha: '26' }, { least: 5, alpha: '5c' }, { least: 25, alpha: 'd0', isStrong: true }, { least: 100, alpha: 'ff', isStrong: true }]
const BANDS = HF_BANDS.map(({ band }) => band).reverse()

/** `reports` are `{ band, count }`, with a column under the property that `by` names. */
export function Heatmap ({ reports, by, columns, labelOf, nameOf, step, showsCounts = false }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors } = useTheme()
  const cells = groupedBy(reports, report => `${report.band} ${report[by]}`)
  const countAt = (band, column) => (cells.get(`${band} ${column}`) ?? []).reduce((sum, { count }) => sum + count, 0)
  if (reports.length === 0) return <Note>{t('explore.heatmap.none')}</Note>

  return (
    <>
      <ColumnLabels labels={columns.map(labelOf)} step={step} />
      {BANDS.map(band => {
        const counts = columns.map(column => countAt(band, column))
        const spoken = columns.flatMap((column, index) => counts[index] ? `${nameOf(column)}: ${counts[index]}` : [])
        return (
          <ChartRow key={band} name={band} label={[band, ...spoken].join(', ')}>
            {counts.map((count, index) => {
              const heat = HEATS.filter(({ least }) => count >= least).pop()
              return (
                <View key={index} style={[styles.cell, heat && { backgroundColor: colors.primary + heat.alpha }]}>
                  {showsCounts && heat && <Figure style={heat.isStrong ? styles.onStrong : styles.onWeak}>{count}</Figure>}
                </View>
              )
            })}
          </ChartRow>
        )
      })}
      <Legend entries={HEATS.map(({ least, alpha }) => ({ color: colors.primary + alpha, name: t('explore.heatmap.atLeast', { least }) }))} />
    </>
  )
}

const stylesFor = ({ colors, space }) => ({
  cell: { flex: 1, height: space(2.25), alignItems: 'center', justifyContent: 'center', backgroundColor: colors.elevation.level1 },
  onWeak: { color: colors.onSurface },
  onStrong: { color: colors.onPrimary }
})
