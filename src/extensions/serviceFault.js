// A request that failed as a whole. Its type tells the caller what to do next.

import { Problem } from '../tools/problem'

export class ServiceFault extends Problem {
  constructor (type, { key, values }, retryAfterMs) {
    super(key, values)
    this.type = type
    this.retryAfterMs = retryAfterMs
  }
}

/** A message in the service's own words. */
export const serviceSaid = text => ({ key: 'sync.serviceSaid', values: { text } })

/** No reply, an outage or a reply that cannot be read. The service may have acted on the request. */
export const outage = (message = { key: 'sync.fault.outage' }) => new ServiceFault('outage', message)

export const rateLimited = (retryAfterMs, message = { key: 'sync.fault.rateLimit' }) => new ServiceFault('rateLimit', message, retryAfterMs)

export const badCredentials = (message = { key: 'sync.fault.credentials' }) => new ServiceFault('credentials', message)

export const readOnlyAccess = () => new ServiceFault('readOnly', { key: 'sync.fault.readOnly' })

/** The credentials are good, but the operator must mend something else: a subscription, a station, a nickname. */
export const accountFault = message => new ServiceFault('account', message)
