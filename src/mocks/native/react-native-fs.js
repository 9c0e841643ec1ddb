// react-native-fs, on real files in a scratch folder.

import { mkdtempSync, rmSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const root = mkdtempSync(join(tmpdir(), 'ham-logbook-phone-'))
afterAll(() => rmSync(root, { recursive: true }))

export default {
  CachesDirectoryPath: root,
  mkdir: path => fs.mkdir(path, { recursive: true }),
  exists: path => fs.access(path).then(() => true, () => false),
  readDir: async path => Promise.all((await fs.readdir(path)).map(async name => {
    const { size, mtime } = await fs.stat(join(path, name))
    return { name, size, mtime }
  })),
  stat: fs.stat,
  unlink: path => fs.rm(path, { recursive: true }),
  writeFile: (path, text, encoding = 'utf8') => fs.writeFile(path, text, encoding),
  appendFile: (path, text, encoding = 'utf8') => fs.appendFile(path, text, encoding),
  read: async (path, length, position, encoding) => (await fs.readFile(path)).subarray(position, position + length).toString(encoding)
}
