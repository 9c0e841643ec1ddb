// MapView: draws shapes on Google's map, or on our own outline of the world when offline or built without a key.

import { useTheme } from 'react-native-paper'

import { GoogleMap } from '../../device/GoogleMap'
import { useStation } from '../../store/hooks'
import { MAP_SIZES, mapColorsFor } from '../../styles/mapColors'
import { useOnline } from '../useOnline'

import { MapLabel } from './MapLabel'
import { OutlineMap } from './OutlineMap'

/**
 * `shapes` holds four lists, each shape with a `key` and a `kind` that names its colour:
 * `areas` (`corners`, joined by straight edges), `lines` (`points`, joined by great circles), `points` (`at`) and `labels` (`at`, `text`).
 * `centre` is where it starts. `onViewChange` gets a view (see tools/mercator), and `onPress` a position.
 */
export function MapView (props) {
  const theme = useTheme()
  const online = useOnline()
  const Surface = useStation().hasMapsKey && online ? GoogleMap : OutlineMap
  return <Surface {...props} look={{ dark: theme.dark, colors: mapColorsFor(theme), sizes: MAP_SIZES }} Label={MapLabel} />
}
