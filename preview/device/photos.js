// Cached profile photos in a folder. They are handed out as data addresses, since the page may load nothing from elsewhere.

import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'

export function openPhotoFolder (folder) {
  mkdirSync(folder, { recursive: true })
  const pathOf = name => join(folder, basename(name))
  return {
    write: async (name, base64) => writeFileSync(pathOf(name), base64, 'base64'),
    uriOf: async name => existsSync(pathOf(name)) ? `data:image/jpeg;base64,${readFileSync(pathOf(name), 'base64')}` : undefined,
    list: async () => readdirSync(folder).map(name => {
      const { size, mtimeMs } = statSync(pathOf(name))
      return { name, size, savedAt: mtimeMs }
    }),
    remove: async name => rmSync(pathOf(name), { force: true })
  }
}
