// Import, export, backup and erasing, as the screens and the command use them.
// A file to read is `{ name, size, read (offset, length) → bytes }`. Long work takes `{ signal, onProgress }`.

import { Problem } from '../../tools/problem'
import { eraseEntryState } from '../entryState'
import { eraseSyncState } from '../syncBackup'
import { updateTallies } from '../tallies'

import { backUp } from './backUp'
import { exportLog } from './exportLog'
import { importLog } from './importLog'
import { openLog } from './openLog'
import { createPace } from './pace'
import { pastImports, standingOfImport, undoImport } from './pastImports'
import { BACKUPS, recognise } from './recognise'
import { restore } from './restore'

const DISK_FULL = /disk is full|ENOSPC|No space left|enough space/i

export function createFiles ({ db, settings, clock, sync, lookup }) {
  const now = () => new Date(clock.now()).toISOString()

  async function write (work) {
    const result = await db.write('log', work).catch(explainFullDisk)
    // Now, while the operator is waiting anyway, so that the map and the statistics open at once. Failing that, they do it themselves.
    await updateTallies(db).catch(() => {})
    for (const topic of ['imports', 'sync', 'lookup']) db.changes.emit(topic)
    return result
  }

  const writeWithoutSync = work => sync.whileStopped(() => write(work))

  async function restoreBackup (file, backup, step) {
    // Sync must have seen the latest edits, so that what it knows here can win over the backup.
    await sync.overview()
    const kinds = sync.services.map(({ kind }) => kind)
    const { head, wasEmpty, tally } = await writeWithoutSync(sql => restore(sql, file, backup, { kinds, at: now(), step }))
    settings.merge(restoredSettings(settings.get(), head.settings, wasEmpty))

    await sync.accounts.flagMissingCredentials()
    const accounts = await sync.accounts.missingCredentials()
    return {
      kind: 'backup',
      fileName: file.name,
      ...tally,
      hasAccounts: head.accounts.length > 0,
      credentialsNeeded: accounts.map(({ kind, calls }) => ({ name: sync.services.find(service => service.kind === kind).name, calls })),
      lookupNeeded: Boolean(head.hasLookupAccount) && !await lookup.account.status()
    }
  }

  return {
    /** Imports a log or restores a backup, all or nothing, and resolves to the report. `dateOrder` answers `files.dateOrder.unknown`. */
    async importFile (file, { dateOrder, ...watchers } = {}) {
      const step = createPace(clock, watchers)
      const { backup, log: kind } = await recognise(file)
      if (backup) return restoreBackup(file, backup, step)
      const source = await openLog(file, kind, { dateOrder, step })
      return write(sql => importLog(sql, source, { kind, fileName: file.name, myCall: settings.get().myCall, at: now(), step }))
    },

    pastImports: () => pastImports(db.sql),
    standingOfImport: id => standingOfImport(db.sql, id),
    undoImport: (id, { trashAll } = {}) => writeWithoutSync(sql => undoImport(sql, id, { trashAll, at: now() })),

    /** `format` is 'adif' or 'csv'. The text goes to `append`, a piece at a time. */
    exportLog ({ format, selection = {}, append, ...watchers }) {
      const step = createPace(clock, watchers)
      return exportLog(db.sql, { format, selection, append, withStatusFields: sync.withStatusFields, step }).catch(explainFullDisk)
    },

    /** `format` is 'json' or 'csv'. */
    async backUp ({ format, append, ...watchers }) {
      await sync.overview()
      const details = { createdAt: now(), settings: settings.get(), hasLookupAccount: Boolean(await lookup.account.status()) }
      return db.transaction(sql => backUp(sql, BACKUPS[format], { details, append, step: createPace(clock, watchers) })).catch(explainFullDisk)
    },

    /** Accounts and settings stay, and nothing is deleted at any service. */
    async eraseLog () {
      await writeWithoutSync(async sql => {
        await eraseSyncState(sql)
        await eraseEntryState(sql)
        for (const table of ['qsos', 'imports', 'user_fields', 'call_grids']) await sql(`DELETE FROM ${table}`)
      })
      // The cache would still tell who was worked.
      await lookup.clearCache()
      // Deleted rows would otherwise stay readable in the file.
      for (const statement of ['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)']) await db.sql(statement)
    }
  }
}

function explainFullDisk (error) {
  throw DISK_FULL.test(error.message) ? new Problem('files.diskFull') : error
}

/** A new phone takes the backup's settings, and one in use only has its blanks filled. Opening the bridge's port is left to the operator. */
function restoredSettings (current, { n1mmOn, ...backedUp }, takesAll) {
  const isTaken = ([name, value]) => typeof value === typeof current[name] && value !== '' && (takesAll || current[name] === '')
  return { ...Object.fromEntries(Object.entries(backedUp).filter(isTaken)), welcomed: current.welcomed || Boolean(backedUp.welcomed) }
}
