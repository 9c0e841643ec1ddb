// Gives Paper the theme that the settings ask for.

import { useMemo } from 'react'
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import { StatusBar, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { buildTheme } from '../styles/theme'

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
}

export function ThemeProvider ({ scheme = 'system', fontScale = 1, children }) {
  const systemScheme = useColorScheme()
  const dark = (scheme === 'system' ? systemScheme : scheme) === 'dark'
  const theme = useMemo(() => buildTheme({ dark, fontScale }), [dark, fontScale])
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle='light-content' />
      {children}
    </PaperProvider>
  )
}
