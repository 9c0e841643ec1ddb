// The world around the operator, on which every bearing is a straight line and distances from the middle are true.

import { useMemo } from 'react'
import { geoAzimuthalEquidistant, geoCircle, geoPath } from 'd3-geo'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { MAP_SIZES, mapColorsFor } from '../../../styles/mapColors'
import { useStyles } from '../../../styles/useStyles'
import { bearing, distanceKm, EARTH_CIRCUMFERENCE_KM } from '../../../tools/paths'
import { subsolarPoint } from '../../../tools/sun'
import { Figure } from '../../../ui/charts/Chart'

const [SIZE, RADIUS] = [280, 120]
const COMPASS = { N: { top: 0 }, E: { right: 0 }, S: { bottom: 0 }, W: { left: 0 } }

export function BeamMap ({ from, to, world, now }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const theme = useTheme()
  const colors = mapColorsFor(theme)
  const { latitude, longitude } = from
  const outlineOf = useMemo(
    () => geoPath(geoAzimuthalEquidistant().rotate([-longitude, -latitude]).scale(RADIUS / Math.PI).translate([0, 0])),
    [latitude, longitude]
  )
  const land = useMemo(() => outlineOf(world.land), [outlineOf, world])
  const sun = subsolarPoint(now)
  const reach = RADIUS * distanceKm(from, to) / (EARTH_CIRCUMFERENCE_KM / 2)

  return (
    <View accessible role='img' aria-label={t('explore.path.map', { from: from.name, to: to.name })} style={styles.map}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RADIUS} fill={colors.sea} />
        <Path d={land} fill={colors.land} stroke={colors.border} strokeWidth={0.5} />
        <Path d={outlineOf(geoCircle().center([sun.longitude + 180, -sun.latitude])())} fill={colors.night} />
        <G stroke={theme.colors.outline} fill='none'>
          <Circle r={RADIUS} />
          {Array.from({ length: 36 }, (_, tick) => <Path key={tick} d={`M0 ${RADIUS}v${tick % 3 ? 3 : 6}`} transform={`rotate(${tick * 10})`} />)}
        </G>
        <G transform={`rotate(${bearing(from, to)})`} stroke={colors.station}>
          <Path d={`M0 0V${RADIUS}M0 ${-RADIUS}V${-reach}`} strokeDasharray='3 4' />
          <Path d={`M0 0V${-reach}`} strokeWidth={2.5} />
          <Circle cy={-reach} r={MAP_SIZES.home - 1} fill={colors.station} stroke={colors.pointEdge} />
        </G>
        <Circle r={MAP_SIZES.home - 1} fill={colors.home} stroke={colors.pointEdge} />
      </Svg>
      {Object.entries(COMPASS).map(([point, side]) => <Figure key={point} style={[styles.point, side]}>{t(`explore.path.compass.${point}`)}</Figure>)}
    </View>
  )
}

const stylesFor = () => ({
  map: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  point: { position: 'absolute' }
})
