// The time, for ages and for the sun: fresh at every render, with a render each minute while the screen shows.

import { useEffect, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'

import { useStation } from '../../store/hooks'
import { MINUTE } from '../../tools/time'

export function useMinute () {
  const { clock } = useStation()
  const focused = useIsFocused()
  const [ticks, setTicks] = useState(0)
  useEffect(() => focused ? clock.after(MINUTE, () => setTicks(ticks + 1)) : undefined, [clock, focused, ticks])
  return Math.floor(clock.now() / MINUTE) * MINUTE
}
