// Builds the preview once, before the browser tests start it side by side.

import { execFileSync } from 'node:child_process'

export default function buildFirst () {
  execFileSync(process.execPath, ['preview/bin.mjs', '--help'])
}
