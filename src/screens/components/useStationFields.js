// Typed values for the operator's own side of a contact, under the contact form's rules.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { inWords } from '../../i18n'
import { readChanges } from '../../tools/qsoForm'

const KINDS = { myCall: 'callsign', myGrid: 'grid' }

export function useStationFields (initial) {
  const { t } = useTranslation()
  const [texts, setTexts] = useState(initial)
  const [errors, setErrors] = useState({})

  /** The named fields, tidied, and null where empty. If any is wrong it shows why, and returns undefined. */
  function read (names) {
    const { fields, errors: found } = readChanges({}, Object.fromEntries(names.map(name => [name, texts[name] ?? ''])))
    setErrors(found)
    return Object.keys(found).length === 0 ? fields : undefined
  }

  const fieldProps = name => ({
    kind: KINDS[name] ?? 'code',
    label: t(`entry.inputs.${name}`),
    value: texts[name],
    error: errors[name] && inWords(errors[name]),
    onChange (text) {
      setTexts(before => ({ ...before, [name]: text }))
      setErrors(before => ({ ...before, [name]: undefined }))
    }
  })
  return { read, fieldProps }
}
