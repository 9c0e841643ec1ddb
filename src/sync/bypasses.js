// A contact that the operator left out of a forwarding service never passes through it, so the far end needs it directly.

import { copiesOf, linksOfAccount } from '../logbook/linkStore'

import { hashOf } from './sentHash'

// The hash tells of an edit even before the forwarder's own link has been assessed again.
function isLeftOut (service, qso, link) {
  return link?.restsAs === 'skipped' && copiesOf(link).length === 0 && link.restingHash === hashOf(service, qso)
}

/** The view for these contacts, whose routes avoid the forwarders that leave them out. */
export async function withBypasses (sql, view, qsos) {
  const linksAt = []
  for (const { account } of view.forwarders) linksAt.push(await linksOfAccount(sql, account.seq, qsos.map(({ seq }) => seq)))
  const bypassedBy = qso => view.forwarders.filter(({ service }, index) => isLeftOut(service, qso, linksAt[index].get(qso.seq)))
  return { ...view, routeOf: qso => view.routeOf(qso, bypassedBy(qso).map(({ account }) => account.id)) }
}
