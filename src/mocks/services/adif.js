// ADIF as the simulated servers read and write it. It shares nothing with the app's own reader, so that it can disagree.

const UNITS = {
  codePoints: { split: text => Array.from(text), join: units => units.join('') },
  bytes: { split: text => Buffer.from(text), join: units => units.toString() }
}

function fieldsIn (text, { unit = 'codePoints', hashStartsRemark, keepsCutValues }) {
  const { split, join } = UNITS[unit]
  const tag = /<(\w+):(\d+)(?::\w)?>/g
  const fields = {}
  for (let found = tag.exec(text); found; found = tag.exec(text)) {
    const length = Number(found[2])
    const units = split(text.slice(tag.lastIndex, tag.lastIndex + 2 * length))
    if (units.length < length && !keepsCutValues) break
    const value = join(units.slice(0, length))
    if (value) fields[found[1].toUpperCase()] = value
    tag.lastIndex += value.length
    if (hashStartsRemark && value.endsWith('#')) tag.lastIndex = `${text}\n`.indexOf('\n', tag.lastIndex)
  }
  return fields
}

/** Cuts the text at every <EOR> first, even inside a value, as the PHP servers do. */
export function parseRecords (text, quirks = {}) {
  const body = text.split(/<eoh>/i).at(-1)
  return body.split(/<eor>/i).slice(0, -1).map(piece => fieldsIn(piece, quirks))
}

export function printRecord (fields, { after = '', end = '<EOR>\n' } = {}) {
  const filled = Object.entries(fields).filter(([, value]) => value)
  return filled.map(([name, value]) => `<${name}:${Array.from(String(value)).length}>${value}${after}`).join('') + end
}

export const upperCaseNames = row => Object.fromEntries(Object.entries(row).map(([name, value]) => [name.toUpperCase(), value]))

export const fieldsNamed = (record, names) => Object.fromEntries(names.filter(name => record[name]).map(name => [name, record[name]]))

export const dashedDate = date => date.replace(/^(\d{4})(\d\d)/, '$1-$2-')

/** 2026-06-10 12:00:15 */
export const momentOf = ({ QSO_DATE, TIME_ON }) => `${dashedDate(QSO_DATE)} ${TIME_ON.padEnd(6, '0').replace(/^(\d\d)(\d\d)/, '$1:$2:')}`

/** The named fields and the clock minute, by which a server spots a duplicate. */
export const minuteKey = (...names) => record => [...names.map(name => record[name]), record.QSO_DATE, record.TIME_ON?.slice(0, 4)].join().toUpperCase()
