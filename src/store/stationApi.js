// Reads from the station, cached by RTK Query and read again whenever the station reports a change to their topic.

import { createApi } from '@reduxjs/toolkit/query/react'

import { messageOf } from '../tools/problem'

/** An endpoint's `query` returns a function of the station. Its tags are topics. */
export const stationApi = createApi({
  reducerPath: 'station',
  tagTypes: ['log', 'sync', 'syncProgress', 'imports', 'lookup', 'bridge', 'rig', 'feeds', 'places'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
  async baseQuery (read, { extra }) {
    try {
      return { data: await read(extra.station) ?? null }
    } catch (error) {
      return { error: messageOf(error) }
    }
  }
})

const QUIET_MS = 200

/** The first change shows at once; a burst of them, as in a sync, is gathered into a few. */
export function followChanges (station, dispatch) {
  const topics = new Set()
  let timer

  function refresh () {
    timer = undefined
    if (topics.size === 0) return
    dispatch(stationApi.util.invalidateTags(Array.from(topics)))
    topics.clear()
    timer = setTimeout(refresh, QUIET_MS)
  }

  const unsubscribe = station.changes.subscribe(topic => {
    topics.add(topic)
    if (!timer) refresh()
  })
  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}
