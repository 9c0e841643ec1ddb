// Which contacts of a list the operator has ticked: a few by id, or all that the list finds but a few.

import { useCallback, useEffect, useState } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import { BackHandler } from 'react-native'

import { useQsoCountQuery } from '../../store/log'
import { withToggled } from '../../tools/lists'

const NONE = { all: false, toggled: [] }

/** `listed` is the list's selection. The result's `selection` is the ticked part of it. */
export function usePicks (listed) {
  const [picks, setPicks] = useState()
  const { all, toggled } = picks ?? NONE
  const picking = Boolean(picks)
  const selection = { ...listed, [all ? 'except' : 'ids']: toggled }
  const { data: count = 0 } = useQsoCountQuery(selection, { skip: !picking })

  const stop = useCallback(() => setPicks(undefined), [])
  const toggle = useCallback(({ id }) => setPicks((before = NONE) => ({ ...before, toggled: withToggled(before.toggled, id) })), [])

  // Or clearing a filter would widen "all" to the whole log.
  useEffect(stop, [stop, listed])

  useFocusEffect(useCallback(() => {
    if (!picking) return undefined
    return BackHandler.addEventListener('hardwareBackPress', () => {
      stop()
      return true
    }).remove
  }, [picking, stop]))

  return {
    picking,
    selection,
    count,
    isPicked: ({ id }) => all !== toggled.includes(id),
    toggle,
    start: () => setPicks(NONE),
    pickAll: () => setPicks({ all: true, toggled: [] }),
    stop
  }
}
