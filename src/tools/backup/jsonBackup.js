// A backup as one JSON document, with an item on each line so that it can be read without holding it all.

import { BACKUP_FORMAT, damagedBackup, parsedJson } from './format'

const FORMAT_MEMBER = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`)
const HEAD_LINE = /^\{"format":[^]*,$/
const SECTION_LINE = /^"(\w+)":\[$/
const ITEMS_PER_PART = 250

export const jsonBackup = {
  recognises: start => /^[^{<"]{0,8}\{/.test(start) && FORMAT_MEMBER.test(start),

  /** Each of `sections` is a function that resolves to its next items, and to none at its end. */
  async write ({ head, sections }, append) {
    await append(JSON.stringify(head).slice(0, -1))
    for (const [name, nextItems] of Object.entries(sections)) {
      await append(`,\n"${name}":[`)
      for (let items = await nextItems(), comma = ''; items.length > 0; items = await nextItems(), comma = ',') {
        await append(`${comma}\n${items.map(item => JSON.stringify(item)).join(',\n')}`)
      }
      await append('\n]')
    }
    await append('}\n')
  },

  /** Returns `parse (piece, isLast)`, for pieces of whole lines. It gives parts: `{ head }`, then `{ section, items }`. */
  createParser (start) {
    return HEAD_LINE.test(start.split(/[\r\n]/, 1)[0].trim()) ? createLineParser() : createWholeParser()
  }
}

function createLineParser () {
  let section
  let lastLine

  return (piece, isLast) => {
    const parts = []
    for (const line of piece.split(/[\r\n]/).map(text => text.trim()).filter(Boolean)) {
      if (!lastLine) {
        parts.push({ head: parsedJson(`${line.slice(0, -1)}}`) })
      } else if (line[0] === '{') {
        const part = parts[parts.length - 1]
        const item = parsedJson(line.endsWith(',') ? line.slice(0, -1) : line)
        if (part?.items && part.section === section && part.items.length < ITEMS_PER_PART) part.items.push(item)
        else parts.push({ section, items: [item] })
      } else {
        section = SECTION_LINE.exec(line)?.[1]
      }
      lastLine = line
    }
    if (isLast && lastLine !== ']}') throw damagedBackup()
    return parts
  }
}

/** For a backup that an editor has laid out afresh. */
function createWholeParser () {
  let text = ''
  return (piece, isLast) => {
    text += piece
    if (!isLast) return []
    const head = parsedJson(text)
    return [{ head }, ...Object.keys(head.counts ?? {}).map(section => ({ section, items: head[section] }))]
  }
}
