// What the operator types into an account's form: cleaned, checked, and split between the database and the secure store.

import { cleanCallsign, isCallsign } from '../tools/callsigns'

export function cleanValues ({ accountFields = [] }, typed) {
  return Object.fromEntries(accountFields.map(({ key, kind, clean = text => text }) => {
    if (kind === 'switch') return [key, Boolean(typed[key])]
    const text = String(typed[key] ?? '').trim()
    return [key, text && clean(kind === 'callsign' ? cleanCallsign(text) : text)]
  }))
}

const mayBeEmpty = (optional, values) => typeof optional === 'function' ? optional(values) : optional

/** A message for each bad field, by key. A choice is not asked for until Test has found what there is to choose. */
export function problemsIn (service, typed) {
  const values = cleanValues(service, typed)
  const problemOf = ({ key, kind, optional, check }) => {
    if (!values[key]) return mayBeEmpty(optional, values) || kind === 'switch' || kind === 'choice' ? undefined : { key: 'common.required' }
    return kind === 'callsign' && !isCallsign(values[key]) ? { key: 'common.badCallsign' } : check?.(values[key], values)
  }
  return Object.fromEntries((service.accountFields ?? []).map(field => [field.key, problemOf(field)]).filter(([, problem]) => problem))
}

export function splitValues ({ accountFields = [] }, values) {
  const those = secret => Object.fromEntries(accountFields.filter(field => Boolean(field.secret) === secret).map(({ key }) => [key, values[key]]))
  return { config: those(false), secret: those(true) }
}

export async function valuesOf (secrets, account) {
  return { ...account.config, ...JSON.parse(await secrets.get(account.credentialRef) ?? '{}') }
}

/** Those of the names that the secure store does not hold. */
export async function missingFrom (secrets, names) {
  const held = await Promise.all(names.map(name => secrets.get(name)))
  return names.filter((_, index) => !held[index])
}

/** True after a restore on a new phone, since backups hold no secrets. */
export function lacksSecrets (service, values) {
  return service.accountFields.some(({ key, secret, optional }) => secret && !mayBeEmpty(optional, values) && !values[key])
}
