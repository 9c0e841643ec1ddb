// A test station beside a simulated LoTW, and the sample certificates.

import { readFileSync } from 'node:fs'

import { inWords } from '../../i18n'
import { createTestClock } from '../testClock'
import { contact, openTestApp } from '../testStation'

import { importCertificate } from './issueCertificate'
import { createLotwSimulator } from './lotwSimulator'

export const sample = name => readFileSync(`${__dirname}/samples/${name}`)

/** N0CALL's certificate is imported, for FN31pr in Connecticut, unless `certificate` is null. */
export async function openLotwApp ({ certificate = 'n0call-aes-nopass.p12', withLogin = false } = {}) {
  const clock = createTestClock()
  const site = createLotwSimulator({ clock })
  const app = await openTestApp({ simulators: [site], clock })
  const { id } = await app.station.sync.accounts.create('lotw', withLogin ? site.values : {})
  const statusOf = async qso => (await app.station.sync.statusOf(qso.id))[0]
  const importFile = (file, options) => importCertificate(app.station, typeof file === 'string' ? sample(file) : file, options)
  if (certificate) await importFile(certificate, { defaultGrid: 'FN31pr', region: 'CT' })

  return Object.assign(app, {
    site,
    accountId: id,
    importFile,
    statusOf,
    add: fields => app.station.logbook.add(contact(fields)),
    card: async () => (await app.station.sync.overview())[0],
    certificates: async () => (await app.station.lotw.list()).map(({ certificate }) => certificate),
    reasonOf: async qso => inWords((await statusOf(qso)).message),
    syncTo: () => app.station.sync.upload(id),
    syncFrom: () => app.station.sync.download(id)
  })
}
