// CSV rows in and out, a piece at a time, with text that no spreadsheet will run as a formula.

import Papa from 'papaparse'

/** Without it, Excel reads UTF-8 as windows-1252. */
export const BYTE_ORDER_MARK = '\uFEFF'

const SEPARATORS = [',', ';', '\t', '|']
const TITLE_LINES = 200
// Text that only looks guarded is guarded too, so that taking one apostrophe off always gives back what was written.
// A signed number, such as the report -10, is no formula.
const FORMULA = /^(?![+-]\d+$)'*(\s*[=+\-@]|[\t\r])/
const GUARDED = /^'+(\s*[=+\-@]|[\t\r])/

export function csvLines (rows) {
  const guarded = rows.map(row => row.map(cell => typeof cell === 'string' && FORMULA.test(cell) ? `'${cell}` : cell))
  return rows.length > 0 ? `${Papa.unparse(guarded)}\r\n` : ''
}

export function unguarded (cell) {
  return cell[0] === '\'' && GUARDED.test(cell) ? cell.slice(1) : cell
}

/** Finds the first line whose cells pass `isHeading`. Returns `{ cells, number, end, delimiter, newline }`, with rows counted from 1. */
export function findHeading (text, isHeading) {
  const lineEnd = /\r*\n|\r|$/g
  let start = 0
  for (let number = 1; number <= TITLE_LINES && start < text.length; number++) {
    const { index, 0: ending } = lineEnd.exec(text)
    const end = index + ending.length
    for (const delimiter of SEPARATORS) {
      const [cells = []] = Papa.parse(text.slice(start, index), { delimiter }).data
      if (isHeading(cells)) return { cells, number, end, delimiter, newline: ending === '\r' ? '\r' : '\n' }
    }
    start = end
  }
  return undefined
}

/**
 * Returns `parse (piece, isLast)`, which gives the `{ cells, number }` of each row under the heading that the piece completes.
 * It throws `strayQuoteIn (row)`, since after a stray quote whole rows would be swallowed into one cell.
 */
export function createRowParser ({ delimiter, newline, number }, strayQuoteIn) {
  let unfinished = ''

  return function parse (piece, isLast) {
    const text = unfinished + piece
    const { data, errors, meta } = new Papa.Parser({ delimiter, newline }).parse(text, 0, !isLast)
    const stray = errors.find(({ row }) => row < data.length)
    if (stray) throw strayQuoteIn(number + stray.row + 1)
    unfinished = text.slice(meta.cursor)

    return data.map(cells => {
      // Rows are split at LF, so that a file may mix its line ends.
      cells.push(cells.pop().replace(/\r+$/, ''))
      return { cells, number: ++number }
    }).filter(({ cells }) => cells.some(cell => cell.trim()))
  }
}
