// The country of a callsign, once the prefix tables have loaded.

import { useEffect, useMemo, useState } from 'react'

import { loadCountryFinder } from '../../tools/countries'

// Kept here so that rows which scroll in later have their flag on their first draw.
let loadedFinder

export function useCountry (call) {
  const [findCountry, setFinder] = useState(() => loadedFinder)

  useEffect(() => {
    if (findCountry) return
    loadCountryFinder().then(finder => {
      loadedFinder = finder
      setFinder(() => finder)
    })
  }, [findCountry])

  return useMemo(() => findCountry?.(call), [findCountry, call])
}
