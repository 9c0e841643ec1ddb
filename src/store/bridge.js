// The state of the N1MM bridge, and keeping it open while its switch is on.

import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'

import { useSetting, useStation } from './hooks'
import { stationApi } from './stationApi'

export const { useBridgeStatusQuery, useBridgeAddressesQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    bridgeStatus: build.query({ query: () => station => station.bridge.status(), providesTags: ['bridge'] }),
    bridgeAddresses: build.query({ query: () => station => station.bridge.addresses() })
  })
})

/** Called by the app itself, so the command's import and export open no port. */
export function useBridgeWhileOn () {
  const { bridge } = useStation()
  const [isOn] = useSetting('n1mmOn')
  const [port] = useSetting('n1mmPort')

  useEffect(() => {
    if (!isOn) return
    bridge.listen(port)
    // iOS takes a suspended app's sockets away, and a refusal may have been lifted in the phone's settings.
    const returns = AppState.addEventListener('change', state => {
      if (state === 'active' && (Platform.OS === 'ios' || bridge.status().phase === 'disabled')) bridge.listen(port)
    })
    return () => {
      returns.remove()
      bridge.stop()
    }
  }, [bridge, isOn, port])
}
