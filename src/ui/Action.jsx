// A button that is large enough for a thumb. Paper's cuts its label to one line, where this one wraps.

import { View } from 'react-native'
import { ActivityIndicator, Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

const COLORS_OF = {
  text: { ink: 'primary' },
  outlined: { ink: 'primary', edge: 'outline' },
  contained: { ink: 'onPrimary', fill: 'primary' },
  'contained-tonal': { ink: 'onSecondaryContainer', fill: 'secondaryContainer' }
}

/** `aria-label` is for a button whose label alone does not say what it acts on. */
export function Action ({ label, mode = 'text', icon, textColor, compact, loading, disabled, style, ...props }) {
  const styles = useStyles(stylesFor)
  const { colors, fonts, hasRoomForIcons } = useTheme()
  const { ink, edge, fill } = COLORS_OF[mode]
  const color = disabled ? colors.onSurfaceDisabled : textColor ?? colors[ink]
  const paint = role => role ? colors[disabled ? 'surfaceDisabled' : role] : 'transparent'
  const size = fonts.labelLarge.lineHeight

  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={label}
      aria-disabled={Boolean(disabled)}
      disabled={disabled}
      style={[styles.button, { backgroundColor: paint(fill), borderColor: paint(edge) }, style]}
      {...props}
    >
      <View style={[styles.content, (compact || mode === 'text') && styles.compact]}>
        {loading ? <ActivityIndicator aria-hidden size={size} color={color} /> : icon && hasRoomForIcons && <Icon source={icon} size={size} color={color} />}
        <Text variant='labelLarge' style={[styles.label, { color }]}>{label}</Text>
      </View>
    </TouchableRipple>
  )
}

/** Buttons side by side, on as many lines as they need. */
export function ActionRow ({ style, children }) {
  const styles = useStyles(stylesFor)
  return <View style={[styles.row, style]}>{children}</View>
}

const stylesFor = ({ touchSize, space }) => ({
  button: { maxWidth: '100%', minWidth: touchSize, minHeight: touchSize, justifyContent: 'center', borderWidth: 1, borderRadius: space(1) },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space(0.75), paddingHorizontal: space(2), paddingVertical: space(0.5) },
  compact: { paddingHorizontal: space(1) },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space(1) }
})
