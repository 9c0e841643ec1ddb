// DX cluster spots of the last hour, from Spothole. Anyone can host it, so a build may name its own server.

import { HOUR, MINUTE, SECOND } from '../../tools/time'

import { newestFirst, numberIn, readRows, spotOf, textIn } from './values'

const HOST = 'spothole.app'

export const dxCluster = {
  host: HOST,
  paceMs: 2 * MINUTE,
  credit: () => ({ name: 'Spothole', url: `https://${HOST}` }),
  request: ({ build: { spotholeAddress } }) => ({
    url: `${spotholeAddress || `https://${HOST}`}/api/v3/spots`,
    query: { source: 'Cluster', max_age: HOUR / SECOND, limit: 200 },
    enteredAddress: spotholeAddress
  }),
  read: text => readRows(JSON.parse(text), row => spotOf({
    source: 'dxCluster',
    call: row.dx_call,
    freqKHz: numberIn(row.freq) / 1000,
    mode: row.mode,
    time: numberIn(row.time) * SECOND,
    spotter: textIn(row.de_call),
    comment: textIn(row.comment)
  })).sort(newestFirst)
}
