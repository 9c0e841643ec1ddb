// A simulated QRZCQ. It allows one request a minute, and stores whatever it is handed, duplicates too.

import { systemClock } from '../../tools/clock'
import { MINUTE } from '../../tools/time'

import { parseRecords } from './adif'
import { createRateLimit, createRemoteLog } from './remoteLog'

const LOGIN = { callsign: 'N0CALL', key: 'example-key' }

export function createQrzcq ({ clock = systemClock } = {}) {
  const log = createRemoteLog(({ id }) => id)
  const limit = createRateLimit(clock, 1, MINUTE)

  function answer (request) {
    const { auth, data } = request.json()
    if (auth.call !== LOGIN.callsign || auth.key !== LOGIN.key) return { status: 403, json: { status: 'ERROR', message: `Unknown key ${auth.key}` } }
    if (limit()) return { status: 429, json: { status: 'ERROR' } }
    for (const record of parseRecords(data.adif, { unit: 'bytes' })) log.received.push(log.add(record))
    return { json: { status: 'OK', message: 'DATA_QUEUED' } }
  }

  return { kind: 'qrzcq', hosts: ['ssl.qrzcq.com'], values: LOGIN, log, answer }
}
