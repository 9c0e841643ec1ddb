// Logbook of the World: takes signed files, and writes its two reports.

import { adiRecord } from '../../tools/adif/writeAdi'
import { systemClock } from '../../tools/clock'

import { readSignedFile } from './readSignedFile'

const LOGIN = { login: 'n0call', password: 'practice&password' }
const MODES_WITH_NO_ADIF_NAME = ['DATA', 'PHONE', 'IMAGE', 'PSKAM']

const page = body => ({ body: `<HTML>\n<BODY>\n${body}\n</BODY>\n</HTML>` })
const verdict = (word, message) => page(`<!-- .UPL.  ${word} -->\n<!-- .UPLMESSAGE. ${message} -->`)

/**
 * `files` holds the contacts of each accepted file, and `contacts` those that were processed. While `dropsFiles` is set,
 * a file is accepted and then lost. `statusOfSerial` answers for a certificate that is no longer honoured.
 */
export function createLotwSimulator ({ clock = systemClock } = {}) {
  const now = () => new Date(clock.now()).toISOString().slice(0, 19).replace('T', ' ')
  const site = { kind: 'lotw', hosts: ['lotw.arrl.org'], values: LOGIN, files: [], contacts: [], dropsFiles: false, statusOfSerial: {}, store, confirm, answer }

  function store (fields) {
    const contact = { ...fields, receivedAt: now() }
    site.contacts.push(contact)
    return contact
  }

  function confirm (contact) {
    contact.confirmedAt = now()
  }

  async function takeUpload (request) {
    const { upfile } = await request.form()
    try {
      if (!upfile.name.endsWith('.tq8')) throw new Error('Not a .tq8 file')
      site.files.push(readSignedFile(Buffer.from(await upfile.arrayBuffer())))
    } catch (error) {
      return verdict('rejected', error.message)
    }
    if (!site.dropsFiles) site.files.at(-1).forEach(store)
    return verdict('accepted', 'File queued for processing')
  }

  function report (query) {
    if (query.login !== LOGIN.login || query.password !== LOGIN.password) return page('<I>Username/password incorrect</I>')
    const [timeName, since = now(), headerName] = query.qso_qsl === 'no'
      ? ['receivedAt', query.qso_qsorxsince, 'APP_LoTW_LASTQSORX']
      : ['confirmedAt', query.qso_qslsince, 'APP_LoTW_LASTQSL']
    const listed = site.contacts.filter(contact => query.qso_query && contact[timeName] >= since)
    const latest = listed.map(contact => contact[timeName]).sort().at(-1)
    const header = adiRecord({ PROGRAMID: 'LoTW', [headerName]: latest, APP_LoTW_NUMREC: String(listed.length) }).replace('<EOR>', '<eoh>')
    const records = listed.map(contact => adiRecord(reportFields(contact), { separator: '\n' }))
    return { body: `ARRL Logbook of the World Status Report\n\n${header}\n${records.join('\n')}\n<APP_LoTW_EOF>\n` }
  }

  function answer (request) {
    if (request.path === '/lotw/upload') return takeUpload(request)
    if (request.path === '/lotw/crl') return page(`<Status>${site.statusOfSerial[request.query.serial] ?? 'Unrevoked'}</Status>`)
    return request.path === '/lotwuser/lotwreport.adi' ? report(request.query) : { status: 404 }
  }

  return site
}

function reportFields ({ OWN_CALL, GRIDSQUARE, CALL, BAND, FREQ, MODE, PROP_MODE, SAT_NAME, QSO_DATE, QSO_TIME, receivedAt, confirmedAt }) {
  const digitsOf = text => text?.replace(/\D/g, '')
  return {
    APP_LoTW_OWNCALL: OWN_CALL,
    STATION_CALLSIGN: OWN_CALL,
    MY_GRIDSQUARE: GRIDSQUARE?.toUpperCase(),
    CALL,
    BAND,
    FREQ: FREQ && Number(FREQ).toFixed(5),
    [MODES_WITH_NO_ADIF_NAME.includes(MODE) ? 'APP_LoTW_MODE' : 'MODE']: MODE,
    PROP_MODE,
    SAT_NAME,
    QSO_DATE: digitsOf(QSO_DATE),
    TIME_ON: digitsOf(QSO_TIME),
    APP_LoTW_RXQSO: receivedAt,
    QSL_RCVD: confirmedAt ? 'Y' : 'N',
    QSLRDATE: digitsOf(confirmedAt)?.slice(0, 8)
  }
}
