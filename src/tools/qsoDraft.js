// A contact being typed. `given` is the text that the form supplied and `typed` is the operator's, which always wins.

import { dialOf, pathOf, sittingOf } from './carryOver'
import { inputsOf } from './qsoForm'

export const draftOf = qso => ({ given: inputsOf(qso), typed: {} })

export const textOf = ({ given, typed }) => ({ ...given, ...typed })

export const hasTyping = ({ given, typed }) => Object.keys(typed).some(name => typed[name].trim() !== (given[name] ?? '').trim())

export const withTyped = (draft, inputs) => ({ ...draft, typed: { ...draft.typed, ...inputs } })

export const withGiven = (draft, inputs) => ({ ...draft, given: { ...draft.given, ...inputs } })

export const withoutTyped = (draft, names) => ({ ...draft, typed: Object.fromEntries(Object.entries(draft.typed).filter(([name]) => !names.includes(name))) })

export const draftAfter = qso => draftOf({ ...dialOf(qso), ...sittingOf(qso), ...pathOf(qso) })

/** A draft that `keepsDial` does not follow the radio. A spot that names no mode leaves it open, since the last one may be wrong. */
export function draftFromSpot (carried, spot) {
  const stated = Object.fromEntries(Object.entries(spot).filter(([, value]) => value))
  return { ...draftOf({ ...carried, ...(stated.freqMHz && { mode: null, submode: null }), ...stated }), keepsDial: true }
}

/** The draft with its date and time fixed, so that it can be saved later as it was. */
export function pinnedAt (draft, qsoDateTimeUtc) {
  return { ...withTyped(draft, inputsOf({ qsoDateTimeUtc })), keepsDial: true }
}
