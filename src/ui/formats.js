// How times and frequencies are shown.

import moment from 'moment'

export { megahertz } from '../tools/frequencies'

export const utcClock = time => moment.utc(time).format('HH:mm')
export const utcDay = time => moment.utc(time).format('ddd D MMM YYYY')
export const utcMoment = time => moment.utc(time).format('D MMM YYYY HH:mm [UTC]')
export const utcSecond = time => moment.utc(time).format('D MMM YYYY HH:mm:ss [UTC]')
export const shortDay = time => moment.utc(time).format('D MMM YYYY')
export const timeAgo = (time, now) => moment(time).from(now)
