// Contacts as they leave: for the operator's own export, and for a service.

import { linksOfQsos } from '../logbook/linkStore'
import { CONFIRMATION_CHANNELS } from '../tools/confirmations'
import { groupedBy } from '../tools/lists'
import { outgoing } from '../tools/outgoing'

import { changedMarks } from './marks'

const PAPER_CARD_SENT = ['QSL_SENT', 'QSLSDATE', 'QSL_SENT_VIA', 'QSL_RCVD_VIA']

/** The contacts with their upload marks brought up to date, for the operator's own export. */
export async function withStatusFields ({ db, services, ledger }, qsos) {
  const kindOf = new Map((await ledger.follow()).map(({ seq, kind }) => [seq, kind]))
  const linksOf = groupedBy(kindOf.size > 0 ? await linksOfQsos(db.sql, qsos.map(({ seq }) => seq)) : [], ({ qsoSeq }) => qsoSeq)
  const marking = services.filter(({ statusFields }) => statusFields)
  return qsos.map(qso => {
    const links = linksOf.get(qso.seq) ?? []
    if (links.length === 0 && !qso.asImported) return qso
    const linksTo = ({ kind }) => links.filter(({ accountSeq }) => kindOf.get(accountSeq) === kind).map(({ link }) => link)
    const marks = marking.map(service => changedMarks(service, qso, linksTo(service)))
    return { ...qso, extraAdif: Object.assign({}, qso.extraAdif, ...marks) }
  })
}

/** Another logbook is told what has been uploaded and confirmed, or it would send everything to LoTW again. */
export async function asSent (parts, service, qsos) {
  if (!service.takesMarks) return qsos.map(outgoing)
  const markFields = [
    ...parts.services.flatMap(({ statusFields = {} }) => Object.values(statusFields)),
    ...CONFIRMATION_CHANNELS.flatMap(({ field, dateField }) => [field, dateField ?? field]),
    ...PAPER_CARD_SENT
  ]
  return (await withStatusFields(parts, qsos)).map(qso => {
    const sent = outgoing(qso)
    for (const name of markFields) {
      if (qso.extraAdif[name]) sent.extraAdif[name] = qso.extraAdif[name]
    }
    return sent
  })
}
