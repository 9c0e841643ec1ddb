// What Rover Mode starts from.

import { stationApi } from './stationApi'

export const { useRoverStartQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    roverStart: build.query({ query: () => station => station.entry.carriedOver(), providesTags: ['log'] })
  })
})
