// What a Bluetooth serial bridge cannot tell us: the radio's protocol and its CI-V address.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { isCivAddress } from '../../../extensions/rig/civ'
import { RIG_PROTOCOLS } from '../../../extensions/rig/rig'
import { useSetting } from '../../../store/hooks'
import { useStyles } from '../../../styles/useStyles'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { Field } from '../../../ui/Field'
import { Row, RowHeading } from '../../../ui/Row'

export function SerialBridgeSettings () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [protocol, setProtocol] = useSetting('rigProtocol')
  const [address, setAddress] = useSetting('rigAddress')
  const [isChoosing, setChoosing] = useState(false)
  const nameOf = value => t(`field.rig.protocols.${value}`)

  return (
    <>
      <RowHeading>{t('field.rig.serialBridge')}</RowHeading>
      <Text variant='bodyMedium' style={styles.hint}>{t('field.rig.serialBridgeHint')}</Text>
      <Row icon='serial-port' title={t('field.rig.protocol')} value={nameOf(protocol)} onPress={() => setChoosing(true)} />
      {protocol === 'civ' && (
        <Field
          kind='code'
          label={t('field.rig.address')}
          hint={t('field.rig.addressHint')}
          error={isCivAddress(address) ? undefined : t('field.rig.badAddress')}
          value={address}
          onChange={setAddress}
          style={styles.address}
        />
      )}
      {isChoosing && (
        <ChoiceDialog
          title={t('field.rig.protocol')}
          choices={Object.keys(RIG_PROTOCOLS).map(value => ({ value, label: nameOf(value) }))}
          chosen={protocol}
          onChoose={setProtocol}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </>
  )
}

const stylesFor = ({ colors, space }) => ({
  hint: { paddingHorizontal: space(2), color: colors.onSurfaceVariant },
  address: { paddingHorizontal: space(2), paddingBottom: space(1) }
})
