// The Propagation tab: what is open to where, and when.

import { useTranslation } from 'react-i18next'

import { Segments } from '../components/Segments'
import { TabScreen } from '../components/TabScreen'

import { HeatmapSegment } from './components/HeatmapSegment'
import { MufSegment } from './components/MufSegment'
import { withMyGrid } from './components/Page'
import { PathSegment } from './components/PathSegment'
import { SolarSegment } from './components/SolarSegment'

const SEGMENTS = { Muf: withMyGrid(MufSegment), Solar: SolarSegment, Heatmap: withMyGrid(HeatmapSegment), Path: withMyGrid(PathSegment) }

export function PropagationScreen () {
  const { t } = useTranslation()
  return (
    <TabScreen title={t('common.screens.Propagation')} scrolls={false}>
      <Segments segments={SEGMENTS} labelOf={name => t(`explore.propagation.segments.${name}`)} />
    </TabScreen>
  )
}
