// A simulator of every service and feed, as practice mode runs them. One with a `setUp (station)` adds its own account;
// for one with a `kind` and `values`, practice prints what to type into the account form.

import { createFeedSimulators } from './feeds/feedSimulators'
import { createQrzXmlSimulator } from './lookup/qrzXmlSimulator'
import { createPracticeLotw } from './lotw/practiceLotw'
import { createServiceSimulators } from './services'
import { CLUBLOG_APPLICATION_KEY } from './services/clublog'
import { DXQSO_VENDOR_TOKEN } from './services/dxqso'

export const SIMULATED_BUILD = { clubLogApplicationKey: CLUBLOG_APPLICATION_KEY, dxqsoVendorToken: DXQSO_VENDOR_TOKEN }

export function createSimulators () {
  return [
    createQrzXmlSimulator(),
    createPracticeLotw(),
    ...createFeedSimulators(),
    ...createServiceSimulators()
  ]
}
