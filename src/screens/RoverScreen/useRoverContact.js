// The contact being entered in Rover Mode: what it inherits, what the radio reads, and what the operator sets.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { inWords } from '../../i18n'
import { useStation } from '../../store/hooks'
import { bandAt } from '../../tools/bands'
import { readFrequency } from '../../tools/frequencies'
import { splitMode } from '../../tools/modes'
import { inputsOf, readNewContact } from '../../tools/qsoForm'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'
import { useRadioDial } from '../components/useRadioDial'
import { useSaveContact } from '../components/useSaveContact'

/** `carriedOver` is the fields that a new contact inherits. */
export function useRoverContact (carriedOver) {
  const { t } = useTranslation()
  const { clock } = useStation()
  const { notify } = usePrompts()
  const saveContact = useSaveContact()
  const [entered, setEntered] = useState({})
  const [showsErrors, setShowsErrors] = useState(false)
  const [lastSaved, setLastSaved] = useState()

  const inputs = { ...inputsOf(carriedOver), ...entered }
  const { fields, errors, warnings } = readNewContact(inputs, clock.now())
  const change = changes => setEntered(before => ({ ...before, ...changes }))

  useRadioDial({ currentMode: fields.mode, take: dial => change({ ...inputsOf(dial), ...(dial.freqMHz && { band: bandAt(dial.freqMHz) ?? '' }) }) })

  const [save] = useTask(async () => {
    const contact = readNewContact(inputs, clock.now())
    const [error] = Object.values(contact.errors)
    setShowsErrors(Boolean(error))
    // A notice as well, since the input at fault may be out of sight.
    if (error) return notify(t('field.rover.notSaved', { reason: inWords(error) }))
    if (!await saveContact(contact.fields)) return
    setEntered(({ call, rstSent, rstRcvd, ...kept }) => kept)
    setLastSaved(contact.fields)
  })

  const noteOf = message => message && inWords(message)

  return {
    inputs,
    fields,
    change,
    /** The props of the Field for an input. A report shows the mode's own until it is changed. */
    fieldOf: name => ({
      label: t(`entry.inputs.${name}`),
      value: inputs[name] ?? fields[name],
      onChange: text => change({ [name]: text }),
      error: noteOf(showsErrors ? errors[name] : undefined),
      warning: noteOf(warnings[name])
    }),
    /** Drops a frequency and a sideband that belong to the band being left. */
    chooseBand (band) {
      const staysInBand = bandAt(readFrequency(inputs.freqMHz ?? '')) === band
      change(staysInBand ? { band } : { band, freqMHz: '', ...(splitMode(inputs.mode).mode === 'SSB' && { mode: 'SSB' }) })
    },
    save,
    lastSaved
  }
}
