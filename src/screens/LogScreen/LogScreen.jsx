// The Log tab.

import { useTranslation } from 'react-i18next'

import { HomeScreen } from '../components/HomeScreen'

export function LogScreen () {
  const { t } = useTranslation()
  return <HomeScreen title={t('common.screens.Log')} />
}
