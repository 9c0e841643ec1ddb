// Between a row of a log in a spreadsheet and an ADIF record.

import { dayOf, timeOf } from '../adif/values'
import { cleanCallsign } from '../callsigns'

import { dateAndTimeIn, readDate, readTime, shiftedToUtc } from './dates'
import { readBand, readFrequency, readNumber, unformatted } from './numbers'
import { unguarded } from './rows'

// For each kind of column, the first that fits. The contact's date and time are read afterwards, together.
const READERS = [
  [/^(CALL|STATION_CALLSIGN|OPERATOR)$/, cleanCallsign],
  [/^FREQ(_RX)?$/, (cell, { unit }) => readFrequency(cell, unit)?.toFixed(6)],
  [/^BAND(_RX)?$/, readBand],
  [/^TIME_OFF$/, readTime],
  [/^(QSO_DATE|TIME_ON|RST_(SENT|RCVD)|S[RT]X|CQZ|ITUZ|DXCC)$/, cell => cell],
  [/DATE(_OFF)?$/, (cell, { dateOrder }) => readDate(cell, dateOrder)],
  [/^([TR]X_PWR|DISTANCE|ANT_(AZ|EL)|(MY_)?ALTITUDE|[AK]_INDEX|AGE|MAX_BURSTS)$/, (cell, { delimiter }) => readNumber(cell, delimiter)]
]
// What a spreadsheet needs in order to keep leading zeros.
const TEXT_FORMULA = /^="(.*)"$/

/** Returns a function from a row's cells to its record. */
export function createRowReader (columns, { dateOrder, delimiter }) {
  const readers = columns.map(({ name, unit, isVerbatim }) => {
    const [, read] = READERS.find(([pattern]) => pattern.test(name)) ?? []
    return read && (!isVerbatim || name.startsWith('FREQ')) ? cell => read(unformatted(cell), { unit, dateOrder, delimiter }) ?? cell : cell => cell
  })

  return cells => {
    const record = {}
    columns.forEach(({ name, isVerbatim }, index) => {
      const cell = unguarded(isVerbatim ? cells[index] ?? '' : tidied(cells[index]))
      if (cell) record[name] = readers[index](cell)
    })
    if (record.QSO_DATE) readMoment(record, dateOrder)
    return record
  }
}

export function tidied (cell = '') {
  return cell.trim().normalize().replace(TEXT_FORMULA, '$1')
}

function readMoment (record, dateOrder) {
  const [dateText, timeBesideDate] = dateAndTimeIn(record.QSO_DATE)
  const date = readDate(dateText, dateOrder)
  if (!dayOf(date)) return

  const timeText = record.TIME_ON ?? timeBesideDate
  const time = timeText && readTime(timeText)
  record.QSO_DATE = date
  if (timeOf(time)) [record.QSO_DATE, record.TIME_ON] = shiftedToUtc(date, time, timeText)
  else if (timeText) record.TIME_ON = timeText
}

/** The date and time get separators, or a spreadsheet would take them for numbers. */
export function rowOf (record, names) {
  const spelled = { ...record, QSO_DATE: dayOf(record.QSO_DATE) ?? record.QSO_DATE, TIME_ON: timeOf(record.TIME_ON) ?? record.TIME_ON }
  return names.map(name => spelled[name])
}
