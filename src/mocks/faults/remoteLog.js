// A remote logbook of any kind: with or without ids, edits, deletes, look-ups and duplicate detection.

export const KINDS = {
  idsAndNoDuplicateCheck: { abilities: { edit: 'update', updatesInPlace: true, remove: true, download: true, needsIds: true, lookUp: true } },
  idsAndEditsBothWays: {
    abilities: { edit: 'update', updatesInPlace: true, remove: true, download: true, needsIds: true, lookUp: true, dropsDuplicates: true, bringsEdits: true },
    identity: ['call', 'band'],
    batchSize: 3,
    removeBatchSize: 3
  },
  idsAndReplaceByContent: { abilities: { edit: 'update', remove: true, download: true, needsIds: true, lookUp: true, dropsDuplicates: true } },
  editByOldKey: { abilities: { edit: 'update', updatesInPlace: true, remove: true, dropsDuplicates: true }, identity: ['call'] },
  deleteByKey: { abilities: { edit: 'update', remove: true, download: true, dropsDuplicates: true }, batchSize: 2 },
  addOnly: { abilities: { edit: 'resend', download: true, dropsDuplicates: true }, batchSize: 4 },
  blindQueue: { abilities: { edit: 'resend' }, batchSize: 4 }
}

export function createRemoteLog (kind) {
  const { abilities, identity = ['call', 'band', 'mode'] } = KINDS[kind]
  const alike = (one, other) => one.qsoDateTimeUtc.slice(0, 16) === other.qsoDateTimeUtc.slice(0, 16) && identity.every(field => one[field] === other[field])
  const shownId = ({ id }) => abilities.needsIds ? id : undefined
  const log = { kind, abilities, alike, records: [], deletedIds: [], changeCount: 0 }

  const named = (copy, records = log.records) => records.find(({ id, qso }) => (
    abilities.needsIds ? id === copy.remoteId : alike(qso, copy) && qso.qsoDateTimeUtc === copy.qsoDateTimeUtc
  ))

  log.store = qso => {
    const record = { id: String(++log.changeCount), qso, changed: log.changeCount }
    log.records.push(record)
    return record
  }
  log.overwrite = (record, qso) => Object.assign(record, { qso, changed: ++log.changeCount })
  log.drop = record => {
    log.records = log.records.filter(other => other !== record)
    log.deletedIds.push({ id: record.id, changed: ++log.changeCount })
  }

  function receive ({ sentAs, ...qso }, recordsBefore) {
    const target = abilities.updatesInPlace && sentAs && named(sentAs)
    const twin = abilities.dropsDuplicates && recordsBefore.find(record => record !== target && alike(record.qso, qso))
    if (target && !twin) return { status: 'updated', remoteId: shownId(log.overwrite(target, qso)) }
    if (!twin) return { status: 'added', remoteId: shownId(log.store(qso)) }
    if (abilities.edit === 'update' && (sentAs || abilities.bringsEdits)) {
      return target && !abilities.needsIds ? { status: 'duplicate' } : { status: 'updated', remoteId: shownId(log.overwrite(twin, qso)) }
    }
    return { status: 'duplicate' }
  }

  log.calls = {
    upload (qsos) {
      // Like some real services, it misses twins that come in one request.
      const recordsBefore = [...log.records]
      return qsos.map(qso => receive(qso, recordsBefore))
    },
    remove: copies => copies.map(copy => {
      const record = named(copy)
      if (record) {
        log.onRemove(record)
        log.drop(record)
      }
      return { status: 'removed' }
    }),
    find: ({ call }) => log.records.filter(({ qso }) => qso.call === call).map(record => ({ qso: record.qso, remoteId: shownId(record) })),
    download: ({ since = 0 }) => ({
      cursor: log.changeCount,
      records: [
        ...log.records.filter(({ changed }) => changed > since).map(record => ({ qso: record.qso, remoteId: shownId(record) })),
        ...log.deletedIds.filter(({ changed }) => abilities.bringsEdits && changed > since).map(({ id }) => ({ remoteId: id, deleted: true }))
      ]
    })
  }
  return log
}
