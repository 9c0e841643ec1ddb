// Reads of the past imports.

import { stationApi } from './stationApi'

export const { usePastImportsQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    pastImports: build.query({ query: () => station => station.files.pastImports(), providesTags: ['imports'] })
  })
})
