// Requests to lotw.arrl.org.

import { MINUTE } from '../../../tools/time'
import { outage, rateLimited } from '../../serviceFault'
import { isSuccess, stopIfRateLimited } from '../shared/replies'

export const HOST = 'lotw.arrl.org'

const PAUSE_AT_LIMIT = 15 * MINUTE

/** Resolves to the page's text. */
export async function askSite (http, path, request) {
  const reply = await http({ url: `https://${HOST}/${path}`, ...request })
  stopIfRateLimited(reply)
  if (reply.text.includes('Page Request Limit!')) throw rateLimited(PAUSE_AT_LIMIT)
  if (!isSuccess(reply)) throw outage()
  return reply.text
}
