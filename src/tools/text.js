// Between bytes and text.

import { TextDecoder } from '@exodus/bytes/encoding-lite.js'
import { ensureString } from 'ensure-string'

export { utf8fromStringLoose as bytesOfText } from '@exodus/bytes/utf8.js'

// ensureString uses the global decoder: Hermes has none, and Node 20's gets windows-1252 wrong.
globalThis.TextDecoder = TextDecoder

export const textOfBytes = ensureString
