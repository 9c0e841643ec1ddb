// The state of rig control.

import { stationApi } from './stationApi'

export const { useRigStatusQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    rigStatus: build.query({ query: () => station => station.rig.status(), providesTags: ['rig'] })
  })
})

/** The connected radio's `{ freqMHz, mode, submode }`, or undefined. In a data mode it has no `mode`: the radio cannot tell which. */
export function useRigReading () {
  return useRigStatusQuery(undefined, { selectFromResult: ({ data }) => ({ reading: data?.reading }) }).reading
}
