// Who a callsign is: at once from the cache and the log, and from QRZ when typing stops.

import { useEffect, useState } from 'react'
import debounce from 'debounce'

import { useStation } from '../../store/hooks'
import { useKnownStationQuery } from '../../store/lookup'
import { cleanCallsign, isCallsign } from '../../tools/callsigns'
import { messageOf } from '../../tools/problem'

const LOOKUP_DELAY_MS = 600

/** Returns `{ call, known, remark }`. They speak only of the text as it is now, so a late answer for another call shows nowhere. */
export function useLookup (text = '', exceptId) {
  const call = isCallsign(cleanCallsign(text)) ? cleanCallsign(text) : undefined
  const { lookup } = useStation()
  const { currentData } = useKnownStationQuery({ call, exceptId }, { skip: !call })
  const [outcome, setOutcome] = useState()

  useEffect(() => {
    if (!call) return undefined
    let isCurrent = true
    const lookUp = debounce(async () => {
      const remark = await lookup.refresh(call).then(answer => answer === 'missing' ? { key: 'lookup.missing' } : undefined, messageOf)
      if (!isCurrent) return
      setOutcome({ call, remark })
      // A photo that fails leaves the flag in its place, and is tried again the next time.
      await lookup.known(call).then(({ photoUrl }) => photoUrl && lookup.fetchPhoto(photoUrl)).catch(() => {})
    }, LOOKUP_DELAY_MS)
    lookUp()
    return () => {
      isCurrent = false
      lookUp.clear()
    }
  }, [lookup, call])

  return { call, known: call && currentData, remark: outcome?.call === call ? outcome?.remark : undefined }
}
