// A profile photo drawn in code: a beam on a tower, against an evening sky.

import { crc32, deflateSync } from 'node:zlib'

const SIZE = 128
const SILHOUETTE = [16, 34, 46]

function colourAt (x, y) {
  const fromMast = Math.abs(x - 56)
  const isTower = y > 30 && fromMast < 1 + (y - 30) / 22
  const isBoom = Math.abs(y - 34) < 1.5 && fromMast < 36
  const isElement = [-32, -11, 11, 32].some(offset => Math.abs(x - 56 - offset - (34 - y) / 2) < 1.2) && Math.abs(y - 34) < 15
  if (isTower || isBoom || isElement || y > 108 + 5 * Math.sin(x / 18)) return SILHOUETTE
  if (Math.hypot(x - 98, y - 98) < 13) return [255, 236, 170]
  const glow = y / SIZE
  return [60 + 195 * glow, 130 + 30 * glow, 190 - 120 * glow]
}

function chunk (type, data) {
  const body = Buffer.concat([Buffer.from(type), data])
  return Buffer.concat([uint32(data.length), body, uint32(crc32(body))])
}

function uint32 (value) {
  const bytes = Buffer.alloc(4)
  bytes.writeUInt32BE(value)
  return bytes
}

/** As PNG bytes. */
export function drawPhoto () {
  const steps = Array.from({ length: SIZE }, (_, index) => index)
  const scanlines = steps.flatMap(y => [0, ...steps.flatMap(x => colourAt(x, y))])
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', Buffer.concat([uint32(SIZE), uint32(SIZE), Buffer.from([8, 2, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.from(scanlines))),
    chunk('IEND', Buffer.alloc(0))
  ])
}
