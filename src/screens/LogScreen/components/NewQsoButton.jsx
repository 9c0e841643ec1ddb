// The floating button. At a large text size it is the icon alone, so that it does not cover the log.

import { useTranslation } from 'react-i18next'
import { FAB, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'

export function NewQsoButton ({ onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, fontScale } = useTheme()
  const label = t('log.newQso')
  return <FAB icon='plus' label={fontScale <= 1.5 ? label : undefined} accessibilityLabel={label} color={colors.onAccent} style={styles.button} onPress={onPress} />
}

const stylesFor = ({ colors, space }) => ({
  button: { position: 'absolute', right: space(2), bottom: space(2), borderRadius: space(2), backgroundColor: colors.accent }
})
