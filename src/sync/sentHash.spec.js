import { contact } from '../mocks/testStation'
import { OUTGOING_FIELDS } from '../tools/outgoing'

import { hashOf } from './sentHash'

const FULL = { ...Object.fromEntries(OUTGOING_FIELDS.map(field => [field, `${field} é 📻`])), extraAdif: { TX_PWR: '5', APP_X_Y: 'z' } }

// If this fails, every operator's whole log would be sent again. Mend the code, not the test.
it('is frozen', () => {
  expect([hashOf({}, contact({ extraAdif: {} })), hashOf({}, FULL)]).toEqual(['95023cd2b0e08c1c', '46b99f7ff09b2e73'])
})

it.each(OUTGOING_FIELDS)('changes with %s', field => {
  expect(hashOf({}, { ...FULL, [field]: 'other' })).not.toBe(hashOf({}, FULL))
})

it('leaves out Notes, ids, timestamps, confirmations, upload marks and the order of fields', () => {
  const marks = ['QSL_RCVD', 'QSLRDATE', 'LOTW_QSL_SENT', 'EQSL_QSLRDATE', 'CLUBLOG_QSO_UPLOAD_STATUS', 'APP_QRZLOG_LOGID', 'NOTES_INTL']
  const extraAdif = { ...Object.fromEntries(marks.map(name => [name, 'Y'])), APP_X_Y: 'z', TX_PWR: '5' }
  expect(hashOf({}, { ...FULL, id: 'x', notes: 'x', updatedAt: 'x', extraAdif })).toBe(hashOf({}, FULL))
})
