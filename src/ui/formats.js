// How times and frequencies are shown.

import moment from 'moment'

export const utcClock = time => moment.utc(time).format('HH:mm')
export const utcDay = time => moment.utc(time).format('ddd D MMM YYYY')
export const utcMoment = time => moment.utc(time).format('D MMM YYYY HH:mm [UTC]')
export const timeAgo = (time, now) => moment(time).from(now)

/** At least kilohertz, and finer only where the frequency is: 14.074, 7.0305. */
export function megahertz (freqMHz) {
  return freqMHz.toFixed(6).replace(/0{1,3}$/, '')
}
