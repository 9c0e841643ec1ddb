// What Wavelog and Cloudlog have in common as servers that the operator runs.

import { accountFault } from '../../serviceFault'
import { checkAddress } from '../shared/address'
import { missingBandOrMode } from '../shared/checks'
import { addressField, tokenField } from '../shared/fields'

const LONGEST_NAME = 128

export const SELF_HOSTED = {
  type: 'live',
  accountFields: [addressField, tokenField('key'), { key: 'station', kind: 'choice', optional: true }],
  canForwardTo: ['lotw', 'eqsl', 'qrz', 'clublog', 'hrdlog'],
  takesMarks: true,
  // Older servers store what a read-only key sends, so its rights are read first.
  refreshesBeforeSync: true,
  checker: () => qso => {
    const isTooLong = Array.from(qso.name ?? '').length > LONGEST_NAME
    return isTooLong ? { key: 'services.wavelog.nameTooLong', values: { most: LONGEST_NAME } } : missingBandOrMode(qso)
  }
}

/** The form checks the address too, but a restored backup can bring one that no form has seen. */
export function serverOf ({ http, values: { address } }) {
  return async (path, request) => {
    const problem = checkAddress(address)
    if (problem) throw accountFault(problem)
    return http({ url: `${address}/${path}`, enteredAddress: address, ...request })
  }
}
