// What the station needs from the device.

import { createBluetooth } from './bluetooth'
import { readBuildSettings } from './buildSettings'
import { photos } from './photos'
import { secrets } from './secrets'
import { openDriver } from './sqlite'
import { storage } from './storage'
import { send } from './transport'
import { createUdp } from './udp'

export async function openDevice () {
  return {
    driver: openDriver(),
    send,
    udp: createUdp(),
    bluetooth: createBluetooth(),
    secrets,
    photos,
    storage,
    build: await readBuildSettings()
  }
}
