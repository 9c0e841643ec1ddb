// Runs a script that imports the app's sources: `node scripts/runInNode.mjs ENTRY [ARGUMENTS]`.

import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { resolve } from 'node:path'
import { pathToFileURL } from 'node:url'

import { bundleForNode, ROOT } from './bundling.mjs'

const [entry] = process.argv.splice(2, 1)
const cache = `${ROOT}node_modules/.cache`
mkdirSync(cache, { recursive: true })
const outDir = mkdtempSync(`${cache}/script-`)
process.on('exit', () => rmSync(outDir, { recursive: true }))

await bundleForNode(resolve(entry), outDir, ['playwright-core', 'vite', 'sql.js'])
await import(pathToFileURL(`${outDir}/main.mjs`))
