// Reads of the callsign cache and the QRZ account.

import { stationApi } from './stationApi'

export const { useKnownStationQuery, usePhotoQuery, useLookupAccountQuery, useLookupCacheSizeQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    knownStation: build.query({ query: ({ call, exceptId }) => station => station.lookup.known(call, { exceptId }), providesTags: ['lookup', 'log'] }),
    photo: build.query({ query: url => station => station.lookup.photoUri(url), providesTags: ['lookup'] }),
    lookupAccount: build.query({ query: () => station => station.lookup.account.status(), providesTags: ['lookup'] }),
    lookupCacheSize: build.query({ query: () => station => station.lookup.cacheSize(), providesTags: ['lookup'] })
  })
})
