// eQSL.cc: each contact goes out as a card, and other stations' cards come back as confirmations.

import { DAY } from '../../../tools/time'
import { needsBandAndMode } from '../shared/checks'
import { callsignField, passwordField } from '../shared/fields'
import { once } from '../shared/once'

import { downloadInbox, requestInbox, stampOf } from './inbox'
import { createOutbox } from './outbox'
import { eqslSite, HOSTS } from './site'

function connect (context) {
  const site = eqslSite(context)

  const test = once(async () => {
    const { html } = await site.openSignedIn('DisplayLastUploadDate.cfm')
    // What that page says to an account that never uploaded is not known. An inbox request for the future proves the login too.
    if (!/Your last ADIF upload was/i.test(html)) await requestInbox(site, stampOf(context.clock.now() + 2 * DAY))
    return { access: 'full' }
  })

  return { test, upload: createOutbox(site, context.values, test), download: (since, { onPage }) => downloadInbox(site, context, since, onPage) }
}

export const eqsl = {
  kind: 'eqsl',
  name: 'eQSL',
  type: 'live',
  hosts: HOSTS,
  accountFields: [
    callsignField,
    passwordField('password'),
    { key: 'nickname', kind: 'verbatim', optional: true, identity: true },
    { key: 'printsComment', kind: 'switch', optional: true }
  ],
  abilities: { edit: 'resend', download: true, dropsDuplicates: true },
  batchSize: 200,
  pace: { autoDownloadEveryMs: DAY },
  statusFields: { sent: 'EQSL_QSL_SENT', sentDate: 'EQSL_QSLSDATE' },
  confirmation: 'eqsl',
  callsOf: ({ callsign }) => [callsign],
  checker: needsBandAndMode,
  connect
}
