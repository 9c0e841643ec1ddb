// The Auto Sync toggle, and the icon that shows while Auto Sync serves the account.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton, Text, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { usePrompts } from '../../../ui/Prompts'
import { Toggle } from '../../../ui/Toggle'

export function AutoSyncRow ({ service, account, name, run, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors } = useTheme()
  const { notify } = usePrompts()
  const { up, down } = account.autoDirections
  const direction = (run?.auto && `now.${run.direction}`) || (up && down && 'both') || (up && 'up') || (down && 'down')
  const awaitsFirstUpload = service.manualFirst && !account.firstManualUploadDone
  const hint = (awaitsFirstUpload && 'afterFirstUpload') || (account.autoSync && !direction ? 'resting' : 'schedule')

  const spoken = key => t('serviceCards.for', { action: t(`serviceCards.auto.${key}`), name })
  const tellDirection = () => notify(t(`serviceCards.auto.${direction}`, { name }))

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant='bodyLarge'>{t('serviceCards.auto.title')}</Text>
        <Text variant='bodySmall' style={styles.hint}>{t(`serviceCards.auto.${hint}`)}</Text>
      </View>
      {Boolean(direction) && (
        <IconButton
          icon={run?.auto ? 'sync-circle' : 'autorenew'}
          iconColor={colors.primary}
          aria-label={spoken('spokenIcon')}
          style={styles.icon}
          onPress={tellDirection}
          onLongPress={tellDirection}
        />
      )}
      <Toggle label={spoken('title')} on={account.autoSync} onChange={onChange} />
    </View>
  )
}

const stylesFor = ({ colors, space, touchSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchSize + space(1),
    paddingHorizontal: space(2),
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant
  },
  words: { flex: 1, paddingVertical: space(0.5) },
  hint: { color: colors.onSurfaceVariant },
  icon: { width: touchSize, height: touchSize, margin: 0 }
})
