// Shown when the app cannot start or a screen throws.

import { useTranslation } from 'react-i18next'
import { Surface } from 'react-native-paper'

import { inWords } from '../../i18n'
import { useStyles } from '../../styles/useStyles'
import { messageOf } from '../../tools/problem'
import { Action } from '../../ui/Action'
import { Placard } from '../../ui/Placard'

export function CrashScreen ({ error, resetErrorBoundary }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  return (
    <Surface style={styles.screen}>
      <Placard icon='alert-circle-outline' title={t('common.crashed')} text={inWords(messageOf(error))}>
        <Action mode='contained' label={t('common.retry')} onPress={resetErrorBoundary} />
      </Placard>
    </Surface>
  )
}

const stylesFor = () => ({
  screen: { flex: 1 }
})
