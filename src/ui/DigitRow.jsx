// The digits and "/", above the keyboard, so that a callsign needs no switch between its letters and its figures.

import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

const KEYS = Array.from('1234567890/')

/** `onKey` is given the character. */
export function DigitRow ({ onKey }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={styles.row}>
      {KEYS.map(key => (
        <TouchableRipple key={key} role='button' aria-label={key} tabIndex={-1} style={styles.key} onPress={() => onKey(key)}>
          <Text maxFontSizeMultiplier={1} style={styles.character}>{key}</Text>
        </TouchableRipple>
      ))}
    </View>
  )
}

const stylesFor = ({ colors, touchSize, typefaces }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.secondaryContainer },
  key: { flex: 1, minHeight: touchSize, alignItems: 'center', justifyContent: 'center' },
  // Eleven keys must fit across the phone, so like the keyboard's own they do not follow the font scale.
  character: { fontSize: touchSize * 0.45, fontFamily: typefaces.monoStrong, color: colors.onSecondaryContainer }
})
