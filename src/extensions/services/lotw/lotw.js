// Logbook of the World. An upload needs only a callsign certificate; a download needs the website's login.

import { utcText } from '../../../tools/time'
import { accountFault } from '../../serviceFault'
import { passwordField } from '../shared/fields'

import { certificatesIn } from './certificates'
import { contactFields } from './contactFields'
import { download, fetchReport } from './download'
import { createPlanner } from './signingPlan'
import { askSite, HOST } from './site'
import { upload } from './upload'

export const lotw = {
  kind: 'lotw',
  name: 'LoTW',
  type: 'live',
  hosts: [HOST],
  accountFields: [
    { key: 'login', kind: 'verbatim', optional: ({ password }) => !password },
    { ...passwordField('password'), optional: true }
  ],
  abilities: { edit: 'resend', remove: false, download: true, dropsDuplicates: true },
  downloadNeeds: ['login', 'password'],
  // A larger file takes Hermes more than 100 ms to compress.
  batchSize: 150,
  manualFirst: true,
  confirmation: 'lotw',
  statusFields: { sent: 'LOTW_QSL_SENT', sentDate: 'LOTW_QSLSDATE' },
  secretNames: memory => certificatesIn(memory).map(({ secureRef }) => secureRef),
  hashedText: qso => [qso.myCall, qso.myGrid?.toUpperCase(), ...Object.values(contactFields(qso))].join('|'),

  async checker (context) {
    const planFor = await createPlanner(context)
    return qso => planFor(qso).reason
  },

  connect: context => ({
    test: () => test(context),
    upload: qsos => upload(context, qsos),
    download: (cursor, options) => download(context, cursor, options)
  })
}

/** Asks whether the login works, and whether ARRL still honours each certificate. */
async function test (context) {
  const { http, values, memory, clock } = context
  if (values.password) await fetchReport(context, { qso_qsl: 'yes', qso_qslsince: utcText(clock.now()).slice(0, 10) })

  const honoured = []
  for (const { callsign, serial } of certificatesIn(memory)) {
    const [, status] = (await askSite(http, 'lotw/crl', { query: { serial } })).match(/<Status>([^<]*)</) ?? []
    if (status === 'Unrevoked') honoured.push(callsign)
    else if (status) throw accountFault({ key: 'lotw.notHonoured', values: { callsign, status } })
  }

  if (honoured.length > 0) return { access: 'full', message: { key: 'lotw.honoured', values: { calls: honoured.join(', ') } } }
  return values.password ? { access: 'full' } : { access: 'unknown', message: { key: 'lotw.nothingToTest' } }
}
