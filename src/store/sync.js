// Reads of the sync engine, and telling Auto Sync when it may run.

import { useEffect } from 'react'
import { AppState } from 'react-native'

import { watchOnline } from '../device/connectivity'

import { useStation } from './hooks'
import { stationApi } from './stationApi'

const syncRead = (build, read, providesTags = ['sync', 'log']) => build.query({ query: argument => station => read(station.sync, argument), providesTags })

export const {
  useAccountsQuery,
  useRunningQuery,
  useReasonsQuery,
  useContactsWithStatusQuery,
  useQsoSyncStatusQuery,
  useHeldContactsQuery,
  useLatestActivationQuery
} = stationApi.injectEndpoints({
  endpoints: build => ({
    accounts: syncRead(build, sync => sync.overview()),
    running: syncRead(build, sync => sync.running(), ['syncProgress']),
    reasons: syncRead(build, (sync, { accountId, status }) => sync.reasons(accountId, status)),
    contactsWithStatus: syncRead(build, (sync, { accountId, ...page }) => sync.contacts(accountId, page)),
    qsoSyncStatus: syncRead(build, (sync, qsoId) => sync.statusOf(qsoId)),
    heldContacts: syncRead(build, (sync, paging) => sync.review.list(paging), ['log']),
    latestActivation: syncRead(build, sync => sync.exports.latestActivation())
  })
})

/** Returns a function from a kind to its service's data. */
export function useServiceOf () {
  const { services } = useStation().sync
  return kind => services.find(service => service.kind === kind)
}

/** Called by the app itself, so the command's import and export start no round. */
export function useAutoSyncConditions () {
  const { auto } = useStation().sync

  useEffect(() => {
    // iOS is 'inactive' under a system dialog or the share sheet, when the operator has not left.
    let conditions = { foreground: AppState.currentState !== 'background', online: false }
    function report (changes) {
      conditions = { ...conditions, ...changes }
      auto.setConditions(conditions)
    }
    const appState = AppState.addEventListener('change', state => report({ foreground: state !== 'background' }))
    const stopWatching = watchOnline(online => report({ online }))
    return () => {
      appState.remove()
      stopWatching()
      report({ foreground: false })
    }
  }, [auto])
}
