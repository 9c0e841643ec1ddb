// One input of the form, and a row of them that wraps when the text is large.

import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { Field } from '../../../ui/Field'
import { useForm } from '../formContext'

const CHARACTER_WIDTH = 0.6

/** The style of an input with room for about this many characters. Spare room is shared in the same proportion. */
export function useWidth (characters) {
  const { fonts, space } = useTheme()
  return { flexGrow: characters, flexShrink: 1, flexBasis: characters * CHARACTER_WIDTH * fonts.bodyLarge.fontSize + space(4) }
}

/** `as` is the kind of field, and `characters` its least width. */
export function Input ({ name, ...props }) {
  const { text, errorOf, warningOf, cursor, controls } = useForm()
  const selection = cursor?.name === name ? cursor.selection : undefined
  return <SettledInput name={name} value={text[name]} error={errorOf(name)} warning={warningOf(name)} selection={selection} controls={controls} {...props} />
}

// Paper's inputs are slow to draw, so a keystroke must reach only its own.
const SettledInput = memo(function SettledInput ({ as: Component = Field, name, characters = 12, controls, ...props }) {
  const { t } = useTranslation()
  const enterKey = !props.multiline && { submitBehavior: 'submit', onSubmitEditing: controls.enter }
  const { frame, input } = controls.focus.refsOf(name)
  return (
    <View ref={frame} style={useWidth(characters)}>
      <Component
        ref={input}
        label={t(`entry.inputs.${name}`)}
        onChange={text => controls.type(name, text)}
        onFocus={() => controls.noteFocus(name)}
        onSelectionChange={({ nativeEvent }) => controls.noteSelection(name, nativeEvent.selection)}
        {...enterKey}
        {...props}
      />
    </View>
  )
})

export function InputRow ({ children }) {
  return <View style={useStyles(stylesFor).row}>{children}</View>
}

const stylesFor = ({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space(1) }
})
