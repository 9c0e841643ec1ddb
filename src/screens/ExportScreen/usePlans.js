// Lists the files of each request, afresh whenever the screen comes back into view.

import { useCallback, useState } from 'react'
import { useFocusEffect } from '@react-navigation/native'

import { useStation } from '../../store/hooks'
import { messageOf } from '../../tools/problem'

/** Not a store query, because listing a whole log takes long enough that a new choice must be able to stop it. */
export function usePlans (requests) {
  const { exports } = useStation().sync
  const [round, setRound] = useState(0)
  const [found, setFound] = useState(0)
  const [outcome, setOutcome] = useState({})

  useFocusEffect(useCallback(() => {
    const controller = new AbortController()
    const settle = result => controller.signal.aborted || setOutcome({ ...result, requests, round })
    setFound(0)
    Promise.all(requests.map(request => exports.plan(request, { signal: controller.signal, onProgress: setFound })))
      .then(plans => settle({ plans }), error => settle({ error: messageOf(error) }))
    return () => controller.abort()
  }, [exports, requests, round]))

  const isCurrent = outcome.requests === requests && outcome.round === round
  return { ...(isCurrent && outcome), found, refetch: () => setRound(round + 1) }
}
