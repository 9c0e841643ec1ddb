// Reads of an account's LoTW certificates.

import { stationApi } from './stationApi'

export const { useCertificatesQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    certificates: build.query({ query: accountId => station => station.lotw.list(accountId), providesTags: ['sync'] })
  })
})
