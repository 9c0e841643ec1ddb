// Opens the store and the station together, since each reads from the other.

import { configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'

import { openStation } from '../station'

import { settingsChanged, operatorSettings } from './settings'
import { followChanges, stationApi } from './stationApi'

export async function openApp ({ storage, ...device }) {
  const extraArgument = {}
  const store = configureStore({
    reducer: {
      settings: persistReducer({ key: 'settings', version: 1, storage, timeout: 0 }, operatorSettings.reducer),
      [stationApi.reducerPath]: stationApi.reducer
    },
    middleware: defaults => defaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }).concat(stationApi.middleware)
  })
  const persistor = await new Promise(resolve => {
    const started = persistStore(store, null, () => resolve(started))
  })

  const settings = {
    get () {
      const { _persist, ...values } = store.getState().settings
      return values
    },
    merge: changes => store.dispatch(settingsChanged(changes))
  }
  const station = extraArgument.station = await openStation({ ...device, settings })
  const stopFollowing = followChanges(station, store.dispatch)

  async function close () {
    stopFollowing()
    store.dispatch(stationApi.util.resetApiState())
    await persistor.flush()
    await station.close()
  }
  return { store, station, settings, close }
}
