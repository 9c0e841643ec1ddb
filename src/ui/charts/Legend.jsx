// What each of a chart's colours stands for.

import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles'

/** `entries` are `{ color, name, detail }`. `share` is the swatch's height, from 0 to 1. */
export function Legend ({ entries }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={styles.legend}>
      {entries.map(({ color, name, detail, share = 1 }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color, transform: [{ scaleY: share }] }]} />
          <Text variant='labelMedium'>{name}</Text>
          {Boolean(detail) && <Text variant='bodySmall' style={styles.detail}>{detail}</Text>}
        </View>
      ))}
    </View>
  )
}

const stylesFor = ({ colors, space }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(2), rowGap: space(0.5), marginTop: space(1) },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space(0.5) },
  swatch: { width: space(1.5), height: space(1.5), borderRadius: 2 },
  detail: { color: colors.onSurfaceVariant }
})
