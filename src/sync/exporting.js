// Sync by file: lists what an export would hold, writes it, and counts its contacts as sent once it has been handed over.

import { changeAccount } from '../logbook/accountStore'
import { qsosBySeq } from '../logbook/qsoReads'
import { recordFromQso } from '../tools/adif/qsoRecord'
import { adiHeader, adiRecord } from '../tools/adif/writeAdi'
import { chunked, distinct } from '../tools/lists'
import { stopIfCancelled } from '../tools/problem'
import { adifDate, utcText } from '../tools/time'

import { createChoice, dayOf } from './exportChoice'
import { latestActivation } from './latestActivation'
import { asSent } from './markedQsos'
import { serviceFor } from './serviceData'

const CONTACTS_PER_STEP = 250
const EXAMPLES_PER_WARNING = 50

/** A request is `{ kind, accountId, choice }`. An export target has one account at most, so only a live service needs `accountId`. */
export function createExporting (parts, { accounts, decisions }) {
  const { db, clock, services, ledger } = parts

  async function open ({ kind, accountId }, signal) {
    const account = (await ledger.follow()).find(account => accountId ? account.id === accountId : account.kind === kind)
    const service = serviceFor(services, account ?? { kind })
    return { service, account, ...createChoice(parts, { service, account, signal }) }
  }

  /** Calls `visit (files, delivered)` for each batch. A file that goes on from an earlier batch has the same name. */
  async function eachBatchOfFiles ({ choice, at, ...request }, signal, visit) {
    const { service, eachBatch } = await open(request, signal)
    const filesOf = service.type === 'export' ? service.connect({ clock: { now: () => at } }).export : qsos => [plainFile(service, qsos, at)]
    await eachBatch(choice, async (qsos, isChosen) => {
      const sent = await asSent(parts, service, qsos)
      const files = await filesOf(qsos.map(({ seq, revision }, index) => Object.assign(sent[index], { seq, revision })))
      const wanted = files.filter(file => file.qsos.some(isChosen))
      // A contact made from two parks has not been delivered while one of its files is left out.
      const leftOut = new Set(files.filter(file => !wanted.includes(file)).flatMap(file => file.qsos))
      await visit(wanted, distinct(wanted.flatMap(file => file.qsos)).filter(qso => !leftOut.has(qso)))
    })
  }

  /** Resolves to the request with its `files`, each `{ name, count, warnings }`. A warning is `{ message, count, examples }`. */
  async function plan (request, { signal, onProgress = () => {} } = {}) {
    const planned = { ...request, at: clock.now() }
    const listed = new Map()
    let found = 0
    await eachBatchOfFiles(planned, signal, (files, delivered) => {
      for (const file of files) listed.set(file.name, withBatch(listed.get(file.name), file))
      onProgress(found += delivered.length)
    })
    return { ...planned, files: Array.from(listed.values()) }
  }

  /** Writes the plans' files from the log as it now stands. Resolves to the `files`, and for each plan what `markDelivered` takes. */
  async function write (plans, { createFile, signal, onProgress = () => {} }) {
    const files = []
    const deliveries = []
    let written = 0
    for (const { files: listed, ...request } of plans) {
      const delivery = { ...request, revisions: new Map(), dates: {} }
      const opened = new Map()
      await eachBatchOfFiles(request, signal, async (batchFiles, delivered) => {
        for (const { name, qsos, recordsOf } of batchFiles) {
          if (!opened.has(name)) {
            opened.set(name, await createFile(files.some(file => file.name === name) ? `${request.kind}-${name}` : name))
            await opened.get(name).append(adiHeader())
          }
          for (const step of chunked(qsos, CONTACTS_PER_STEP)) {
            stopIfCancelled(signal)
            await opened.get(name).append(step.flatMap(recordsOf).map(record => adiRecord(record)).join(''))
            onProgress(written += step.length)
          }
        }
        delivered.forEach(qso => addTo(delivery, qso))
      })
      files.push(...opened.values())
      if (opened.size > 0) deliveries.push({ ...delivery, fileCount: opened.size })
    }
    return { files, deliveries }
  }

  const accountFor = async request => (await open(request)).account ?? accounts.create(request.kind)

  /** A contact that was changed after it was written stays due. */
  async function markDelivered ({ revisions, dates, fileCount, ...request }) {
    const { id } = await accountFor(request)
    const at = utcText(clock.now())
    for (const seqs of chunked(Array.from(revisions.keys()), CONTACTS_PER_STEP)) {
      await decisions.markSent(id, (await qsosBySeq(db.sql, seqs)).filter(({ seq, revision }) => revisions.get(seq) === revision), at)
    }
    await db.write('sync', sql => changeAccount(sql, id, { lastExport: { at, dates, fileCount, count: revisions.size } }))
  }

  /** The last export never arrived, so its contacts are due again. */
  async function markNotDelivered (request) {
    const { account, eachChosen } = await open(request)
    await eachChosen({ scope: 'last' }, qsos => decisions.markUnsent(account.id, qsos.map(({ id }) => id)))
    await db.write('sync', sql => changeAccount(sql, account.id, { lastExport: undefined }))
  }

  /** For contacts that the target got before this app was in use. */
  async function markAlreadyThere (request) {
    const { id } = await accountFor(request)
    await (await open(request)).eachChosen(request.choice, qsos => decisions.markSent(id, qsos, null))
  }

  return { plan, write, markDelivered, markNotDelivered, markAlreadyThere, latestActivation: () => latestActivation(parts) }
}

/** What a live service's own website takes, for when it cannot be reached from here. */
function plainFile ({ kind }, qsos, at) {
  return { name: `${kind}-${adifDate(utcText(at))}.adi`, qsos, warnings: [], recordsOf: qso => [recordFromQso(qso)] }
}

function withBatch (listed = { count: 0, warnings: [] }, { name, qsos, warnings }) {
  const byMessage = new Map(listed.warnings.map(warning => [JSON.stringify(warning.message), warning]))
  for (const { message, qsos: affected } of warnings) {
    const { count = 0, examples = [] } = byMessage.get(JSON.stringify(message)) ?? {}
    byMessage.set(JSON.stringify(message), { message, count: count + affected.length, examples: [...examples, ...affected].slice(0, EXAMPLES_PER_WARNING) })
  }
  return { name, count: listed.count + qsos.length, warnings: Array.from(byMessage.values()) }
}

/** The days that a delivery spans let it be found again without reading the whole log. */
function addTo ({ revisions, dates }, qso) {
  const day = dayOf(qso)
  revisions.set(qso.seq, qso.revision)
  if (!(dates.from <= day)) dates.from = day
  if (!(dates.to >= day)) dates.to = day
}
