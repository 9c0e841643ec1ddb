// A simulated eQSL.cc: an outbox that refuses duplicates, and an inbox of other stations' cards. Errors come with status 200.

import { systemClock } from '../../tools/clock'

import { minuteKey, parseRecords, printRecord } from './adif'
import { createRemoteLog, router } from './remoteLog'

const LOGIN = { callsign: 'N0CALL', password: 'a&b+c%20d; e!' }
const FIRST_DATE = '19900101'

const page = (...lines) => ({ body: `<HTML>\n<!-- Reply form eQSL.cc ADIF Real-time Interface -->\n<BODY>\n${lines.map(line => `${line}<BR>\n`).join('')}</BODY>\n</HTML>` })

export function createEqsl ({ clock = systemClock, nickname = 'Home' } = {}) {
  const log = createRemoteLog(minuteKey('CALL', 'BAND', 'MODE'))
  const inbox = []
  let file
  const isLogin = (user, password) => user === LOGIN.callsign && password === LOGIN.password

  function errorAbout ({ APP_EQSL_QTH_NICKNAME: given = nickname, QSO_DATE, TIME_ON }) {
    if (given !== nickname) return `Error: No match on APP_EQSL_QTH_NICKNAME: ${given}`
    if (QSO_DATE < FIRST_DATE) return `Error: No match on eQSL_User/eQSL_Pswd for date ${QSO_DATE} ${TIME_ON.slice(0, 2)}:${TIME_ON.slice(2, 4)}`
  }

  function warningAbout (record) {
    const warning = `Warning: ${record.QSO_DATE.replace(/(\d{4})(\d\d)/, 'Y=$1 M=$2 D=')}`
    if (!/\d/.test(record.CALL)) return `${warning} Bad Callsign: ${record.CALL}`
    if (log.twinOf(record)) return `${warning} ${record.CALL} ${record.BAND.toUpperCase()} ${record.MODE} Bad record: Duplicate`
  }

  async function upload (request) {
    const { EQSL_USER, EQSL_PSWD, Filename } = await request.form()
    if (!isLogin(EQSL_USER, EQSL_PSWD)) return page('Error: No match on eQSL_User/eQSL_Pswd')
    if (!Filename?.name?.endsWith('.adi')) return page('Error: Uploads with empty file extensions are not allowed')
    const records = parseRecords(await Filename.text(), { unit: 'bytes' })
    const warnings = []
    for (const record of records) {
      log.received.push(record)
      if (errorAbout(record)) return page(...warnings, errorAbout(record))
      if (warningAbout(record)) warnings.push(warningAbout(record))
      else log.add(record)
    }
    return page(`Information: Received ${Filename.size} bytes`, ...warnings, `Result: ${records.length - warnings.length} out of ${records.length} records added`)
  }

  function buildInbox ({ RcvdSince = '' }) {
    const cards = inbox.filter(({ receivedAt }) => receivedAt >= RcvdSince)
    if (cards.length === 0) return page('<H3>You have no log entries</H3>')
    const records = cards.map(({ card }) => printRecord({ ...card, QSL_SENT: 'Y', QSL_SENT_VIA: 'E', EQSL_QSL_RCVD: 'Y' }, { end: '<RST_RCVD:0> <EOR>\n' }))
    file = `Received eQSLs for ${LOGIN.callsign}\n<PROGRAMID:21>eQSL.cc DownloadInBox\n<EOH>\n${records.join('')}`
    return page('<H3>Your ADIF log file has been built</H3>', '<A HREF="../downloadedfiles/x1.adi">.ADI file</A>', '<A HREF="../downloadedfiles/x1.txt">.TXT file</A>')
  }

  const signedIn = answer => ({ query }) => {
    const isKnown = isLogin(query.UserName, query.Password) && (query.QTHNickname ?? nickname) === nickname
    return isKnown ? answer(query) : page('<H3>Error: No such Username/Password found</H3>')
  }

  return {
    kind: 'eqsl',
    hosts: ['www.eqsl.cc'],
    values: LOGIN,
    log,
    /** Another station sends a card. */
    store ({ CALL, QSO_DATE, TIME_ON, BAND, ...others }) {
      const receivedAt = new Date(clock.now()).toISOString().replace(/\D/g, '').slice(0, 12)
      inbox.push({ receivedAt, card: { CALL, QSO_DATE, TIME_ON: TIME_ON.slice(0, 4), BAND: BAND.toUpperCase(), ...others } })
    },
    answer: router([
      [/^POST \/qslcard\/ImportADIF.cfm$/, upload],
      [/^GET \/qslcard\/DisplayLastUploadDate.cfm$/, signedIn(() => page('Your last ADIF upload was (03-Oct-2026 at 14:06 UTC)'))],
      [/^GET \/qslcard\/DownloadInBox.cfm$/, signedIn(buildInbox)],
      [/^GET \/downloadedfiles\/x1.adi$/, () => ({ body: file })]
    ])
  }
}
