// Makes a callsign certificate file for any call, entity and dates. It is self-signed, so only the simulator takes it.

import { generateKeyPairSync } from 'node:crypto'

import forge from 'node-forge'

const { asn1, pkcs12, pki } = forge
const oid = last => `1.3.6.1.4.1.12348.1.${last}`

/** Returns the bytes of a .p12 file with no password. */
export function issueCertificate ({
  callsign = 'N0CALL',
  dxcc = 291,
  serial = 700001,
  validFrom = '2025-01-01T00:00:00Z',
  validTo = '2045-01-01T00:00:00Z',
  firstQsoDate = '2000-01-01',
  lastQsoDate = validTo.slice(0, 10)
} = {}) {
  const key = pki.privateKeyFromPem(generateKeyPairSync('rsa', { modulusLength: 1024 }).privateKey.export({ type: 'pkcs1', format: 'pem' }))
  const certificate = Object.assign(pki.createCertificate(), {
    publicKey: pki.setRsaPublicKey(key.n, key.e),
    serialNumber: serial.toString(16).padStart(6, '0'),
    validity: { notBefore: new Date(validFrom), notAfter: new Date(validTo) }
  })
  certificate.setSubject([{ type: oid(1), value: callsign }])
  certificate.setIssuer([{ name: 'commonName', value: 'Practice certificate' }])
  certificate.setExtensions([firstQsoDate, lastQsoDate, String(dxcc)].map((value, index) => ({ id: oid(index + 2), value })))
  certificate.sign(key)
  return Buffer.from(asn1.toDer(pkcs12.toPkcs12Asn1(key, [certificate], '', { algorithm: '3des' })).getBytes(), 'binary')
}

/** Imports a file as the operator would, with the `defaultGrid` and `region` given. */
export async function importCertificate (station, bytes, { password = '', ...location } = {}) {
  const { certificate, secret } = await station.lotw.open(bytes, password)
  await station.lotw.keep({ certificate: { ...certificate, ...location }, secret })
}
