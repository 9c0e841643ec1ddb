// What the inputs do: take text, keep track of the focus and the cursor, and say when their messages may show.

import { useEffect, useMemo, useRef, useState } from 'react'
import debounce from 'debounce'

import { textOf, withTyped } from '../../tools/qsoDraft'

import { createFocus } from './focus'

// A half-typed value is not yet a wrong one.
const PAUSE_MS = 900

/** `controls` never changes, so an input draws again only when its own text or message does. */
export function useFormControls (desk, onEnter) {
  const [focused, setFocused] = useState('call')
  const [typingIn, setTypingIn] = useState()
  const [refusal, setRefusal] = useState()
  const [cursor, setCursor] = useState()
  const enter = useRef()
  useEffect(() => { enter.current = onEnter })

  const controls = useMemo(() => {
    const selections = {}
    const afterPause = debounce(() => setTypingIn(undefined), PAUSE_MS)
    const set = texts => desk.changeDraft(draft => withTyped(draft, texts))
    const focus = createFocus()

    function type (name, text) {
      set({ [name]: text })
      setTypingIn(name)
      setCursor(undefined)
      delete selections[name]
      afterPause()
    }

    return {
      set,
      type,
      focus,
      noteFocus: setFocused,
      noteSelection (name, selection) {
        selections[name] = selection
        setCursor(undefined)
      },
      /** As a key would. `shown` is the input's text where the draft has none of its own. */
      insert (name, character, shown = '') {
        const text = textOf(desk.current().draft)[name] ?? shown
        const { start = text.length, end = start } = selections[name] ?? {}
        const position = Math.min(start, text.length) + 1
        type(name, text.slice(0, start) + character + text.slice(end))
        selections[name] = { start: position, end: position }
        setCursor({ name, selection: selections[name] })
        focus.keep(name)
      },
      enter: () => enter.current(),
      /** Shows the errors of empty inputs too, and moves to the first. Returns whether there were none. */
      accepts (errors) {
        const [first] = Object.keys(errors)
        setTypingIn(undefined)
        setRefusal(first && { name: first })
        return !first
      },
      stop: afterPause.clear
    }
  }, [desk])

  // After the draw, by when a closed section with an error has opened.
  useEffect(() => { if (refusal) controls.focus.moveTo(refusal.name) }, [controls, refusal])
  useEffect(() => controls.stop, [controls])

  return { controls, focused, typingIn, cursor, wasRefused: Boolean(refusal) }
}
