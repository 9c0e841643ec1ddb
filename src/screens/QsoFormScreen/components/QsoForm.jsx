// The form's layout. What a pile-up needs comes first, where the keyboard leaves it in view.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { ActionBar } from '../../../ui/ActionBar'
import { DayField } from '../../../ui/DayField'
import { MyGridField } from '../../../ui/MyGridField'
import { Screen } from '../../../ui/Screen'
import { Tip } from '../../components/Tip'
import { FormContext } from '../formContext'

import { DialInputs } from './DialInputs'
import { Input, InputRow } from './Input'
import { KeyboardRow } from './KeyboardRow'
import { Sections } from './Sections'

/** `original` is the contact being edited, if any. `buttons` stay above the keyboard, and the other parts go under the inputs that name them. */
export function QsoForm ({ form, original, buttons, underCall, underDial, underTime, ...screen }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { focus } = form.controls
  const footer = <><ActionBar>{buttons}</ActionBar><KeyboardRow /></>

  return (
    <FormContext value={form}>
      <Screen scrollRef={focus.scroller} footer={footer} {...screen}>
        <View ref={focus.page} style={styles.form}>
          <InputRow>
            <Input name='call' kind='callsign' characters={14} prominent autoFocus={!original} />
            <Input name='rstSent' kind='figures' characters={4} selectTextOnFocus />
            <Input name='rstRcvd' kind='figures' characters={4} selectTextOnFocus />
          </InputRow>
          {underCall}
          <DialInputs storedBand={original?.band} />
          {underDial}
          <Sections />
          <InputRow>
            <Input name='date' as={DayField} />
            <Input name='time' kind='figures' selectTextOnFocus />
          </InputRow>
          {underTime}
          <InputRow>
            <Input name='name' autoCapitalize='words' autoCorrect={false} />
            <Input name='qth' autoCapitalize='words' autoCorrect={false} />
            <Input name='gridsquare' kind='grid' />
            <Input name='myGrid' as={MyGridField} />
          </InputRow>
          <InputRow><Input name='comment' /></InputRow>
          <InputRow><Input name='notes' multiline hint={t('entry.notesHint')} /></InputRow>
          <InputRow><Input name='myCall' kind='callsign' /></InputRow>
        </View>
        <Tip screen='QsoForm' />
      </Screen>
    </FormContext>
  )
}

const stylesFor = ({ space }) => ({
  form: { gap: space(1), padding: space(1.5) }
})
