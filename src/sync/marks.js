// The ADIF fields that say a service has a contact: read to seed a link, and written into the operator's own export.

import { BLANK_LINK } from '../logbook/linkStore'
import { CONFIRMATION_CHANNELS, confirmationsOf } from '../tools/confirmations'
import { keyOf } from '../tools/contactKeys'
import { adifDate } from '../tools/time'

import { ANOTHER_VERSION, hashOf } from './sentHash'

/** The version that a file's marks, or a record found at a service, speak of. */
export function firstVersionOf (qso) {
  return qso.asImported ? JSON.parse(qso.asImported) : qso
}

/** A link that takes the contact to be at the service, though this app never saw it arrive. */
export function assumedSent (service, version, link = BLANK_LINK) {
  return { ...link, sentHash: hashOf(service, version), copy: link.copy ?? { ...keyOf(version), basis: 'assumed' }, inFlight: [] }
}

export function seededLink (service, qso) {
  const mark = qso.extraAdif[service.statusFields?.sent]?.toUpperCase()
  if (mark === 'M') return { ...assumedSent(service, firstVersionOf(qso)), sentHash: ANOTHER_VERSION }
  return mark === 'Y' || confirmationProvesUpload(service, qso) ? assumedSent(service, firstVersionOf(qso)) : undefined
}

function confirmationProvesUpload ({ confirmation }, qso) {
  return CONFIRMATION_CHANNELS.find(({ channel }) => channel === confirmation)?.provesUpload && confirmationsOf(qso).includes(confirmation)
}

/** The marks that differ from those the contact came with. `links` are its links to the service's accounts. */
export function changedMarks (service, qso, links) {
  const { sent, sentDate } = service.statusFields
  const link = links.find(({ sentHash }) => sentHash) ?? (qso.asImported && seededLink(service, qso))
  if (!link) return undefined
  const isThere = link.status === 'sent' || link.sentHash === hashOf(service, qso)
  // ADIF has "modified" only for upload statuses; a QSL can only be "queued" again.
  if (!isThere) return { [sent]: sent.endsWith('_STATUS') ? 'M' : 'Q' }
  if (link.copy?.basis === 'assumed' && qso.extraAdif[sent]?.toUpperCase() === 'Y') return undefined
  return { [sent]: 'Y', ...(sentDate && link.sentAt && { [sentDate]: adifDate(link.sentAt) }) }
}
