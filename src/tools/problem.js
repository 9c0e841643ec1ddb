// A failure that the operator can read: a message key and its values, put into words by i18n.

export class Problem extends Error {
  constructor (key, values) {
    super(key)
    this.key = key
    this.values = values
  }
}

/** A plain `{ key, values }` for any error, fit to store or to show. */
export function messageOf (error) {
  return error.key
    ? { key: error.key, values: error.values }
    : { key: 'common.unexpected', values: { detail: error.message } }
}

export function stopIfCancelled (signal) {
  if (signal?.aborted) throw new Problem('common.cancelled')
}

export function isCancellation (error) {
  return error.key === 'common.cancelled'
}
