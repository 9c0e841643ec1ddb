// Runs what a button does: once at a time, with any failure shown.

import { useRef, useState } from 'react'

import { inWords } from '../i18n'
import { isCancellation, messageOf } from '../tools/problem'

import { usePrompts } from './Prompts'

/** Returns `[run, busy]`. A second tap while it runs does nothing. */
export function useTask (task) {
  const { notify } = usePrompts()
  const running = useRef(false)
  const [busy, setBusy] = useState(false)

  async function run (...args) {
    if (running.current) return
    running.current = true
    setBusy(true)
    try {
      await task(...args)
    } catch (error) {
      if (!isCancellation(error)) notify(inWords(messageOf(error)))
    } finally {
      running.current = false
      setBusy(false)
    }
  }
  return [run, busy]
}
