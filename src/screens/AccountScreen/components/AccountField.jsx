// One of a service's account fields: text, a switch, or a choice among what Test found.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HelperText, Icon, useTheme } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useStyles } from '../../../styles/useStyles'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { Field } from '../../../ui/Field'
import { Row, SwitchRow } from '../../../ui/Row'

export function AccountField ({ service, field, value, choices, problem, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const words = `services.${service.kind}.fields.${field.key}`
  const label = t(`${words}.label`, field.key)
  const hint = t(`${words}.hint`, '')

  if (field.kind === 'switch') return <View style={styles.flush}><SwitchRow title={label} value={hint} on={Boolean(value)} onChange={onChange} /></View>
  if (field.kind === 'choice') return <Choice label={label} hint={hint} value={value} choices={choices} onChange={onChange} />
  return <Field kind={field.kind} label={label} hint={hint} error={problem && inWords(problem)} value={value} onChange={onChange} />
}

function Choice ({ label, hint, value, choices = [], onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { iconSize } = useTheme()
  const [isChoosing, setChoosing] = useState(false)
  const canChoose = choices.length > 0
  const chosen = choices.find(choice => String(choice.value) === String(value))
  const shown = canChoose ? chosen?.label ?? t('serviceCards.form.notChosen') : [value, t('serviceCards.form.chooseAfterTest')].filter(Boolean).join(' · ')

  return (
    <View>
      <View style={styles.box}>
        <Row title={label} value={shown} trailing={canChoose && <Icon source='menu-down' size={iconSize} />} onPress={canChoose ? () => setChoosing(true) : undefined} />
      </View>
      {Boolean(hint) && <HelperText type='info'>{hint}</HelperText>}
      {isChoosing && <ChoiceDialog title={label} choices={choices} chosen={chosen?.value} onChoose={onChange} onDismiss={() => setChoosing(false)} />}
    </View>
  )
}

const stylesFor = ({ colors, roundness, space }) => ({
  flush: { marginHorizontal: -space(2) },
  box: { borderWidth: 1, borderRadius: roundness, borderColor: colors.outline }
})
