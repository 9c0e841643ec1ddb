// Contests, from the iCalendar address that the operator chose.

import { DAY, HOUR, utcText } from '../../tools/time'

import { textIn } from './values'

export const WA7BNM = {
  name: 'WA7BNM Contest Calendar',
  url: 'https://www.contestcalendar.com',
  calendar: 'https://www.contestcalendar.com/fivewkcal.ics',
  terms: 'https://www.contestcalendar.com/terms.php'
}

const LOOK_AHEAD = 35 * DAY
const MOST_REPEATS = 2000

/** The https address of a calendar as the operator typed it, or undefined if it is not one. */
export function calendarAddress (text) {
  const address = text.trim().replace(/^(webcal|https):/i, 'https:')
  return /^https:\/\/[\w.-]+(:\d+)?\/\S*$/.test(address) ? address : undefined
}

/** Its subject is the address. Stores `{ name, start, end }` for each operating period, soonest first. */
export const contests = {
  paceMs: 12 * HOUR,
  pacedBySubject: true,
  credit (address) {
    const [url, host] = address.match(/^https:\/\/([^/]+)/)
    return url === WA7BNM.url ? { name: WA7BNM.name, url } : { name: host, url }
  },
  request: ({ subject }) => ({ url: subject, enteredAddress: subject }),

  async read (text, clock) {
    const { default: ICAL } = await import('ical.js')
    const calendar = new ICAL.Component(ICAL.parse(text))
    if (calendar.name !== 'vcalendar') throw new Error('Not a calendar')

    const periods = []
    for (const component of calendar.getAllSubcomponents('vevent')) {
      periods.push(...periodsOf(new ICAL.Event(component), clock.now() + LOOK_AHEAD))
    }
    return periods.filter(({ name, end }) => name && Date.parse(end) > clock.now()).sort((one, other) => Date.parse(one.start) - Date.parse(other.start))
  }
}

function periodsOf (event, until) {
  const period = ({ startDate, endDate }) => ({ name: textIn(event.summary), start: timeText(startDate), end: timeText(endDate) })
  try {
    // A repeat that was moved is listed by the event that it belongs to.
    if (event.isRecurrenceException()) return []
    if (!event.isRecurring()) return [period(event)]

    const [repeats, periods] = [event.iterator(), []]
    for (let start = repeats.next(); start?.toJSDate() < until && periods.length < MOST_REPEATS; start = repeats.next()) {
      periods.push(period(event.getOccurrenceDetails(start)))
    }
    return periods
  } catch {
    // One event with a missing or malformed time does not spoil the rest.
    return []
  }
}

const timeText = time => utcText(time.toUnixTime() * 1000)
