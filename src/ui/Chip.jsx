// A chip that looks slim but is as tall as a thumb needs. Paper's has only its own height to tap.

import { Pressable, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

/** A `chosen` chip is filled and ticked. Otherwise it shows `icon`. */
export function Chip ({ label, icon, chosen, ...props }) {
  const styles = useStyles(stylesFor)
  const { colors, fonts } = useTheme()
  return (
    <Pressable role='button' aria-label={label} style={({ pressed }) => [styles.target, pressed && styles.pressed]} {...props}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        <Icon source={chosen ? 'check' : icon} size={fonts.labelLarge.lineHeight} color={colors.primary} />
        <Text variant='labelLarge' style={styles.label}>{label}</Text>
      </View>
    </Pressable>
  )
}

const stylesFor = ({ colors, space, touchSize }) => ({
  target: { maxWidth: '100%', minHeight: touchSize, justifyContent: 'center', paddingVertical: space(0.5) },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(0.5),
    paddingVertical: space(0.625),
    paddingLeft: space(1),
    paddingRight: space(1.5),
    borderWidth: 1,
    borderRadius: space(1),
    borderColor: colors.outline
  },
  chosen: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
})
