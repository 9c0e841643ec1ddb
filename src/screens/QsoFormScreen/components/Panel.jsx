// The space under the callsign. It keeps its height whatever it shows, so that the inputs below stay still.

import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'

export function Panel ({ style, children }) {
  return <View style={[useStyles(stylesFor).panel, style]}>{children}</View>
}

const stylesFor = ({ colors, space }) => ({
  panel: { minHeight: space(10.5), justifyContent: 'center', padding: space(1.25), borderRadius: space(1), backgroundColor: colors.elevation.level1 }
})
