// LoTW's two reports: the contacts that it has confirmed, and the contacts that it has received.

import { createAdiReader } from '../../../tools/adif/readAdi'
import { DAY, MINUTE, utcText } from '../../../tools/time'
import { badCredentials, outage } from '../../serviceFault'
import { downloaded } from '../shared/incoming'
import { onlyFields } from '../shared/outgoing'

import { askSite } from './site'
import { MODE_OF_ADIF_MODE } from './tables'

// With no date LoTW picks a recent one itself.
const BEGINNING = '1900-01-01'
const PAGE_SIZE = 500
const TIMEOUT = 20 * MINUTE
// An accepted file waits in a queue, which runs days behind after a large contest.
const LONGEST_QUEUE = 3 * DAY

const ADIF_MODE_OF = new Map([...Array.from(MODE_OF_ADIF_MODE, ([adifMode, mode]) => [mode, adifMode]), ['PSKAM', 'PSK']])
const KEY_NAMES = ['STATION_CALLSIGN', 'CALL', 'QSO_DATE', 'TIME_ON', 'BAND', 'MODE']

/** Resolves to a reader of the whole report. */
export async function fetchReport ({ http, values: { login, password } }, query) {
  if (!password) throw badCredentials({ key: 'sync.fault.missingCredentials' })
  const text = await askSite(http, 'lotwuser/lotwreport.adi', { query: { login, password, qso_query: 1, ...query }, timeoutMs: TIMEOUT })
  if (!/<eoh>/i.test(text)) throw /password incorrect/i.test(text) ? badCredentials({ key: 'lotw.badLogin' }) : outage()
  if (!/<APP_LoTW_EOF>/i.test(text.slice(-1000))) throw outage({ key: 'services.cutOff' })
  return createAdiReader(text)
}

export async function download (context, cursor, { onPage }) {
  const { login } = context.values
  const since = cursor?.login === login ? cursor : { confirmed: BEGINNING, received: BEGINNING }
  const listsUploadsBefore = utcText(context.clock.now() - LONGEST_QUEUE)
  const delivered = new Set()

  // A confirmed contact is in both reports, and would be taken for two.
  function isNew (fields) {
    const key = KEY_NAMES.map(name => fields[name]).join()
    return !delivered.has(key) && delivered.add(key)
  }

  async function deliver (query) {
    const report = await fetchReport(context, { qso_qsldetail: 'yes', qso_mydetail: 'yes', qso_withown: 'yes', ...query })
    for (let page = report.read(PAGE_SIZE); page.length > 0; page = report.read(PAGE_SIZE)) {
      await onPage(page.map(inOurTerms).filter(isNew).flatMap(fields => downloaded(fields)))
    }
    return report.header
  }

  const { APP_LOTW_LASTQSL: confirmed = since.confirmed } = await deliver({ qso_qsl: 'yes', qso_qslsince: since.confirmed })
  const { APP_LOTW_LASTQSORX: received = since.received } = await deliver({ qso_qsl: 'no', qso_qsorxsince: since.received })
  return { cursor: { login, confirmed, received }, listsUploadsBefore }
}

/** LoTW reports its own confirmation in the fields that ADIF keeps for paper cards. */
function inOurTerms ({ QSL_RCVD, QSLRDATE, ...fields }) {
  const mode = fields.MODE ?? fields.APP_LOTW_MODE
  return {
    ...onlyFields(fields, name => !name.startsWith('APP_')),
    STATION_CALLSIGN: fields.STATION_CALLSIGN ?? fields.APP_LOTW_OWNCALL,
    MODE: ADIF_MODE_OF.get(mode) ?? mode,
    LOTW_QSL_SENT: 'Y',
    ...(QSL_RCVD === 'Y' && { LOTW_QSL_RCVD: 'Y', LOTW_QSLRDATE: QSLRDATE })
  }
}
