// Files that the operator picks, and files that the app hands to the share sheet.

import { fromBase64 } from '@exodus/bytes/base64.js'
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'
import RNFS from 'react-native-fs'
import Share from 'react-native-share'

const OUTGOING_FOLDER = `${RNFS.CachesDirectoryPath}/outgoing`

/** Resolves to `{ name, size, read (offset, length) → bytes, discard () }`, or undefined if the operator backs out. */
export async function pickFile () {
  const [picked] = await pick().catch(error => {
    if (error.code === errorCodes.OPERATION_CANCELED) return []
    throw error
  })
  if (!picked) return undefined

  // A content:// address cannot be read by position, so the file is copied to the cache first.
  const [copy] = await keepLocalCopy({ files: [{ uri: picked.uri, fileName: 'picked' }], destination: 'cachesDirectory' })
  if (copy.status !== 'success') throw new Error(copy.copyError)
  const path = decodeURIComponent(copy.localUri.replace('file://', ''))
  return {
    name: picked.name,
    size: Number((await RNFS.stat(path)).size),
    read: async (offset, length) => fromBase64(await RNFS.read(path, length, offset, 'base64')),
    discard: () => RNFS.unlink(path)
  }
}

let clearing

/** Resolves to `{ name, append (text, encoding) }`, to be given to `shareFiles`. Bytes are appended as 'base64'. */
export async function createFile (name) {
  const path = `${OUTGOING_FOLDER}/${name}`
  // What earlier runs shared has been taken by now, and may be large and private.
  await (clearing ??= RNFS.mkdir(OUTGOING_FOLDER).then(() => RNFS.unlink(OUTGOING_FOLDER)))
  await RNFS.mkdir(OUTGOING_FOLDER)
  await RNFS.writeFile(path, '')
  return { name, path, append: (text, encoding) => RNFS.appendFile(path, text, encoding) }
}

/** Resolves to false if the operator closes the share sheet without choosing. */
export async function shareFiles (files) {
  const { success } = await Share.open({ urls: files.map(({ path }) => `file://${path}`), failOnCancel: false })
  return success
}
