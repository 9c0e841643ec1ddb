// A table that loads on first use.

import { useEffect, useState } from 'react'
import { useErrorBoundary } from 'react-error-boundary'

/** Undefined until `load` has resolved. */
export function useLoaded (load) {
  const { showBoundary } = useErrorBoundary()
  const [{ loaded }, setState] = useState({})
  useEffect(() => { load().then(value => setState({ loaded: value }), showBoundary) }, [load, showBoundary])
  return loaded
}
