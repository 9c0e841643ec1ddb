// The Map tab: a line to every worked station, under the layers that the operator turns on.

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { inWords } from '../../i18n'
import { usePlacedCallsQuery, useWorkedPlacesQuery } from '../../store/explore'
import { useSetting } from '../../store/hooks'
import { useStyles } from '../../styles/useStyles'
import { gridCentre, isGrid } from '../../tools/grids'
import { WHOLE_WORLD } from '../../tools/mercator'
import { Chip } from '../../ui/Chip'
import { MapView } from '../../ui/MapView/MapView'
import { Note } from '../../ui/Note'
import { TabScreen } from '../components/TabScreen'
import { Tip } from '../components/Tip'
import { useFeeds } from '../components/useFeeds'
import { useMinute } from '../components/useMinute'
import { useShownQuery } from '../components/useShownQuery'

import { AuroraKey } from './components/AuroraKey'
import { PlaceSummary } from './components/PlaceSummary'
import { auroraShapes, grayLineShapes, pathShapes, placeNear, squareShapes, stacked } from './mapShapes'

const LAYER_ICONS = { grayLine: 'theme-light-dark', aurora: 'aurora', squares: 'grid' }
const MID_ATLANTIC = { latitude: 30, longitude: -30 }

export function MapScreen () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [myGrid] = useSetting('myGrid')
  const [layers, setLayers] = useSetting('mapLayers')
  const [view, setView] = useState(WHOLE_WORLD)
  const [place, setPlace] = useState()
  const now = useMinute()
  const shows = layer => layers.includes(layer)
  const homeGrid = isGrid(myGrid) ? myGrid.slice(0, 6).toUpperCase() : undefined

  const { data: worked, error } = useShownQuery(useWorkedPlacesQuery, { view, withSquares: shows('squares') })
  const placing = useShownQuery(usePlacedCallsQuery)
  const auroraFeed = useFeeds(shows('aurora') ? { aurora: '' } : {})

  const { aurora: forecast } = auroraFeed.data
  const grayLineTime = shows('grayLine') && now
  const paths = useMemo(() => worked && pathShapes(worked.paths, homeGrid), [worked, homeGrid])
  const squares = useMemo(() => worked && squareShapes(worked.squares, view.zoom), [worked, view.zoom])
  const shapes = useMemo(
    () => stacked([grayLineTime && grayLineShapes(grayLineTime), forecast && auroraShapes(forecast), squares, paths]),
    [grayLineTime, forecast, squares, paths]
  )

  const failure = error ?? placing.error
  const remark = worked && remarkOn({ worked, homeGrid, squares, placing })

  return (
    <TabScreen title={t('common.screens.Map')} scrolls={false}>
      <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.layers}>
          {Object.entries(LAYER_ICONS).map(([layer, icon]) => (
            <Chip
              key={layer}
              role='checkbox'
              aria-checked={shows(layer)}
              label={t(`explore.map.layers.${layer}`)}
              icon={icon}
              chosen={shows(layer)}
              onPress={() => setLayers(shows(layer) ? layers.filter(other => other !== layer) : [...layers, layer])}
            />
          ))}
        </ScrollView>
      </View>
      <MapView
        label={t('explore.map.spoken', { count: shapes.points.filter(({ kind }) => kind === 'station').length })}
        shapes={shapes}
        centre={homeGrid ? gridCentre(homeGrid) : MID_ATLANTIC}
        onViewChange={setView}
        onPress={position => setPlace(placeNear(position, shapes.points, view.zoom))}
      />
      <ScrollView style={styles.foot}>
        {failure && <Note tone='error' style={styles.note}>{inWords(failure)}</Note>}
        {Boolean(remark) && <Note style={styles.note}>{t(`explore.map.${remark}`)}</Note>}
        {shows('aurora') && <AuroraKey feeds={auroraFeed} />}
        <Tip screen='Map' />
      </ScrollView>
      {place && <PlaceSummary place={place} onDismiss={() => setPlace(undefined)} />}
    </TabScreen>
  )
}

function remarkOn ({ worked, homeGrid, squares, placing }) {
  if (worked.paths.length === 0) return placing.isFetching ? 'placing' : 'empty'
  if (!homeGrid && worked.paths.some(({ myGrid }) => !myGrid)) return 'noHome'
  if (squares.incomplete) return 'someSquares'
  return worked.merged && 'merged'
}

const stylesFor = ({ space }) => ({
  layers: { gap: space(1), paddingHorizontal: space(2) },
  foot: { flexGrow: 0, maxHeight: '35%' },
  note: { paddingHorizontal: space(2), paddingVertical: space(1) }
})
