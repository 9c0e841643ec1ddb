// A Paper button that is large enough for a thumb.

import { View } from 'react-native'
import { Button } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

/** `aria-label` is for a button whose label alone does not say what it acts on. Paper gives only its own prop to the part that is pressed. */
export function Action ({ label, 'aria-label': spokenName = label, ...props }) {
  const styles = useStyles(stylesFor)
  return <Button contentStyle={styles.content} labelStyle={styles.label} accessibilityLabel={spokenName} {...props}>{label}</Button>
}

/** Buttons side by side, on as many lines as they need. */
export function ActionRow ({ style, children }) {
  const styles = useStyles(stylesFor)
  return <View style={[styles.row, style]}>{children}</View>
}

const stylesFor = ({ touchSize, space }) => ({
  content: { minHeight: touchSize },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space(1) }
})
