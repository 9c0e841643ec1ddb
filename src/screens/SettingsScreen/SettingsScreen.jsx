// Settings: each line with its current value, or the way to its own screen.

import { useTranslation } from 'react-i18next'

import { PRODUCT } from '../../data/product'
import { useSetting } from '../../store/hooks'
import { useQsoCountQuery } from '../../store/log'
import { Row, RowHeading, SwitchRow } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Tip } from '../components/Tip'

import { FontScaleRow } from './components/FontScaleRow'
import { MyStationRow } from './components/MyStationRow'
import { ThemeRow } from './components/ThemeRow'

export function SettingsScreen ({ navigation }) {
  const { t } = useTranslation()
  const [bridgeOn] = useSetting('n1mmOn')
  const [port] = useSetting('n1mmPort')
  const [rigName] = useSetting('rigName')
  const [tipsOn, setTipsOn] = useSetting('tipsOn')
  const { data: inTrash = 0 } = useQsoCountQuery({ inTrash: true })
  const link = (route, icon, name, value = t(`settings.details.${name}`)) => (
    <Row icon={icon} title={t(`settings.${name}`)} value={value} onPress={() => navigation.navigate(route)} />
  )

  return (
    <Screen title={t('common.screens.Settings')}>
      <Tip screen='Settings' />
      <RowHeading>{t('settings.headings.station')}</RowHeading>
      <MyStationRow />
      {link('Rig', 'bluetooth', 'rig', rigName || undefined)}
      {link('Bridge', 'lan', 'bridge', bridgeOn ? t('settings.bridgeOn', { port }) : t('settings.off'))}

      <RowHeading>{t('settings.headings.log')}</RowHeading>
      {link('Services', 'cloud-sync-outline', 'services')}
      {link('LookupSettings', 'account-search-outline', 'lookup')}
      {link('Files', 'swap-vertical', 'files')}
      {link('Trash', 'trash-can-outline', 'trash', t('common.contacts', { count: inTrash }))}

      <RowHeading>{t('settings.headings.appearance')}</RowHeading>
      <ThemeRow />
      <FontScaleRow />
      <SwitchRow icon='lightbulb-on-outline' title={t('settings.tips.title')} value={t('settings.tips.detail')} on={tipsOn} onChange={setTipsOn} />

      <RowHeading>{PRODUCT.name}</RowHeading>
      {link('About', 'information-outline', 'about', t('settings.version', PRODUCT))}
    </Screen>
  )
}
