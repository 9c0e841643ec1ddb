// The command's import and export. They sit with the browser tests because they too need the built preview.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { sampleContacts } from '../src/mocks/sampleLog'
import { adiOf } from '../src/mocks/testFiles'
import { contact, scratchFolder } from '../src/mocks/testStation'

import { runCommand } from './command'

const LOG = adiOf([contact({ name: 'Zoë', notes: 'private' })])

function saved (contents) {
  const path = join(scratchFolder(), 'file.txt')
  writeFileSync(path, contents)
  return path
}

it.each(['adif', 'csv', 'json'])('exports %s that another data folder imports', format => {
  const [first, second] = [scratchFolder(), scratchFolder()]
  expect(runCommand('import', saved(LOG), '--data', first)).toMatchObject({ status: 0, stdout: '1 contact added\n' })

  runCommand('import', saved(runCommand('export', '--format', format, '--data', first).stdout), '--data', second)
  expect(runCommand('export', '--data', second).stdout).toBe(LOG)
})

it('exits with 1 and the cause when a file is refused', () => {
  const data = scratchFolder()

  expect(runCommand('import', saved('Dear diary'), '--data', data)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('not a log') })
  expect(runCommand('import', saved('<CALL:4>K1AB<EOR>'), '--data', data)).toMatchObject({ status: 1, stderr: expect.stringContaining('1 skipped: no date') })
  expect(runCommand('export', '--format', 'xml', '--data', data)).toMatchObject({ status: 1, stderr: expect.stringContaining('adif, csv, json') })
})

it('asks for the order of an ambiguous date, and takes it as an option', () => {
  const [data, file] = [scratchFolder(), saved('Call,Date,Time\nK1AB,04/05/2024,1200')]

  expect(runCommand('import', file, '--data', data)).toMatchObject({ status: 1, stderr: expect.stringMatching(/04\/05\/2024 in row 2.*--date-order/) })
  runCommand('import', file, '--data', data, '--date-order', 'day-first')
  expect(runCommand('export', '--data', data).stdout).toContain('<QSO_DATE:8>20240504')
})

it('leaves the log as it was when it is killed in mid-import', async () => {
  const data = scratchFolder()
  runCommand('import', saved(LOG), '--data', data)
  const child = spawn(process.execPath, ['preview/bin.mjs', 'import', saved(adiOf(sampleContacts({ count: 120000 }))), '--data', data])
  const exited = once(child, 'exit')

  // The import outgrows SQLite's cache long before it ends, and its uncommitted pages then reach the disk.
  const writtenBytes = () => statSync(join(data, 'logbook.sqlite-wal'), { throwIfNoEntry: false })?.size ?? 0
  while (writtenBytes() < 1e6 && child.exitCode === null) await sleep(5)
  child.kill('SIGKILL')

  expect(await exited).toEqual([null, 'SIGKILL'])
  expect(runCommand('export', '--data', data).stdout).toBe(LOG)
})
