// Adding, editing, finding and deleting contacts through Wavelog's second API.

import { outage, serviceSaid } from '../../serviceFault'
import { adifFields, adifMoment, downloaded } from '../shared/incoming'
import { added, duplicate, kept, oneByOne, oneIsAtFault, refused, removed, unclear, updated } from '../shared/outcomes'
import { BLANKS_OF_AN_EDIT, jsonRecord, onlyFields } from '../shared/outgoing'
import { withoutMarkup } from '../shared/replies'

import { complaintsIn, outcomesOfComplaints } from './importMessages'
import { sendByStation } from './stations'

const NOT_EDITABLE = /^(my_|contest_id$|station_callsign$|submode$)|qsl|_status$|_upload_date$/

const inHertz = megahertz => megahertz && Math.round(megahertz * 1e6)
const dayOf = qso => qso.qsoDateTimeUtc.slice(0, 10)
const said = error => serviceSaid(withoutMarkup(error.message ?? error.code))

function rowOf (qso) {
  return { ...jsonRecord(qso), qso_date: dayOf(qso), freq: inHertz(qso.freqMHz) ?? undefined, freq_rx: inHertz(qso.freqRxMHz) ?? undefined }
}

function changesOf (qso) {
  return { ...BLANKS_OF_AN_EDIT, ...onlyFields(rowOf(qso), name => !NOT_EDITABLE.test(name)), mode: qso.submode || qso.mode }
}

/** A bulk reply gives counts. Skipped contacts that no message names were duplicates. */
function outcomesOfBulk (qsos, { imported, skipped, messages }) {
  const complaints = complaintsIn(messages)
  if (complaints.length > 0) return outcomesOfComplaints(qsos, complaints)
  if (imported + skipped !== qsos.length) return qsos.map(() => unclear())
  return qsos.map(() => imported > 0 ? added() : duplicate())
}

export function v2Writes ({ ask, readAll, allows, stations }, { values }) {
  /** A lone contact goes by itself, since only then does its id come back. */
  async function create (station, qsos) {
    const rows = qsos.map(rowOf)
    const json = { ...(rows.length === 1 ? rows[0] : { qsos: rows }), station_profile_id: Number(station.id) }
    const { status, data, error } = await ask('qso', { json })
    if (status >= 500) return qsos.map(() => unclear(said(error)))
    if (qsos.length === 1 && (status === 409 || error?.details?.duplicate?.length > 0)) return [duplicate()]
    if (error) return oneIsAtFault(qsos, said(error))
    return qsos.length === 1 ? [added(data.id)] : outcomesOfBulk(qsos, data)
  }

  /** Resolves to nothing if the record is gone. */
  async function edit (qso) {
    const { remoteId } = qso.sentAs
    const { status, error } = await ask(`qso/${encodeURIComponent(remoteId)}`, { method: 'PATCH', json: changesOf(qso) })
    if (status === 404) return undefined
    if (status >= 500) return unclear(said(error))
    return error ? refused(said(error)) : updated(remoteId)
  }

  async function upload (qsos) {
    const edits = new Map()
    // An edit cannot move a record to another station profile, so a changed own call makes a new record.
    for (const qso of qsos.filter(({ sentAs, myCall }) => sentAs?.remoteId && (sentAs.myCall ?? myCall) === myCall)) edits.set(qso, await edit(qso))
    const created = await sendByStation(qsos.filter(qso => !edits.get(qso)), { stations: await stations(), preferredId: values.station }, create)
    return qsos.map(qso => edits.get(qso) ?? created.shift())
  }

  async function find (key) {
    const profiles = await stations()
    const rows = await readAll('qso', { callsign: key.call, qso_since: dayOf(key), qso_until: dayOf(key) })
    return rows.flatMap(({ id, station_id: stationId, call, qso_date: moment, band, mode, submode }) => {
      const station = profiles.find(profile => profile.id === String(stationId))
      return downloaded({ ...adifFields({ call, band, mode, submode, station_callsign: station?.call }), ...adifMoment(moment) }, { remoteId: id })
    })
  }

  async function remove ({ remoteId }) {
    if (!await allows('qso:delete')) return kept({ key: 'services.wavelog.needsScope', values: { scope: 'qso:delete' } })
    const { status, error } = await ask(`qso/${encodeURIComponent(remoteId)}`, { method: 'DELETE' })
    if (status >= 500) throw outage(said(error))
    return error && status !== 404 ? kept(said(error)) : removed()
  }

  return { upload, find, remove: oneByOne(remove) }
}
