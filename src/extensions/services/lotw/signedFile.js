// A .tq8 file: gzipped text, laid out byte for byte as TQSL writes it.

import { gzipSync } from 'fflate'

import { PRODUCT } from '../../../data/product'
import { bytesOfText } from '../../../tools/text'

const IDENTITY = `${PRODUCT.programId} V${PRODUCT.version} Lib: V2.5 Config: V11.34 AllowDupes: false`

const field = (name, value) => value ? `<${name}:${value.length}>${value}\n` : ''
const fields = values => Object.keys(values).map(name => field(name, values[name])).join('')
const record = (type, body) => `${field('Rec_Type', type)}${body}<eor>\n\n`

/** Every line of base64 ends in a line feed, which the length counts. */
function base64Field (name, base64, typeMark = '') {
  const lines = base64.replace(/.{1,64}/g, '$&\n')
  return `<${name}:${lines.length}${typeMark}>${lines}`
}

const inNameOrder = values => Object.keys(values).sort().map(name => values[name] ?? '').join('')

/** LoTW's signature specification 2.0. The station's callsign and entity are left out, since the certificate holds them. */
export function textToSign ({ station: { CALL, DXCC, ...location }, contact }) {
  return (inNameOrder(location) + inNameOrder(contact)).toUpperCase()
}

/** `certificate` is DER in base64. Each entry is `{ station, contact, signature }`, with its fields in the file's order. */
export function signedFile (certificate, entries) {
  let text = `${field('TQSL_IDENT', IDENTITY)}\n${record('tCERT', field('CERT_UID', '1') + base64Field('CERTIFICATE', certificate))}`
  let [stationCount, stationText] = [0, undefined]

  for (const entry of entries) {
    if (fields(entry.station) !== stationText) {
      stationText = fields(entry.station)
      text += record('tSTATION', fields({ STATION_UID: String(++stationCount), CERT_UID: '1' }) + stationText)
    }
    const signed = base64Field('SIGN_LOTW_V2.0', entry.signature, ':6') + field('SIGNDATA', textToSign(entry))
    text += record('tCONTACT', field('STATION_UID', String(stationCount)) + fields(entry.contact) + signed)
  }
  // Signatures do not compress, so the quickest level loses little.
  return gzipSync(bytesOfText(text), { level: 1 })
}
