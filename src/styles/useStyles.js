// Styles built from the theme by a function at the foot of a component's file.

import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const sheetsByTheme = new WeakMap()

/** Each sheet is built once for a theme, however many rows of a list ask for it. */
export function useStyles (stylesFor) {
  const theme = useTheme()
  return sheetOf(theme, stylesFor)
}

function sheetOf (theme, stylesFor) {
  if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new Map())
  const sheets = sheetsByTheme.get(theme)
  if (!sheets.has(stylesFor)) sheets.set(stylesFor, StyleSheet.create(stylesFor(theme)))
  return sheets.get(stylesFor)
}
