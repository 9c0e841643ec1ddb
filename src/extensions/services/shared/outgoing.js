// A contact in the forms that services take.

import { recordFromQso } from '../../../tools/adif/qsoRecord'
import { adiRecord } from '../../../tools/adif/writeAdi'
import { chunked } from '../../../tools/lists'
import { adifTime } from '../../../tools/time'

const CONTACTS_PER_STEP = 200

const isAscii = text => !/[^\0-\x7f]/.test(text)

function mapValues (record, change) {
  const changed = {}
  for (const name in record) changed[name] = record[name] && change(record[name])
  return changed
}

/** Empty fields are left out too. */
export function onlyFields (record, isWanted = () => true) {
  const wanted = {}
  for (const name in record) {
    if (record[name] && isWanted(name)) wanted[name] = record[name]
  }
  return wanted
}

/** Without other programs' APP_ fields, and with the contact's time even where an import kept an impossible one for export. */
export function standardRecord (qso) {
  const record = onlyFields(recordFromQso(qso), name => !name.startsWith('APP_'))
  return Object.assign(record, { TIME_ON: adifTime(qso.qsoDateTimeUtc) })
}

/**
 * ADI text with no header. Servers cut an upload at every <EOR> and <EOH> without minding lengths, and some read
 * the rest of a line after "#" as a remark. So those tags are disarmed inside values, and each field has its own line.
 */
export function adiForUpload (records, options) {
  const disarmed = value => value.includes('<') ? value.replace(/<(eo[rh])>/gi, '($1)') : value
  return records.map(record => adiRecord(mapValues(record, disarmed), { separator: '\n', ...options })).join('')
}

/** For a service whose character set and length unit are not known: in ASCII, every way of counting agrees. */
export async function inAscii (records) {
  if (records.every(record => Object.values(record).every(isAscii))) return records
  const { default: anyAscii } = await import('any-ascii')
  return records.map(record => mapValues(record, anyAscii))
}

/** Each contact's ADI text in ASCII. A batch may be thousands, so the screen gets its turn in between. */
export async function asciiAdiOfEach (qsos, recordOf, clock) {
  const texts = []
  for (const step of chunked(qsos, CONTACTS_PER_STEP)) {
    if (texts.length > 0) await clock.breathe()
    for (const record of await inAscii(step.map(recordOf))) texts.push(adiForUpload([record]))
  }
  return texts
}

/** ADIF's fields under lower-case names, as the JSON interfaces take them. */
export function jsonRecord (qso) {
  return Object.fromEntries(Object.entries(standardRecord(qso)).map(([name, value]) => [name.toLowerCase(), value]))
}

/**
 * An edit changes only the fields that it names, so these go as blanks when a contact no longer has them.
 * Name, QTH and grid are not among them: services fill those in from callbooks.
 */
export const BLANKS_OF_AN_EDIT = { comment: '', pota_ref: '', sota_ref: '', wwff_ref: '', prop_mode: '', sat_name: '', sat_mode: '' }

/** 2026-06-10 12:00:15 */
export const sqlTime = utc => utc.slice(0, 19).replace('T', ' ')
