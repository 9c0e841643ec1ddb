// What each input shows, for the parts of the form to share.

import { createContext, useContext } from 'react'

import { inWords } from '../../i18n'

export const FormContext = createContext()

export function useForm () {
  return useContext(FormContext)
}

/** `text` is what the inputs show, `reading` is what it amounts to, and `state` comes from useFormControls. */
export function formOf (text, { fields, errors, warnings }, { typingIn, wasRefused, ...state }) {
  const worded = (messages, name) => messages[name] && name !== typingIn ? inWords(messages[name]) : undefined
  return {
    ...state,
    text,
    fields,
    errorOf: name => text[name] || wasRefused ? worded(errors, name) : undefined,
    warningOf: name => worded(warnings, name)
  }
}
