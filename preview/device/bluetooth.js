// The preview has no Bluetooth, and says so.

import { createEmitter } from '../../src/tools/emitter'
import { Problem } from '../../src/tools/problem'

export function createBluetooth () {
  return {
    events: createEmitter(),
    prepare: () => Promise.reject(new Problem('field.rig.needsPhone')),
    close: async () => {}
  }
}
