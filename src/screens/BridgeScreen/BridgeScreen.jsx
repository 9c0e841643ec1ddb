// The N1MM bridge: its switch and port, where N1MM should send, and what has arrived.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider, Text } from 'react-native-paper'

import { portOf } from '../../extensions/n1mm/bridge'
import { inWords } from '../../i18n'
import { useBridgeAddressesQuery, useBridgeStatusQuery } from '../../store/bridge'
import { useSetting } from '../../store/hooks'
import { useStyles } from '../../styles/useStyles'
import { SECOND } from '../../tools/time'
import { Action } from '../../ui/Action'
import { Field } from '../../ui/Field'
import { Note } from '../../ui/Note'
import { Row, RowHeading, SwitchRow } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { PhoneSettingsAction } from '../components/PhoneSettingsAction'
import { Tip } from '../components/Tip'

// The operator may join the Wi-Fi network with this screen open.
const ADDRESS_POLL_MS = 5 * SECOND

export function BridgeScreen () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [isOn, setOn] = useSetting('n1mmOn')
  const [port] = useSetting('n1mmPort')
  const { data: status = {} } = useBridgeStatusQuery()
  const { data: addresses } = useBridgeAddressesQuery(undefined, { pollingInterval: ADDRESS_POLL_MS })
  const figure = (count = 0) => <Text variant='titleLarge' style={styles.figure}>{t('field.bridge.count', { count })}</Text>

  return (
    <Screen title={t('field.bridge.title')}>
      <SwitchRow icon='lan-connect' title={t('field.bridge.enable')} value={t('field.bridge.about')} on={isOn} onChange={setOn} />
      <View style={styles.block}>
        <BridgeState isOn={isOn} {...status} />
        <PortField />
      </View>
      <Divider />

      <RowHeading>{t('field.bridge.address')}</RowHeading>
      <View style={styles.block}>
        {addresses?.map(address => <Text key={address} selectable variant='titleLarge' style={styles.address}>{`${address}:${port}`}</Text>)}
        {addresses?.length === 0 && <Note tone='caution' icon='wifi-off'>{t('field.bridge.noAddress')}</Note>}
        <Text variant='bodyMedium'>{t('field.bridge.instructions')}</Text>
        <Note>{t('field.bridge.keepOpen')}</Note>
      </View>
      <Divider />

      <RowHeading>{t('field.bridge.packets')}</RowHeading>
      <Row icon='tray-arrow-down' title={t('field.bridge.received')} trailing={figure(status.received)} />
      <Row icon='package-variant-remove' title={t('field.bridge.malformed')} trailing={figure(status.malformed)} />
      <Tip screen='Bridge' />
    </Screen>
  )
}

function BridgeState ({ isOn, phase, port, problem, isSaving = true }) {
  const { t } = useTranslation()
  if (!isSaving) return <Note tone='error'>{t('field.bridge.notSaved')}</Note>
  if (!isOn) return <Note icon='lan-disconnect'>{t('field.bridge.off')}</Note>
  if (phase === 'listening') return <Note tone='good'>{t('field.bridge.listening', { port })}</Note>
  if (!problem) return <Note icon='lan-pending'>{t('field.bridge.starting')}</Note>
  return (
    <>
      <Note tone='error'>{t('field.bridge.disabled', { reason: inWords(problem) })}</Note>
      {problem.key === 'field.bridge.denied' && <PhoneSettingsAction />}
    </>
  )
}

/** The port changes on request only, or every keystroke would open one. */
function PortField () {
  const { t } = useTranslation()
  const [port, setPort] = useSetting('n1mmPort')
  const [text, setText] = useState(String(port))
  const typed = portOf(text)
  const apply = () => typed && setPort(typed)
  return (
    <>
      <Field kind='integer' label={t('field.bridge.port')} value={text} onChange={setText} onSubmitEditing={apply} error={typed ? undefined : t('field.bridge.badPort')} />
      {typed && typed !== port && <Action mode='contained-tonal' label={t('field.bridge.usePort', { port: typed })} onPress={apply} />}
    </>
  )
}

const stylesFor = ({ colors, space, typefaces }) => ({
  block: { paddingHorizontal: space(2), paddingTop: space(0.5), paddingBottom: space(2), gap: space(1.5) },
  address: { fontFamily: typefaces.monoStrong, color: colors.primary },
  figure: { fontFamily: typefaces.mono }
})
