#!/usr/bin/env node
// The ham-logbook command. A checkout builds it first if its sources have changed; a package ships it built.

import { existsSync } from 'node:fs'

const builder = new URL('../scripts/buildPreview.mjs', import.meta.url)
if (existsSync(builder)) await (await import(builder)).buildIfStale()

const { main } = await import('../dist/command/main.mjs')
await main(process.argv.slice(2), new URL('../dist/page/', import.meta.url))
