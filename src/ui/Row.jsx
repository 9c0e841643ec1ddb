// The lines of a settings list: an icon, a title and the current value.

import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

import { Toggle } from './Toggle'

export function Row ({ icon, title, value, trailing, onPress, ...props }) {
  const styles = useStyles(stylesFor)
  const { colors, iconSize, hasRoomForIcons } = useTheme()
  const content = (
    <View style={styles.row}>
      {Boolean(icon) && hasRoomForIcons && <Icon source={icon} size={iconSize} color={colors.onSurfaceVariant} />}
      <View style={styles.words}>
        <Text variant='bodyLarge'>{title}</Text>
        {Boolean(value) && <Text variant='bodyMedium' style={styles.value}>{value}</Text>}
      </View>
      {trailing}
    </View>
  )
  return onPress
    ? <TouchableRipple role='button' aria-label={[title, value].filter(Boolean).join(', ')} onPress={onPress} {...props}>{content}</TouchableRipple>
    : content
}

export function SwitchRow ({ on, onChange, disabled, ...props }) {
  return <Row {...props} trailing={<Toggle label={props.title} on={on} disabled={disabled} onChange={onChange} />} />
}

export function RowHeading ({ children }) {
  const styles = useStyles(stylesFor)
  return <Text role='heading' variant='titleSmall' style={styles.heading}>{children}</Text>
}

const stylesFor = ({ colors, space, touchSize }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space(2), minHeight: touchSize, paddingHorizontal: space(2), paddingVertical: space(1.25) },
  words: { flex: 1 },
  value: { color: colors.onSurfaceVariant },
  heading: { color: colors.primary, paddingHorizontal: space(2), paddingTop: space(2), paddingBottom: space(0.5) }
})
