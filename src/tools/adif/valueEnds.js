// Where an ADI value ends. Programs count its length in different units, and one program may change its mind between
// releases, so each value is tried in every unit until its end lands on the next tag.

const LF = 10
const CR = 13
const PLAIN = /^[ -;=-~]*$/
const BLANK = /^\s*$/
const LINE_BREAKS = '\r\n'

const inBytes = code => code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4
const inUtf16Units = code => code < 0x10000 ? 1 : 2
const inCodePoints = () => 1
const UNITS = [inBytes, inUtf16Units, inCodePoints]

// An editor or a transfer may have converted the line ends after they were counted.
const withLfAsTwo = unit => (code, previous) => code === LF && previous !== CR ? 2 : unit(code)
const withCrLfAsOne = unit => (code, previous) => code === LF && previous === CR ? 0 : unit(code)
// Or split its accents from their letters, as macOS may.
const inComposedLetters = code => code >= 0x300 && code <= 0x36F ? 0 : 1
const COUNTS = [...UNITS, ...UNITS.map(withLfAsTwo), ...UNITS.map(withCrLfAsOne), inComposedLetters]

/** Undefined if the length runs out inside a character, or the text does first. */
function endCounting (widthOf, text, start, length) {
  let end = start
  let counted = 0
  let previous
  while (end < text.length) {
    const code = text.codePointAt(end)
    const width = widthOf(code, previous)
    if (counted >= length && width > 0) break
    counted += width
    end += inUtf16Units(code)
    previous = code
  }
  return counted === length ? end : undefined
}

/** `isOwn` says that this app wrote the text: by code points, with one space after each value. */
export function valueAt (text, start, length, { tags, isOwn }) {
  const plain = text.slice(start, start + length)
  if (PLAIN.test(plain)) return { value: plain, end: start + plain.length }

  const byCodePoints = endCounting(inCodePoints, text, start, length) ?? text.length
  if (isOwn && text.startsWith(' <', byCodePoints)) return { value: text.slice(start, byCodePoints), end: byCodePoints }

  for (const widthOf of COUNTS) {
    const end = endCounting(widthOf, text, start, length)
    if (end === undefined) continue
    tags.seek(end)
    if (BLANK.test(text.slice(end, tags.start))) return { value: withoutFinalBreaks(text.slice(start, end)), end }
  }

  tags.seek(start)
  return tags.start < byCodePoints
    ? { value: text.slice(start, tags.start).trimEnd(), end: tags.start }
    : { value: withoutFinalBreaks(text.slice(start, byCodePoints)), end: byCodePoints }
}

function withoutFinalBreaks (value) {
  let length = value.length
  while (length > 0 && LINE_BREAKS.includes(value[length - 1])) length--
  return value.slice(0, length)
}
