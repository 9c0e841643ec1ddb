// Reads a .tq8 file as LoTW would, and checks each signature with node:crypto. It shares no code with the signer.

import { verify, X509Certificate } from 'node:crypto'
import { gunzipSync } from 'node:zlib'

const SIGNED_FIELDS = `
  AU_STATE CA_PROVINCE CA_US_PARK CN_PROVINCE CQZ DX_US_PARK FI_KUNTA GRIDSQUARE IOTA ITUZ JA_CITY_GUN_KU JA_PREFECTURE RU_OBLAST US_COUNTY US_PARK US_STATE
  BAND BAND_RX CALL FREQ FREQ_RX MODE PROP_MODE QSO_DATE QSO_TIME SAT_NAME`.trim().split(/\s+/)

function recordsIn (text) {
  return text.split('<eor>').map(part => Object.fromEntries(
    Array.from(part.matchAll(/<([\w.]+):(\d+)(?::6)?>([^<]*)/g), ([, name, length, rest]) => [name, rest.slice(0, Number(length))])
  ))
}

/** Returns each contact with its station's fields, the own call as OWN_CALL. Throws if any signature is wrong. */
export function readSignedFile (bytes) {
  const records = recordsIn(gunzipSync(bytes).toString())
  const ofType = type => records.filter(({ Rec_Type }) => Rec_Type === type)
  const certificate = new X509Certificate(Buffer.from(ofType('tCERT')[0].CERTIFICATE, 'base64'))

  return ofType('tCONTACT').map(({ Rec_Type, STATION_UID, SIGNDATA, 'SIGN_LOTW_V2.0': signature, ...contact }) => {
    const { Rec_Type: _type, STATION_UID: _id, CERT_UID, CALL, ...station } = ofType('tSTATION').find(station => station.STATION_UID === STATION_UID)
    const fields = { OWN_CALL: CALL, ...station, ...contact }
    const signed = SIGNED_FIELDS.map(name => fields[name] ?? '').join('').toUpperCase()
    const isOwnCertificate = certificate.subject.split('\n').includes(`1.3.6.1.4.1.12348.1.1=${CALL}`)
    if (!isOwnCertificate || signed !== SIGNDATA || !verify('sha1', Buffer.from(signed), certificate.publicKey, Buffer.from(signature, 'base64'))) {
      throw new Error(`Bad signature on the contact with ${contact.CALL}`)
    }
    return fields
  })
}
