// Moves the focus between the form's inputs.

import { createRef } from 'react'

// Leaves the row before in sight, so that the operator can tell where they are.
const HEADROOM = 72

export function createFocus () {
  const [scroller, page] = [createRef(), createRef()]
  const refs = {}
  const refsOf = name => (refs[name] ??= { frame: createRef(), input: createRef() })
  const keep = name => refsOf(name).input.current?.focus()

  return {
    scroller,
    page,
    refsOf,
    keep,
    /** Also scrolls there: the focus alone may leave the input's message under the keyboard. */
    moveTo (name) {
      keep(name)
      refsOf(name).frame.current?.measureLayout(page.current, (left, top) => scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated: false }))
    }
  }
}
