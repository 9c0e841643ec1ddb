// The app's icon, at the head of a page.

import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SvgXml } from 'react-native-svg'

import { iconSvg } from '../styles/appIcon'

export function AppIcon () {
  const { space } = useTheme()
  return <View aria-hidden style={{ alignSelf: 'center' }}><SvgXml xml={iconSvg({ cornerRadius: 16 })} width={space(11)} height={space(11)} /></View>
}
