// Leaving the form: back to the log when its work is done, and otherwise only after a question if something was typed.

import { useEffect, useRef } from 'react'
import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native'

/** `mayLeave` asks, and resolves to a boolean. Returns a function that goes to the log without asking. */
export function useLeaving (hasTyping, mayLeave) {
  const navigation = useNavigation()
  const { params } = useRoute()
  const isDone = useRef(false)

  usePreventRemove(hasTyping, async ({ data }) => {
    if (isDone.current || await mayLeave()) navigation.dispatch(data.action)
  })
  useEffect(() => () => { isDone.current = true }, [])

  return function returnToLog () {
    // A slow save may end after the operator has already gone elsewhere.
    if (isDone.current) return
    isDone.current = true
    // Correcting contacts from a list of faults would be slow if each save left that list.
    if (params?.thenBack) navigation.goBack()
    else navigation.popTo('Home', { screen: 'Log' })
  }
}
