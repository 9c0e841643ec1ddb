// Opens an ADI or CSV log as a source of records.

import { createAdiReader } from '../../tools/adif/readAdi'
import { openCsvLog } from '../../tools/csv/readCsvLog'
import { textOfBytes } from '../../tools/text'

const BYTES_PER_READ = 256 * 1024
const RECORDS_PER_STEP = 200

/**
 * Resolves to `{ next (), fraction (), userFields (), endedWhole () }`.
 * `next` gives the next `{ number, record, skipped }` entries, and undefined at the end.
 */
export async function openLog (file, kind, { dateOrder, step }) {
  const text = textOfBytes(await bytesOf(file, step))
  await step()
  return kind === 'adi' ? openAdi(text) : { ...await openCsvLog(text, { dateOrder, pause: step }), userFields: () => [], endedWhole: () => true }
}

async function bytesOf (file, step) {
  const bytes = new Uint8Array(file.size)
  for (let offset = 0; offset < file.size; offset += BYTES_PER_READ) {
    bytes.set(await file.read(offset, Math.min(BYTES_PER_READ, file.size - offset)), offset)
    await step()
  }
  return bytes
}

function openAdi (text) {
  const reader = createAdiReader(text)
  let number = 0
  return {
    next () {
      const records = reader.read(RECORDS_PER_STEP)
      return records.length > 0 ? records.map(record => ({ number: ++number, record })) : undefined
    },
    fraction: () => reader.position / text.length,
    userFields: () => reader.userFields,
    endedWhole: () => reader.endedWhole
  }
}
