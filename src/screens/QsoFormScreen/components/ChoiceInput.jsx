// An input that is filled from a list.

import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { Field } from '../../../ui/Field'

import { useWidth } from './Input'

/** A value that is not among the choices, as an imported one may be, shows as it is. */
export function ChoiceInput ({ name, value, choices, characters = 12, onChoose }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const width = useWidth(characters)
  const [choosing, setChoosing] = useState(false)
  const label = t(`entry.inputs.${name}`)
  const shown = value && (choices.find(choice => choice.value === value)?.label ?? value)

  function open () {
    Keyboard.dismiss()
    setChoosing(true)
  }

  return (
    <>
      <Pressable role='button' aria-label={`${label}, ${shown || t('entry.none')}`} style={({ pressed }) => [width, pressed && styles.pressed]} onPress={open}>
        <Face label={label} value={shown} />
      </Pressable>
      {choosing && <ChoiceDialog title={label} choices={choices} chosen={value} onChoose={onChoose} onDismiss={() => setChoosing(false)} />}
    </>
  )
}

const Face = memo(function Face (props) {
  return <View aria-hidden style={useStyles(stylesFor).face}><Field editable={false} tabIndex={-1} {...props} /></View>
})

const stylesFor = () => ({
  face: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 }
})
