// The stretch of the log around what is on screen. It follows the scrolling, so a list never holds more than twice the reach.

import { useCallback, useEffect, useRef, useState } from 'react'

import { useQsosAroundQuery } from '../../store/log'

const REACH = 100
const MARGIN = 45

/** `selection` must keep its identity while it means the same: a new one starts from the newest contact again. */
export function useQsoWindow (selection) {
  const listRef = useRef()
  const [place, setPlace] = useState({})
  const anchor = place.selection === selection ? place.anchor : undefined
  const query = useQsosAroundQuery({ selection, anchor, reach: REACH })

  const rewind = useCallback(() => {
    setPlace({})
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [])
  useEffect(rewind, [rewind, selection])

  /** Takes the first contact on screen. */
  function follow ({ id, qsoDateTimeUtc, seq }) {
    if (!query.currentData) return
    const { qsos, hasNewer, hasOlder } = query.currentData
    const position = qsos.findIndex(qso => qso.id === id)
    const nearStart = position < MARGIN
    const nearEnd = qsos.length - position < MARGIN
    if ((nearStart && hasNewer) || (nearEnd && hasOlder)) setPlace({ selection, anchor: { qsoDateTimeUtc, seq } })
    else if (nearStart && anchor) setPlace({})
  }

  return { query, listRef, atNewest: !anchor, follow, rewind }
}
