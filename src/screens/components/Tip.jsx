// One of a screen's tips. Each visit shows the next, a tap moves on, and closing it rests that screen's tips for a day.

import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, TouchableRipple } from 'react-native-paper'

import { useSetting, useStation } from '../../store/hooks'
import { useStyles } from '../../styles/useStyles'
import { DAY } from '../../tools/time'
import { Note } from '../../ui/Note'

export function Tip ({ screen, style }) {
  const { t } = useTranslation()
  const { clock } = useStation()
  const [tipsOn] = useSetting('tipsOn')
  const [progress, setProgress] = useSetting('tipProgress')
  const { seen = 0, restsUntil = 0 } = progress[screen] ?? {}
  const tips = t(`tips.${screen}`, { returnObjects: true, defaultValue: [] })
  const record = changes => setProgress({ ...progress, [screen]: { seen, restsUntil, ...changes } })

  if (!tipsOn || tips.length === 0 || clock.now() < restsUntil) return null
  return <ShownTip tips={tips} first={seen} style={style} onSeen={count => record({ seen: count })} onClose={() => record({ restsUntil: clock.now() + DAY })} />
}

function ShownTip ({ tips, first, style, onSeen, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [turn, setTurn] = useState(first)
  const text = tips[turn % tips.length]

  const markSeen = useEffectEvent(onSeen)
  useEffect(() => { markSeen(turn + 1) }, [turn])

  return (
    <View style={[styles.tip, style]}>
      <TouchableRipple role='button' aria-label={t('settings.tips.spoken', { text })} style={styles.words} onPress={() => setTurn(turn + 1)}>
        <Note icon='lightbulb-on-outline'>{text}</Note>
      </TouchableRipple>
      <IconButton icon='close' aria-label={t('settings.tips.close')} style={styles.close} onPress={onClose} />
    </View>
  )
}

const stylesFor = ({ colors, space, touchSize }) => ({
  tip: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.elevation.level1 },
  words: { flex: 1, justifyContent: 'center', minHeight: touchSize, paddingLeft: space(2), paddingVertical: space(1) },
  close: { width: touchSize, height: touchSize, margin: 0 }
})
