// Passwords, keys and certificates, in the Keychain or the Android Keystore. They never leave this phone.

import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

export const secrets = {
  async get (name) {
    const found = await getGenericPassword({ service: name })
    return found ? found.password : undefined
  },
  set: (name, text) => setGenericPassword(name, text, { service: name, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  remove: name => resetGenericPassword({ service: name })
}
