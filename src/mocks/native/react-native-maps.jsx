// react-native-maps, as host elements that a test can find by name and read the props of.

export const PROVIDER_GOOGLE = 'google'
export const [Circle, Marker, Polygon, Polyline] = ['MapCircle', 'MapMarker', 'MapPolygon', 'MapPolyline']

export default 'NativeMap'
