// The drafts in front of the operator: the one in the form, those on their way into the log, and those set aside.

import { useState, useSyncExternalStore } from 'react'

import { createEmitter } from '../../tools/emitter'

/**
 * Returns `[state, desk]`. `desk.current ()` is ahead of the screen, which matters when keys arrive faster than it draws.
 * `onChange` hears of every change, even one made after the form has closed.
 */
export function useDesk (createState, onChange) {
  const [desk] = useState(() => createDesk(createState(), onChange))
  return [useSyncExternalStore(desk.subscribe, desk.current), desk]
}

function createDesk (state, onChange) {
  const { emit, subscribe } = createEmitter()
  function change (changesTo) {
    state = { ...state, ...changesTo(state) }
    onChange?.(state)
    emit()
  }
  return {
    subscribe,
    current: () => state,
    change,
    changeDraft: redraft => change(({ draft }) => ({ draft: redraft(draft) }))
  }
}
