// `npm run check:native`: every step of the two phone builds that needs no SDK.

import { readFileSync } from 'node:fs'
import { join, relative } from 'node:path'

import { bundleWithMetro, hermesTool, inScratchFolder, reactNative, runTool } from './hermes.mjs'

const PLATFORMS = ['android', 'ios']
const NOT_FOR_PHONES = [
  /^(src\/mocks|preview|e2e|bench|scripts)\//,
  /^src\/.*\.(web|spec|corpus)\.jsx?$/,
  /^node_modules\/(react-native-web|react-dom|better-sqlite3)\//
]
const CODEGEN = 'node_modules/react-native/scripts/generate-codegen-artifacts.js'

function insist (faults, complaint) {
  if (faults.length > 0) throw new Error(`${complaint}:\n  ${faults.join('\n  ')}`)
}

async function checkBundle (platform, folder) {
  const output = join(folder, `${platform}.js`)
  await bundleWithMetro({ entry: 'index.js', platform, output }, '--sourcemap-output', `${output}.map`)
  const { sources } = JSON.parse(readFileSync(`${output}.map`, 'utf8'))
  const files = sources.map(source => relative('.', source))
  insist(files.filter(file => NOT_FOR_PHONES.some(pattern => pattern.test(file))), `The ${platform} bundle holds`)

  await runTool(hermesTool('hermesc'), ['-w', '-O', '-emit-binary', '-out', `${output}.hbc`, output])
  console.log(`${platform}: ${sources.length} modules bundled and compiled for Hermes`)
}

async function checkLinking (platform, libraries, folder) {
  insist(libraries.filter(({ platforms }) => !platforms[platform]).map(({ name }) => name), `Not autolinked on ${platform}`)
  await runTool(process.execPath, [CODEGEN, '--path', '.', '--targetPlatform', platform, '--outputPath', join(folder, `codegen-${platform}`)])
  console.log(`${platform}: ${libraries.length} native libraries autolinked, codegen passed`)
}

await inScratchFolder(async folder => {
  const libraries = Object.values(JSON.parse(await reactNative('config')).dependencies)
  for (const platform of PLATFORMS) {
    await checkLinking(platform, libraries, folder)
    await checkBundle(platform, folder)
  }
})
