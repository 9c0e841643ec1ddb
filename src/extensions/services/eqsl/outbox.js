// Sending cards to eQSL. Its reply gives a count, and warnings that name no time of day and sometimes no call.

import { adiHeader } from '../../../tools/adif/writeAdi'
import { bytesOfText } from '../../../tools/text'
import { adifDate, MINUTE } from '../../../tools/time'
import { outage, serviceSaid } from '../../serviceFault'
import { added, duplicate, oneIsAtFault, refused, unclear } from '../shared/outcomes'
import { adiForUpload, inAscii, onlyFields, standardRecord } from '../shared/outgoing'

const ON_A_CARD = ['CALL', 'QSO_DATE', 'TIME_ON', 'BAND', 'MODE', 'SUBMODE', 'FREQ', 'RST_SENT', 'PROP_MODE', 'SAT_NAME', 'SAT_MODE', 'MY_GRIDSQUARE', 'MY_CNTY', 'QSLMSG']

function isAbout (warning, { call, qsoDateTimeUtc, band }) {
  const date = adifDate(qsoDateTimeUtc).replace(/(\d{4})(\d\d)/, 'Y=$1 M=$2 D=')
  return warning.toUpperCase().includes(`${date} ${call} ${band.toUpperCase()} `)
}

function outcomesOf (qsos, lines) {
  const [stored, read] = lines.join('\n').match(/Result: (\d+) out of (\d+) records added/i)?.slice(1).map(Number) ?? []
  if (read === undefined) throw outage(lines.filter(line => /^Error:/.test(line)).map(serviceSaid)[0])
  const warnings = lines.filter(line => /^Warning:/.test(line))
  const duplicates = warnings.filter(line => /Duplicate/i.test(line))
  const refusal = warnings.find(line => !duplicates.includes(line))

  if (read === qsos.length && stored + duplicates.length === read) {
    return qsos.map(qso => stored === 0 || duplicates.some(warning => isAbout(warning, qso)) ? duplicate() : added())
  }
  return refusal ? oneIsAtFault(qsos, serviceSaid(refusal.replace(/^Warning: (Y=\d+ M=\d+ D=\d+ )?/, ''))) : qsos.map(() => unclear())
}

/** `checkLogin ()` throws if eQSL does not take the credentials. */
export function createOutbox (site, { callsign, password, nickname, printsComment }, checkLogin) {
  function cardOf (qso) {
    return onlyFields({ QSLMSG: printsComment ? qso.comment : undefined, ...standardRecord(qso) }, name => ON_A_CARD.includes(name))
  }

  return async function upload (qsos) {
    const cards = (await inAscii(qsos.map(cardOf))).map(card => ({ ...card, APP_EQSL_QTH_NICKNAME: nickname }))
    const Filename = { fileName: 'upload.adi', bytes: bytesOfText(adiHeader() + adiForUpload(cards)) }
    const { lines } = await site.open('ImportADIF.cfm', { multipart: { EQSL_USER: callsign, EQSL_PSWD: password, Filename }, timeoutMs: 3 * MINUTE })
    const [, uncoveredDate] = lines.join('\n').match(/No match on eQSL_User\/eQSL_Pswd for date (\S*)/i) ?? []
    if (uncoveredDate === undefined) return outcomesOf(qsos, lines)
    // A wrong password may give this error too, and would have every contact refused in turn.
    await checkLogin()
    // eQSL stopped at that record, and says nothing of the others.
    return qsos.map(qso => qsos.length === 1 || adifDate(qso.qsoDateTimeUtc) === uncoveredDate ? refused({ key: 'services.eqsl.outsideDates' }) : unclear())
  }
}
