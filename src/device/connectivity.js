// Whether the phone has a network, as the system reports it.

import NetInfo from '@react-native-community/netinfo'

// Left to itself the library would call a Google address every minute to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false })

/**
 * Calls the listener with a boolean, now and at each change, and returns a function that stops it.
 * A network without internet counts, since a service may be a server at home.
 */
export function watchOnline (listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
}
