// A camera over a Mercator world that repeats to east and west: `{ x, y, zoom }`, in the units of a world WORLD wide.

import { geoMercator, geoPath } from 'd3-geo'

import { lonLat, wrapLongitude } from './paths'

export const WORLD = 1024

const MOST_ZOOM = 100
const EDGE_LATITUDE = 85.05

const projection = geoMercator().scale(WORLD / (2 * Math.PI)).translate([WORLD / 2, WORLD / 2]).precision(0.1)
const clamp = (value, least, most) => Math.min(Math.max(value, least), most)

/** The SVG path of a GeoJSON shape, whose edges are great circles, cut at the date line and short of the poles. */
export const outlineOf = geoPath(projection)

export function worldPoint ({ latitude, longitude }) {
  return projection(lonLat({ longitude, latitude: clamp(latitude, -EDGE_LATITUDE, EDGE_LATITUDE) }))
}

/** The nearest camera that leaves no gap above or below the world in a frame of `{ width, height }` dp. */
export function keptInFrame ({ x, y, zoom: wanted }, { width, height }) {
  const zoom = clamp(wanted, Math.max(width, height) / WORLD, MOST_ZOOM)
  return { x: (x % WORLD + WORLD) % WORLD, y: clamp(y, height / 2 / zoom, WORLD - height / 2 / zoom), zoom }
}

/** What lies at a place in the frame. */
export function positionAt ([left, top], { x, y, zoom }, { width, height }) {
  const [longitude, latitude] = projection.invert([x + (left - width / 2) / zoom, y + (top - height / 2) / zoom])
  return { latitude, longitude: wrapLongitude(longitude) }
}

/** How far apart two positions are on a map at this zoom, as `[across, down]` in dp. */
export function offsetBetween (from, to, zoom) {
  return [wrapLongitude(to.longitude - from.longitude) / 360 * WORLD * zoom, (worldPoint(to)[1] - worldPoint(from)[1]) * zoom]
}

/** A MapView's view: what is on screen with a margin, and the zoom. West is the greater across the date line. */
export function viewOf ({ longitude, degreesWide, south, north }, widthDp) {
  const reach = degreesWide * 0.55 + 1
  const [west, east] = reach >= 179 ? [-180, 180] : [longitude - reach, longitude + reach].map(wrapLongitude)
  return { west, east, south: Math.max(south - 1, -90), north: Math.min(north + 1, 90), zoom: widthDp / degreesWide * 360 / WORLD }
}

export const WHOLE_WORLD = { west: -180, south: -90, east: 180, north: 90, zoom: 0.5 }
