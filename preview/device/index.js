// What the station needs from a device, on Node, with everything kept in one data folder.

import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

import { send } from '../../src/device/transport'

import { createBluetooth } from './bluetooth'
import { openKeyFile } from './keyFile'
import { openPhotoFolder } from './photos'
import { openDriver } from './sqlite'
import { createUdp } from './udp'

export function openNodeDevice (folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const settings = openKeyFile(join(folder, 'settings.json'))
  return {
    driver: openDriver(join(folder, 'logbook.sqlite')),
    send,
    udp: createUdp(),
    bluetooth: createBluetooth(),
    secrets: openKeyFile(join(folder, 'secrets.json')),
    photos: openPhotoFolder(join(folder, 'photos')),
    storage: { getItem: settings.get, setItem: settings.set, removeItem: settings.remove },
    build: {
      clubLogApplicationKey: process.env.CLUBLOG_APPLICATION_KEY,
      spotholeAddress: process.env.SPOTHOLE_ADDRESS,
      dxqsoVendorToken: process.env.DXQSO_VENDOR_TOKEN
    }
  }
}
