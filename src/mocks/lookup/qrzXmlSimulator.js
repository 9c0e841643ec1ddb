// QRZ's XML service: one account, keys that can expire, and records that a free account sees only in part.

import { XMLBuilder } from 'fast-xml-parser'

import { loadCountryFinder } from '../../tools/countries'
import { gridAt } from '../../tools/grids'

import { drawPhoto } from './drawnPhoto'

export const QRZ_LOGIN = { username: 'N0CALL', password: 'p&ss;w+rd é' }

const PHOTO_HOST = 'cdn-xml.qrz.com'
const FIRST_NAMES = ['Alex', 'Robin', 'Sam', 'Kim', 'Noël']
const builder = new XMLBuilder({ ignoreAttributes: false })

/** A made-up record for any home call with a known prefix. */
async function inventRecord (call) {
  const country = !call.includes('/') && (await loadCountryFinder())(call)
  return country && {
    call,
    fname: FIRST_NAMES[call.charCodeAt(call.length - 1) % FIRST_NAMES.length],
    name: 'Example',
    addr2: 'Sampletown',
    country: country.name,
    land: country.name,
    grid: gridAt(country),
    geoloc: 'user',
    image: `https://${PHOTO_HOST}/${call.toLowerCase()}/shack.png`
  }
}

/** `records` holds QRZ's elements by call; without it every home call has a made-up record. A test may change `password` and `subscribed`. */
export function createQrzXmlSimulator ({ records, subscribed = true } = {}) {
  const keys = new Set()
  const recordFor = call => records ? records[call] : inventRecord(call)

  function reply (session, record) {
    const account = session.Key && { Count: qrz.lookups.length, SubExp: qrz.subscribed ? 'Mon Mar  1 00:00:00 2027' : 'non-subscriber' }
    const root = { '@_version': '1.34', '@_xmlns': 'http://xmldata.qrz.com', Callsign: record, Session: { ...session, ...account } }
    return { headers: { 'Content-Type': 'text/xml' }, body: `<?xml version="1.0" encoding="utf-8" ?>${builder.build({ QRZDatabase: root })}` }
  }

  function logIn ({ username, password }) {
    qrz.logins++
    if (username.toUpperCase() !== QRZ_LOGIN.username || password !== qrz.password) return reply({ Error: 'Username/password incorrect' })
    const key = String(qrz.logins).padStart(32, '0')
    keys.add(key)
    return reply({ Key: key })
  }

  async function lookUp ({ s: key, callsign }) {
    if (!keys.has(key)) return reply({ Error: key ? 'Session Timeout' : 'Username / password required' })
    qrz.lookups.push(callsign)
    const record = await recordFor(callsign)
    if (!record) return reply({ Key: key, Error: `Not found: ${callsign}` })
    if (qrz.subscribed) return reply({ Key: key }, record)
    const { call, fname, name, addr2, country } = record
    return reply({ Key: key, Message: 'A subscription is required to access the complete record.' }, { call, fname, name, addr2, country })
  }

  const qrz = {
    hosts: ['xmldata.qrz.com', PHOTO_HOST],
    password: QRZ_LOGIN.password,
    subscribed,
    logins: 0,
    lookups: [],
    expireKeys: () => keys.clear(),
    setUp: station => station.lookup.account.signIn(QRZ_LOGIN),
    async answer (request) {
      if (request.url.host === PHOTO_HOST) return { headers: { 'Content-Type': 'image/png' }, body: drawPhoto() }
      if (request.path !== '/xml/current/') return { status: 404 }
      const parameters = request.method === 'POST' ? await request.form() : request.query
      return parameters.username ? logIn(parameters) : lookUp(parameters)
    }
  }
  return qrz
}
