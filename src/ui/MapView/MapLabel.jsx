// A name on the map: yellow on a dark ground, so that it reads over land, sea and night.

import { Text } from 'react-native'

import { MAP_SIZES, mapColorsFor } from '../../styles/mapColors'
import { useStyles } from '../../styles/useStyles'

export function MapLabel ({ text }) {
  const styles = useStyles(stylesFor)
  return <Text allowFontScaling={false} style={styles.label}>{text}</Text>
}

const stylesFor = theme => ({
  label: {
    paddingHorizontal: 2,
    borderRadius: 2,
    fontFamily: theme.typefaces.monoStrong,
    fontSize: MAP_SIZES.label,
    color: mapColorsFor(theme).label,
    backgroundColor: mapColorsFor(theme).labelGround
  }
})
