// The five destinations at the foot of the app.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useSetting } from '../store/hooks'
import { useStyles } from '../styles/useStyles'

import { LogScreen } from './LogScreen/LogScreen'
import { MapScreen } from './MapScreen/MapScreen'
import { PropagationScreen } from './PropagationScreen/PropagationScreen'
import { SpotsScreen } from './SpotsScreen/SpotsScreen'
import { StatisticsScreen } from './StatisticsScreen/StatisticsScreen'
import { WelcomeScreen } from './WelcomeScreen/WelcomeScreen'

const Tabs = createBottomTabNavigator()

const TABS = {
  Log: { component: LogScreen, icon: 'notebook-outline' },
  Map: { component: MapScreen, icon: 'earth' },
  Propagation: { component: PropagationScreen, icon: 'white-balance-sunny' },
  Spots: { component: SpotsScreen, icon: 'access-point' },
  Statistics: { component: StatisticsScreen, icon: 'chart-bar' }
}

export function HomeTabs () {
  const [welcomed, setWelcomed] = useSetting('welcomed')
  if (!welcomed) return <WelcomeScreen onDone={() => setWelcomed(true)} />
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { component }]) => <Tabs.Screen key={name} name={name} component={component} />)}
    </Tabs.Navigator>
  )
}

function TabBar ({ state, navigation, insets }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, iconSize, fontScale } = useTheme()
  // Five labels no longer fit across a phone at a large scale; the app bar still names the tab.
  const showsLabels = fontScale <= 1.1
  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name, key }, index) => {
        const selected = index === state.index
        const label = t(`common.screens.${name}`)
        const onPress = () => selected ? navigation.emit({ type: 'tabPress', target: key }) : navigation.navigate(name)
        return (
          <TouchableRipple key={name} role='tab' aria-label={label} aria-selected={selected} style={styles.tab} onPress={onPress}>
            <>
              <View style={[styles.pill, selected && styles.selectedPill]}>
                <Icon source={TABS[name].icon} size={iconSize} color={selected ? colors.onPrimaryContainer : colors.onSurfaceVariant} />
              </View>
              {showsLabels && <Text variant='labelSmall' numberOfLines={1} maxFontSizeMultiplier={1.1}>{label}</Text>}
            </>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

const stylesFor = ({ colors, space, touchSize }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.elevation.level2 },
  tab: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: space(0.25), minHeight: touchSize, paddingVertical: space(1) },
  pill: { width: '80%', maxWidth: space(8), alignItems: 'center', paddingVertical: space(0.5), borderRadius: space(2) },
  selectedPill: { backgroundColor: colors.primaryContainer }
})
