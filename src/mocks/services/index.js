// The simulated live services, as practice mode runs them: each has a little to download, and four have an account already.

import { recordFromQso } from '../../tools/adif/qsoRecord'
import { DAY } from '../../tools/time'
import { sampleContacts } from '../sampleLog'

import { fieldsNamed } from './adif'
import { createCloudlog } from './cloudlog'
import { createClubLog } from './clublog'
import { createDxqso } from './dxqso'
import { createEqsl } from './eqsl'
import { createHrdLog } from './hrdlog'
import { createQrzcq } from './qrzcq'
import { createQrzLogbook } from './qrzLogbook'
import { createWavelog } from './wavelog'
import { createWorldRadioLeague } from './worldRadioLeague'

const WITH_ACCOUNTS = ['wavelog', 'eqsl', 'qrz', 'dxqso']
const BASICS = ['CALL', 'QSO_DATE', 'TIME_ON', 'BAND', 'FREQ', 'MODE', 'SUBMODE', 'RST_SENT', 'RST_RCVD', 'GRIDSQUARE']

const basicsOf = qso => fieldsNamed(recordFromQso(qso), BASICS)

/** Three contacts that only the service has. Where it confirms, some of the log's own too. */
async function stock (simulator, station, seed) {
  const strangers = sampleContacts({ count: 3, seed, until: Date.now() - seed * DAY, spanMs: DAY })
  for (const qso of strangers) simulator.store?.(basicsOf(qso))
  const newest = (await station.logbook.page({}, { limit: 12 })).map(basicsOf)
  if (simulator.kind === 'eqsl') newest.slice(0, 8).forEach(simulator.store)
  if (simulator.kind === 'qrz') newest.slice(4).map(simulator.store).forEach(simulator.confirm)
}

export function createServiceSimulators () {
  const simulators = [
    createEqsl(),
    createClubLog(),
    createQrzLogbook(),
    createHrdLog(),
    createCloudlog(),
    createWavelog({ recent: true }),
    createDxqso(),
    createWorldRadioLeague(),
    createQrzcq()
  ]
  return simulators.map((simulator, index) => ({
    ...simulator,
    async setUp (station) {
      await stock(simulator, station, index + 2)
      if (WITH_ACCOUNTS.includes(simulator.kind)) await station.sync.accounts.create(simulator.kind, simulator.values)
    }
  }))
}
