// The publisher's keys, from the .env file that the app was built with.

import Config from 'react-native-config'

export async function readBuildSettings () {
  return {
    clubLogApplicationKey: Config.CLUBLOG_APPLICATION_KEY,
    dxqsoVendorToken: Config.DXQSO_VENDOR_TOKEN,
    spotholeAddress: Config.SPOTHOLE_ADDRESS,
    hasMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY)
  }
}
