// @sayem314/react-native-keep-awake: says whether the screen is being kept on.

import { useEffect } from 'react'

export const display = { isKeptAwake: false }

export function useKeepAwake () {
  useEffect(() => {
    display.isKeptAwake = true
    return () => { display.isKeptAwake = false }
  }, [])
}
