// QRZCQ. It takes one request a minute, and its reply says only that the whole upload was handed over.

import { MINUTE, SECOND } from '../../../tools/time'
import { accountFault, badCredentials, outage, serviceSaid } from '../../serviceFault'
import { needsBandAndMode } from '../shared/checks'
import { callsignField, tokenField } from '../shared/fields'
import { added } from '../shared/outcomes'
import { asciiAdiOfEach, standardRecord } from '../shared/outgoing'
import { isSuccess, jsonIn, stopIfRateLimited } from '../shared/replies'

const HOST = 'ssl.qrzcq.com'

function connect ({ http, values: { callsign, key }, clock }) {
  /** Resolves to QRZCQ's words if it refused. */
  async function post (adif) {
    const reply = await http({ url: `https://${HOST}/api/logupload`, json: { auth: { call: callsign, key }, data: { adif } }, timeoutMs: 5 * MINUTE })
    stopIfRateLimited(reply)
    if ([401, 403].includes(reply.status)) throw badCredentials()
    const { status, message } = jsonIn(reply.text) ?? {}
    if (!isSuccess(reply) || status == null) throw outage()
    return String(status).toUpperCase() === 'OK' ? undefined : String(message ?? status)
  }

  /** There is no read-only call, and what an empty upload gets is not known, so a refusal does not blame the key. */
  async function test () {
    const refusal = await post('')
    return refusal === undefined ? { access: 'full' } : { access: 'unknown', message: { key: 'services.qrzcq.unverified', values: { text: refusal } } }
  }

  async function upload (qsos) {
    const records = await asciiAdiOfEach(qsos, standardRecord, clock)
    const refusal = await post(records.join(''))
    if (refusal !== undefined) throw accountFault(serviceSaid(refusal))
    return qsos.map(() => added())
  }

  return { test, upload }
}

export const qrzcq = {
  kind: 'qrzcq',
  name: 'QRZCQ',
  type: 'live',
  hosts: [HOST],
  accountFields: [callsignField, { ...tokenField('key'), identity: false }],
  abilities: { edit: 'resend' },
  batchSize: 5000,
  pace: { gapMs: MINUTE + 5 * SECOND },
  callsOf: ({ callsign }) => [callsign],
  checker: needsBandAndMode,
  connect
}
