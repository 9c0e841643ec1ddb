// Requests to DxQSO. Each carries two tokens: the vendor's, which names the app, and the operator's.

import { fromBase64url } from '@exodus/bytes/base64.js'

import { textOfBytes } from '../../../tools/text'
import { MINUTE } from '../../../tools/time'
import { accountFault, badCredentials, outage, readOnlyAccess, serviceSaid } from '../../serviceFault'
import { jsonIn, stopIfRateLimited } from '../shared/replies'

export const HOST = 'api.dxqso.net'

/** What the token says of itself, or nothing if it is no JWT. */
export function claimsOf (token) {
  try {
    return JSON.parse(textOfBytes(fromBase64url(token.split('.')[1], { padding: 'both' })))
  } catch {
    return undefined
  }
}

export function dxqsoApi ({ http, values: { token, vendorToken }, memory, build, clock }) {
  function faultOf (status, { error, message, detail } = {}) {
    if (error === 'READ_ONLY_KEY') {
      // Test would otherwise go on believing the token's own claims.
      memory.readOnly = true
      return readOnlyAccess()
    }
    if (/^VENDOR_/.test(error)) return accountFault({ key: 'services.dxqso.vendorRefused' })
    if (/^(STATION|ACCOUNT_KEY)_(REVOKED|INACTIVE)$/.test(error)) return badCredentials({ key: 'services.dxqso.revoked' })
    if (status === 401) return badCredentials(claimsOf(token)?.exp * 1000 < clock.now() ? { key: 'services.tokenExpired' } : undefined)
    const words = [message, detail].find(text => typeof text === 'string')
    return outage(words && serviceSaid(words))
  }

  /** Resolves to `{ body, headers }`. */
  return async function ask (path, { headers, ...request } = {}) {
    const vendor = vendorToken || build.dxqsoVendorToken
    if (!vendor) throw accountFault({ key: 'services.dxqso.noVendorToken' })
    const reply = await http({
      url: `https://${HOST}${path}`,
      headers: { Authorization: `Bearer ${vendor}`, 'dxqso-station-token': `Bearer ${token}`, ...headers },
      timeoutMs: 2 * MINUTE,
      ...request
    })
    stopIfRateLimited(reply)
    const body = jsonIn(reply.text)
    if (reply.status !== 200 || !body) throw faultOf(reply.status, body)
    return { body, headers: reply.headers }
  }
}
