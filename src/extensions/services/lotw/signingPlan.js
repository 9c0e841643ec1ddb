// For each contact: the certificate and the location that it is signed with, or the reason why it must wait.

import { cleanGrid, isGrid } from '../../../tools/grids'

import { certificatesIn, daysLeft } from './certificates'
import { contactFields, refusalOf } from './contactFields'
import { loadEntityGrids } from './entityGrids'
import { REGIONS } from './regions'

const waits = name => ({ reason: { key: `lotw.waiting.${name}` } })

/** Resolves to `qso => ({ certificate, station, contact })`, or `({ reason })`. `lostSecrets` names the keys that this phone lacks. */
export async function createPlanner ({ memory, clock, lostSecrets = [] }) {
  const canLieIn = await loadEntityGrids()
  const certificates = certificatesIn(memory)

  function chooseCertificate (qso, day) {
    const covering = certificates.filter(({ callsign, firstQsoDate, lastQsoDate }) => callsign === qso.myCall && day >= firstQsoDate && day <= lastQsoDate)
    if (covering.length === 0) return waits('noCertificate')
    if (qso.myGrid && !isGrid(qso.myGrid)) return waits('grid')

    // With no grid, an imported contact may still say that it was made from another entity.
    const statedEntity = Number(qso.extraAdif.MY_DXCC)
    const fitting = covering.filter(({ dxcc }) => qso.myGrid ? canLieIn(dxcc, qso.myGrid) : !statedEntity || dxcc === statedEntity)
    if (fitting.length === 0) return waits(qso.myGrid ? 'outsideCountry' : 'noCertificate')

    const chosen = fitting.length === 1 ? fitting : fitting.filter(({ defaultGrid }) => isWithin(qso.myGrid, defaultGrid?.slice(0, 4)))
    if (chosen.length !== 1) return waits('severalCertificates')
    const [certificate] = chosen
    if (daysLeft(certificate, clock.now()) < 0) return waits('expired')
    return lostSecrets.includes(certificate.secureRef) ? waits('lostKey') : { certificate }
  }

  return function planFor (qso) {
    if (!qso.myCall) return waits('noMyCall')
    const contact = contactFields(qso)
    const { certificate, reason } = chooseCertificate(qso, contact.QSO_DATE)
    if (reason) return { reason }
    const refusal = refusalOf(contact)
    return refusal ? waits(refusal) : { certificate, contact, station: stationFields(certificate, qso.myGrid) }
  }
}

function isWithin (grid, area) {
  return Boolean(grid && area) && cleanGrid(grid).startsWith(area)
}

/** The home state goes only with a contact that was made in the home grid: LoTW never forgets a wrong one. */
function stationFields ({ callsign, dxcc, defaultGrid, region }, myGrid) {
  const isAtHome = !myGrid || isWithin(myGrid, defaultGrid?.slice(0, 6))
  return {
    CALL: callsign,
    DXCC: String(dxcc),
    GRIDSQUARE: myGrid ? cleanGrid(myGrid) : defaultGrid,
    ...(region && isAtHome && { [REGIONS[dxcc].field]: region })
  }
}
