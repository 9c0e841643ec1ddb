// The Spots tab.

import { useTranslation } from 'react-i18next'

import { HomeScreen } from '../components/HomeScreen'

export function SpotsScreen () {
  const { t } = useTranslation()
  return <HomeScreen title={t('common.screens.Spots')} />
}
