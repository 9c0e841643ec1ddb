// Brings another program's log into the master log: what is new is added, and what is here already gains its confirmations.

import uuid from 'react-native-uuid'

import { qsoFromRecord } from '../../tools/adif/qsoRecord'
import { timeOf } from '../../tools/adif/values'
import { confirmationsOf, gainedConfirmations } from '../../tools/confirmations'
import { chunked } from '../../tools/lists'
import { HELD_FIELD } from '../../tools/qsoFields'
import { matcherForLog, UNSURE } from '../matching'
import { qsosBySeq } from '../qsoReads'
import { insertQsos, updateQsos, withSeqs } from '../qsoWrites'

import { recordImport } from './pastImports'
import { keepUserFields } from './userFields'

const SKIPPED_LISTED = 50
const UNSURE_PER_STEP = 200
const MAY_LACK_TIME = 'T00:00:00Z'

/** Runs inside one transaction, and resolves to the report. `myCall` goes to the contacts that have no own callsign. */
export async function importLog (sql, source, { kind, fileName, myCall, at, step }) {
  const id = uuid.v4()
  const report = { id, kind, fileName, myCall, added: 0, present: 0, revived: 0, confirmed: 0, held: 0, withoutMyCall: 0, withoutTime: 0, skipped: {} }
  const run = { sql, report, matcher: await matcherForLog(sql), revivedIds: [], change: { cause: 'import', at } }

  const unsure = []
  for (let entries = source.next(); entries; entries = source.next()) {
    unsure.push(...await merge(run, contactsIn(entries, report), true))
    await step({ fraction: source.fraction(), count: entries[entries.length - 1]?.number })
  }
  // Sorted, so that the records that compete for one contact are weighed together.
  for (const qsos of chunked(unsure.sort(byCall), UNSURE_PER_STEP)) {
    await merge(run, qsos, false)
    await step()
  }

  report.isCutShort = !source.endedWhole()
  await keepUserFields(sql, source.userFields())
  if (report.added + report.revived > 0) await recordImport(sql, { report, revivedIds: run.revivedIds, at })
  return report
}

const byCall = (one, other) => Number(one.call > other.call) - Number(one.call < other.call)

function contactsIn (entries, report) {
  const qsos = []
  for (const { number, record, skipped: unreadable } of entries) {
    const { qso, skipped } = unreadable ? { skipped: unreadable } : qsoFromRecord(record)
    if (skipped) {
      const group = report.skipped[skipped] ??= { count: 0, listed: [] }
      if (++group.count <= SKIPPED_LISTED) group.listed.push({ number, call: record.CALL, date: record.QSO_DATE })
      continue
    }
    if (record[HELD_FIELD]) {
      qso.heldReason = record[HELD_FIELD]
      delete qso.extraAdif[HELD_FIELD]
    }
    if (qso.qsoDateTimeUtc.endsWith(MAY_LACK_TIME) && !timeOf(record.TIME_ON) && !timeOf(record.TIME_OFF)) report.withoutTime++
    qsos.push(qso)
  }
  return qsos
}

/** Resolves to the contacts that must wait until the whole file is known. */
async function merge (run, qsos, moreToCome) {
  const matches = await run.matcher.match(run.sql, qsos, { moreToCome })
  await add(run, qsos.filter((_, index) => !matches[index]))
  await meet(run, qsos.map((qso, index) => ({ qso, seq: matches[index]?.seq, deleted: matches[index]?.deleted })).filter(({ seq }) => seq))
  return qsos.filter((_, index) => matches[index] === UNSURE)
}

async function add ({ sql, report, change }, qsos) {
  if (qsos.length === 0) return
  for (const qso of qsos) {
    if (!qso.myCall) report.withoutMyCall++
    if (qso.heldReason) report.held++
    qso.myCall ??= report.myCall
    qso.sourceId = report.id
  }
  await insertQsos(sql, qsos, change)
  report.added += qsos.length
}

/** `pairs` are `{ qso, seq, deleted }`: a contact of the file, and the stored one that it is. */
async function meet ({ sql, report, revivedIds, change }, pairs) {
  const mayChange = pairs.filter(({ qso, deleted }) => deleted || confirmationsOf(qso).length > 0)
  const storedBySeq = new Map((await qsosBySeq(sql, mayChange.map(({ seq }) => seq))).map(stored => [stored.seq, stored]))
  const inTrash = []

  for (const { qso, seq } of mayChange) {
    const stored = storedBySeq.get(seq)
    const gained = gainedConfirmations(stored, qso)
    if (stored.purgedAt) {
      // Only its key and its links were left, so the file gives it back the rest.
      await updateQsos(sql, withSeqs([seq]), { ...qso, myCall: qso.myCall ?? stored.myCall, asImported: null, purgedAt: null }, change)
    } else if (Object.keys(gained).length > 0) {
      await updateQsos(sql, withSeqs([seq]), { extraAdif: Object.assign(stored.extraAdif, gained) }, change)
      report.confirmed++
    }
    if (stored.deletedAt) {
      inTrash.push(seq)
      revivedIds.push(stored.id)
    }
  }
  if (inTrash.length > 0) await updateQsos(sql, withSeqs(inTrash), { deletedAt: null }, change)
  report.revived += inTrash.length
  report.present += pairs.length - inTrash.length
}
