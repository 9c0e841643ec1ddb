// The rule of each input of a contact. A rule takes trimmed text that is not empty, and returns the value or throws a Problem.

import { SUBMODES_BY_MODE } from '../data/modes'
import { SATELLITES } from '../data/satellites'

import { cleanCallsign, isCallsign } from './callsigns'
import { readFrequency } from './frequencies'
import { cleanGrid, isGrid } from './grids'
import { distinct } from './lists'
import { Problem } from './problem'
import { isReference, splitReferences } from './references'
import { isDay } from './time'

const FIRST_ADIF_DAY = '1930-01-01'

const squeezed = name => name.toUpperCase().replace(/[\s\-_/]/g, '')
const MODE_NAMES = Object.entries(SUBMODES_BY_MODE).flat(2)
const MODE_BY_SPELLING = new Map([
  ...MODE_NAMES.map(name => [squeezed(name), name]),
  ['PACKET', 'PKT'],
  ['BPSK31', 'PSK31'],
  ['BPSK63', 'PSK63'],
  ['JS8CALL', 'JS8']
])
const SATELLITE_BY_SPELLING = new Map(SATELLITES.flatMap(({ name, aliases }) => [name, ...aliases].map(spelling => [squeezed(spelling), name])))

/** The modes and submodes whose names start with the text. */
export function modesStartingWith (text) {
  return MODE_NAMES.filter(name => squeezed(name).startsWith(squeezed(text)))
}

function refuse (key, values) {
  throw new Problem(key, values)
}

const asTyped = text => text
const capitals = text => text.toUpperCase()
const callsign = text => isCallsign(cleanCallsign(text)) ? cleanCallsign(text) : refuse('common.badCallsign')
const grid = text => isGrid(text) ? cleanGrid(text) : refuse('common.badGrid')
const frequency = text => readFrequency(text) ?? refuse('entry.badFrequency')
const mode = text => MODE_BY_SPELLING.get(squeezed(text)) ?? refuse('entry.badMode')
const satellite = text => SATELLITE_BY_SPELLING.get(squeezed(text)) ?? capitals(text)
const serial = text => /^\d{1,9}$/.test(text) ? Number(text) : refuse('entry.badSerial')
// Morse operators send N for 9.
const report = text => capitals(text).replace(/^[1-5][\dN]{2}$/, cut => cut.replace(/N/g, '9'))

function day (text) {
  if (!isDay(text)) refuse('common.badDay')
  return text < FIRST_ADIF_DAY ? refuse('entry.dayTooEarly') : text
}

function timeOfDay (text) {
  const [, hours, minutes, seconds = '00'] = text.match(/^([01]?\d|2[0-3])[:. ]?([0-5]\d)(?:[:. ]?([0-5]\d))? ?(?:z|utc)?$/i) ?? refuse('entry.badTime')
  return `${hours.padStart(2, '0')}:${minutes}:${seconds}`
}

/** The hyphen before the number may be left out, as it is on the air. Only parks can be worked several at a time. */
const references = program => text => {
  const list = distinct(splitReferences(text.replace(/([A-Z])[ –—]?(\d{3,5})\b/gi, '$1-$2')))
  const isSound = list.length > 0 && list.every(reference => isReference(program, reference)) && (program === 'POTA' || list.length === 1)
  return isSound ? list.join(',') : refuse(`entry.badReference.${program}`)
}

export const INPUT_RULES = {
  call: callsign,
  rstSent: report,
  rstRcvd: report,
  freqMHz: frequency,
  band: asTyped,
  mode,
  potaRef: references('POTA'),
  myPotaRef: references('POTA'),
  sotaRef: references('SOTA'),
  mySotaRef: references('SOTA'),
  wwffRef: references('WWFF'),
  myWwffRef: references('WWFF'),
  contestId: capitals,
  stx: serial,
  srx: serial,
  stxString: capitals,
  srxString: capitals,
  propMode: asTyped,
  satName: satellite,
  satMode: capitals,
  freqRxMHz: frequency,
  date: day,
  time: timeOfDay,
  name: asTyped,
  qth: asTyped,
  gridsquare: grid,
  myGrid: grid,
  myCall: callsign,
  comment: asTyped,
  notes: asTyped
}
