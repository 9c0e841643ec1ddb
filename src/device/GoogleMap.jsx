// The MapView on Google's map. It draws the view only: no search, geocoding or directions.

import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import NativeMap, { Circle, Marker, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'

import { viewOf, WHOLE_WORLD, WORLD } from '../tools/mercator'
import { EARTH_CIRCUMFERENCE_KM, RADIANS } from '../tools/paths'

const FILL = { flex: 1 }
const MIDDLE = { x: 0.5, y: 0.5 }

export function GoogleMap ({ shapes, centre, label, look: { dark, colors, sizes }, Label, onViewChange, onPress }) {
  const { width } = useWindowDimensions()
  const [zoom, setZoom] = useState(WHOLE_WORLD.zoom)
  const metresPerDp = ({ latitude }) => EARTH_CIRCUMFERENCE_KM * 1000 * Math.cos(latitude * RADIANS) / (WORLD * zoom)

  function reportView ({ latitude, longitude, latitudeDelta, longitudeDelta }) {
    // Mercator puts the middle of the screen off the middle of its latitudes, so the whole span is allowed each way.
    const [south, north] = [latitude - latitudeDelta, latitude + latitudeDelta]
    const view = viewOf({ longitude, degreesWide: (longitudeDelta + 360) % 360 || 360, south, north }, width)
    setZoom(view.zoom)
    onViewChange(view)
  }

  return (
    <NativeMap
      // The colour scheme is read only when a map is made.
      key={String(dark)}
      provider={PROVIDER_GOOGLE}
      style={FILL}
      aria-label={label}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      initialCamera={{ center: centre, zoom: 1, heading: 0, pitch: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={reportView}
      onPress={({ nativeEvent }) => onPress(nativeEvent.coordinate)}
    >
      {shapes.areas.map(({ key, kind, corners }) => (
        <Polygon key={key} coordinates={corners} fillColor={colors[kind]} strokeColor={colors[`${kind}Edge`] ?? 'transparent'} zIndex={1} />
      ))}
      {shapes.lines.map(({ key, kind, points }) => (
        <Polyline key={key} geodesic coordinates={points} strokeColor={colors[kind]} strokeWidth={sizes[kind]} zIndex={2} />
      ))}
      {shapes.points.map(({ key, kind, at }) => (
        <Circle key={key} center={at} radius={sizes[kind] * metresPerDp(at)} fillColor={colors[kind]} strokeColor={colors.pointEdge} zIndex={3} />
      ))}
      {shapes.labels.map(({ key, at, text }) => <StillMarker key={key} at={at} onPress={onPress}><Label text={text} /></StillMarker>)}
    </NativeMap>
  )
}

/** A marker is copied to a bitmap on every frame while it tracks its view, so it stops once that has been laid out. */
function StillMarker ({ at, onPress, children }) {
  const [laidOut, setLaidOut] = useState(false)
  return (
    <Marker coordinate={at} anchor={MIDDLE} tracksViewChanges={!laidOut} onPress={() => onPress(at)}>
      <View collapsable={false} onLayout={() => setLaidOut(true)}>{children}</View>
    </Marker>
  )
}
