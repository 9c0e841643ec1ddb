// A file on disk, in the shape in which the phone's picker hands one over.

import { open } from 'node:fs/promises'
import { basename } from 'node:path'

import { fileOfBytes } from './fileOfBytes'

export async function openFile (path) {
  const handle = await open(path)
  const stats = await handle.stat()
  const discard = () => handle.close()
  // A pipe has no size, and cannot be read by position.
  if (!stats.isFile()) return fileOfBytes(basename(path), await handle.readFile().finally(discard))

  return {
    name: basename(path),
    size: stats.size,
    async read (offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset)
      return buffer.subarray(0, bytesRead)
    },
    discard
  }
}
