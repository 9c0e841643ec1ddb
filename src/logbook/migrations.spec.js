// The fixture is a database as release 1.0 left it, with the backup that it made of it. Never edit either.

import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { openDriver } from '../../preview/device/sqlite'
import { backupOf } from '../mocks/testFiles'
import { openTestApp, scratchFolder } from '../mocks/testStation'

const fixture = name => gunzipSync(readFileSync(join(__dirname, `../mocks/files/database-format-1.${name}.gz`)))

function openFixture () {
  const path = join(scratchFolder(), 'logbook.sqlite')
  writeFileSync(path, fixture('sqlite'))
  return openTestApp({ driver: openDriver(path) })
}

it('opens a database of format 1 whole, with nothing to send again', async () => {
  const app = await openFixture()
  const { createdAt, settings, ...stored } = JSON.parse(fixture('json'))

  expect(JSON.parse(await backupOf(app, 'json'))).toMatchObject(stored)
  for (const { id } of await app.station.sync.accounts.list()) await app.station.sync.recheck(id)
  expect(await app.station.sync.overview()).toMatchObject([{ kind: 'wavelog', counts: { sent: 21, due: 1 } }, { kind: 'qrz', counts: { sent: 22, due: 0 } }])
})

it('migrates it to the very schema that a new database gets', async () => {
  const schemaOf = ({ device }) => device.driver.execute('SELECT type, name, sql FROM sqlite_master ORDER BY name', [])
  expect(await schemaOf(await openFixture())).toEqual(await schemaOf(await openTestApp()))
})
