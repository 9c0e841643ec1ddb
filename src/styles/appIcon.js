// The app's icon, an open logbook on the air, as paths on Android's 108-unit canvas. Launchers show the middle 72.

import { LIGHT_COLORS } from './palettes'

const { bar, onBar, accent } = LIGHT_COLORS

export const ICON_BACKGROUND = bar

export const ICON_PATHS = [
  // Two pages, with their lines cut out so that a one-colour icon keeps them.
  { fill: onBar, d: 'M33 58q11-3 19.5 2v17q-8.5-5-19.5-2zM36.5 62.5v1.8q6.5-1 12.5 1.4v-1.8q-6-2.4-12.5-1.4zM36.5 67.5v1.8q6.5-1 12.5 1.4v-1.8q-6-2.4-12.5-1.4z' },
  { fill: onBar, d: 'M75 58q-11-3-19.5 2v17q8.5-5 19.5-2zM71.5 62.5v1.8q-6.5-1-12.5 1.4v-1.8q6-2.4 12.5-1.4zM71.5 67.5v1.8q-6.5-1-12.5 1.4v-1.8q6-2.4 12.5-1.4z' },
  // The mast and its waves.
  { fill: accent, d: 'M54 37.5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 1 0 0-7z' },
  { stroke: accent, d: 'M54 43v12M47.5 35.5a8.5 8.5 0 0 0 0 11M60.5 35.5a8.5 8.5 0 0 1 0 11M42.5 31.5a15 15 0 0 0 0 19M65.5 31.5a15 15 0 0 1 0 19' }
]

export const ICON_STROKE_WIDTH = 3

export function iconSvg ({ cornerRadius }) {
  const paths = ICON_PATHS.map(({ d, fill = 'none', stroke = 'none' }) => `<path d="${d}" fill="${fill}" stroke="${stroke}"/>`)
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
    <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${ICON_BACKGROUND}"/>
    <g fill-rule="evenodd" stroke-width="${ICON_STROKE_WIDTH}" stroke-linecap="round">${paths.join('')}</g>
  </svg>`
}
