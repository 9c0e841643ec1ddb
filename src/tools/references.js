// A contact's parks, summits and reserves, whether they came in their own fields or as SIG and SIG_INFO.

export const REFERENCE_FIELDS = {
  theirs: { POTA: 'potaRef', SOTA: 'sotaRef', WWFF: 'wwffRef', program: 'SIG', info: 'SIG_INFO' },
  mine: { POTA: 'myPotaRef', SOTA: 'mySotaRef', WWFF: 'myWwffRef', program: 'MY_SIG', info: 'MY_SIG_INFO' }
}

export const PROGRAMS = ['POTA', 'SOTA', 'WWFF']

const SHAPES = {
  POTA: /^[A-Z0-9]{1,4}-\d{4,5}(@[A-Z]{2}-[A-Z0-9]{1,3})?$/,
  SOTA: /^[A-Z0-9]{1,4}\/[A-Z0-9]{2}-\d{3}$/,
  WWFF: /^[A-Z0-9]{1,4}FF-\d{4}$/
}

export function splitReferences (text) {
  return text ? text.toUpperCase().split(/[\s,;]+/).filter(Boolean) : []
}

/** `side` is 'mine' or 'theirs'. */
export function referencesOf (qso, program, side) {
  const fields = REFERENCE_FIELDS[side]
  const imported = qso.extraAdif?.[fields.program]?.toUpperCase() === program && qso.extraAdif[fields.info]
  return splitReferences(qso[fields[program]] || imported)
}

export function isReference (program, text) {
  return SHAPES[program].test(text)
}
