// A line of status with an icon, so that colour is never the only signal.

import { View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

const TONES = {
  info: { icon: 'information-outline', color: 'onSurfaceVariant' },
  good: { icon: 'check-circle', color: 'good' },
  caution: { icon: 'alert-outline', color: 'caution' },
  error: { icon: 'alert-circle', color: 'error' }
}

export function Note ({ tone = 'info', icon = TONES[tone].icon, style, children }) {
  const styles = useStyles(stylesFor)
  const { colors, fonts } = useTheme()
  const color = colors[TONES[tone].color]
  return (
    <View style={[styles.note, style]}>
      <Icon source={icon} size={fonts.bodyMedium.lineHeight} color={color} />
      <Text variant='bodyMedium' style={[styles.text, { color }]}>{children}</Text>
    </View>
  )
}

const stylesFor = ({ space }) => ({
  note: { flexDirection: 'row', gap: space(1) },
  text: { flex: 1 }
})
