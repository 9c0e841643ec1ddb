// A labelled text input, with its error, warning or hint beside it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HelperText, Text, TextInput, useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off', spellCheck: false }
const CAPITALS = { ...VERBATIM, autoCapitalize: 'characters' }

// Paper's floating label is 12 dp at any text size, so beyond this the label stands above the input.
const LARGEST_SCALE_WITH_FLOATING_LABEL = 1.3

const KINDS = {
  text: {},
  verbatim: { input: VERBATIM },
  secret: { input: VERBATIM },
  email: { input: { ...VERBATIM, inputMode: 'email' } },
  address: { input: { ...VERBATIM, inputMode: 'url' } },
  callsign: { input: CAPITALS, mono: true, tidy: text => text.toUpperCase() },
  code: { input: CAPITALS, mono: true, tidy: text => text.toUpperCase() },
  grid: { input: CAPITALS, mono: true },
  decimal: { input: { inputMode: 'decimal' }, mono: true },
  integer: { input: { inputMode: 'numeric' }, mono: true },
  // Dates, times and reports need "-", ":" and "+", which the numeric keypads lack.
  figures: { input: { ...VERBATIM, keyboardType: 'numbers-and-punctuation' }, mono: true }
}

/** A `prominent` field is the one that the screen is about. */
export function Field ({ kind = 'text', prominent, label, value, onChange, error, warning, hint, style, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { dark, fontScale } = useTheme()
  const floats = fontScale <= LARGEST_SCALE_WITH_FLOATING_LABEL
  const [revealed, setRevealed] = useState(false)
  const { input, mono, tidy } = KINDS[kind]
  const note = error ?? warning ?? hint

  const secretInput = kind === 'secret' && {
    secureTextEntry: !revealed,
    right: (
      <TextInput.Icon
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        aria-label={t(revealed ? 'common.hide' : 'common.show', { label })}
        onPress={() => setRevealed(!revealed)}
      />
    )
  }

  return (
    <View style={style}>
      {!floats && <Text aria-hidden variant='bodySmall' style={styles.label}>{label}</Text>}
      <TextInput
        mode='outlined'
        label={floats ? label : undefined}
        aria-label={label}
        value={value ?? ''}
        onChangeText={text => onChange(tidy ? tidy(text) : text)}
        error={Boolean(error)}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, prominent && styles.prominent]}
        contentStyle={mono && (prominent ? styles.monoStrong : styles.mono)}
        {...input}
        {...secretInput}
        {...props}
      />
      {Boolean(note) && (
        <HelperText type={error ? 'error' : 'info'} role={error ? 'alert' : undefined} style={[styles.note, !error && warning && styles.warning]}>
          {note}
        </HelperText>
      )}
    </View>
  )
}

const stylesFor = ({ colors, fonts, typefaces }) => ({
  // Paper takes an input's size from its style, not from the theme.
  input: { fontSize: fonts.bodyLarge.fontSize },
  prominent: { fontSize: fonts.titleLarge.fontSize },
  monoStrong: { fontFamily: typefaces.monoStrong, color: colors.primary },
  mono: { fontFamily: typefaces.mono },
  label: { color: colors.onSurfaceVariant },
  note: fonts.bodySmall,
  warning: { color: colors.caution }
})
