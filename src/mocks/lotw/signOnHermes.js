// An entry for the Hermes VM: opens a certificate file, signs contacts, and returns the gzipped file with the time that each step took.

import { gzipSync } from 'fflate'

import { openCertificateFile } from '../../extensions/services/lotw/certificateFile'
import { signedFileText, textToSign } from '../../extensions/services/lotw/signedFile'
import { createSigner } from '../../extensions/services/lotw/signer'
import { bytesOfText } from '../../tools/text'

export function run ({ file, password, entries }) {
  const startedAt = Date.now()
  const { details, secret } = openCertificateFile(Uint8Array.from(file), password)
  const openedAt = Date.now()
  const sign = createSigner(secret.privateKey)
  const signed = entries.map(entry => ({ ...entry, signature: sign(textToSign(entry)) }))
  const signedAt = Date.now()
  const gzipped = gzipSync(bytesOfText(signedFileText(secret.certificate, signed)))
  return { details, gzipped: Array.from(gzipped), openMs: openedAt - startedAt, signMs: signedAt - openedAt, packMs: Date.now() - signedAt }
}
