// The size of all text, from 80% to 200%.

import { useState } from 'react'
import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, useTheme } from 'react-native-paper'

import { useSetting } from '../../../store/hooks'
import { useStyles } from '../../../styles/useStyles'
import { Row } from '../../../ui/Row'

const [SMALLEST, LARGEST, STEP] = [80, 200, 10]

export function FontScaleRow () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors } = useTheme()
  const [fontScale, setFontScale] = useSetting('fontScale')
  // The scale changes only when the finger lifts, or the slider would move away from under it.
  const [dragged, setDragged] = useState()
  const percent = Math.round(fontScale * 100)
  const title = t('settings.fontScale.title')

  function apply (next) {
    setDragged(undefined)
    setFontScale(next / 100)
  }
  const stepButton = (icon, name, next) => (
    <IconButton icon={icon} aria-label={t(`settings.fontScale.${name}`)} disabled={next < SMALLEST || next > LARGEST} style={styles.step} onPress={() => apply(next)} />
  )

  return (
    <>
      <Row icon='format-size' title={title} value={t('settings.fontScale.percent', { percent: dragged ?? percent })} />
      <View style={styles.control}>
        {stepButton('minus', 'smaller', percent - STEP)}
        <Slider
          aria-label={title}
          aria-valuenow={percent}
          minimumValue={SMALLEST}
          maximumValue={LARGEST}
          step={STEP}
          value={percent}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onValueChange={setDragged}
          onSlidingComplete={apply}
        />
        {stepButton('plus', 'larger', percent + STEP)}
      </View>
    </>
  )
}

const stylesFor = ({ space, touchSize }) => ({
  control: { flexDirection: 'row', alignItems: 'center', marginTop: -space(1), paddingLeft: space(5), paddingRight: space(1) },
  slider: { flex: 1, height: touchSize },
  step: { width: touchSize, height: touchSize, margin: 0 }
})
