// Club Log's older interface: an e-mail address, an application password, and a key that the app's publisher must obtain.

import { adiHeader } from '../../../tools/adif/writeAdi'
import { CONFIRMATION_CHANNELS } from '../../../tools/confirmations'
import { bytesOfText } from '../../../tools/text'
import { DAY, MINUTE, utcText } from '../../../tools/time'
import { accountFault, badCredentials, outage, serviceSaid } from '../../serviceFault'
import { adifMoment, deliverAdi, downloaded } from '../shared/incoming'
import { added, duplicate, kept, oneByOne, refused, removed, updated } from '../shared/outcomes'
import { sqlTime } from '../shared/outgoing'
import { jsonIn, stopIfRateLimited, withoutMarkup } from '../shared/replies'

import { blocked } from './blocking'
import { adiOfEach, exportedBy, HOST } from './records'

// Club Log blocks both a backlog sent one by one and a string of tiny files.
const MOST_ONE_BY_ONE = 20
// A file is only queued, and what is dropped from it later is reported by e-mail alone.
const LONGEST_QUEUE = DAY
const BANDS = ['160m', '80m', '60m', '40m', '30m', '20m', '17m', '15m', '12m', '10m', '6m', '4m', '2m', '70cm', '23cm', '13cm']
const MATCHED = { [CONFIRMATION_CHANNELS.find(({ channel }) => channel === 'clublog').field]: 'Y' }

const contactKey = ({ CALL, QSO_DATE, TIME_ON }) => `${CALL} ${QSO_DATE} ${TIME_ON?.slice(0, 4)}`
const isRepeatedFile = words => /checksum duplicate/i.test(words)

function stopIfTurnedAway (reply, words) {
  stopIfRateLimited(reply)
  if (/too many uploads|excessive api usage/i.test(words)) throw blocked(serviceSaid(words))
  if (/^(login rejected|missing login)/i.test(words)) throw badCredentials({ key: 'services.clublog.loginRejected' })
  if (reply.status !== 403 || isRepeatedFile(words)) return
  throw /<html/i.test(reply.text) ? blocked() : badCredentials(serviceSaid(words))
}

export function connectPhp ({ http, values: { callsign, email, password }, build, clock }) {
  const login = { email, password, callsign, api: build.clubLogApplicationKey }

  /** Resolves to `{ status, text, words }`, where `words` is the short plain text that most replies are. */
  async function ask (page, request) {
    // A request without the key would earn a 403.
    if (!login.api) throw accountFault({ key: 'services.clublog.noApplicationKey' })
    const reply = await http({ url: `https://${HOST}/${page}`, ...request })
    const words = withoutMarkup(reply.text.slice(0, 1000))
    stopIfTurnedAway(reply, words)
    return { status: reply.status, text: reply.text, words }
  }

  async function matchesSince (day) {
    const [startyear, startmonth, startday] = day?.split('-').map(Number) ?? []
    const rows = jsonIn((await ask('getmatches.php', { query: { ...login, startyear, startmonth, startday } })).text)
    if (!Array.isArray(rows)) throw outage()
    return rows
  }

  async function test () {
    await matchesSince(utcText(clock.now() + 2 * DAY).slice(0, 10))
    return { access: 'full' }
  }

  async function sendOne (adif) {
    const { status, words } = await ask('realtime.php', { form: { ...login, adif } })
    if (status === 400) return refused(serviceSaid(words))
    if (status === 200 && /^(QSO )?OK\b/i.test(words)) return added()
    if (status === 200 && /^(Dupe|QSO Duplicate)/i.test(words)) return duplicate()
    if (status === 200 && /^(Updated QSO|QSO Modified)/i.test(words)) return updated()
    throw outage()
  }

  async function sendFile (records) {
    const file = { fileName: 'upload.adi', bytes: bytesOfText(adiHeader() + records.join('')) }
    const { status, words } = await ask('putlogs.php', { multipart: { ...login, file }, timeoutMs: 5 * MINUTE })
    if (isRepeatedFile(words)) return records.map(() => duplicate())
    if (status === 200 && /accepted and queued/i.test(words)) return records.map(() => added())
    throw status >= 400 && status < 500 ? accountFault(serviceSaid(words)) : outage()
  }

  async function upload (qsos) {
    const records = await adiOfEach(qsos, clock)
    return records.length > MOST_ONE_BY_ONE ? sendFile(records) : oneByOne(sendOne)(records)
  }

  async function remove ({ call, qsoDateTimeUtc, band }) {
    if (!BANDS.includes(band)) return kept({ key: 'services.clublog.cannotDeleteBand', values: { band } })
    const { status, text, words } = await ask('delete.php', { form: { ...login, dxcall: call, datetime: sqlTime(qsoDateTimeUtc), bandid: parseInt(band) } })
    if ((status === 200 && !/<html/i.test(text)) || (status === 404 && /not matched/i.test(words))) return removed()
    throw outage()
  }

  /** A match may come without its mode, and would then fit no contact, so it takes the mode of the log's own record. */
  function claimOf ([call, , time, bandId, mode], modeByContact) {
    const fields = { CALL: call, ...adifMoment(time), BAND: BANDS.find(band => parseInt(band) === Number(bandId)), STATION_CALLSIGN: callsign }
    const MODE = mode || modeByContact.get(contactKey(fields))
    return MODE && fields.BAND ? downloaded({ ...fields, MODE, ...MATCHED }, { claim: true }) : []
  }

  async function download (since, { onPage }) {
    const startedAt = clock.now()
    const matches = await matchesSince(since)
    const modeByContact = new Map()
    function convert (fields) {
      modeByContact.set(contactKey(fields), fields.MODE)
      return exportedBy(callsign)(fields)
    }
    const { text } = await ask('getadif.php', { form: { email, password, call: callsign }, timeoutMs: 10 * MINUTE })
    await deliverAdi(text, { convert, onPage })
    await onPage(matches.flatMap(row => claimOf(row, modeByContact)))
    return { cursor: utcText(startedAt - DAY).slice(0, 10), listsUploadsBefore: utcText(startedAt - LONGEST_QUEUE) }
  }

  return { test, upload, remove: oneByOne(remove), download }
}
