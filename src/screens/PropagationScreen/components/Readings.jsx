// Figures side by side, each over its name.

import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'

/** `readings` are `{ name, value, detail }`. A missing value shows as a dash. */
export function Readings ({ readings }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={styles.readings}>
      {readings.map(({ name, value, detail }) => (
        <View key={name} accessible role='group' aria-label={[name, value ?? '–', detail].filter(part => part !== undefined).join(', ')} style={styles.reading}>
          <Text variant='labelMedium' style={styles.quiet}>{name}</Text>
          <Text variant='titleLarge' style={styles.value}>{value ?? '–'}</Text>
          {Boolean(detail) && <Text variant='bodySmall' style={styles.quiet}>{detail}</Text>}
        </View>
      ))}
    </View>
  )
}

const stylesFor = ({ colors, space, typefaces }) => ({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: space(0.75) },
  reading: { flexGrow: 1, alignItems: 'center', padding: space(1), borderRadius: space(1), backgroundColor: colors.elevation.level2 },
  value: { fontFamily: typefaces.monoStrong, color: colors.primary },
  quiet: { color: colors.onSurfaceVariant }
})
