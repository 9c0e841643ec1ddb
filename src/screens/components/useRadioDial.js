// Passes the radio's frequency and mode to a form, each only when the radio changes it, so turning the dial leaves a chosen mode alone.

import { useEffect, useEffectEvent } from 'react'

import { useRigReading } from '../../store/rig'
import { modeGroup, splitMode } from '../../tools/modes'

/** `take` is given `{ freqMHz }` or `{ mode, submode }`. */
export function useRadioDial ({ follows = true, currentMode, take }) {
  const { freqMHz, mode, submode } = useRigReading() ?? {}
  const isFollowing = follows && Boolean(freqMHz)

  const takeFrequency = useEffectEvent(() => take({ freqMHz }))
  // A radio in a data mode cannot say which: a data mode stands, and any other must be chosen anew.
  const takeMode = useEffectEvent(() => (mode || modeGroup(splitMode(currentMode).mode) !== 'DATA') && take({ mode: mode ?? null, submode }))

  useEffect(() => { if (isFollowing) takeFrequency() }, [isFollowing, freqMHz])
  useEffect(() => { if (isFollowing) takeMode() }, [isFollowing, mode, submode])
}
