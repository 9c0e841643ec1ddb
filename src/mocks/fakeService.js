// The spec's stand-in for a logging service: it stores uploads in memory, counts them, and returns a scripted download.

import { keyOf } from '../tools/contactKeys'

/**
 * Returns the service, to be listed in a test's `services`. `service.remote` is what a test sees and steers:
 * `uploads`, `removed`, `calls`, `downloads` (the script), `access`, `forwardsTo`, and `before` and `outcomeOf` hooks.
 */
export function createFakeService ({ abilities, ...data } = {}) {
  const remote = { uploads: [], removed: [], calls: [], downloads: [], access: 'full' }
  const called = async (method, argument) => {
    remote.calls.push(method)
    await remote.before?.(method, argument)
  }

  return {
    kind: 'fake',
    name: 'Stand-in',
    type: 'live',
    accountFields: [{ key: 'token', kind: 'secret', secret: true, identity: true }],
    abilities: { edit: 'update', updatesInPlace: true, remove: true, download: true, dropsDuplicates: true, ...abilities },
    batchSize: 100,
    ...data,
    remote,
    connect: () => ({
      async test () {
        await called('test')
        return { access: remote.access, forwardsTo: remote.forwardsTo }
      },
      async upload (qsos) {
        await called('upload', qsos)
        remote.uploads.push(...qsos)
        return qsos.map(qso => remote.outcomeOf?.(qso) ?? { status: qso.sentAs ? 'updated' : 'added' })
      },
      async remove (copies) {
        await called('remove', copies)
        remote.removed.push(...copies.map(keyOf))
        return copies.map(() => ({ status: 'removed' }))
      },
      async download (since, { onPage }) {
        await called('download', since)
        await onPage(remote.downloads)
        return { cursor: remote.calls.length, listsUploadsBefore: remote.listsUploadsBefore }
      }
    })
  }
}
