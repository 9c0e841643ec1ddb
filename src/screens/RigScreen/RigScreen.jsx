// Rig control: finding and connecting a radio, and what it reads.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'

import { useSetting, useStation } from '../../store/hooks'
import { useRigStatusQuery } from '../../store/rig'
import { useStyles } from '../../styles/useStyles'
import { Action } from '../../ui/Action'
import { Field } from '../../ui/Field'
import { Note } from '../../ui/Note'
import { Row, RowHeading } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Tip } from '../components/Tip'

import { RigState } from './components/RigState'
import { SerialBridgeSettings } from './components/SerialBridgeSettings'

export function RigScreen () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { rig } = useStation()
  const [name, setName] = useSetting('rigName')
  const { data: status = { phase: 'off' } } = useRigStatusQuery()
  const { phase, found = [] } = status

  return (
    <Screen title={t('field.rig.title')}>
      <View style={styles.block}>
        <RigState {...status} />
        <Field kind='verbatim' label={t('field.rig.name')} hint={t('field.rig.nameHint')} value={name} onChange={setName} />
        {phase === 'off'
          ? <Action mode='contained' icon='bluetooth' label={t(name.trim() ? 'field.rig.connect' : 'field.rig.discover')} onPress={rig.connect} />
          : <Action mode='outlined' label={t(phase === 'connected' ? 'field.rig.disconnect' : 'field.rig.stop')} onPress={rig.disconnect} />}
      </View>

      {found.length > 0 && <RowHeading>{t('field.rig.nearby')}</RowHeading>}
      {found.map(radio => <Row key={radio.id} icon='radio-handheld' title={radio.name ?? t('field.rig.unnamed')} onPress={() => rig.choose(radio)} />)}
      <Divider />

      <SerialBridgeSettings />
      <Divider />
      <Note style={styles.block}>{t('field.rig.about')}</Note>
      <Tip screen='Rig' />
    </Screen>
  )
}

const stylesFor = ({ space }) => ({
  block: { padding: space(2), gap: space(1.5) }
})
