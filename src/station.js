// The one place where the app's parts are put together. It runs the same on a phone, in a test and in the command.

import { createSpotsSource } from './extensions/feeds/spotsSource'
import { createHttp } from './extensions/http'
import { createLookup } from './extensions/lookup/lookup'
import { createBridge } from './extensions/n1mm/bridge'
import { createRig } from './extensions/rig/rig'
import { SERVICES } from './extensions/services'
import { createCertificateStore } from './extensions/services/lotw/certificateStore'
import { openDatabase } from './logbook/database'
import { createEntry } from './logbook/entry'
import { createFiles } from './logbook/files'
import { createLogbook } from './logbook/logbook'
import { createStatistics } from './logbook/statistics'
import { createWorkedPlaces } from './logbook/workedPlaces'
import { createSync } from './sync'
import { systemClock } from './tools/clock'

/**
 * `driver`, `send`, `secrets`, `photos`, `udp` and `bluetooth` come from the device. `settings` is `{ get (), merge (changes) }`.
 * `build` holds the publisher's keys. `lookupService` stands in for QRZ in a test.
 */
export async function openStation ({
  driver,
  send,
  secrets,
  photos,
  udp,
  bluetooth,
  lookupService,
  settings,
  build = {},
  clock = systemClock,
  services = SERVICES
}) {
  const db = await openDatabase(driver)
  const http = createHttp({ send, clock })
  const logbook = createLogbook({ db, clock })
  const parts = { db, http, secrets, settings, build, clock, logbook }
  const sync = createSync({ ...parts, services })
  const lookup = createLookup({ ...parts, photos, lookupService })
  const bridge = createBridge({ ...parts, udp })
  const rig = createRig({ ...parts, bluetooth })

  return {
    changes: db.changes,
    clock: parts.clock,
    logbook,
    sync,
    lotw: createCertificateStore({ ...parts, accounts: sync.accounts }),
    entry: createEntry(parts),
    lookup,
    files: createFiles({ ...parts, sync, lookup }),
    bridge,
    rig,
    feeds: createSpotsSource(parts),
    places: createWorkedPlaces(parts),
    statistics: createStatistics(parts),
    hasMapsKey: Boolean(build.hasMapsKey),
    async close () {
      await Promise.all([sync.stop(), bridge.close(), rig.disconnect()])
      await db.close()
    }
  }
}
