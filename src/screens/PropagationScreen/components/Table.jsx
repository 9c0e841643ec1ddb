// Ruled rows of equal columns.

import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'

/** A cell is text or an element. The first of each row names it. */
export function Table ({ headings, rows }) {
  const styles = useStyles(stylesFor)
  return (
    <View role='table'>
      <View role='row' style={styles.row}>
        {headings.map((heading, column) => <Text key={column} role='columnheader' variant='labelMedium' style={[styles.cell, styles.heading]}>{heading}</Text>)}
      </View>
      {rows.map((cells, row) => (
        <View key={row} role='row' style={styles.row}>
          {cells.map((cell, column) => (
            <View key={column} role='cell' style={styles.cell}>
              {typeof cell === 'string' ? <Text variant={column === 0 ? 'labelLarge' : 'bodyMedium'}>{cell}</Text> : cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const stylesFor = ({ colors, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space(0.75), borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.outlineVariant },
  cell: { flex: 1 },
  heading: { color: colors.onSurfaceVariant }
})
