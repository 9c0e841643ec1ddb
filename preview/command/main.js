// The ham-logbook command line.

import { homedir } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { inWords } from '../../src/i18n'

import { exportFile, importFile } from './files'
import { serve } from './serve'

const USAGE = `Usage:
  ham-logbook [--data DIR] [--port N]    Serve the app, and print its address
  ham-logbook --practice [--port N]      The same, with a sample log and simulated services
  ham-logbook import FILE [--data DIR] [--date-order day-first|month-first]
                                         Import an ADIF or CSV log, or restore a backup
  ham-logbook export [--format adif|csv|json] [--data DIR]
                                         Print the log as ADIF, or a full backup as CSV or JSON`

const OPTIONS = {
  data: { type: 'string', default: join(homedir(), '.ham-logbook') },
  port: { type: 'string', default: '0' },
  practice: { type: 'boolean' },
  format: { type: 'string', default: 'adif' },
  'date-order': { type: 'string' },
  help: { type: 'boolean', short: 'h' }
}

const COMMANDS = new Map([['serve', serve], ['import', importFile], ['export', exportFile]])

export async function main (args, pageFolder) {
  try {
    const { values, positionals: [name = 'serve', ...operands] } = parseArgs({ args, options: OPTIONS, allowPositionals: true })
    if (values.help) return console.log(USAGE)
    if (!COMMANDS.has(name)) throw new Error(`Unknown command "${name}".\n${USAGE}`)
    await COMMANDS.get(name)({ ...values, operands, pageFolder })
  } catch (error) {
    console.error(error.key ? inWords(error) : error.message)
    process.exitCode = 1
  }
}
