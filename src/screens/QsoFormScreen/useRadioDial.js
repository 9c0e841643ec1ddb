// Keeps a new contact's frequency and mode with the radio's, except where the operator has typed their own.

import { useEffect } from 'react'

import { useRigReading } from '../../store/rig'
import { modeGroup, splitMode } from '../../tools/modes'
import { textOf, withGiven } from '../../tools/qsoDraft'
import { inputsOf } from '../../tools/qsoForm'

export function useRadioDial (draft, desk) {
  // Through a satellite the radio shows the downlink, and the log wants the uplink.
  const follows = !draft.keepsDial && !textOf(draft).satName
  const { freqMHz, mode, submode } = useRigReading() ?? {}
  const isConnected = Boolean(freqMHz)

  useEffect(() => {
    if (follows && freqMHz) desk.changeDraft(current => withGiven(current, inputsOf({ freqMHz })))
  }, [desk, follows, freqMHz])

  useEffect(() => {
    if (!follows || !isConnected) return
    // A radio in a data mode cannot say which: the last one stands, unless it was no data mode.
    desk.changeDraft(current => mode || !isDataMode(current.given.mode) ? withGiven(current, inputsOf({ mode: mode ?? null, submode })) : current)
  }, [desk, follows, isConnected, mode, submode])
}

const isDataMode = name => modeGroup(splitMode(name).mode) === 'DATA'
