// Gathers the licence of every package that the phone app can carry, for its About screen.

import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'

const PREVIEW_ONLY = ['better-sqlite3']
// What these depend on is tooling, which no bundle holds.
const LEAVES = ['react-native', 'react-native-quick-sqlite', '@react-native-voice/voice']

const manifestIn = folder => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))

function folderOf (name, from) {
  return createRequire(join(from, 'package.json')).resolve.paths(`${name}/package.json`).map(modules => join(modules, name)).find(existsSync)
}

function licenceTextIn (folder) {
  const files = readdirSync(folder, { withFileTypes: true }).filter(file => file.isFile() && /^(licen[cs]e|notice)/i.test(file.name))
  return files.map(({ name }) => readFileSync(join(folder, name), 'utf8').trim()).join('\n\n')
}

export function collectNotices (root) {
  const notices = new Map()

  function visit (parent) {
    for (const name of Object.keys(manifestIn(parent).dependencies ?? {})) {
      if (notices.has(name) || PREVIEW_ONLY.includes(name)) continue
      const folder = folderOf(name, parent)
      notices.set(name, { name, licence: manifestIn(folder).license, text: licenceTextIn(folder) })
      if (!LEAVES.includes(name)) visit(folder)
    }
  }
  visit(root)

  const sorted = Array.from(notices.keys()).sort().map(name => notices.get(name))
  writeFileSync(join(root, 'src/data/notices.generated.json'), JSON.stringify(sorted))
}
