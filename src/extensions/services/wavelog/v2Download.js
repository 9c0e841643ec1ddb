// Downloads through Wavelog's second API: new rows by id, and confirmations of older ones by date.

import { CONFIRMATION_CHANNELS } from '../../../tools/confirmations'
import { DAY, utcText } from '../../../tools/time'
import { outage } from '../../serviceFault'
import { adifMoment, deliverAdi, downloaded } from '../shared/incoming'

const PAGE_SIZE = 1000
// A confirmation is dated by its sender, and the server may fetch it weeks later.
const CONFIRMATION_OVERLAP = 30 * DAY
const CHANNEL_OF_TYPE = { lotw: 'lotw', eqsl: 'eqsl', qsl: 'paper', qrz: 'qrz', 'qrz.com': 'qrz', clublog: 'clublog' }

const keyOf = ({ CALL, QSO_DATE, TIME_ON, BAND }) => [CALL, QSO_DATE, TIME_ON, BAND].join().toUpperCase()

function fieldsOfConfirmation ({ type, confirmation_date: date }) {
  const { field, values, dateField } = CONFIRMATION_CHANNELS.find(({ channel }) => channel === CHANNEL_OF_TYPE[type?.toLowerCase()]) ?? {}
  return field && { [field]: values[0], ...(dateField && date && { [dateField]: adifMoment(date).QSO_DATE }) }
}

export function v2Download ({ read, readAll, allows, stations }, { clock }) {
  /** One entry a contact, however many ways it is confirmed. */
  async function confirmedSince (day) {
    const confirmed = new Map()
    for (const row of day && await allows('confirmation:read') ? await readAll('confirmation', { since: day }) : []) {
      const fields = { CALL: row.callsign, ...adifMoment(row.qso_date), BAND: row.band, MODE: row.mode }
      confirmed.set(keyOf(fields), { remoteId: row.qso_id, fields: { ...confirmed.get(keyOf(fields))?.fields, ...fields, ...fieldsOfConfirmation(row) } })
    }
    return confirmed
  }

  async function readStation (station, from, delivery) {
    const { data, meta } = await read('qso', { format: 'adif', station_id: station.id, since_id: from, per_page: PAGE_SIZE })
    if (data.adif) await deliverAdi(data.adif, delivery)
    const lastId = Number(data.lastfetchedid) || from
    if (meta?.has_more && lastId <= from) throw outage()
    return meta?.has_more ? readStation(station, lastId, delivery) : lastId
  }

  return async function download (since, { onPage }) {
    const { confirmationsFrom, ...lastIds } = since ?? {}
    const startedAt = clock.now()
    const confirmed = await confirmedSince(confirmationsFrom)

    // A new row carries its own confirmations, and a second record of it would be taken for another contact.
    function convert (fields) {
      confirmed.delete(keyOf(fields))
      return downloaded(fields)
    }
    for (const station of await stations()) lastIds[station.id] = await readStation(station, lastIds[station.id] ?? 0, { convert, onPage })
    await onPage(Array.from(confirmed.values()).flatMap(({ fields, remoteId }) => downloaded(fields, { remoteId })))
    return { cursor: { ...lastIds, confirmationsFrom: utcText(startedAt - CONFIRMATION_OVERLAP).slice(0, 10) } }
  }
}
