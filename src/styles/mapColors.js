// The map's colours, for each kind of shape. Areas are see-through, so that layers can overlap.

const BOTH = {
  home: '#f79433',
  square: 'rgba(22, 163, 74, 0.7)',
  squareEdge: '#0f7a37',
  label: '#ffe14d',
  labelGround: 'rgba(8, 38, 20, 0.85)',
  aurora0: 'rgba(45, 212, 170, 0.4)',
  aurora1: 'rgba(250, 204, 21, 0.5)',
  aurora2: 'rgba(239, 68, 68, 0.55)'
}

const LIGHT = {
  ...BOTH,
  sea: '#cfe5ef',
  land: '#f6f4ec',
  border: '#b4c2c8',
  path: 'rgba(11, 92, 120, 0.45)',
  station: '#0b5c78',
  pointEdge: '#ffffff',
  night: 'rgba(10, 26, 60, 0.24)',
  grayLine: 'rgba(84, 96, 108, 0.5)'
}

const DARK = {
  ...BOTH,
  sea: '#12293a',
  land: '#34464f',
  border: '#52666f',
  path: 'rgba(134, 207, 236, 0.45)',
  station: '#86cfec',
  pointEdge: '#0e1518',
  night: 'rgba(0, 0, 0, 0.42)',
  grayLine: 'rgba(190, 200, 208, 0.4)'
}

export const mapColorsFor = ({ dark }) => dark ? DARK : LIGHT

/** In dp, at every zoom. */
export const MAP_SIZES = { path: 1, grayLine: 6, station: 3.5, home: 6, pointEdge: 1, label: 11 }
