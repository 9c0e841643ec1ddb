// The stretch of the log around what is on screen. It follows the scrolling, so a list never holds the whole log.

import { useCallback, useEffect, useRef, useState } from 'react'

import { useQsosAroundQuery } from '../../store/log'

const PAGE = 75
const MOST_HELD = 4 * PAGE
const MARGIN = 40
const NEWEST = { older: PAGE }

/** `selection` must keep its identity while it means the same: a new one starts from the newest contact again. */
export function useQsoWindow (selection) {
  const listRef = useRef()
  const [moved, setMoved] = useState({})
  const place = moved.selection === selection ? moved.place : NEWEST
  const query = useQsosAroundQuery({ selection, ...place })
  const moveTo = next => setMoved({ selection, place: next })

  const rewind = useCallback(() => {
    setMoved({})
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [])
  useEffect(rewind, [rewind, selection])

  /** Takes the first contact on screen. The window grows or shrinks but never slides: FlashList keeps its place only when its length changes. */
  function follow ({ id, qsoDateTimeUtc, seq }) {
    if (!query.currentData) return
    const { qsos, hasNewer, hasOlder } = query.currentData
    const position = qsos.findIndex(qso => qso.id === id)
    const nearStart = position < MARGIN
    const side = (nearStart && hasNewer && 'newer') || (qsos.length - position < MARGIN && hasOlder && 'older')

    if (side && qsos.length >= MOST_HELD) moveTo({ anchor: { qsoDateTimeUtc, seq }, newer: PAGE, older: PAGE })
    else if (side) moveTo({ ...place, [side]: place[side] + PAGE })
    else if (nearStart && place.anchor) moveTo({ older: 2 * PAGE })
  }

  return { query, listRef, atNewest: !place.anchor, follow, rewind }
}
