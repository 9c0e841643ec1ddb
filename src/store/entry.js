// What the contact form reads.

import { stationApi } from './stationApi'

export const { useFormStartQuery, useLastLoggedQuery, useNoveltyQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    // Read once for each visit, whose key is the argument.
    formStart: build.query({ query: () => async ({ entry }) => ({ carried: await entry.carriedOver(), drafts: await entry.drafts() }) }),
    lastLogged: build.query({ query: limit => station => station.entry.lastLogged(limit), providesTags: ['log'] }),
    novelty: build.query({ query: qso => station => station.entry.noveltyOf(qso), providesTags: ['log'] })
  })
})
