// Club Log. A token uses its REST API; an e-mail address and application password use its older interface.

import { DAY, SECOND } from '../../../tools/time'
import { needsBandAndMode } from '../shared/checks'
import { callsignField, passwordField, tokenField } from '../shared/fields'

import { connectPhp } from './php'
import { HOST } from './records'
import { connectRest } from './rest'

const variantOf = ({ email, token }) => email && !token ? 'php' : 'rest'

// A wrong login earns a 403, so the form is checked as far as it can be before any request.
const checkEmail = text => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text) ? undefined : { key: 'services.clublog.badEmail' }

export const clublog = {
  kind: 'clublog',
  name: 'Club Log',
  type: 'live',
  hosts: [HOST],
  accountFields: [
    callsignField,
    { ...tokenField('token'), optional: values => variantOf(values) === 'php' },
    { key: 'email', kind: 'email', optional: true, identity: true, check: checkEmail },
    { ...passwordField('password'), optional: values => variantOf(values) === 'rest' }
  ],
  abilities: { edit: 'update', remove: true, download: true, dropsDuplicates: true },
  statusFields: { sent: 'CLUBLOG_QSO_UPLOAD_STATUS', sentDate: 'CLUBLOG_QSO_UPLOAD_DATE' },
  confirmation: 'clublog',
  variantOf,
  // Each download is the whole log, so Auto Sync asks for it once a day.
  variants: {
    rest: {
      abilities: { lookUp: true, needsIds: true },
      batchSize: 100,
      removeBatchSize: 100,
      pace: { gapMs: 1.1 * SECOND, perDay: 500, autoDownloadEveryMs: DAY }
    },
    php: { batchSize: 2500, pace: { gapMs: 3 * SECOND, autoDownloadEveryMs: DAY } }
  },
  callsOf: ({ callsign }) => [callsign],
  checker: needsBandAndMode,
  connect: context => variantOf(context.values) === 'php' ? connectPhp(context) : connectRest(context)
}
