// The frame of a shared chart: a heading in the app bar's colours, and the app's name at the foot.

import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { PRODUCT } from '../../data/product'
import { useStyles } from '../../styles/useStyles'

export function Poster ({ title, subtitle, credit, children }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={styles.poster}>
      <View style={styles.head}>
        <Text variant='headlineSmall' style={styles.heading}>{title}</Text>
        <Text variant='bodyMedium' style={styles.heading}>{subtitle}</Text>
      </View>
      <View style={styles.body}>
        {children}
        <Text variant='bodySmall' style={styles.foot}>{[credit, PRODUCT.name].filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  )
}

const stylesFor = ({ colors, space }) => ({
  poster: { width: space(55), backgroundColor: colors.background },
  head: { padding: space(2.5), backgroundColor: colors.bar, borderBottomWidth: space(0.5), borderColor: colors.accent },
  heading: { color: colors.onBar },
  body: { padding: space(2.5), gap: space(2.5) },
  foot: { textAlign: 'right', color: colors.onSurfaceVariant }
})
