// Spots of one feed, newest first. A tap starts a contact with that station.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { bandAt } from '../../../tools/bands'
import { megahertz, timeAgo } from '../../../ui/formats'
import { Placard } from '../../../ui/Placard'
import { useCountry } from '../../components/useCountry'
import { useFeeds } from '../../components/useFeeds'
import { useMinute } from '../../components/useMinute'
import { freqMHzOf, prefillOfSpot } from '../prefills'

import { FeedList, FeedRow } from './FeedList'

const joined = (parts, separator) => parts.filter(Boolean).join(separator)

export function SpottedStations ({ feed }) {
  const { t } = useTranslation()
  const feeds = useFeeds({ [feed]: '' })
  const now = useMinute()
  return (
    <FeedList
      feeds={feeds}
      rows={feeds.data[feed]}
      renderRow={spot => <SpotRow spot={spot} now={now} />}
      empty={<Placard icon='access-point-off' title={t('explore.spots.noneTitle')} text={t('explore.spots.none')} />}
    />
  )
}

function SpotRow ({ spot, now }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { navigate } = useNavigation()
  const country = useCountry(spot.call)
  const frequency = megahertz(freqMHzOf(spot))
  const dial = joined([bandAt(freqMHzOf(spot)), spot.mode], ' ')
  const age = timeAgo(Math.min(Date.parse(spot.time), now), now)
  const place = spot.reference ? joined([spot.reference, spot.park], ' ') : country?.name
  const stopped = spot.hasStopped && t('explore.spots.stopped')

  return (
    <FeedRow label={joined([spot.call, frequency, dial, place, stopped, age], ', ')} onPress={() => navigate('QsoForm', { prefill: prefillOfSpot(spot) })}>
      <View style={styles.line}>
        <Text variant='titleMedium' style={styles.frequency}>{frequency}</Text>
        <Text variant='titleMedium' style={[styles.call, stopped && styles.stopped]}>{spot.call}</Text>
        <Text variant='bodyMedium' style={styles.flag}>{joined([country?.flag, stopped], '  ')}</Text>
        <Text variant='bodySmall' style={styles.quiet}>{age}</Text>
      </View>
      <View style={styles.line}>
        <Text variant='labelMedium' style={styles.dial}>{dial}</Text>
        <Text variant='bodySmall' numberOfLines={2} style={[styles.quiet, styles.details]}>
          {joined([place, spot.comment, spot.spotter && t('explore.spots.by', spot)], ' · ')}
        </Text>
      </View>
    </FeedRow>
  )
}

const stylesFor = ({ colors, space, typefaces, fonts }) => {
  const firstColumn = fonts.titleMedium.fontSize * 4.5
  return {
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space(1) },
    frequency: { minWidth: firstColumn, fontFamily: typefaces.mono },
    call: { flexShrink: 1, fontFamily: typefaces.monoStrong, color: colors.primary },
    stopped: { color: colors.onSurfaceVariant, textDecorationLine: 'line-through' },
    flag: { flexGrow: 1 },
    dial: { minWidth: firstColumn },
    details: { flexGrow: 1, flexShrink: 1, flexBasis: space(18) },
    quiet: { color: colors.onSurfaceVariant }
  }
}
