// The frame of the five tabs, whose app bar holds Rover, sync status and Settings.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { BarAction } from '../../ui/BarAction'
import { Screen } from '../../ui/Screen'

import { SyncStatusAction } from './SyncStatusAction'

export function TabScreen (props) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const actions = (
    <>
      <BarAction icon='car-hatchback' label={t('common.screens.Rover')} onPress={() => navigate('Rover')} />
      <SyncStatusAction />
      <BarAction icon='cog-outline' label={t('common.screens.Settings')} onPress={() => navigate('Settings')} />
    </>
  )
  return <Screen home actions={actions} {...props} />
}
