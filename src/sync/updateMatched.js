// What a downloaded record does to the contact that it matches.

import { linksOfAccount } from '../logbook/linkStore'
import { qsosBySeq } from '../logbook/qsoReads'
import { updateQsos, withSeqs } from '../logbook/qsoWrites'
import { gainedConfirmations } from '../tools/confirmations'
import { keyOf } from '../tools/contactKeys'
import { groupedBy } from '../tools/lists'

import { changeLinksOf } from './ledger'
import { isWrittenByAnother } from './lookUp'
import { withFormer } from './outcomes'
import { baselineOf, editsSince } from './remoteEdits'
import { hashOf } from './sentHash'
import { copyOfRecord, tied } from './ties'

/** Each match is `{ record, seq, isFormer, byId }`. Resolves to how many contacts changed. */
export async function updateMatched (sql, view, matches, change) {
  if (matches.length === 0) return 0
  const { account, service } = view
  const matchesOf = groupedBy(matches, ({ seq }) => seq)
  const qsos = await qsosBySeq(sql, Array.from(matchesOf.keys()))
  const links = service.abilities.bringsEdits ? await linksOfAccount(sql, account.seq, Array.from(matchesOf.keys())) : new Map()
  const edited = new Set()
  let changed = 0

  for (const qso of qsos.filter(({ deletedAt }) => !deletedAt)) {
    const records = matchesOf.get(qso.seq).map(({ record }) => record)
    const gained = Object.assign({}, ...records.map(record => gainedConfirmations(qso, record.qso)))
    const edits = links.has(qso.seq) ? await editsIn(sql, view, qso, links.get(qso.seq), records) : undefined
    if (!edits && Object.keys(gained).length === 0) continue

    // A confirmation is no edit, so it must not make this version win against a backup's newer one.
    const fields = { ...edits ?? { updatedAt: qso.updatedAt }, extraAdif: { ...qso.extraAdif, ...gained } }
    await updateQsos(sql, withSeqs([qso.seq]), fields, change)
    Object.assign(qso, fields)
    if (edits) edited.add(qso.seq)
    changed++
  }

  await changeLinksOf(sql, view, qsos, (stored, qso) => matchesOf.get(qso.seq).reduce((earlier, { record, ...match }) => {
    const link = tied(service, earlier, qso, record, match)
    if (!service.abilities.bringsEdits || !isRecordOf(link, record)) return link
    const moved = edited.has(qso.seq) && { sentHash: hashOf(service, qso), copy: copyOfRecord(record), former: withFormer(link.former, [keyOf(link.copy)]) }
    return { ...link, ...moved, baseline: baselineOf(record.qso, true) }
  }, stored))
  return changed
}

function isRecordOf (link, { remoteId }) {
  return Boolean(remoteId) && link.copy?.remoteId === remoteId
}

/** An unsent edit here wins, and what a twin's upload wrote over a shared record is nobody's edit. */
async function editsIn (sql, view, qso, link, records) {
  const record = records.find(record => isRecordOf(link, record))
  if (!record || !link.baseline || link.status !== 'sent') return undefined
  const edits = editsSince(link.baseline, record.qso)
  return Object.keys(edits).length === 0 || await isWrittenByAnother(sql, view, qso.seq, link.copy) ? undefined : edits
}
