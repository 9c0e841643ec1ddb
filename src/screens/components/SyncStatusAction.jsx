// The app bar's way to Logging Services, which shows how much is unsent.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useAccountsQuery, useRunningQuery } from '../../store/sync'
import { useStyles } from '../../styles/useStyles'
import { BarAction } from '../../ui/BarAction'

import { isLive, needsAttention, unsentCount } from './syncWords'

const MOST_SHOWN = 99
const ICONS = { running: 'cloud-sync', attention: 'cloud-alert-outline', unsent: 'cloud-upload-outline', idle: 'cloud-sync-outline' }

export function SyncStatusAction () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { navigate } = useNavigation()
  const { data: accounts = [] } = useAccountsQuery()
  const { isRunning } = useRunningQuery(undefined, { selectFromResult: ({ data = {} }) => ({ isRunning: Object.keys(data).length > 0 }) })
  const count = unsentCount(accounts)
  const state = (isRunning && 'running') || (accounts.filter(isLive).some(needsAttention) && 'attention') || (count > 0 && 'unsent') || 'idle'

  return (
    <View>
      <BarAction icon={ICONS[state]} label={t(`serviceCards.bar.${state}`, { count })} onPress={() => navigate('Services')} />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text allowFontScaling={false} style={styles.count}>{count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}</Text>
        </View>
      )}
    </View>
  )
}

// The bar does not grow with the font scale, so neither does its badge.
const stylesFor = ({ colors, touchSize, typefaces }) => ({
  badge: {
    position: 'absolute',
    top: touchSize / 12,
    right: 0,
    minWidth: touchSize * 0.375,
    paddingHorizontal: touchSize / 12,
    borderRadius: touchSize,
    alignItems: 'center',
    backgroundColor: colors.accent,
    pointerEvents: 'none'
  },
  count: { color: colors.onAccent, fontFamily: typefaces.strong, fontSize: touchSize / 4, lineHeight: touchSize * 0.375 }
})
