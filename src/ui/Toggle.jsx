// The platform's switch, with a thumb's worth of room around it that also flips it.

import { Pressable, StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

export function Toggle ({ label, on, disabled, onChange }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={styles.target}>
      <Pressable aria-hidden accessible={false} tabIndex={-1} disabled={disabled} style={StyleSheet.absoluteFill} onPress={() => onChange(!on)} />
      <Switch aria-label={label} value={on} disabled={disabled} onValueChange={onChange} />
    </View>
  )
}

const stylesFor = ({ space, touchSize }) => ({
  // It reaches into its row's padding, which keeps the row as low as its neighbours.
  target: { minWidth: touchSize, minHeight: touchSize, marginVertical: -space(1), alignItems: 'center', justifyContent: 'center' }
})
