// The cards that other stations sent. eQSL builds a file on request, and answers with a link to it.

import { adifDate, adifTime, DAY, MINUTE, utcText } from '../../../tools/time'
import { outage } from '../../serviceFault'
import { deliverAdi, downloaded } from '../shared/incoming'

import { FOLDER, HOSTS } from './site'

const TIMEOUT = 5 * MINUTE

/** RcvdSince takes YYYYMMDDHHMM. */
export const stampOf = millis => adifDate(utcText(millis)) + adifTime(utcText(millis)).slice(0, 4)

/** The link as an https address, or nothing if it leads away from eQSL. The file's folder has moved before. */
function addressOf (link) {
  const absolute = /^(https?:)?\/\//i.test(link) ? link : link.startsWith('/') ? `//${HOSTS[0]}${link}` : FOLDER + link
  const [, host, path] = absolute.match(/\/\/([^/]*)\/?(.*)/)
  const folders = path.split('/').reduce((kept, part) => part === '..' ? kept.slice(0, -1) : [...kept, part], [])
  return HOSTS.includes(host.toLowerCase()) ? `https://${host.toLowerCase()}/${folders.join('/')}` : undefined
}

/** Resolves to the address of a file with the cards received since then, or to nothing if there are none. */
export async function requestInbox (site, since) {
  const { html } = await site.openSignedIn('DownloadInBox.cfm', { RcvdSince: since }, { timeoutMs: TIMEOUT })
  if (/You have no log entries/i.test(html)) return undefined
  const [, link] = html.match(/href\s*=\s*["']?([^"'\s>]+\.adi)\b/i) ?? []
  const address = link && addressOf(link)
  if (!address) throw outage()
  return address
}

/** A card is written from the other side: the report that they sent is the one that we received. */
function claimOf ({ RST_SENT, RST_RCVD, QSL_SENT, QSL_SENT_VIA, QSLMSG, ...fields }, callsign) {
  const theirs = { ...(RST_SENT && { RST_RCVD: RST_SENT }), ...(QSLMSG && { QSLMSG_RCVD: QSLMSG }) }
  return downloaded({ ...fields, ...theirs, STATION_CALLSIGN: callsign, EQSL_QSL_RCVD: 'Y' }, { claim: true })
}

export async function downloadInbox (site, { values, clock }, since, onPage) {
  const cursor = stampOf(clock.now() - DAY)
  let listenerReports = 0
  function convert (fields) {
    if (fields.APP_EQSL_SWL !== 'Y') return claimOf(fields, values.callsign)
    listenerReports++
    return []
  }

  const url = await requestInbox(site, since)
  if (url) await deliverAdi(await site.fetchText({ url, timeoutMs: TIMEOUT }), { convert, onPage })
  return { cursor, notice: listenerReports > 0 ? { key: 'services.eqsl.listenerReports', values: { count: listenerReports } } : undefined }
}
