// Dictating a callsign, where the phone allows it.

import { useEffect, useRef, useState } from 'react'

import { listenForSpeech, prepareSpeech } from '../../device/speech'
import { callsignInSpeech } from '../../tools/phonetics'
import { messageOf } from '../../tools/problem'

const PASSING_FAULT = 'field.rover.speechFailed'

/** The `phase` is 'preparing', 'unavailable', 'ready' or 'listening'. `message` says why, or what was heard. */
export function useDictation (onCallsign) {
  const [state, setState] = useState({ phase: 'preparing' })
  const listening = useRef(undefined)

  const fail = error => setState({ phase: error.key === PASSING_FAULT ? 'ready' : 'unavailable', message: messageOf(error) })

  useEffect(() => {
    prepareSpeech().then(() => setState({ phase: 'ready' }), fail)
    return () => listening.current?.abort()
  }, [])

  async function listen () {
    listening.current = new AbortController()
    setState({ phase: 'listening' })
    try {
      const transcripts = await listenForSpeech(listening.current.signal)
      const heard = callsignInSpeech(transcripts)
      if (heard) onCallsign(heard.call)
      const words = heard?.words ?? transcripts[0]
      const outcome = heard ? 'heard' : words ? 'notUnderstood' : 'nothingHeard'
      setState({ phase: 'ready', call: heard?.call, message: { key: `field.rover.${outcome}`, values: { words } } })
    } catch (error) {
      fail(error)
    } finally {
      listening.current = undefined
    }
  }

  return { ...state, toggle: () => listening.current ? listening.current.abort() : listen() }
}
