// An account's connection to its service for one run: paced, cancellable, and with secrets taken out of what comes back.

import { withoutSecrets } from '../extensions/secrecy'
import { badCredentials, rateLimited } from '../extensions/serviceFault'
import { changeAccount } from '../logbook/accountStore'

import { lacksSecrets } from './accountValues'
import { createPacer } from './pacing'

export function openSession ({ db, http, secrets, clock, build }, { account, service, values, signal, report = () => {}, progress = () => {} }) {
  const memory = JSON.parse(JSON.stringify(account.memory))
  const usage = { ...account.usage }
  const secretValues = service.accountFields.filter(({ secret }) => secret).map(({ key }) => values[key])
  let storedMemory = account.memory

  /** Only what this run changed, since the operator may have changed something else meanwhile. */
  function unstored (current) {
    const changed = Object.keys({ ...storedMemory, ...memory }).filter(key => JSON.stringify(memory[key]) !== JSON.stringify(storedMemory[key]))
    storedMemory = JSON.parse(JSON.stringify(memory))
    return { usage, memory: { ...current.memory, ...Object.fromEntries(changed.map(key => [key, memory[key]])) } }
  }

  const store = (sql, changes) => changeAccount(sql, account.id, current => ({ ...unstored(current), ...changes }))
  const pacer = createPacer({ pace: service.pace, usage, clock, signal, report, store: () => db.transaction(store) })
  let connection

  return {
    memory,
    store,
    wasUsed: () => Boolean(connection),
    safe: message => message && withoutSecrets(message, secretValues),

    /** Resolves to the LogService once it may be called. A run with nothing to do never gets this far. */
    async ready () {
      if (lacksSecrets(service, values)) throw badCredentials({ key: 'sync.fault.missingCredentials' })
      if (clock.now() < account.notBefore) throw rateLimited(account.notBefore - clock.now())
      await pacer.waitForTurn()
      connection ??= service.connect({ http: pacer.paced(http), values, memory, secrets, clock, build, signal, progress })
      return connection
    }
  }
}
