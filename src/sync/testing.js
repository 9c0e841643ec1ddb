// Test: asks a service whether it takes the credentials, and keeps what it tells about the account.

import { messageOf } from '../tools/problem'
import { utcText } from '../tools/time'

import { cleanValues } from './accountValues'
import { callsAfterReport } from './routing'
import { serviceFor } from './serviceData'
import { openSession } from './session'

const verdictOf = ({ access }, message, clock) => ({ accessLevel: access, lastTest: { at: utcText(clock.now()), access, message } })

/** As a job. Also run before each sync for a service whose access or forwarding can change at its end. */
export async function testAccount (run) {
  const { ledger, clock, session, view: { account, service } } = run
  const found = await (await session.ready()).test()
  const message = session.safe(found.message)
  const learned = Object.entries(found.values ?? {}).filter(([key]) => !account.config[key] && !service.accountFields.find(field => field.key === key)?.secret)
  const changes = {
    ...verdictOf(found, message, clock),
    config: { ...account.config, ...Object.fromEntries(learned) },
    ...callsAfterReport(account, found.calls),
    ...(found.forwardsTo && { forwardsTo: found.forwardsTo })
  }
  const checksDiffer = learned.length > 0 || (service.checker && JSON.stringify(session.memory) !== JSON.stringify(account.memory))
  await ledger.changeAccounts(sql => session.store(sql, changes), checksDiffer && account.id)
  run.view = await ledger.view(account.id)
  if (run.direction === 'test') Object.assign(run.tally, found, { message })
}

/** Tests a form that has not been saved. Resolves to what the service found, with its `memory` and the `accountChanges` to save, or to `{ fault }`. */
export async function tryValues (parts, kind, typed) {
  const values = cleanValues(serviceFor(parts.services, { kind }), typed)
  const service = serviceFor(parts.services, { kind, variant: serviceFor(parts.services, { kind }).variantOf?.(values) })
  const session = openSession(parts, { account: { id: '', memory: {} }, service, values })
  try {
    const found = await (await session.ready()).test()
    const message = session.safe(found.message)
    const accountChanges = { ...verdictOf(found, message, parts.clock), fault: undefined, ...(found.calls && { reportedCalls: found.calls }) }
    return { ...found, message, memory: session.memory, accountChanges }
  } catch (error) {
    return { fault: { type: error.type ?? 'outage', message: session.safe(messageOf(error)) } }
  }
}
