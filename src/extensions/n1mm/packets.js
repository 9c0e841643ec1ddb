// Reads one datagram from N1MM Logger+, or from a logger that imitates it.

import { XMLParser, XMLValidator } from 'fast-xml-parser'
import moment from 'moment'

import { cleanCallsign, isCallsign } from '../../tools/callsigns'
import { textOfBytes } from '../../tools/text'
import { utcText } from '../../tools/time'

import { contactFields } from './contactFields'

const LARGEST_PACKET_BYTES = 16 * 1024
const KINDS = new Map([['contactinfo', 'new'], ['contactreplace', 'replace'], ['contactdelete', 'delete']])
const TIME_FORMATS = ['YYYY-MM-DD HH:mm:ss', 'M/D/YYYY h:mm:ss A', 'M/D/YYYY H:mm:ss']
const MALFORMED = { kind: 'malformed' }

const parser = new XMLParser({
  // Or a report of -08 becomes -8, and an id of digits is rounded.
  parseTagValue: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  htmlEntities: true,
  transformTagName: name => name.toLowerCase()
})

/**
 * The `kind` is 'malformed', 'other', or for a contact 'new', 'replace' or 'delete'. These three have `{ id, key, formerId, formerKey, fields }`.
 * A key is the call and the time, and serves as the id where the sender gives none. `former` is before an edit.
 */
export function readPacket (bytes) {
  const document = documentOf(bytes)
  if (!document) return MALFORMED
  const [[root, elements]] = Object.entries(document)
  if (!KINDS.has(root)) return { kind: 'other' }

  const texts = Object.fromEntries(Object.entries(elements).filter(([, text]) => text && typeof text === 'string'))
  const call = cleanCallsign(texts.call ?? '')
  const qsoDateTimeUtc = timeOf(texts.timestamp)
  if (!isCallsign(call) || !qsoDateTimeUtc) return MALFORMED

  const kind = KINDS.get(root)
  const key = `${call} ${qsoDateTimeUtc}`
  const formerKey = kind === 'replace' ? `${cleanCallsign(texts.oldcall ?? call)} ${timeOf(texts.oldtimestamp) ?? qsoDateTimeUtc}` : key
  const givenId = texts.id ?? texts.guid
  return { kind, id: givenId ?? key, key, formerId: givenId ?? formerKey, formerKey, fields: { call, qsoDateTimeUtc, ...contactFields(texts) } }
}

function documentOf (bytes) {
  if (bytes.length > LARGEST_PACKET_BYTES) return undefined
  // Some senders pad a packet, or leave an ampersand in a comment bare. Neither should cost the contact.
  const xml = textOfBytes(bytes).replace(/\0/g, '').trim().replace(/&(?!#?\w+;)/g, '&amp;')
  // The parser alone would accept a packet that was cut off.
  if (XMLValidator.validate(xml) !== true) return undefined
  try {
    const document = parser.parse(xml)
    return Object.keys(document).length === 1 ? document : undefined
  } catch {
    // It refuses some well-formed XML, such as an element named __proto__.
    return undefined
  }
}

/** N1MM's times are UTC, though they do not say so. */
function timeOf (text = '') {
  const tidied = text.replace(/ :/g, ':')
  const format = TIME_FORMATS.find(candidate => moment.utc(tidied, candidate, true).isValid())
  return format && utcText(moment.utc(tidied, format, true).valueOf())
}
