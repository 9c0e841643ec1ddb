// Contacts as both of Club Log's interfaces take and give them.

import { downloaded } from '../shared/incoming'
import { asciiAdiOfEach, onlyFields, standardRecord } from '../shared/outgoing'

export const HOST = 'clublog.org'

// What Club Log keeps. It also keeps NOTES, which are private, and takes QSLCALL as an order to rename or delete a record.
const KEPT = 'CALL QSO_DATE TIME_ON TIME_OFF OPERATOR MODE SUBMODE BAND BAND_RX FREQ DXCC PROP_MODE RST_SENT RST_RCVD GRIDSQUARE VUCC_GRIDS SAT_NAME'.split(' ')

function recordOf (qso) {
  return onlyFields(standardRecord({ ...qso, band: qso.band.toUpperCase(), bandRx: qso.bandRx?.toUpperCase() }), name => KEPT.includes(name))
}

export const adiOfEach = (qsos, clock) => asciiAdiOfEach(qsos, recordOf, clock)

/** The export's QSL_RCVD stands for LoTW and paper cards alike, so it proves neither. */
export const exportedBy = callsign => ({ APP_CLUBLOG_QSOID: remoteId, QSL_RCVD, QSLRDATE, ...fields }) => (
  downloaded({ ...fields, STATION_CALLSIGN: callsign }, { remoteId })
)
