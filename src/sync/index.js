// The sync engine, as the rest of the app sees it. docs/sync.md states what it guarantees.

import { messageOf } from '../tools/problem'

import { createAccounts } from './accounts'
import { autoDirectionsOf, canDownload, createAutoSync } from './autoSync'
import { createDecisions } from './decisions'
import { download } from './download'
import { createExporting } from './exporting'
import { createLedger } from './ledger'
import { withStatusFields } from './markedQsos'
import { createReview } from './review'
import { createRunner, isStopped } from './runner'
import { createRuns } from './runs'
import { serviceFor } from './serviceData'
import { createStatus } from './status'
import { testAccount, tryValues } from './testing'
import { upload } from './upload'

export function createSync (stationParts) {
  const { services, db } = stationParts
  // `answering` holds the ids of the accounts whose backlog answer is still being written down.
  const parts = { ...stationParts, ledger: createLedger(stationParts), runs: createRuns(db), answering: new Set() }
  const run = createRunner(parts)
  const accounts = createAccounts(parts)
  const status = createStatus(parts)
  const decisions = createDecisions(parts)

  const syncTo = (id, { auto = false } = {}) => run(id, { direction: 'up', auto }, upload)
  const syncFrom = (id, { auto = false, full } = {}) => run(id, { direction: 'down', auto }, run => download(run, { full }))

  /**
   * Downloads come first, so that what a service already has is not sent to it. `stillWanted (account)` is asked between the two.
   * Resolves to each `{ accountId, downloaded, uploaded }`.
   */
  async function round (jobs, { stillWanted, ...options }) {
    const attempt = work => work.catch(error => ({ fault: { type: 'outage', message: messageOf(error) } }))
    const downloads = await Promise.all(jobs.map(({ accountId, down }) => down ? attempt(syncFrom(accountId, options)) : undefined))
    return Promise.all(jobs.map(async ({ accountId, up }, index) => {
      const downloaded = downloads[index]
      const account = await accounts.get(accountId)
      const mayUpload = up && account?.enabled && account.accessLevel !== 'readOnly' && !isStopped(account) && !downloaded?.cancelled && stillWanted(account)
      return { accountId, downloaded, uploaded: mayUpload ? await attempt(syncTo(accountId, options)) : undefined }
    }))
  }

  async function overview () {
    return (await status.overview()).map(account => {
      const service = serviceFor(services, account)
      return { ...account, type: service.type, canDownload: canDownload(service, account), autoDirections: autoDirectionsOf(service, account) }
    })
  }

  const auto = createAutoSync({ ...parts, overview, round })

  /** "Sync all": every enabled live account, both ways. One whose credentials failed is listed with its `fault`, and not called. */
  async function all ({ downloadOnly = [], signal } = {}) {
    const live = (await overview()).filter(account => account.enabled && serviceFor(services, account).type === 'live')
    signal?.addEventListener('abort', () => live.forEach(({ id }) => parts.runs.cancel(id)))
    const jobs = live.map(account => ({ accountId: account.id, up: !downloadOnly.includes(account.id), down: account.canDownload && !isStopped(account) }))
    const results = await round(jobs, { stillWanted: () => !signal?.aborted })
    return live.map((account, index) => {
      const { downloaded, uploaded } = results[index]
      return { ...results[index], kind: account.kind, fault: downloaded?.fault ?? uploaded?.fault ?? (isStopped(account) ? account.fault : undefined) }
    })
  }

  return {
    ...status,
    ...decisions,
    services,
    withStatusFields: qsos => withStatusFields(parts, qsos),
    overview,
    accounts: {
      ...accounts,
      async set (id, switches) {
        await accounts.set(id, switches)
        auto.wake()
      }
    },
    review: createReview(parts),
    exports: createExporting(parts, { accounts, decisions }),
    auto,
    test: id => run(id, { direction: 'test', auto: false }, testAccount),
    tryValues: (kind, values) => tryValues(parts, kind, values),
    upload: syncTo,
    download: syncFrom,
    all,
    cancel: parts.runs.cancel,
    /** For work that removes or replaces contacts wholesale, into which no late reply may fall. */
    whileStopped: async work => parts.runs.interruptAll((await accounts.list()).map(({ id }) => id), work),
    running: parts.runs.running,
    recheck: id => accounts.remember(id, {}),

    async stop () {
      const idle = auto.setConditions({})
      await parts.runs.stopAll()
      await idle
      await parts.ledger.follow()
    }
  }
}
