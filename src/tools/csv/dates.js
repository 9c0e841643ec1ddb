// Dates and times as spreadsheets and people spell them, turned into ADIF's. Each reader returns undefined for anything else.

import { adifDate, adifTime, DAY, MINUTE, SECOND, utcText } from '../time'

export const DATE_ORDERS = ['day-first', 'month-first']

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec']
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30)
const CENTURY_PIVOT = 30

const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)\.?$/
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)\.?$/
const SLASHED = /^(\d\d?)[/-](\d\d?)[/-](\d{4}|\d\d)$/
const DAY_NUMBER = /^(\d{5})([.,]\d+)?$/
const DATE_THEN_TIME = /^(.{6,}?)(?:T|,?\s+)(\d\d?:\d\d.*|\d{4}(?:\d\d)?Z)$/i
const DIGITS_THEN_TIME = /^(\d{8}|\d{4}-\d\d-\d\d)[T ](\d{4}|\d{6})$/
const CLOCK = /^(\d\d?)[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?$/i
const DAY_FRACTION = /^0[.,]\d{3,}$/
const THOUSANDS_MARK = /[., ](?=\d{3}$)/
const ZONE = /\s*(?:z|utc|gmt|([+-])(\d\d):?(\d\d)?)$/i

const two = number => String(number).padStart(2, '0')
const fullYear = year => year.length === 4 ? year : (Number(year) < CENTURY_PIVOT ? '20' : '19') + year
const compact = (year, month, day) => fullYear(year) + two(month) + two(day)
const afterDays = days => utcText(SPREADSHEET_EPOCH + Math.round(Number(days.replace(',', '.')) * DAY / SECOND) * SECOND)

/** Splits a cell that holds both into `[date, time]`. */
export function dateAndTimeIn (cell) {
  if (DAY_NUMBER.exec(cell)?.[2]) return [cell, adifTime(afterDays(cell))]
  return (DATE_THEN_TIME.exec(cell) ?? DIGITS_THEN_TIME.exec(cell))?.slice(1) ?? [cell]
}

/** For a slashed date: the one order that it can be in, or 'either'. */
export function orderShownBy (date) {
  const [, first, second] = SLASHED.exec(date)?.map(Number) ?? []
  if (first === second || Math.min(first, second) > 12) return undefined
  if (first > 12) return 'day-first'
  return second > 12 ? 'month-first' : 'either'
}

/** `order` settles a slashed date that could be read either way. */
export function readDate (text, order) {
  if (/^\d{8}$/.test(text)) return text
  if (DAY_NUMBER.test(text)) return adifDate(afterDays(text))
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? []
  if (year) return compact(year, month, day)

  const parts = DOTTED.exec(text) ?? SLASHED.exec(text)
  if (!parts) return readNamedMonth(text)
  const shown = orderShownBy(text)
  const isMonthFirst = (shown === 'either' ? order : shown) === 'month-first'
  return isMonthFirst ? compact(parts[3], parts[1], parts[2]) : compact(parts[3], parts[2], parts[1])
}

function readNamedMonth (text) {
  const month = text.toLowerCase().match(/[a-z]{3,}/g)?.map(word => MONTHS.indexOf(word.slice(0, 3)) + 1).find(Boolean)
  const numbers = text.match(/\d+/g) ?? []
  if (!month || numbers.length !== 2) return undefined
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers
  return compact(year, month, day)
}

export function readTime (cell) {
  const text = dateAndTimeIn(cell).pop().replace(ZONE, '')
  if (DAY_FRACTION.test(text)) return adifTime(afterDays(text))
  const digits = text.replace(THOUSANDS_MARK, '')
  if (/^\d{1,6}$/.test(digits)) return digits.length > 4 ? digits.padStart(6, '0') : `${digits.padStart(4, '0')}00`
  const [, hour, minute, second = '00', half] = CLOCK.exec(text) ?? []
  if (!hour) return undefined
  return two(half ? hour % 12 + (/p/i.test(half) ? 12 : 0) : hour) + minute + second
}

/** Takes ADIF's date and time, and the cell that the time came from, which may end in an offset such as +02:00. */
export function shiftedToUtc (date, time, cell) {
  const [, sign, hours, minutes = 0] = ZONE.exec(cell) ?? []
  const local = sign && Date.parse(`${date}${time}`.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:$6Z'))
  if (!local) return [date, time]
  const utc = utcText(local - Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE)
  return [adifDate(utc), adifTime(utc)]
}
