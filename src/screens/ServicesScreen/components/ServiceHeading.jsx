// A service's monogram and name, with a line or two under it.

import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'

/** CL for Club Log, QRZ for QRZ Logbook, Wa for Wavelog. */
function monogramOf (name) {
  const words = name.split(' ')
  if (words[0].length === 3 && words[0] === words[0].toUpperCase()) return words[0]
  return words.length > 1 ? words[0][0] + words[1][0] : name.slice(0, 2)
}

export function ServiceHeading ({ service, label, detail, isInUse = false, trailing, children }) {
  const styles = useStyles(stylesFor)
  const { fontScale } = useTheme()
  return (
    <View style={styles.heading}>
      {fontScale < 1.5 && (
        <View aria-hidden style={[styles.monogram, isInUse && styles.monogramInUse]}>
          <Text variant='titleSmall' maxFontSizeMultiplier={1} style={[styles.letters, isInUse && styles.lettersInUse]}>{monogramOf(service.name)}</Text>
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.title}>
          <Text role={isInUse ? 'heading' : undefined} variant={isInUse ? 'titleLarge' : 'bodyLarge'} style={isInUse && styles.name}>{service.name}</Text>
          {Boolean(label) && <Text variant='bodySmall' style={styles.label}>{label}</Text>}
        </View>
        {Boolean(detail) && <Text variant='bodySmall' style={styles.detail}>{detail}</Text>}
        {children}
      </View>
      {trailing}
    </View>
  )
}

const stylesFor = ({ colors, fonts, space, typefaces }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space(1.5), paddingLeft: space(2), paddingRight: space(0.5), paddingVertical: space(1.25) },
  monogram: { width: space(5), height: space(5), alignItems: 'center', justifyContent: 'center', borderRadius: space(1), backgroundColor: colors.surfaceVariant },
  monogramInUse: { backgroundColor: colors.primary },
  letters: { fontFamily: typefaces.title, color: colors.onSurfaceVariant },
  lettersInUse: { color: colors.onPrimary },
  words: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space(1) },
  name: { flexShrink: 1, fontSize: fonts.titleLarge.fontSize * 0.85 },
  label: { flexShrink: 1, fontFamily: typefaces.mono, color: colors.onSurfaceVariant },
  detail: { color: colors.onSurfaceVariant }
})
