// An icon button on the app bar.

import { IconButton, useTheme } from 'react-native-paper'

export function BarAction ({ label, ...props }) {
  const { colors, touchSize } = useTheme()
  return <IconButton iconColor={colors.onBar} aria-label={label} style={{ width: touchSize, height: touchSize, margin: 0 }} {...props} />
}
