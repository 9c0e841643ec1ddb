// The callsign, large enough to check at a glance: dictated, or typed where dictation cannot be had.

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, useWindowDimensions } from 'react-native'
import { useTheme } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useStyles } from '../../../styles/useStyles'
import { Field } from '../../../ui/Field'
import { Note } from '../../../ui/Note'
import { PhoneSettingsAction } from '../../components/PhoneSettingsAction'
import { useDictation } from '../useDictation'

import { BigButton } from './BigButton'

// As a share of the font size.
const CHARACTER_WIDTH = 0.6
const LARGEST_FONT = 56

/** `input` is a ref to the text input, which also takes the other props. */
export function CallsignEntry ({ input, value, onChange, onDictate, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { phase, call, message, toggle } = useDictation(onChange)
  const { width } = useWindowDimensions()
  const { space } = useTheme()
  // The whole callsign must show between the page's margins and the input's own, or it cannot be checked.
  const fittingSize = Math.min(LARGEST_FONT, (width - space(9)) / ((value?.length ?? 0) * CHARACTER_WIDTH))
  const isListening = phase === 'listening'
  // What was heard stops mattering once its callsign is saved or corrected.
  const isNews = message && (!call || call === value)

  useEffect(() => {
    if (phase === 'unavailable') input.current.focus()
  }, [phase, input])

  function dictate () {
    Keyboard.dismiss()
    onDictate()
    toggle()
  }

  return (
    <>
      <Field
        ref={input}
        kind='callsign'
        value={value}
        onChange={onChange}
        maxFontSizeMultiplier={1}
        contentStyle={[styles.callsign, { fontSize: fittingSize }]}
        {...props}
      />
      {phase !== 'unavailable' && (
        <BigButton
          tone={isListening ? 'live' : 'strong'}
          icon={isListening ? 'stop-circle-outline' : 'microphone'}
          label={t(isListening ? 'field.rover.listening' : 'field.rover.dictate')}
          disabled={phase === 'preparing'}
          style={styles.microphone}
          onPress={dictate}
        />
      )}
      <Note tone={isNews && !call ? 'caution' : 'info'} icon={phase === 'unavailable' ? 'microphone-off' : undefined}>
        {isNews ? inWords(message) : t('field.rover.example')}
      </Note>
      {message?.key === 'field.rover.microphoneDenied' && <PhoneSettingsAction />}
    </>
  )
}

const stylesFor = ({ colors, touchSize, typefaces }) => ({
  callsign: { minHeight: touchSize * 2, fontFamily: typefaces.monoStrong, color: colors.primary, textAlign: 'center' },
  microphone: { flexGrow: 1, minHeight: touchSize * 2 }
})
