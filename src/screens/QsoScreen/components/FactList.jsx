// Labelled values under a heading, ruled like the log. A value can be selected and copied.

import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { RowHeading } from '../../../ui/Row'

export function FactList ({ title, facts }) {
  const styles = useStyles(stylesFor)
  return facts.length > 0 && (
    <>
      <RowHeading>{title}</RowHeading>
      {facts.map(({ label, value, mono }) => (
        <View key={label} style={styles.fact}>
          <Text variant='bodyMedium' style={styles.label}>{label}</Text>
          <Text selectable variant='bodyMedium' style={[styles.value, mono && styles.mono]}>{value}</Text>
        </View>
      ))}
    </>
  )
}

const stylesFor = ({ colors, fonts, space, typefaces }) => ({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space(1.5),
    marginHorizontal: space(2),
    paddingVertical: space(0.75),
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant
  },
  label: { minWidth: fonts.bodyMedium.fontSize * 9, maxWidth: '100%', color: colors.onSurfaceVariant },
  value: { flexShrink: 1 },
  mono: { fontFamily: typefaces.mono }
})
