// Reads of the master log.

import { stationApi } from './stationApi'

const logRead = (build, read) => build.query({ query: argument => station => read(station.logbook, argument), providesTags: ['log'] })

export const { useQsoQuery, useQsoCountQuery, useQsosAroundQuery, useBandsAndModesQuery } = stationApi.injectEndpoints({
  endpoints: build => ({
    qso: logRead(build, (logbook, id) => logbook.get(id)),
    qsoCount: logRead(build, (logbook, selection) => logbook.count(selection)),
    qsosAround: logRead(build, (logbook, { selection, ...place }) => logbook.around(selection, place)),
    bandsAndModes: logRead(build, logbook => logbook.bandsAndModes())
  })
})
