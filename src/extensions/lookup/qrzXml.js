// The wire format of QRZ's XML callsign service. It answers errors with HTTP 200, and a reply without a key means "log in again".

import { XMLParser } from 'fast-xml-parser'

import { PRODUCT } from '../../data/product'
import { cleanGrid, isGrid } from '../../tools/grids'
import { DAY, HOUR, SECOND } from '../../tools/time'
import { withoutSecrets } from '../secrecy'
import { badCredentials, outage, ServiceFault } from '../serviceFault'

const ADDRESS = 'https://xmldata.qrz.com/xml/current/'
const TIMEOUT = 10 * SECOND
const LARGEST_PHOTO_BYTES = 5e6
// With these sources the position is only the middle of a state or a country.
const VAGUE_POSITIONS = ['state', 'dxcc']

export const QRZ_PHOTO_HOSTS = ['cdn-xml.qrz.com', 'cdn-bio.qrz.com', 'files.qrz.com', 'www.qrz.com']
export const QRZ_HOSTS = ['xmldata.qrz.com', ...QRZ_PHOTO_HOSTS]

// Values stay text, or the half-typed call 2E0 would become a number.
const parser = new XMLParser({ parseTagValue: false, htmlEntities: true })
const UNREADABLE = { key: 'lookup.fault.unreadable' }

/**
 * `logIn (credentials)` resolves to `{ key, subscribed }`. `find (key, call)` resolves to `{ record, subscribed }`, without a
 * record if QRZ has none, or to `{ expired: true }`. Both throw a ServiceFault.
 */
export function connectQrz (http) {
  async function ask (form, secret) {
    const { text } = await http({ url: ADDRESS, form, timeoutMs: TIMEOUT })
    const { Session: session, Callsign: found } = rootOf(text)
    if (!session) throw outage(UNREADABLE)
    return {
      found,
      key: session.Key,
      subscribed: session.SubExp !== 'non-subscriber',
      says: words => Boolean(session.Error?.toLowerCase().startsWith(words)),
      message: session.Error ? withoutSecrets({ key: 'lookup.fault.said', values: { text: session.Error } }, [secret]) : UNREADABLE
    }
  }

  return {
    async logIn ({ username, password }) {
      const { key, subscribed, says, message } = await ask({ username, password, agent: `${PRODUCT.programId}-${PRODUCT.version}` }, password)
      if (key) return { key, subscribed }
      if (says('username')) throw badCredentials({ key: 'lookup.fault.credentials' })
      if (says('connection refused')) throw new ServiceFault('account', { key: 'lookup.fault.refused' }, DAY)
      throw new ServiceFault('account', message, HOUR)
    },

    async find (key, call) {
      const { found, subscribed, says, message, ...reply } = await ask({ s: key, callsign: call }, key)
      if (found) return { record: recordOf(found), subscribed }
      if (says('not found')) return { subscribed }
      if (!reply.key) return { expired: true }
      throw outage(message)
    }
  }
}

function rootOf (xml) {
  try {
    return parser.parse(xml).QRZDatabase ?? {}
  } catch {
    throw outage(UNREADABLE)
  }
}

/** QRZ escapes some text twice. */
function unescaped (text) {
  return text ? parser.parse(`<text>${text.replace(/</g, '&lt;')}</text>`).text : undefined
}

function recordOf ({ call, fname, name, addr2, grid = '', geoloc, land, country, image, imageinfo = '' }) {
  const [, , photoBytes] = imageinfo.split(':')
  return {
    call: call?.toUpperCase(),
    name: unescaped([fname, name].filter(Boolean).join(' ')),
    qth: unescaped(addr2),
    grid: isGrid(grid) && !VAGUE_POSITIONS.includes(geoloc) ? cleanGrid(grid) : undefined,
    // `country` is that of the mailing address, which may be a QSL manager's.
    country: unescaped(land || country),
    photoUrl: image && !(photoBytes > LARGEST_PHOTO_BYTES) ? image.replace(/^http:/, 'https:') : undefined
  }
}
