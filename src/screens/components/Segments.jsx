// Segments under the app bar. One is mounted when it is first opened, so a swipe past it fetches nothing.

import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useTheme } from 'react-native-paper'

const Tabs = createMaterialTopTabNavigator()

/** `segments` maps each route's name to its component. */
export function Segments ({ segments, labelOf }) {
  const { colors, fonts, fontScale, space } = useTheme()
  const scrolls = fontScale > 1.2
  const options = {
    lazy: true,
    tabBarStyle: { backgroundColor: colors.bar },
    tabBarActiveTintColor: colors.onBar,
    tabBarInactiveTintColor: `${colors.onBar}c0`,
    tabBarLabelStyle: fonts.titleSmall,
    tabBarIndicatorStyle: { backgroundColor: colors.accent, height: space(0.375) },
    tabBarScrollEnabled: scrolls,
    tabBarItemStyle: scrolls ? { width: 'auto' } : { paddingHorizontal: 0 }
  }
  return (
    <Tabs.Navigator screenOptions={options}>
      {Object.entries(segments).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title: labelOf(name), tabBarAccessibilityLabel: labelOf(name) }} />
      ))}
    </Tabs.Navigator>
  )
}
