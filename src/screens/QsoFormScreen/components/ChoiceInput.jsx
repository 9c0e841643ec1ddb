// An input that is filled from a list.

import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { Field } from '../../../ui/Field'

import { useWidth } from './Input'

/** A value that is not among the choices, as an imported one may be, shows as it is. */
export function ChoiceInput ({ name, value, choices, characters = 12, onChoose }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, iconSize } = useTheme()
  const width = useWidth(characters)
  const [choosing, setChoosing] = useState(false)
  const label = t(`entry.inputs.${name}`)
  const shown = value && (choices.find(choice => choice.value === value)?.label ?? value)

  function open () {
    Keyboard.dismiss()
    setChoosing(true)
  }

  return (
    <View style={width}>
      <Face label={label} value={shown} />
      <TouchableRipple role='button' aria-label={`${label}, ${shown || t('entry.none')}`} style={styles.cover} onPress={open}>
        <Icon source='menu-down' size={iconSize} color={colors.onSurfaceVariant} />
      </TouchableRipple>
      {choosing && <ChoiceDialog title={label} choices={choices} chosen={value} onChoose={onChoose} onDismiss={() => setChoosing(false)} />}
    </View>
  )
}

const Face = memo(function Face (props) {
  return <View aria-hidden><Field editable={false} tabIndex={-1} {...props} /></View>
})

const stylesFor = ({ space }) => ({
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'flex-end', justifyContent: 'flex-end', paddingBottom: space(1.5) }
})
