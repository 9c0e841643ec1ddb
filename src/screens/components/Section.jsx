// A titled part of a page of charts.

import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles'

export function Section ({ title, detail, children }) {
  const styles = useStyles(stylesFor)
  return (
    <View>
      <View style={styles.head}>
        <Text role='heading' variant='titleMedium' style={styles.title}>{title}</Text>
        {Boolean(detail) && <Text variant='bodySmall' style={styles.detail}>{detail}</Text>}
      </View>
      {children}
    </View>
  )
}

const stylesFor = ({ colors, space }) => ({
  head: { marginBottom: space(1) },
  title: { color: colors.primary },
  detail: { color: colors.onSurfaceVariant }
})
