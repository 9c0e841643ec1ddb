// Every feed. Each is `{ host, paceMs, credit (subject), request ({ subject, build }), read (text, clock) }`.
// `read` returns what is stored, and throws on a reply of the wrong shape, so that one never passes for an empty list.

import { aurora } from './aurora'
import { contests } from './contests'
import { dxCluster } from './dxCluster'
import { pota } from './pota'
import { pskReporter } from './pskReporter'
import { dailySolar, solarIndices, xray } from './solar'
import { wspr } from './wspr'

export const FEEDS = { solarIndices, dailySolar, xray, aurora, pskReporter, wspr, dxCluster, pota, contests }
