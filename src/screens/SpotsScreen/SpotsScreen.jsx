// The Spots tab: who is on the air now, and the contests to come.

import { useTranslation } from 'react-i18next'

import { HomeScreen } from '../components/HomeScreen'
import { Segments } from '../components/Segments'

import { Contests } from './components/Contests'
import { SpotList } from './components/SpotList'

const SEGMENTS = {
  DxCluster: () => <SpotList feed='dxCluster' />,
  Pota: () => <SpotList feed='pota' />,
  Contests
}

export function SpotsScreen () {
  const { t } = useTranslation()
  return (
    <HomeScreen title={t('common.screens.Spots')} scrolls={false}>
      <Segments segments={SEGMENTS} labelOf={name => t(`explore.spots.segments.${name}`)} />
    </HomeScreen>
  )
}
