// Writes records as ADI text.

import { PRODUCT } from '../../data/product'

const codePointCount = text => Array.from(text).length

/** Services differ in what a length counts and in what may follow a value, so both can be set. */
export function adiFields (record, { lengthOf = codePointCount, separator = ' ' } = {}) {
  let text = ''
  for (const name in record) {
    const value = record[name]
    if (value) text += `<${name}:${lengthOf(value)}>${value}${separator}`
  }
  return text
}

export function adiRecord (record, options) {
  return `${adiFields(record, options)}<EOR>\n`
}

export function adiHeader () {
  return `Written by ${PRODUCT.name}\n${adiFields({ ADIF_VER: '3.1.4', PROGRAMID: PRODUCT.programId })}<EOH>\n`
}

export function writeAdi (records, options) {
  return adiHeader() + records.map(record => adiRecord(record, options)).join('')
}
