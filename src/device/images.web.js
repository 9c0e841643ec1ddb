// Pictures of views, by the renderer that view-shot uses in a browser. Called directly, it can be given a phone's density.

const PHONE_DENSITY = 3

export async function captureImage (view, name) {
  const { default: html2canvas } = await import('html2canvas-pro')
  // The page is laid out again in a frame, which lacks the fonts that a script added.
  const onclone = copy => document.fonts.forEach(font => copy.fonts.add(font))
  const canvas = await html2canvas(view, { scale: PHONE_DENSITY, logging: false, onclone })
  return { name, parts: [await new Promise(resolve => canvas.toBlob(resolve, 'image/png'))] }
}
