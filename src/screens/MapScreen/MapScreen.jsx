// The Map tab.

import { useTranslation } from 'react-i18next'

import { HomeScreen } from '../components/HomeScreen'

export function MapScreen () {
  const { t } = useTranslation()
  return <HomeScreen title={t('common.screens.Map')} />
}
