// @react-native-documents/picker: hands over the file that a test has chosen, or acts as if the operator backed out.

import { mkdtempSync, writeFileSync } from 'node:fs'
import { pathToFileURL } from 'node:url'

import RNFS from '../react-native-fs'

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }

let chosen

export function willPick (name, contents) {
  chosen = { name, contents }
}

export async function pick () {
  if (!chosen) throw Object.assign(new Error('user canceled the document picker'), { code: errorCodes.OPERATION_CANCELED })
  return [{ uri: 'content://documents/1', name: chosen.name }]
}

export async function keepLocalCopy ({ files: [{ uri, fileName }] }) {
  const path = `${mkdtempSync(`${RNFS.CachesDirectoryPath}/copy-`)}/${fileName}`
  writeFileSync(path, chosen.contents)
  chosen = undefined
  return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href }]
}
