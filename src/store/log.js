// Reads of the master log.

import { stationApi } from './stationApi'

export const { useQsoQuery, useQsoCountQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    qso: build.query({ query: id => station => station.logbook.get(id), providesTags: ['log'] }),
    qsoCount: build.query({ query: selection => station => station.logbook.count(selection), providesTags: ['log'] })
  })
})
