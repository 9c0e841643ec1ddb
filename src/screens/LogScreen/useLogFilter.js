// The search text and the filters, and the selection of contacts that they make.

import { useEffect, useMemo, useState } from 'react'
import debounce from 'debounce'

const SEARCH_DELAY_MS = 150

export function useLogFilter () {
  const [typed, setTyped] = useState('')
  const [selection, setSelection] = useState({})

  const actions = useMemo(() => {
    const change = changes => setSelection(before => ({ ...before, ...changes }))
    // A search can read the whole index, so one is not queued for every letter.
    const searchSoon = debounce(text => change({ search: text.trim() }), SEARCH_DELAY_MS)
    return {
      change,
      searchSoon,
      type (text) {
        setTyped(text)
        searchSoon(text)
      },
      clear () {
        searchSoon.clear()
        setTyped('')
        setSelection({})
      }
    }
  }, [])
  useEffect(() => () => actions.searchSoon.clear(), [actions])

  return { ...actions, typed, selection, narrows: Object.values(selection).some(Boolean) }
}
