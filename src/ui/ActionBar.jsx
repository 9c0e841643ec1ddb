// A screen's main buttons, along its foot.

import { useStyles } from '../styles/useStyles'

import { ActionRow } from './Action'

export function ActionBar ({ children }) {
  const styles = useStyles(stylesFor)
  return <ActionRow style={styles.bar}>{children}</ActionRow>
}

const stylesFor = ({ colors, space }) => ({
  bar: { justifyContent: 'flex-end', paddingHorizontal: space(2), paddingVertical: space(1), backgroundColor: colors.elevation.level1 }
})
