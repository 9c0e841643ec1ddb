// The last contacts entered, shown while the next callsign is awaited.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useLastLoggedQuery } from '../../../store/entry'
import { useStyles } from '../../../styles/useStyles'
import { modeLabel } from '../../../tools/modes'
import { utcClock } from '../../../ui/formats'

import { Panel } from './Panel'

const SHOWN = 3

export function LastLogged () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { data: qsos } = useLastLoggedQuery(SHOWN)
  return (
    <Panel>
      {qsos?.length === 0 && <Text variant='bodyMedium' style={styles.hint}>{t('entry.firstHint')}</Text>}
      {qsos?.map(qso => (
        <View key={qso.id} accessible style={styles.line}>
          <Text variant='bodyMedium' style={styles.time}>{utcClock(qso.qsoDateTimeUtc)}</Text>
          <Text variant='bodyMedium' style={styles.call}>{qso.call}</Text>
          <Text variant='bodyMedium' numberOfLines={1} style={styles.name}>{qso.name}</Text>
          <Text variant='bodyMedium' style={styles.dial}>{qso.band} {modeLabel(qso)}</Text>
        </View>
      ))}
    </Panel>
  )
}

const stylesFor = ({ colors, space, typefaces }) => ({
  hint: { textAlign: 'center', color: colors.onSurfaceVariant },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(1) },
  time: { fontFamily: typefaces.mono, color: colors.onSurfaceVariant },
  call: { fontFamily: typefaces.monoStrong, color: colors.primary },
  name: { flex: 1 },
  dial: { color: colors.onSurfaceVariant }
})
