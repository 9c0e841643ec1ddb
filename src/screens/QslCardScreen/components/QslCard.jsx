// A QSL card of the customary 5.5 by 3.5 inches, laid out in hundredths of an inch and drawn at any width.

import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import Svg from 'react-native-svg'

import { Gradient } from '../../../device/Gradient'
import { CARD_THEMES } from '../../../styles/cardThemes'
import { FONTS } from '../../../styles/fonts'

import { SCENERY } from './Scenery'

export const [CARD_WIDTH, CARD_HEIGHT] = [550, 350]

const MARGIN = 20
const PANEL_ROOM = CARD_WIDTH - 4 * MARGIN
const CALL_ROOM = 375
// Of the font size. Roboto Mono's is exact; the others are generous, for capitals.
const LETTER_WIDTHS = { [FONTS.monoStrong]: 0.6, [FONTS.title]: 0.82, [FONTS.text]: 0.56 }

/** The largest size, up to `largest`, at which the text fits in the room. */
const fitted = (text, fontFamily, room, largest) => ({ fontFamily, size: Math.min(largest, room / (text.length * LETTER_WIDTHS[fontFamily])) })

/** `facts` come from `cardFacts`. */
export function QslCard ({ facts, theme, width = CARD_WIDTH }) {
  const { t } = useTranslation()
  const colors = CARD_THEMES[theme]
  const Scenery = SCENERY[theme]
  const scale = width / CARD_WIDTH
  const size = { width, height: CARD_HEIGHT * scale }
  const panel = { gap: 7 * scale, paddingVertical: 12 * scale, paddingHorizontal: MARGIN * scale, borderRadius: 6 * scale, backgroundColor: colors.paper }

  const print = (text, { fontFamily, size: points }, { color = colors.ink, lines = 1, ...style } = {}) => (
    <Text allowFontScaling={false} numberOfLines={lines} style={{ fontFamily, fontSize: points * scale, lineHeight: points * scale * 1.3, color, ...style }}>
      {text}
    </Text>
  )
  const caption = text => print(text, { fontFamily: FONTS.strong, size: 10 }, { opacity: 0.8 })

  const columns = Object.entries(facts.columns).map(([name, value]) => [name, value || '–'])
  const columnFont = fitted(columns.map(([, value]) => value).join('  '), FONTS.monoStrong, PANEL_ROOM, 17)
  const greeting = facts.comment || t('explore.card.greeting')
  const greetingFont = fitted(greeting, FONTS.text, 2 * PANEL_ROOM, 14)
  const confirming = facts.satellite ? t('explore.card.confirmingVia', facts) : t('explore.card.confirming')

  return (
    <Gradient colors={[...colors.sky, ...colors.sky.slice(-1)]} style={size}>
      <Svg {...size} viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`} style={StyleSheet.absoluteFill}><Scenery {...colors} /></Svg>
      <View style={[styles.card, { padding: MARGIN * scale }]}>
        <View style={{ paddingLeft: MARGIN * scale / 2 }}>
          {print(facts.myCall, fitted(facts.myCall, FONTS.title, CALL_ROOM, 72), { color: colors.onSky })}
          {print(facts.whereabouts, fitted(facts.whereabouts, FONTS.monoStrong, CALL_ROOM, 16), { color: colors.onSky })}
        </View>
        <View style={panel}>
          <View>
            {caption(confirming)}
            <View style={[styles.addressee, { gap: 10 * scale }]}>
              {print(facts.call, fitted(facts.call, FONTS.monoStrong, PANEL_ROOM / 2, 24))}
              {Boolean(facts.name) && print(facts.name, fitted(facts.name, FONTS.text, PANEL_ROOM / 2 - 10, 16), { flexShrink: 1 })}
            </View>
          </View>
          <View style={[styles.columns, { paddingVertical: 5 * scale, borderColor: `${colors.ink}40` }]}>
            {columns.map(([name, value]) => <View key={name}>{caption(t(`explore.card.columns.${name}`))}{print(value, columnFont)}</View>)}
          </View>
          {print(greeting, { ...greetingFont, size: Math.max(greetingFont.size, 9) }, { lines: 3 })}
        </View>
      </View>
    </Gradient>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
  addressee: { flexDirection: 'row', alignItems: 'baseline' },
  columns: { flexDirection: 'row', justifyContent: 'space-between', borderTopWidth: 1, borderBottomWidth: 1 }
})
