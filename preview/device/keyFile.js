// Named texts in one JSON file that only its owner can read.

import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'

export function openKeyFile (path) {
  const read = () => existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {}

  async function set (name, text) {
    writeFileSync(`${path}.new`, JSON.stringify({ ...read(), [name]: text }), { mode: 0o600, flush: true })
    renameSync(`${path}.new`, path)
  }

  return { get: async name => read()[name], set, remove: name => set(name, undefined) }
}
