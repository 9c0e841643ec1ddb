// Which ADIF field a spreadsheet's column holds.

import { ADIF_NAME_OF, HELD_FIELD } from '../qsoFields'

import { unguarded } from './rows'

const EVERYDAY_NAMES = {
  CALL: 'callsign, their call, their callsign, his call, dx call, call worked, callsign worked, station worked, worked, station, rufzeichen, indicatif, indicativo',
  QSO_DATE: 'date, utc date, date utc, date on, start date, date time, date time utc, utc date time, qso date time, timestamp, datum, fecha',
  TIME_ON: 'time, utc, gmt, zulu, utc time, time utc, qso time, start time, time start, start, zeit, uhrzeit, heure, hora',
  TIME_OFF: 'end time, time end',
  QSO_DATE_OFF: 'end date, date off',
  FREQ: 'frequency, qrg, tx freq, tx frequency, frequenz',
  FREQ_RX: 'rx freq, rx frequency',
  BAND_RX: 'rx band',
  RST_SENT: 'sent, snt, rst s, rst tx, tx rst, sent rst, report sent, rpt sent, his rst, their rst',
  RST_RCVD: 'rcvd, rcv, recd, received, rst r, rst rx, rx rst, rst received, rst recv, rst recd, rst rcv, rcvd rst, received rst, report received, report rcvd, rpt rcvd, my rst',
  QTH: 'location, city, town',
  GRIDSQUARE: 'grid, locator, loc, their grid, grid locator, maidenhead',
  MY_GRIDSQUARE: 'my grid, my locator',
  STATION_CALLSIGN: 'my call, my callsign, own call, station call',
  COMMENT: 'comments, remark, remarks',
  NOTES: 'note',
  TX_PWR: 'power, pwr, tx power, watts',
  POTA_REF: 'pota, park',
  MY_POTA_REF: 'my pota, my park',
  SOTA_REF: 'sota, summit',
  MY_SOTA_REF: 'my sota, my summit',
  WWFF_REF: 'wwff',
  MY_WWFF_REF: 'my wwff',
  CONTEST_ID: 'contest',
  SAT_NAME: 'satellite',
  PROP_MODE: 'propagation',
  CNTY: 'county',
  CQZ: 'cq zone',
  ITUZ: 'itu zone',
  QSL_RCVD: 'qsl received'
}
// "Station" is the call only where there is no "Callsign".
const VAGUE_NAMES = /^(station|worked|start)$/i
const BRACKETED = /[([]([^)\]]*)[)\]]/
const TRAILING_UNIT = /(?:^|[\s_/])(?:in )?([kmg]?hz)$/i
const LOCAL_TIME = /local|(UTC|GMT) ?[+-] ?0?[1-9]|\b([ECMP][SD]T|CES?T|BST|JST|AE[SD]T)\b/i

const squashed = text => text.toUpperCase().replace(/[^A-Z0-9\u00C0-\uFFFF]/g, '')
const byKey = pairs => new Map(pairs.map(([spelling, name]) => [squashed(spelling), name]))
const ADIF_NAMES = byKey([...Object.values(ADIF_NAME_OF), ...Object.keys(EVERYDAY_NAMES)].map(name => [name, name]))
const ALIASES = byKey(Object.entries(EVERYDAY_NAMES).flatMap(([name, list]) => list.split(',').map(alias => [alias, name])))

function readHeading (heading) {
  const unit = (BRACKETED.exec(heading) ?? TRAILING_UNIT.exec(heading.trim()))?.[1] ?? ''
  const bare = heading.replace(BRACKETED, '').trim().replace(TRAILING_UNIT, '')
  // "RST (sent)" is named by its bracket, and "kHz" by its unit alone.
  const keys = [squashed(heading), squashed(bare) || (TRAILING_UNIT.test(unit) && 'FREQ')]
  const isLocalTime = /time/i.test(heading) && LOCAL_TIME.test(heading)
  const nameIn = names => isLocalTime ? undefined : names.get(keys[0]) ?? names.get(keys[1])
  return { heading, unit: unit.trim().toLowerCase(), isLocalTime, adifName: nameIn(ADIF_NAMES), alias: nameIn(ALIASES) }
}

/** Each column as `{ name, unit, heading, isLocalTime, isVerbatim }`. One that names no known field keeps its own name, made fit for a tag. */
export function columnsOf (headings) {
  // Only this app's own export has this column. Its names and its text come back to the letter.
  if (headings.includes(HELD_FIELD)) return headings.map(heading => ({ name: unguarded(heading), unit: 'mhz', isVerbatim: true }))

  const columns = headings.map(heading => readHeading(heading.normalize('NFKC')))
  const taken = new Set()
  const claim = (column, name) => {
    if (column.name || !name || taken.has(name)) return
    column.name = name
    taken.add(name)
  }

  for (const column of columns) claim(column, column.adifName)
  for (const column of columns) claim(column, !VAGUE_NAMES.test(column.heading.trim()) && column.alias)
  for (const column of columns) claim(column, column.alias)
  columns.forEach((column, index) => {
    const ownName = column.heading.toUpperCase().replace(/[<>:,{}()[\]]/g, ' ').trim().replace(/\s+/g, '_')
    claim(column, ownName)
    claim(column, `${ownName || 'COLUMN'}_${index + 1}`)
  })
  return columns
}

export function namesCallAndDate (headings) {
  const names = columnsOf(headings).map(({ name }) => name)
  return names.includes('CALL') && names.includes('QSO_DATE')
}
