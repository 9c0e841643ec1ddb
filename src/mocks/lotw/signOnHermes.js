// An entry for the Hermes VM: opens a certificate file, signs contacts, and returns the gzipped file with the time that each step took.

import { openCertificateFile } from '../../extensions/services/lotw/certificateFile'
import { signedFile, textToSign } from '../../extensions/services/lotw/signedFile'
import { createSigner } from '../../extensions/services/lotw/signer'

export function run ({ file, password, entries }) {
  const startedAt = Date.now()
  const { details, secret } = openCertificateFile(Uint8Array.from(file), password)
  const openedAt = Date.now()
  const sign = createSigner(secret.privateKey)
  const signed = entries.map(entry => ({ ...entry, signature: sign(textToSign(entry)) }))
  const signedAt = Date.now()
  const gzipped = signedFile(secret.certificate, signed)
  return { openMs: openedAt - startedAt, signMs: signedAt - openedAt, packMs: Date.now() - signedAt, details, gzipped: Array.from(gzipped) }
}
