// The path that the MUF and Path segments share: from My Grid to a grid, or to the country of a callsign.

import { useTranslation } from 'react-i18next'

import { useSetting } from '../../store/hooks'
import { cleanCallsign, isCallsign } from '../../tools/callsigns'
import { loadCountryFinder } from '../../tools/countries'
import { cleanGrid, gridCentre, isGrid } from '../../tools/grids'
import { useLoaded } from '../../ui/useLoaded'
import { useFeeds } from '../components/useFeeds'

/** Returns `{ path, field, feeds }`: the path once the far end is known, the props of its input, and the solar feeds. */
export function usePath (myGrid) {
  const { t } = useTranslation()
  const [text, setText] = useSetting('pathTo')
  const countryOf = useLoaded(loadCountryFinder)
  const feeds = useFeeds({ solarIndices: '', dailySolar: '' })

  const from = { name: cleanGrid(myGrid), ...gridCentre(myGrid) }
  // Until the operator names a place, the path crosses the Atlantic.
  const example = from.longitude < -30 ? 'JO50' : 'FN20'
  const to = destinationOf(text.trim() || example, countryOf)
  const flux = feeds.data.dailySolar?.meanFlux ?? feeds.data.solarIndices?.flux

  return {
    path: to && { from, to, flux },
    feeds,
    field: {
      kind: 'code',
      label: t('explore.path.to'),
      value: text,
      onChange: setText,
      hint: text.trim() ? to?.country : t('explore.path.example', { example }),
      warning: !to && countryOf ? t('explore.path.unknown') : undefined
    }
  }
}

function destinationOf (text, countryOf) {
  if (isGrid(text)) return { name: cleanGrid(text), ...gridCentre(text) }
  const call = cleanCallsign(text)
  const country = isCallsign(call) && countryOf?.(call)
  return country ? { name: call, country: country.name, latitude: country.latitude, longitude: country.longitude } : undefined
}
