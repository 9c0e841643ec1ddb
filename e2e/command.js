// Runs the real ham-logbook command to its end.

import { spawnSync } from 'node:child_process'

/** Returns `{ status, stdout, stderr }`. */
export function runCommand (...args) {
  return spawnSync(process.execPath, ['preview/bin.mjs', ...args], { encoding: 'utf8', maxBuffer: Infinity })
}
