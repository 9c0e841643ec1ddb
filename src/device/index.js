// What the station needs from the device.

import { readBuildSettings } from './buildSettings'
import { secrets } from './secrets'
import { openDriver } from './sqlite'
import { storage } from './storage'
import { send } from './transport'

export async function openDevice () {
  return {
    driver: openDriver(),
    send,
    secrets,
    storage,
    build: await readBuildSettings()
  }
}
