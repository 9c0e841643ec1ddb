// Each feed with a subject that its simulator answers, and the shortest time that its provider allows between requests.

import { WA7BNM } from '../../extensions/feeds/contests'

export const FEED_CASES = [
  { feed: 'solarIndices', minutes: 15 },
  { feed: 'dailySolar', minutes: 15 },
  { feed: 'xray', minutes: 15 },
  { feed: 'aurora', minutes: 15 },
  { feed: 'pskReporter', subject: 'FN31', minutes: 5 },
  { feed: 'wspr', subject: 'FN', minutes: 5 },
  { feed: 'dxCluster', minutes: 2 },
  { feed: 'pota', minutes: 1 },
  { feed: 'contests', subject: WA7BNM.calendar, minutes: 720 }
]
