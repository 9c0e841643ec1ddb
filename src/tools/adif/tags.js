// Finds the tags in ADI text. Searching is left to indexOf, since on Hermes a loop over characters costs more than the whole parse.

const FIELD = /^([^<>:\r\n]+):(\d+)(?::([^<>:]*))?$/
const MARKER = /^(EOR|EOH|APP_LOTW_EOF)$/i

/** A marker, such as EOR, has the length -1. */
function parseTag (inside) {
  if (MARKER.test(inside)) return { name: inside.toUpperCase(), length: -1, type: '' }
  const [, name, length, type = ''] = FIELD.exec(inside) ?? []
  return name?.trim() ? { name: name.trim().toUpperCase(), length: Number(length), type: type.toUpperCase() } : undefined
}

/**
 * `seek (from)` returns the next `{ name, length, type, spelling, size }`, always the same object for the same spelling,
 * and leaves its bounds in `start` and `end`. With none left, both are the text's end.
 */
export function createTagFinder (text) {
  // A log spells the same few hundred tags over and over.
  const known = new Map()
  const finder = { start: 0, end: 0, seek }

  function seek (from) {
    let open = text.indexOf('<', from)
    while (open >= 0) {
      const close = text.indexOf('>', open)
      if (close < 0) break
      const spelling = text.slice(open, close + 1)
      const tag = known.get(spelling) ?? learn(spelling)
      if (tag) {
        finder.start = open
        finder.end = close + 1
        return tag
      }
      const innermost = text.lastIndexOf('<', close)
      open = innermost > open ? innermost : text.indexOf('<', close)
    }
    finder.start = finder.end = text.length
    return undefined
  }

  function learn (spelling) {
    const parsed = parseTag(spelling.slice(1, -1))
    if (parsed) known.set(spelling, { ...parsed, spelling, size: spelling.length, follower: undefined, field: undefined })
    return known.get(spelling)
  }

  return finder
}
