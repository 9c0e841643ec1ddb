// Profile photos, kept on the device within a size limit. The oldest make room.

import { toBase64 } from '@exodus/bytes/base64.js'
import SparkMD5 from 'spark-md5'

import { QRZ_PHOTO_HOSTS } from './qrzXml'

export const PHOTO_LIMIT_BYTES = 50e6

// iOS takes a file without an extension for a bundled PNG. Both phones read the real format from the bytes.
const nameOf = url => `${SparkMD5.hash(url)}.jpg`
const isAtQrz = url => QRZ_PHOTO_HOSTS.some(host => url.startsWith(`https://${host}/`))
const sizeOf = files => files.reduce((bytes, file) => bytes + file.size, 0)

/** `photos` is the device's folder: `{ write (name, base64), uriOf (name), list (), remove (name) }`. */
export function createPhotoCache ({ photos, http }) {
  async function trimTo (limit) {
    const files = (await photos.list()).sort((one, other) => one.savedAt - other.savedAt)
    let excess = sizeOf(files) - limit
    for (const { name, size } of files) {
      if (excess <= 0) return
      await photos.remove(name)
      excess -= size
    }
  }

  return {
    uriOf: url => photos.uriOf(nameOf(url)),
    size: async () => sizeOf(await photos.list()),
    clear: () => trimTo(0),

    /** Resolves to whether a photo was added. */
    async fetch (url) {
      if (!isAtQrz(url) || await photos.uriOf(nameOf(url))) return false
      const { status, headers, bytes } = await http({ url })
      if (status !== 200 || !headers['content-type']?.startsWith('image/')) return false
      await photos.write(nameOf(url), toBase64(bytes))
      await trimTo(PHOTO_LIMIT_BYTES)
      return true
    }
  }
}
