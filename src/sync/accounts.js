// Adding, changing and removing service accounts.

import uuid from 'react-native-uuid'

import { accountById, allAccounts, changeAccount, credentialRefOf, deleteAccount, insertAccount, NOTHING_EXCHANGED } from '../logbook/accountStore'
import { deleteLinksOfAccount } from '../logbook/linkStore'
import { lastSeq } from '../logbook/qsoWrites'
import { Problem } from '../tools/problem'

import { cleanValues, lacksSecrets, missingFrom, problemsIn, splitValues, valuesOf } from './accountValues'
import { callsAfterReport } from './routing'
import { serviceFor } from './serviceData'

// What belongs to one remote logbook, and is forgotten when the account is pointed at another.
const UNTOUCHED_LOGBOOK = { ...NOTHING_EXCHANGED, firstManualUploadDone: false }
const UNTRIED = { accessLevel: 'unknown', lastTest: undefined, fault: undefined }

export function createAccounts ({ db, clock, secrets, services, ledger, runs }) {
  const get = id => accountById(db.sql, id)
  const values = async id => valuesOf(secrets, await get(id))
  const problems = (kind, typed) => problemsIn(serviceFor(services, { kind }), typed)

  /** Stores the secrets, and returns the rest of what the form says. */
  async function storeValues (account, typed) {
    const service = serviceFor(services, account)
    const [problem] = Object.values(problemsIn(service, typed))
    if (problem) throw new Problem(problem.key, problem.values)
    const cleaned = cleanValues(service, typed)
    const { config, secret } = splitValues(service, cleaned)
    const hasSecrets = Object.values(secret).some(Boolean)
    await (hasSecrets ? secrets.set(account.credentialRef, JSON.stringify(secret)) : secrets.remove(account.credentialRef))
    const filled = Object.keys(cleaned).filter(key => cleaned[key])
    return { config, hasSecrets, filled, variant: service.variantOf?.(cleaned), ...callsAfterReport(account, service.callsOf?.(cleaned)) }
  }

  /** `options` may hold `calls`, `forwardsTo`, `memory` and `autoSync`. */
  async function create (kind, typed = {}, options = {}) {
    const id = uuid.v4()
    const account = {
      id,
      kind,
      credentialRef: credentialRefOf(id),
      logbookId: id,
      enabled: true,
      autoSync: false,
      calls: [],
      forwardsTo: [],
      memory: {},
      marksAfterSeq: 0,
      createdAt: new Date(clock.now()).toISOString(),
      ...UNTOUCHED_LOGBOOK,
      ...UNTRIED,
      ...options
    }
    const stored = await storeValues(account, typed)
    await ledger.changeAccounts(sql => insertAccount(sql, { ...account, ...stored }))
    return get(id)
  }

  /** Whether to ask if it is still the same logbook. Entering a secret again after a restore is no change. */
  async function changesIdentity (id, typed) {
    const service = serviceFor(services, await get(id))
    const [before, after] = [await values(id), cleanValues(service, typed)]
    return service.accountFields.some(({ key, identity }) => identity && before[key] && before[key] !== after[key])
  }

  /** `values` are the whole form. With `sameLogbook: false`, all that was known of the remote log is forgotten. */
  const update = (id, { values: typed, sameLogbook = true, ...options }) => runs.interrupt(id, async () => {
    const account = await get(id)
    const before = await values(id)
    const stored = typed && await storeValues({ ...account, ...options }, typed)
    const after = await valuesOf(secrets, { ...account, ...stored })
    const retyped = Object.keys({ ...before, ...after }).some(key => before[key] !== after[key])
    const resetsMemory = serviceFor(services, account).accountFields.some(field => field.resetsMemory && before[field.key] !== after[field.key])

    await ledger.changeAccounts(async sql => {
      if (!sameLogbook) await deleteLinksOfAccount(sql, account.seq)
      const forgotten = !sameLogbook && { ...UNTOUCHED_LOGBOOK, logbookId: uuid.v4(), memory: {}, marksAfterSeq: await lastSeq(sql) }
      await changeAccount(sql, id, { ...(retyped && UNTRIED), ...(resetsMemory && { memory: {} }), ...forgotten, ...options, ...stored })
    }, (retyped || !sameLogbook || options.memory) && id)
    return get(id)
  })

  /** For `enabled` and `autoSync`. */
  async function set (id, switches) {
    if (switches.enabled === false) runs.cancel(id)
    await ledger.changeAccounts(sql => changeAccount(sql, id, switches))
  }

  /** Merges into what the service keeps with the account, and has its waiting contacts checked again. */
  const remember = (id, changes) => ledger.changeAccounts(sql => changeAccount(sql, id, ({ memory }) => ({ memory: { ...memory, ...changes } })), id)

  const remove = id => runs.interrupt(id, async () => {
    const account = await get(id)
    for (const name of [account.credentialRef, ...serviceFor(services, account).secretNames?.(account.memory) ?? []]) await secrets.remove(name)
    await ledger.changeAccounts(async sql => {
      await deleteLinksOfAccount(sql, account.seq)
      await deleteAccount(sql, account)
    })
  })

  /** The accounts whose secrets this phone lacks, as after a restore. */
  async function missingCredentials () {
    const missing = []
    for (const account of await allAccounts(db.sql)) {
      const names = [...(account.hasSecrets ? [account.credentialRef] : []), ...serviceFor(services, account).secretNames?.(account.memory) ?? []]
      if ((await missingFrom(secrets, names)).length > 0) missing.push(account)
    }
    return missing
  }

  /** Has the card of each account that cannot sign in say so, in place of a tick from another phone. */
  async function flagMissingCredentials () {
    const fault = { type: 'credentials', message: { key: 'sync.fault.missingCredentials' } }
    for (const account of await allAccounts(db.sql)) {
      const isLocked = lacksSecrets(serviceFor(services, account), await valuesOf(secrets, account))
      if (isLocked) await db.write('sync', sql => changeAccount(sql, account.id, { fault }))
    }
  }

  return {
    list: () => allAccounts(db.sql),
    get,
    values,
    problems,
    create,
    changesIdentity,
    update,
    set,
    remember,
    remove,
    missingCredentials,
    flagMissingCredentials
  }
}
