// A simulated HRDLog.net. A record is named by its call, date and time, to the second.

import { parseRecords } from './adif'
import { createRemoteLog } from './remoteLog'

const LOGIN = { callsign: 'N0CALL', uploadCode: 'example+code&1' }

const reply = entry => ({ body: `<?xml version="1.0" ?>\n<HrdLog xmlns="http://xml.hrdlog.com">\n<NewEntry>\n${entry}</NewEntry>\n</HrdLog>\n` })
const error = text => reply(`<error>${text}</error>\n`)
const NOTHING_INSERTED = reply('<insert>0</insert>\n<id>0</id>')

/** With `hidesBadCodes`, a wrong code gets the same reply as a duplicate, as the real server has been seen to do. */
export function createHrdLog ({ hidesBadCodes = false } = {}) {
  const log = createRemoteLog(({ CALL, QSO_DATE, TIME_ON }) => [CALL, QSO_DATE, TIME_ON].join())

  async function answer (request) {
    const { Callsign, Code, Cmd, ADIFData = '', ADIFKey = '' } = await request.form()
    if (Callsign !== LOGIN.callsign) return error('Unknown user')
    if (Code !== LOGIN.uploadCode) return hidesBadCodes ? NOTHING_INSERTED : error('Invalid token')

    const [record] = parseRecords(ADIFData, { unit: 'bytes' })
    if (record) log.received.push(record)
    if (record && !/\d/.test(record.CALL)) return error('Invalid callsign')
    if (!Cmd) return log.twinOf(record) ? NOTHING_INSERTED : reply(`<insert>1</insert>\n<id>${log.add(record).id}</id>`)

    const named = log.twinOf(parseRecords(ADIFKey)[0])
    if (!named) return error('Unable to find QSO')
    if (Cmd === 'UPDATE') log.replace(named.id, record)
    else log.remove(named.id)
    return reply(`<${Cmd.toLowerCase()}>1</${Cmd.toLowerCase()}>\n`)
  }

  return { kind: 'hrdlog', hosts: ['robot.hrdlog.net'], values: LOGIN, log, answer }
}
