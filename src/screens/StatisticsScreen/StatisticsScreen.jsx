// The Statistics tab.

import { useTranslation } from 'react-i18next'

import { HomeScreen } from '../components/HomeScreen'

export function StatisticsScreen () {
  const { t } = useTranslation()
  return <HomeScreen title={t('common.screens.Statistics')} />
}
