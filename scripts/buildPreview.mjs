// Builds the preview into dist/. Run as a script it always builds.

import { readdirSync, statSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { collectNotices } from './collectNotices.mjs'

const path = name => fileURLToPath(new URL(`../${name}`, import.meta.url))
const changedAt = file => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0

export async function buildIfStale () {
  const builtAt = changedAt(path('dist/built'))
  const sources = ['src', 'preview'].flatMap(folder => readdirSync(path(folder), { recursive: true }).map(name => path(`${folder}/${name}`)))
  if (sources.some(file => changedAt(file) > builtAt)) await buildPreview()
}

async function buildPreview () {
  const { bundleForNode, bundlePage } = await import('./bundling.mjs')
  collectNotices(path(''))
  await Promise.all([bundlePage(path('dist/page')), bundleForNode(path('preview/command/main.js'), path('dist/command'))])
  writeFileSync(path('dist/built'), '')
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildPreview()
