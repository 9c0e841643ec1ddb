import { join } from 'node:path'

import { openDriver } from '../../preview/device/sqlite'
import { scratchFolder } from '../mocks/testStation'

import { openDatabase } from './database'

const latest = async db => (await db.sql('SELECT latest FROM revision_counter'))[0].latest

it('keeps a write that arrived during a transaction which then failed', async () => {
  const db = await openDatabase(openDriver(':memory:'))
  let arrived
  const failing = db.transaction(async sql => {
    await sql('UPDATE revision_counter SET latest = latest + 100')
    arrived = db.sql('UPDATE revision_counter SET latest = latest + 1')
    await sql('SELECT 1')
    throw new Error('cancelled')
  })

  await expect(failing).rejects.toThrow('cancelled')
  await arrived
  expect(await latest(db)).toBe(1)
})

it('refuses a database from a newer release, and leaves it untouched', async () => {
  const driver = openDriver(join(scratchFolder(), 'log.sqlite'))
  await driver.execute('PRAGMA user_version = 999', [])

  await expect(openDatabase(driver)).rejects.toMatchObject({ key: 'common.newerDatabase' })
  expect(await driver.execute('PRAGMA journal_mode', [])).toEqual([{ journal_mode: 'delete' }])
  expect(await driver.execute('SELECT name FROM sqlite_master', [])).toEqual([])
})

it('waits for the disk before a save counts as done', async () => {
  const db = await openDatabase(openDriver(join(scratchFolder(), 'log.sqlite')))
  expect(await db.sql('PRAGMA synchronous')).toEqual([{ synchronous: 2 }])
})
