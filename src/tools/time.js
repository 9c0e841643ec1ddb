// Times are stored as UTC text to the second (2026-06-10T12:00:15Z), which sorts and compares as it reads.

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export function utcText (millis) {
  return `${new Date(millis).toISOString().slice(0, 19)}Z`
}

export function adifDate (utc) {
  return utc.slice(0, 4) + utc.slice(5, 7) + utc.slice(8, 10)
}

export function adifTime (utc) {
  return utc.slice(11, 13) + utc.slice(14, 16) + utc.slice(17, 19)
}

/** Whether the text is a day of the calendar, as YYYY-MM-DD. */
export function isDay (text) {
  const millis = Date.parse(`${text}T00:00:00Z`)
  return !Number.isNaN(millis) && utcText(millis).slice(0, 10) === text
}
