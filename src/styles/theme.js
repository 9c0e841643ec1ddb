// The Paper theme for a colour scheme and the operator's font scale.

import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { FONTS } from './fonts'
import { DARK_COLORS, LIGHT_COLORS } from './palettes'

const SLAB_VARIANTS = /^(display|headline|titleLarge)/
const STRONG_VARIANTS = /^(title|label)/

export function buildTheme ({ dark, fontScale }) {
  const base = dark ? MD3DarkTheme : MD3LightTheme
  // Spacing grows at half the rate of text, or 200% would leave no room for the text itself.
  const unit = 8 * (1 + fontScale) / 2
  return {
    ...base,
    roundness: 2,
    colors: { ...base.colors, ...(dark ? DARK_COLORS : LIGHT_COLORS) },
    fonts: Object.fromEntries(Object.entries(base.fonts).map(([variant, font]) => [variant, scaledFont(variant, font, fontScale)])),
    typefaces: FONTS,
    fontScale,
    // Beyond this the words need the room of any icon that only decorates them.
    hasRoomForIcons: fontScale <= 1.6,
    space: steps => Math.round(steps * unit),
    iconSize: Math.round(3 * unit),
    touchSize: 48,
    readingWidth: 720
  }
}

function scaledFont (variant, { fontSize = 14, lineHeight = 20 }, fontScale) {
  const plainFamily = STRONG_VARIANTS.test(variant) ? FONTS.strong : FONTS.text
  return {
    fontFamily: SLAB_VARIANTS.test(variant) ? FONTS.title : plainFamily,
    // Each weight is a file of its own.
    fontWeight: 'normal',
    letterSpacing: 0,
    fontSize: fontSize * fontScale,
    ...(variant !== 'default' && { lineHeight: lineHeight * fontScale })
  }
}
