// LoTW as practice mode runs it: a certificate is imported already, and every third contact that is uploaded gets confirmed.

import { DAY, utcText } from '../../tools/time'

import { importCertificate, issueCertificate } from './issueCertificate'
import { createLotwSimulator } from './lotwSimulator'

export function createPracticeLotw () {
  const site = createLotwSimulator()
  return {
    ...site,
    answer (request) {
      site.contacts.filter(({ confirmedAt }, index) => index % 3 === 0 && !confirmedAt).forEach(site.confirm)
      return site.answer(request)
    },
    async setUp (station) {
      await station.sync.accounts.create(site.kind, site.values)
      await importCertificate(station, issueCertificate({ validTo: utcText(Date.now() + 900 * DAY) }), { region: 'CT' })
    }
  }
}
