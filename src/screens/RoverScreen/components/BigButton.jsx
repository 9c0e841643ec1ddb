// A button that can be hit without looking.

import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'

const TONES = {
  plain: ['secondaryContainer', 'onSecondaryContainer'],
  strong: ['primary', 'onPrimary'],
  accent: ['accent', 'onAccent'],
  live: ['error', 'onError']
}

/** `caption` names the value that `label` shows. */
export function BigButton ({ tone = 'plain', icon, caption, label, style, ...props }) {
  const styles = useStyles(stylesFor)
  const { colors, iconSize } = useTheme()
  const [backgroundColor, color] = TONES[tone].map(role => colors[role])
  return (
    <TouchableRipple borderless role='button' aria-label={[caption, label].filter(Boolean).join(', ')} style={[styles.button, { backgroundColor }, style]} {...props}>
      <View style={styles.content}>
        {Boolean(icon) && <Icon source={icon} size={iconSize * 1.5} color={color} />}
        <View style={styles.words}>
          {Boolean(caption) && <Text variant='labelLarge' style={{ color }}>{caption}</Text>}
          <Text variant='headlineSmall' style={[styles.label, { color }]}>{label}</Text>
        </View>
      </View>
    </TouchableRipple>
  )
}

const stylesFor = ({ space, touchSize, typefaces }) => ({
  button: { justifyContent: 'center', minHeight: touchSize * 1.6, padding: space(1), borderRadius: space(1) },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space(1.5) },
  words: { flexShrink: 1, alignItems: 'center' },
  label: { fontFamily: typefaces.strong, textAlign: 'center' }
})
