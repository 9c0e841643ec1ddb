// The two ways that a path's times are told: the screen keeps local time, and a shared image UTC.

import moment from 'moment'

export const LOCAL_TIME = { name: 'local', at: time => moment(time) }
export const UTC = { name: 'utc', at: time => moment.utc(time) }
