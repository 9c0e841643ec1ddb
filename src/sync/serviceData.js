// A service's data as it applies to one account, with the defaults filled in.

import { modesAgree } from '../tools/modes'

const DEFAULTS = { accountFields: [], batchSize: 1, removeBatchSize: 1, pace: {}, identity: ['myCall', 'call', 'band', 'mode'] }

export function serviceFor (services, { kind, variant }) {
  const service = services.find(service => service.kind === kind)
  const overrides = service.variants?.[variant]
  return { ...DEFAULTS, ...service, ...overrides, abilities: { ...service.abilities, ...overrides?.abilities } }
}

/** Whether the service would take two keys for one record, but for their times. */
export function identityAgrees ({ identity }, one, other) {
  return identity.every(field => {
    if (field === 'mode') return modesAgree({ mode: one.mode }, { mode: other.mode })
    return one[field] === other[field] || (field === 'myCall' && !(one.myCall && other.myCall))
  })
}

export function sameIdentity (service, one, other) {
  return one.qsoDateTimeUtc.slice(0, 16) === other.qsoDateTimeUtc.slice(0, 16) && identityAgrees(service, one, other)
}
