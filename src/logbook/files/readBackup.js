// Reads a backup file a piece at a time, and refuses one that is not whole.

import { checkHead, damagedBackup } from '../../tools/backup/format'
import { textOfBytes } from '../../tools/text'

const BYTES_PER_READ = 256 * 1024
const LF = 10

/** Calls `onHead (head)`, then `onItems (section, items, fraction)` until the file ends. */
export async function readBackup (file, backup, { onHead, onItems }) {
  let parse, missing
  let offset = 0

  while (offset < file.size) {
    const bytes = await wholeLinesAt(file, offset)
    offset += bytes.length
    const piece = textOfBytes(bytes)
    parse ??= backup.createParser(piece)

    for (const { head, section, items } of parse(piece, offset === file.size)) {
      if (!missing) {
        checkHead(head)
        missing = { ...head.counts }
        await onHead(head)
      } else {
        if (!Array.isArray(items) || !(missing[section] >= items.length)) throw damagedBackup()
        missing[section] -= items.length
        await onItems(section, items, offset / file.size)
      }
    }
  }
  if (!missing || Object.values(missing).some(Boolean)) throw damagedBackup()
}

/** Stops short of a line feed, so that no character is split and no piece begins with what could pass for a byte order mark. */
async function wholeLinesAt (file, offset) {
  for (let length = BYTES_PER_READ; ; length *= 2) {
    if (offset + length >= file.size) return file.read(offset, file.size - offset)
    const bytes = await file.read(offset, length)
    const end = bytes.lastIndexOf(LF)
    if (end > 0) return bytes.subarray(0, end)
  }
}
