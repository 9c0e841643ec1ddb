// The DXCC entity that a callsign's prefix belongs to. The tables are 1.5 MB, so they load on first use.

let loading

/** Resolves to `call => ({ dxcc, name, flag, continent, latitude, longitude })`, or undefined for an unknown prefix. */
export function loadCountryFinder () {
  loading ??= Promise.all([
    import('@ham2k/lib-callsigns'),
    import('@ham2k/lib-country-files'),
    import('@ham2k/lib-dxcc-data')
  ]).then(([{ parseCallsign }, { useBuiltinCountryFile: loadPrefixes, annotateFromCountryFile }, { DXCC_BY_CODE }]) => {
    loadPrefixes()
    return call => {
      const found = annotateFromCountryFile(parseCallsign(call))
      const entity = DXCC_BY_CODE[found?.dxccCode]
      // The country file counts longitude westwards.
      return entity && {
        dxcc: found.dxccCode,
        name: entity.name,
        flag: entity.flag,
        continent: found.continent,
        latitude: found.lat,
        longitude: -found.lon
      }
    }
  })
  return loading
}
