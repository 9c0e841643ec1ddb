// How far an account's run has come, and the way to stop it.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar, Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { Action } from '../../../ui/Action'

export function RunProgress ({ run: { direction, done, total, waitingUntil }, name, onCancel }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const isCounted = direction === 'up' ? total > 0 : direction === 'down' && done > 0
  const text = t(`serviceCards.progress.${direction}${isCounted ? 'Counted' : ''}`, { done, total })

  return (
    <View style={styles.run}>
      <View style={styles.words}>
        <Text variant='bodyMedium'>{text}</Text>
        <View><ProgressBar aria-label={text} progress={total > 0 ? done / total : 0} indeterminate={!(total > 0)} /></View>
        {Boolean(waitingUntil) && <Text variant='bodySmall'>{t('serviceCards.progress.paused', { name })}</Text>}
      </View>
      <Action label={t('common.cancel')} aria-label={t('serviceCards.for', { action: t('common.cancel'), name })} onPress={onCancel} />
    </View>
  )
}

const stylesFor = ({ space }) => ({
  run: { flexDirection: 'row', alignItems: 'center', gap: space(1) },
  words: { flex: 1, gap: space(0.75) }
})
