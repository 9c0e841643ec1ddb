// The MapView that needs no network and no key: the world's outline in SVG.

import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { IconButton } from 'react-native-paper'
import Svg, { G, Path } from 'react-native-svg'

import { useStyles } from '../../styles/useStyles'
import { groupedBy } from '../../tools/lists'
import { offsetBetween, outlineOf, positionAt, viewOf, WORLD, worldPoint } from '../../tools/mercator'
import { lonLat } from '../../tools/paths'
import { loadWorldOutline } from '../../tools/worldOutline'
import { useLoaded } from '../useLoaded'

import { useCamera } from './useCamera'

const LABEL_BOX = 60

const loadCoasts = () => loadWorldOutline().then(({ land, borders }) => ({ land: outlineOf(land), borders: outlineOf(borders) }))

const OUTLINES = {
  areas: ({ corners }) => `M${corners.map(worldPoint).join('L')}Z`,
  lines: ({ points }) => outlineOf({ type: 'LineString', coordinates: points.map(lonLat) }) ?? '',
  // A round cap on a line of no length is a dot that keeps its size at any zoom.
  points: ({ at }) => `M${worldPoint(at)}h0.0001`
}

/** One SVG path for all the shapes of a kind, which is far cheaper to move than one for each. */
function usePaths (shapes, list) {
  const items = shapes[list]
  return useMemo(() => Array.from(groupedBy(items, ({ kind }) => kind), ([kind, group]) => ({ kind, d: group.map(OUTLINES[list]).join('') })), [items, list])
}

export function OutlineMap ({ shapes, centre, label, look: { colors, sizes }, Label, onViewChange, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [frame, setFrame] = useState(useWindowDimensions())
  const { camera, restingCamera, handlers, zoomBy } = useCamera({ centre, frame, onPress })
  const coasts = useLoaded(loadCoasts)
  const [areas, lines, points] = [usePaths(shapes, 'areas'), usePaths(shapes, 'lines'), usePaths(shapes, 'points')]

  const reportView = useEffectEvent(() => {
    const [top, bottom] = [0, frame.height].map(down => positionAt([frame.width / 2, down], restingCamera, frame))
    const degreesWide = frame.width / restingCamera.zoom / WORLD * 360
    onViewChange(viewOf({ longitude: top.longitude, degreesWide, south: bottom.latitude, north: top.latitude }, frame.width))
  })
  useEffect(() => { reportView() }, [restingCamera.x, restingCamera.y, restingCamera.zoom, frame])

  const { x, y, zoom } = camera
  const middle = positionAt([frame.width / 2, frame.height / 2], camera, frame)
  const copiesInFrame = [-WORLD, 0, WORLD].filter(shift => Math.abs(shift + WORLD / 2 - x) < (WORLD + frame.width / zoom) / 2)
  const stroke = (color, widthDp) => ({ stroke: color, strokeWidth: widthDp / zoom })

  return (
    <View style={[styles.map, { backgroundColor: colors.sea }]} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFrame(layout)}>
      <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill} aria-hidden>
        {copiesInFrame.map(shift => (
          <G key={shift} fill='none' strokeLinejoin='round' transform={`translate(${frame.width / 2} ${frame.height / 2}) scale(${zoom}) translate(${shift - x} ${-y})`}>
            {coasts && <Path d={coasts.land} fill={colors.land} />}
            {coasts && <Path d={coasts.borders} {...stroke(colors.border, 0.5)} />}
            {areas.map(({ kind, d }) => <Path key={kind} d={d} fill={colors[kind]} {...stroke(colors[`${kind}Edge`], 1)} />)}
            {lines.map(({ kind, d }) => <Path key={kind} d={d} {...stroke(colors[kind], sizes[kind])} />)}
            {points.map(({ kind, d }) => (
              <G key={kind} strokeLinecap='round'>
                <Path d={d} {...stroke(colors.pointEdge, 2 * (sizes[kind] + sizes.pointEdge))} />
                <Path d={d} {...stroke(colors[kind], 2 * sizes[kind])} />
              </G>
            ))}
          </G>
        ))}
      </Svg>
      {shapes.labels.map(({ key, at, text }) => {
        const [across, down] = offsetBetween(middle, at, zoom)
        return <View key={key} style={[styles.label, { left: frame.width / 2 + across, top: frame.height / 2 + down }]}><Label text={text} /></View>
      })}
      <View accessible role='img' aria-label={label} style={StyleSheet.absoluteFill} {...handlers} />
      <View style={styles.zoom}>
        <IconButton icon='plus' mode='contained-tonal' aria-label={t('explore.map.zoomIn')} style={styles.button} onPress={() => zoomBy(2)} />
        <IconButton icon='minus' mode='contained-tonal' aria-label={t('explore.map.zoomOut')} style={styles.button} onPress={() => zoomBy(0.5)} />
      </View>
    </View>
  )
}

const stylesFor = ({ colors, space, touchSize }) => ({
  map: { flex: 1, overflow: 'hidden' },
  label: { position: 'absolute', width: LABEL_BOX, height: LABEL_BOX, margin: -LABEL_BOX / 2, alignItems: 'center', justifyContent: 'center' },
  zoom: { position: 'absolute', right: space(1.5), bottom: space(1.5), gap: space(1) },
  button: { width: touchSize, height: touchSize, margin: 0, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface }
})
