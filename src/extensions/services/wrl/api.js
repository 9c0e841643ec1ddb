// Requests to World Radio League. Its errors are told apart by their code, never by their words.

import { accountFault, badCredentials, outage, readOnlyAccess, serviceSaid } from '../../serviceFault'
import { isSuccess, jsonIn, stopIfRateLimited } from '../shared/replies'

export const HOST = 'api.worldradioleague.com'

const BAD_KEY = ['MISSING_CREDENTIALS', 'INVALID_KEY', 'KEY_REVOKED', 'IP_NOT_ALLOWED']
const ABOUT_THE_CONTACT = ['VALIDATION_ERROR', 'MALFORMED_JSON', 'PAYLOAD_TOO_LARGE', 'BATCH_TOO_LARGE', 'NOT_FOUND', 'CONFLICT']

export const noLogbook = () => accountFault({ key: 'services.wrl.chooseLogbook' })

export const said = ({ code, message = code, field, hint }) => serviceSaid([field && `${field}:`, message, hint].filter(Boolean).join(' '))

function stopIfTurnedAway (status, { code, field, message }, isWrite) {
  if (status === 401 || BAD_KEY.includes(code)) throw badCredentials()
  if (code === 'MEMBERSHIP_REQUIRED') throw accountFault({ key: 'services.wrl.needsMembership' })
  if (code === 'INSUFFICIENT_SCOPE') throw isWrite ? readOnlyAccess() : accountFault(serviceSaid(message))
  if (code === 'LOGBOOK_REQUIRED' || field === 'logbookId') throw noLogbook()
}

export function wrlApi ({ http, values: { key } }) {
  /** Resolves to `{ data, meta }`, or for a write to an `error` that is about its contact. */
  async function ask (path, request = {}) {
    const reply = await http({ url: `https://${HOST}/v1${path}`, headers: { Authorization: `Bearer ${key}` }, ...request })
    stopIfRateLimited(reply)
    const { data, meta, error } = jsonIn(reply.text) ?? {}
    const isWrite = Boolean(request.method)
    stopIfTurnedAway(reply.status, error ?? {}, isWrite)
    if (isWrite && ABOUT_THE_CONTACT.includes(error?.code)) return { error }
    if (!isSuccess(reply) || !data) throw outage(error && said(error))
    return { data, meta }
  }

  async function readPages (path, query, onPage) {
    const cursors = new Set()
    for (let cursor; ; cursors.add(cursor)) {
      const { data, meta } = await ask(path, { query: { ...query, limit: 100, cursor } })
      await onPage(data)
      cursor = meta?.nextCursor
      if (!cursor) return
      if (cursors.has(cursor)) throw outage()
    }
  }

  async function readAll (path, query) {
    const rows = []
    await readPages(path, query, page => rows.push(...page))
    return rows
  }

  return { ask, readPages, readAll }
}
