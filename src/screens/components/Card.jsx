// The frame of a card, and a padded part of one.

import { StyleSheet, View } from 'react-native'

import { useStyles } from '../../styles/useStyles'

export function Card ({ name, children }) {
  const styles = useStyles(stylesFor)
  return <View role='group' aria-label={name} style={styles.card}>{children}</View>
}

export function CardPart ({ children }) {
  const styles = useStyles(stylesFor)
  return <View style={styles.part}>{children}</View>
}

const stylesFor = ({ colors, space }) => ({
  card: {
    marginHorizontal: space(1.5),
    marginTop: space(1.5),
    borderRadius: space(1),
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
    overflow: 'hidden'
  },
  part: { paddingHorizontal: space(2), paddingBottom: space(1.5), gap: space(1) }
})
