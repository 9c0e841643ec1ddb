// What the aurora layer's colours mean, and when and whose the forecast is.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { AURORA_LEVELS } from '../../../extensions/feeds/aurora'
import { mapColorsFor } from '../../../styles/mapColors'
import { useStyles } from '../../../styles/useStyles'
import { Legend } from '../../../ui/charts/Legend'
import { utcMoment } from '../../../ui/formats'
import { FeedStatus } from '../../components/FeedStatus'

export function AuroraKey ({ feeds }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const colors = mapColorsFor(useTheme())
  const { aurora } = feeds.data
  return (
    <>
      {aurora && (
        <View style={styles.key}>
          <Text variant='bodySmall'>{t('explore.map.auroraFor', { time: utcMoment(aurora.forecastFor) })}</Text>
          <Legend entries={AURORA_LEVELS.map((least, level) => ({ color: colors[`aurora${level}`], name: t('explore.map.auroraLevel', { least }) }))} />
        </View>
      )}
      <FeedStatus feeds={feeds} />
    </>
  )
}

const stylesFor = ({ space }) => ({
  key: { paddingHorizontal: space(2), paddingVertical: space(1) }
})
