// A contact in the forms that services take.

import { recordFromQso } from '../../../tools/adif/qsoRecord'
import { adiRecord } from '../../../tools/adif/writeAdi'

const isAscii = text => !/[^\0-\x7f]/.test(text)

function mapValues (record, change) {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]))
}

export function onlyFields (record, isWanted) {
  return Object.fromEntries(Object.entries(record).filter(([name, value]) => value && isWanted(name)))
}

/** Other programs' APP_ fields mean nothing to a service, and its own may hold ids from another logbook. */
export const standardRecord = qso => onlyFields(recordFromQso(qso), name => !name.startsWith('APP_'))

/**
 * ADI text with no header. Servers cut an upload at every <EOR> and <EOH> without minding lengths, and some read
 * the rest of a line after "#" as a remark. So those tags are disarmed inside values, and each field has its own line.
 */
export function adiForUpload (records, options) {
  const disarmed = value => value?.replace(/<(eo[rh])>/gi, '($1)')
  return records.map(record => adiRecord(mapValues(record, disarmed), { separator: '\n', ...options })).join('')
}

/** For a service whose character set and length unit are not known: in ASCII, every way of counting agrees. */
export async function inAscii (records) {
  if (records.every(record => Object.values(record).every(isAscii))) return records
  const { default: anyAscii } = await import('any-ascii')
  return records.map(record => mapValues(record, anyAscii))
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
