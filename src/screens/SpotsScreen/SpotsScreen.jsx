// The Spots tab: who is on the air now, and the contests to come.

import { useTranslation } from 'react-i18next'

import { Segments } from '../components/Segments'
import { TabScreen } from '../components/TabScreen'

import { Contests } from './components/Contests'
import { SpottedStations } from './components/SpottedStations'

const SEGMENTS = {
  DxCluster: () => <SpottedStations feed='dxCluster' />,
  Pota: () => <SpottedStations feed='pota' />,
  Contests
}

export function SpotsScreen () {
  const { t } = useTranslation()
  return (
    <TabScreen title={t('common.screens.Spots')} scrolls={false}>
      <Segments segments={SEGMENTS} labelOf={name => t(`explore.spots.segments.${name}`)} />
    </TabScreen>
  )
}
