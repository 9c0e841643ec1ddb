// eQSL's pages. They report errors in HTML, with status 200.

import { accountFault, badCredentials, outage, serviceSaid } from '../../serviceFault'
import { linesOf, stopIfRateLimited } from '../shared/replies'

export const HOSTS = ['www.eqsl.cc', 'eqsl.cc']
export const FOLDER = `https://${HOSTS[0]}/qslcard/`

const LONGEST_WEBSITE_PASSWORD = 14
const BAD_LOGIN = /No match on eQSL_User\/eQSL_Pswd$|No such (Username\/Password|Callsign) found|not yet logged in|Missing eQSL_(User|Pswd)/i

export function eqslSite ({ http, values: { callsign, password, nickname } }) {
  function stopIfTurnedAway (line) {
    if (BAD_LOGIN.test(line)) throw badCredentials({ key: `services.eqsl.${password.length > LONGEST_WEBSITE_PASSWORD ? 'longPassword' : 'badLogin'}` })
    if (/No match on APP_EQSL_QTH_NICKNAME/i.test(line)) throw accountFault({ key: 'services.eqsl.badNickname', values: { nickname } })
    if (/Multiple accounts match/i.test(line)) throw accountFault({ key: 'services.eqsl.needsNickname' })
    if (/system is down/i.test(line)) throw outage(serviceSaid(line))
  }

  async function fetchText (request) {
    const reply = await http(request)
    stopIfRateLimited(reply)
    if (reply.status !== 200) throw outage()
    return reply.text
  }

  /** Resolves to the page's `html` and its plain `lines`. */
  async function open (page, request) {
    const html = await fetchText({ url: FOLDER + page, ...request })
    const lines = linesOf(html)
    lines.forEach(stopIfTurnedAway)
    return { html, lines }
  }

  const login = { UserName: callsign, Password: password, QTHNickname: nickname || undefined }

  return { fetchText, open, openSignedIn: (page, query, options) => open(page, { query: { ...login, ...query }, ...options }) }
}
