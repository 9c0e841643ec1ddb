// Reading what a service answered.

import { MINUTE, SECOND } from '../../../tools/time'
import { rateLimited } from '../../serviceFault'

/** Undefined for a body that is not JSON, such as a proxy's error page. */
export function jsonIn (text) {
  try {
    return JSON.parse(text) ?? undefined
  } catch {
    return undefined
  }
}

export const isSuccess = ({ status }) => status >= 200 && status < 300

/** `seconds` is the wait that the body names, for a reply with no Retry-After. */
export function stopIfRateLimited ({ status, headers }, seconds) {
  if (status === 429) throw rateLimited(Number(headers['retry-after'] ?? seconds) * SECOND || MINUTE)
}

export function withoutMarkup (html) {
  return html.replace(/<[^<>]*>/g, '').replace(/\s+/g, ' ').trim()
}

/** The lines of an HTML message, as plain text. */
export function linesOf (html) {
  return html.split(/<br\s*\/?>|\n/i).map(withoutMarkup).filter(Boolean)
}
