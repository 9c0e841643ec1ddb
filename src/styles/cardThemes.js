// The colours of each QSL card theme. A card is a printed thing, so it is the same in light and dark.

export const CARD_THEMES = {
  sunrise: { sky: ['#4a2366', '#c2454f', '#f7a03c'], onSky: '#ffffff', glow: '#ffe3a3', far: '#7a2f55', near: '#3a1a45', paper: '#fff8ee', ink: '#3a1a45' },
  night: { sky: ['#050b24', '#12275a', '#1f5a7d'], onSky: '#ffffff', glow: '#f3efd4', far: '#10264a', near: '#060f24', paper: '#0c1835', ink: '#e9f1ff' },
  forest: { sky: ['#d9f0ee', '#b5ddd0', '#8cc4a6'], onSky: '#12382a', glow: '#fffbe6', far: '#5d9c7c', near: '#1f5a40', paper: '#f7fbf3', ink: '#12382a' },
  classic: { sky: ['#fbf4e2', '#f3e6c6', '#ead7ab'], onSky: '#a8231f', glow: '#d8bd80', far: '#d8bd80', near: '#1d3461', paper: '#fffdf6', ink: '#1d3461' }
}
