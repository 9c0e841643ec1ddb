// Runs the app's code on the Hermes VM, the phones' engine, for a test or a benchmark started in the project's root.

import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

const HERMES_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform]
const VM = `node_modules/hermes-engine-cli/${HERMES_FOLDER}/hermes`
const ENTRY_CALL = /__r\((\d+)\);\s*$/

// What React Native adds to the engine, and libraries look for.
const PHONE_GLOBALS = 'var self = globalThis, window = globalThis, navigator = { product: \'ReactNative\' }, performance = { now: Date.now };'

export const hermesTool = name => `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER}/${name}`

/** Resolves to what the command printed. A release build must not take jest's NODE_ENV. */
export async function runTool (command, args) {
  const { stdout } = await promisify(execFile)(command, args, { maxBuffer: Infinity, env: { ...process.env, NODE_ENV: 'production' } })
  return stdout
}

export const reactNative = (...args) => runTool(process.execPath, ['node_modules/react-native/cli.js', ...args])

export function bundleWithMetro ({ entry, platform, output }, ...more) {
  return reactNative('bundle', '--entry-file', entry, '--platform', platform, '--dev', 'false', '--minify', 'false', '--bundle-output', output, ...more)
}

export async function inScratchFolder (work) {
  const folder = await mkdtemp(join(tmpdir(), 'ham-logbook-'))
  try {
    return await work(folder)
  } finally {
    await rm(folder, { recursive: true })
  }
}

/**
 * `entry` is a file that exports `run (input)` and does not import react-native. Resolves to what `run` returns or resolves to,
 * and rejects if it throws. Input and result cross as JSON. `prelude` is a script to run first, as it is.
 */
export function runOnHermes (entry, input, prelude = '') {
  return inScratchFolder(async folder => {
    const output = join(folder, 'bundle.js')
    await bundleWithMetro({ entry, platform: 'android', output }, '--max-workers', '1')
    const bundle = await readFile(output, 'utf8')
    await writeFile(output, PHONE_GLOBALS + prelude + bundle.replace(ENTRY_CALL, (_, entryId) => callOf(entryId, input)))

    // The optimiser takes minutes over a prelude as large as SQLite.
    const printed = await runTool(VM, ['-w', prelude ? '-O0' : '-O', output])
    const { result, failure } = JSON.parse(printed.trim().split('\n').at(-1))
    if (failure) throw new Error(`On Hermes: ${failure}`)
    return result
  })
}

function callOf (entryId, input) {
  return `Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify({ input }))}))
    .then(function (given) { return __r(${entryId}).run(given.input) })
    .then(function (result) { return { result: result } }, function (error) { return { failure: String(error.stack || error) } })
    .then(function (outcome) { print(JSON.stringify(outcome)) });`
}
