// The time, for a clock that shows minutes.

import { useEffect, useReducer } from 'react'

import { useStation } from '../../store/hooks'
import { MINUTE } from '../../tools/time'

export function useNow () {
  const { clock } = useStation()
  const [ticks, tick] = useReducer(count => count + 1, 0)
  useEffect(() => clock.after(MINUTE - clock.now() % MINUTE, tick), [clock, ticks])
  return clock.now()
}
