// Reads for the map, the statistics and the feeds.

import { stationApi } from './stationApi'

export const { useFeedsQuery, useStatisticsQuery, useWorkedPlacesQuery, usePlacedCallsQuery, useContactsAtQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    feeds: build.query({
      query: subjects => async ({ feeds }) => Object.fromEntries(await Promise.all(
        Object.entries(subjects).map(async ([name, subject]) => [name, await feeds.stored(name, subject)])
      )),
      providesTags: ['feeds']
    }),
    statistics: build.query({ query: period => station => station.statistics.read(period), providesTags: ['log'] }),
    workedPlaces: build.query({
      query: ({ view, withSquares }) => async ({ places }) => ({ ...await places.paths(view), squares: withSquares ? await places.squares(view) : [] }),
      providesTags: ['log', 'places']
    }),
    placedCalls: build.query({ query: () => station => station.places.placeCalls(), providesTags: ['log'] }),
    contactsAt: build.query({ query: area => station => station.places.contactsAt(area), providesTags: ['log'] })
  })
})
