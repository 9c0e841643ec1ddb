// Rover Mode: logging on the move, with large buttons, dictation and one tap to save.

import { useRef, useState } from 'react'
import { usePreventRemove } from '@react-navigation/native'
import { useKeepAwake } from '@sayem314/react-native-keep-awake'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useRoverStartQuery } from '../../store/rover'
import { useStyles } from '../../styles/useStyles'
import { DigitRow } from '../../ui/DigitRow'
import { Field } from '../../ui/Field'
import { utcClock } from '../../ui/formats'
import { MyGridField } from '../../ui/MyGridField'
import { Note } from '../../ui/Note'
import { QueryPlacard } from '../../ui/Placard'
import { usePrompts } from '../../ui/Prompts'
import { Screen } from '../../ui/Screen'
import { RigLink } from '../components/RigLink'
import { Tip } from '../components/Tip'

import { BigButton } from './components/BigButton'
import { BigChoice } from './components/BigChoice'
import { CallsignEntry } from './components/CallsignEntry'
import { useRoverContact } from './useRoverContact'

// Any other band is reached by its frequency.
const BANDS = ['160m', '80m', '60m', '40m', '30m', '20m', '17m', '15m', '12m', '10m', '6m', '4m', '2m', '1.25m', '70cm', '33cm', '23cm', '13cm']
const MODES = ['SSB', 'CW', 'FM', 'AM', 'FT8', 'FT4', 'RTTY', 'PSK31', 'MSK144', 'DSTAR', 'C4FM', 'DMR']

export function RoverScreen ({ navigation }) {
  const { t } = useTranslation()
  const start = useRoverStartQuery(undefined, { refetchOnMountOrArgChange: true })
  useKeepAwake()
  return start.data
    ? <RoverForm carriedOver={start.data} navigation={navigation} />
    : <Screen title={t('common.screens.Rover')}><QueryPlacard query={start} /></Screen>
}

function RoverForm ({ carriedOver, navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { confirm } = usePrompts()
  const { inputs, fields, change, fieldOf, chooseBand, save, lastSaved } = useRoverContact(carriedOver)
  const [isTypingCall, setTypingCall] = useState(false)
  const callInput = useRef(undefined)
  const leaveCall = () => setTypingCall(false)
  // These go into the contact without an input of their own, so they are kept in sight.
  const inherited = [fields.myCall, fields.myPotaRef, fields.mySotaRef, fields.myWwffRef, fields.contestId, fields.stx && `#${fields.stx}`].filter(Boolean)

  usePreventRemove(Boolean(inputs.call), async ({ data }) => {
    if (await confirm({ title: t('entry.leave.title'), text: t('entry.leave.newText'), label: t('entry.leave.discard') })) navigation.dispatch(data.action)
  })

  function appendToCall (key) {
    change({ call: (inputs.call ?? '') + key })
    callInput.current.focus()
  }

  const footer = (
    <>
      <View style={styles.footer}>
        {lastSaved && !inputs.call && <Note tone='good'>{t('field.rover.saved', { call: lastSaved.call, time: utcClock(lastSaved.qsoDateTimeUtc) })}</Note>}
        <BigButton tone='accent' icon='check-bold' label={t('common.save')} onPress={save} />
      </View>
      {isTypingCall && <DigitRow onKey={appendToCall} />}
    </>
  )

  return (
    <Screen padded title={t('common.screens.Rover')} footer={footer}>
      <CallsignEntry
        {...fieldOf('call')}
        input={callInput}
        submitBehavior='submit'
        onSubmitEditing={save}
        onFocus={() => setTypingCall(true)}
        onDictate={leaveCall}
      />
      <View style={[styles.row, styles.choices]}>
        <BigChoice title={t('entry.inputs.band')} choices={BANDS} chosen={fields.band} onChoose={chooseBand} style={styles.cell} />
        <BigChoice title={t('entry.inputs.mode')} choices={MODES} chosen={inputs.mode} onChoose={mode => change({ mode })} style={styles.cell} />
      </View>
      <View style={styles.row}>
        <Field kind='figures' {...fieldOf('rstSent')} selectTextOnFocus onFocus={leaveCall} style={styles.cell} />
        <Field kind='figures' {...fieldOf('rstRcvd')} selectTextOnFocus onFocus={leaveCall} style={styles.cell} />
      </View>
      <View style={styles.row}>
        <Field kind='decimal' {...fieldOf('freqMHz')} onFocus={leaveCall} style={styles.cell} />
        <MyGridField {...fieldOf('myGrid')} onFocus={leaveCall} style={styles.cell} />
      </View>
      <RigLink freqMHz={fields.freqMHz} />
      {inherited.length > 0 && <Note icon='radio-tower'>{t('field.rover.loggingAs', { details: inherited.join(' · ') })}</Note>}
      <Tip screen='Rover' />
    </Screen>
  )
}

const stylesFor = ({ space, fontScale, readingWidth }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space(1.5) },
  choices: { flexGrow: 1, alignContent: 'stretch' },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * fontScale },
  footer: { width: '100%', maxWidth: readingWidth, alignSelf: 'center', paddingHorizontal: space(2), paddingVertical: space(1), gap: space(1) }
})
