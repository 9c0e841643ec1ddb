// Writes records as ADI text.

import { PRODUCT } from '../../data/product'

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g

const codePointCount = text => text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0)

/** Services differ in what a length counts and in what may follow a value, so both can be set. */
function adiFields (record, { lengthOf = codePointCount, separator = ' ' } = {}) {
  let text = ''
  for (const name in record) {
    const value = String(record[name] ?? '')
    if (value) text += '<' + name + ':' + lengthOf(value) + '>' + value + separator
  }
  return text
}

export function adiRecord (record, options) {
  return `${adiFields(record, options)}<EOR>\n`
}

/** `userFields` are `{ declaration, type }`, as the reader gives them. */
export function adiHeader (userFields = []) {
  const declarations = userFields.map(({ declaration, type }, index) => (
    `<USERDEF${index + 1}:${codePointCount(declaration)}${type && `:${type}`}>${declaration} `
  ))
  return `Written by ${PRODUCT.name}\n${adiFields({ ADIF_VER: '3.1.4', PROGRAMID: PRODUCT.programId })}${declarations.join('')}<EOH>\n`
}

export function writeAdi (records, options) {
  return adiHeader() + records.map(record => adiRecord(record, options)).join('')
}
