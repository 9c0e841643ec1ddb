// Reads a log that a spreadsheet saved, a piece at a time.

import { dayOf } from '../adif/values'
import { bandAt } from '../bands'
import { Problem } from '../problem'

import { columnsOf, namesCallAndDate } from './columns'
import { DATE_ORDERS, dateAndTimeIn, orderShownBy, readDate } from './dates'
import { createRowReader, tidied } from './logRows'
import { isFrequencyUnit, readFrequency, unformatted } from './numbers'
import { createRowParser, findHeading } from './rows'

const PIECE_LENGTH = 32 * 1024
const LIKELY_UNITS = ['mhz', 'khz', 'hz']
const ORDER_OF_UNIT = [[/^dd?\W/, 'day-first'], [/^mm?\W/, 'month-first']]

/** Undefined if no row names a call and a date. Otherwise `{ isDated }`, which says that a date stands under that name. */
export function sniffCsvLog (start) {
  const heading = findHeading(start, namesCallAndDate)
  if (!heading) return undefined
  const at = columnsOf(heading.cells).findIndex(({ name }) => name === 'QSO_DATE')
  const lines = start.slice(heading.end).split(heading.newline)
  return { isDated: lines.some(line => dayOf(readDate(dateAndTimeIn(tidied(line.split(heading.delimiter)[at]).replace(/"/g, ''))[0]))) }
}

/**
 * Resolves to `{ next (), fraction () }`. `next` gives the next `{ number, record, skipped }` entries, and undefined at the end.
 * `pause` is awaited between the pieces of the first pass.
 */
export async function openCsvLog (text, { dateOrder, pause }) {
  const heading = findHeading(text, namesCallAndDate)
  const columns = columnsOf(heading.cells)
  const localTime = !columns.some(({ name }) => name === 'TIME_ON') && columns.find(({ isLocalTime }) => isLocalTime)
  if (localTime) throw new Problem('files.refused.localTime', { column: localTime.heading })

  const habits = await survey(rowsUnder(heading, text), columns, pause)
  const recordOf = createRowReader(withFrequencyUnit(columns, habits), { dateOrder: settledOrder(columns, habits, dateOrder), delimiter: heading.delimiter })
  const rows = rowsUnder(heading, text)
  const repeatsHeading = cells => cells.every((cell, index) => cell === heading.cells[index])
  // A separator inside an unquoted cell has pushed the others out of their columns.
  const overflows = cells => cells.slice(columns.length).some(cell => cell.trim())

  return {
    fraction: rows.fraction,
    next: () => rows.next()?.filter(({ cells }) => !repeatsHeading(cells)).map(({ cells, number }) => (
      { number, record: recordOf(cells), skipped: overflows(cells) ? 'files.skipped.tooManyCells' : undefined }
    ))
  }
}

function rowsUnder (heading, text) {
  const parse = createRowParser(heading, row => new Problem('files.refused.strayQuote', { row }))
  let position = heading.end
  return {
    fraction: () => Math.min(1, position / text.length),
    next () {
      if (position >= text.length) return undefined
      position += PIECE_LENGTH
      return parse(text.slice(position - PIECE_LENGTH, position), position >= text.length)
    }
  }
}

/** What only a whole column can tell: the first date that shows each order, and how many frequencies fit each unit. */
async function survey (rows, columns, pause) {
  const [dateAt, frequencyAt] = ['QSO_DATE', 'FREQ'].map(wanted => columns.findIndex(({ name }) => name === wanted))
  const habits = { dates: new Map(), mhz: 0, khz: 0, hz: 0 }
  for (let piece = rows.next(); piece; piece = rows.next()) {
    for (const { cells, number } of piece) {
      const figureAt = index => unformatted(tidied(cells[index]))
      const [date] = dateAndTimeIn(figureAt(dateAt))
      const order = orderShownBy(date)
      if (!habits.dates.has(order)) habits.dates.set(order, { date, row: number })
      const unit = LIKELY_UNITS.find(unit => bandAt(readFrequency(figureAt(frequencyAt), unit)))
      if (unit) habits[unit]++
    }
    await pause()
  }
  return habits
}

function withFrequencyUnit (columns, habits) {
  const commonest = LIKELY_UNITS.reduce((best, unit) => habits[unit] > habits[best] ? unit : best)
  const isUnstated = ({ name, unit }) => name.startsWith('FREQ') && !isFrequencyUnit(unit)
  return columns.map(column => isUnstated(column) ? { ...column, unit: commonest } : column)
}

function settledOrder (columns, { dates }, chosen) {
  const { unit } = columns.find(({ name }) => name === 'QSO_DATE')
  const shown = DATE_ORDERS.filter(order => dates.has(order))
  const order = shown.length === 1 ? shown[0] : chosen ?? ORDER_OF_UNIT.find(([pattern]) => pattern.test(unit))?.[1]
  if (!order && dates.has('either')) throw new Problem('files.dateOrder.unknown', dates.get('either'))
  return order
}
