// Providers and navigation.

import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { PRODUCT } from './data/product'
import { i18n } from './i18n'
import { CrashScreen } from './screens/components/CrashScreen'
import { ROUTES } from './screens/routes'
import { useBridgeWhileOn } from './store/bridge'
import { useSetting } from './store/hooks'
import { useAutoSyncConditions } from './store/sync'
import { useOpenedApp } from './store/useOpenedApp'
import { PromptProvider } from './ui/Prompts'
import { ThemeProvider } from './ui/ThemeProvider'

const Stack = createNativeStackNavigator()

/** `open` resolves to the store and the station. */
export function App ({ open }) {
  const { store, error, retry } = useOpenedApp(open)
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        {store && <Provider store={store}><ThemedApp /></Provider>}
        {error && <ThemeProvider><CrashScreen error={error} resetErrorBoundary={retry} /></ThemeProvider>}
      </I18nextProvider>
    </SafeAreaProvider>
  )
}

function ThemedApp () {
  const [scheme] = useSetting('theme')
  const [fontScale] = useSetting('fontScale')
  useBridgeWhileOn()
  useAutoSyncConditions()
  return (
    <ThemeProvider scheme={scheme} fontScale={fontScale}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <PromptProvider>
          <Navigation />
        </PromptProvider>
      </ErrorBoundary>
    </ThemeProvider>
  )
}

function Navigation () {
  const { dark, colors } = useTheme()
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => PRODUCT.name }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(ROUTES).map(([name, component]) => <Stack.Screen key={name} name={name} component={component} />)}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
