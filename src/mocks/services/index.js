// The simulated live services, as practice mode runs them.

import { createWavelog } from './wavelog'

export function createServiceSimulators () {
  return [createWavelog()]
}
