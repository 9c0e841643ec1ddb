// A simulator of every service and feed, as practice mode runs them. One with a `setUp (station)` adds its own account.

import { createQrzXmlSimulator } from './lookup/qrzXmlSimulator'
import { createServiceSimulators } from './services'

export const SIMULATED_BUILD = { clubLogApplicationKey: 'simulated-application-key', dxqsoVendorToken: 'simulated-vendor-token' }

export function createSimulators () {
  return [
    createQrzXmlSimulator(),
    ...createServiceSimulators()
  ]
}
