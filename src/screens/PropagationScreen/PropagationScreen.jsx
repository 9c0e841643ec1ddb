// The Propagation tab.

import { useTranslation } from 'react-i18next'

import { HomeScreen } from '../components/HomeScreen'

export function PropagationScreen () {
  const { t } = useTranslation()
  return <HomeScreen title={t('common.screens.Propagation')} />
}
