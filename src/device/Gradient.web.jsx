// A view filled from top to bottom with `colors`, by CSS.

import { View } from 'react-native'

export function Gradient ({ colors, style, children }) {
  return <View style={[style, { backgroundImage: `linear-gradient(${colors.join()})` }]}>{children}</View>
}
