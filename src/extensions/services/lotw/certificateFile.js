// Opens the .p12 file that TQSL saves: a private key, its callsign certificate, and ARRL's certificates above that.

import forge from 'node-forge'

import { Problem } from '../../../tools/problem'
import { utcText } from '../../../tools/time'

const { asn1, pkcs12, pki, util } = forge

const ARRL_OID = '1.3.6.1.4.1.12348.1'
const OID = { callsign: `${ARRL_OID}.1`, firstQsoDate: `${ARRL_OID}.2`, lastQsoDate: `${ARRL_OID}.3`, dxcc: `${ARRL_OID}.4` }

/** Returns the certificate's `details`, and the `secret` that signs with it: `{ privateKey, certificate }`, as PEM and base64 DER. */
export function openCertificateFile (bytes, password) {
  const bags = unlock(bytes, password).safeContents.flatMap(({ safeBags }) => safeBags)
  const key = bags.find(bag => bag.key)?.key
  if (!key) throw new Problem('lotw.file.noKey')
  const certificate = bags.find(({ cert }) => cert?.publicKey.n.equals(key.n))?.cert
  if (!certificate) throw new Problem('lotw.file.keyOnly')

  return {
    details: detailsOf(certificate),
    secret: { privateKey: pki.privateKeyToPem(key), certificate: util.encode64(asn1.toDer(pki.certificateToAsn1(certificate)).getBytes()) }
  }
}

function unlock (bytes, password) {
  let container
  try {
    container = asn1.fromDer(util.binary.raw.encode(bytes))
    return pkcs12.pkcs12FromAsn1(container, password)
  } catch (error) {
    if (/MAC could not be verified/.test(error.message)) throw new Problem('lotw.file.wrongPassword')
  }
  try {
    // An AES file takes the password in UTF-8 but its checksum, which has just passed, in UTF-16. forge has one spelling for both.
    return pkcs12.pkcs12FromAsn1({ ...container, value: container.value.slice(0, 2) }, util.encodeUtf8(password))
  } catch {
    throw new Problem('lotw.file.otherKind')
  }
}

function detailsOf ({ subject, extensions, serialNumber, validity }) {
  const extension = name => extensions.find(({ id }) => id === OID[name])?.value
  const callsign = subject.attributes.find(({ type }) => type === OID.callsign)?.value
  if (!callsign || !extension('dxcc') || !extension('firstQsoDate')) throw new Problem('lotw.file.notCallsign')

  const validTo = utcText(validity.notAfter)
  return {
    callsign: callsign.toUpperCase(),
    dxcc: Number(extension('dxcc')),
    serial: BigInt(`0x${serialNumber}`).toString(),
    validFrom: utcText(validity.notBefore),
    validTo,
    firstQsoDate: extension('firstQsoDate'),
    lastQsoDate: extension('lastQsoDate') ?? validTo.slice(0, 10)
  }
}
