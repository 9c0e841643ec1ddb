// Between our contacts and World Radio League's. It refuses a request with an unknown field, a null or an empty text.

import { BANDS } from '../../../data/bands'
import { bandAt } from '../../../tools/bands'
import { isGrid } from '../../../tools/grids'
import { modeLabel } from '../../../tools/modes'
import { utcText } from '../../../tools/time'
import { adifFields, adifMoment, downloaded } from '../shared/incoming'
import { onlyFields } from '../shared/outgoing'

const MOST_ACTIVITIES = 7
const METRES_IN = { m: 1, cm: 0.01, mm: 0.001 }

const clipped = (text, most) => text && Array.from(text).slice(0, most).join('')
const gridOrNothing = grid => grid && isGrid(grid) ? grid : undefined

function activitiesOf (references) {
  const activities = Object.entries(references)
    .flatMap(([type, list]) => (list ?? '').split(',').map(ref => ({ type, ref: ref.split('@')[0].trim() })))
    .filter(({ ref }) => ref)
  return activities.length > 0 && activities.slice(0, MOST_ACTIVITIES).map((activity, index) => ({ ...activity, isPrimary: index === 0 }))
}

export function contactOf (qso) {
  const { OPERATOR, STATE, TX_PWR, IOTA, MY_IOTA } = qso.extraAdif
  return onlyFields({
    call: qso.call,
    timestamp: qso.qsoDateTimeUtc,
    // The frequency would win over the band, and the record could then not be found again by its band.
    freq: bandAt(qso.freqMHz) === qso.band && qso.freqMHz,
    band: qso.band,
    mode: modeLabel(qso),
    rstSent: clipped(qso.rstSent, 10),
    rstRcvd: clipped(qso.rstRcvd, 10),
    stationCallsign: qso.myCall,
    operator: OPERATOR,
    name: qso.name,
    qth: qso.qth,
    state: STATE,
    txPwr: Number(TX_PWR),
    gridsquare: gridOrNothing(qso.gridsquare),
    myGridsquare: gridOrNothing(qso.myGrid),
    // Its "notes" are the public Comment.
    notes: clipped(qso.comment, 2000),
    theirActivities: activitiesOf({ POTA: qso.potaRef, SOTA: qso.sotaRef, WWFF: qso.wwffRef, IOTA }),
    myActivities: activitiesOf({ POTA: qso.myPotaRef, SOTA: qso.mySotaRef, WWFF: qso.myWwffRef, IOTA: MY_IOTA })
  })
}

/** A band comes back as a number of metres: 20, or 0.7 for 70cm. */
function bandOf (metres) {
  if (Number.isNaN(Number(metres))) return metres
  return BANDS.find(({ band }) => Math.abs(parseFloat(band) * METRES_IN[band.replace(/[\d.]/g, '')] - metres) < 1e-6)?.band
}

export function recordOf (row) {
  const time = Date.parse(row.timestamp)
  if (Number.isNaN(time)) return []
  const { call, freq, mode, name, qth, state, dxcc, gridsquare, operator } = row
  return downloaded({
    ...adifMoment(utcText(time)),
    ...adifFields({ call, freq, mode, name, qth, state, dxcc, gridsquare, operator }),
    ...adifFields({
      BAND: bandOf(row.band),
      RST_SENT: row.rstSent,
      RST_RCVD: row.rstRcvd,
      STATION_CALLSIGN: row.stationCallsign,
      MY_GRIDSQUARE: row.myGridsquare,
      TX_PWR: row.txPwr,
      COMMENT: row.notes
    })
  }, { remoteId: row.id })
}
