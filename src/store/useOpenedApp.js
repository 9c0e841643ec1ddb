// Opens the app once, and again if the operator retries after a failure.

import { useEffect, useState } from 'react'

export function useOpenedApp (open) {
  const [attempt, setAttempt] = useState(0)
  const [outcome, setOutcome] = useState({})

  useEffect(() => {
    open().then(({ store }) => setOutcome({ store }), error => setOutcome({ error }))
  }, [open, attempt])

  return { ...outcome, retry: () => setAttempt(attempt + 1) }
}
