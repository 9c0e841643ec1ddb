// react-native-share: keeps what was shared, and can be told that the operator backs out.

import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

export const shareSheet = { files: [], cancels: false }

beforeEach(() => { Object.assign(shareSheet, { files: [], cancels: false }) })

export default {
  async open ({ url, urls = [url] }) {
    if (shareSheet.cancels) return { success: false, dismissedAction: true, message: 'CANCELED' }
    const paths = urls.map(address => decodeURIComponent(address.replace('file://', '')))
    shareSheet.files.push(...paths.map(path => ({ name: basename(path), text: readFileSync(path, 'utf8') })))
    return { success: true, message: '' }
  }
}
