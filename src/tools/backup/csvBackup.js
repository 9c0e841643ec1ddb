// A backup as a spreadsheet of one row a contact. All that is not a contact rides in the `appData` column, as JSON.

import { BYTE_ORDER_MARK, createRowParser, csvLines, findHeading, unguarded } from '../csv/rows'
import { NUMBER_FIELDS, QSO_FIELDS } from '../qsoFields'

import { BACKUP_FORMAT, damagedBackup, parsedJson } from './format'

const CONTACT_COLUMNS = [...QSO_FIELDS, 'extraAdif', 'id', 'source', 'sourceId', 'heldReason', 'asImported', 'createdAt', 'updatedAt', 'deletedAt', 'sync']
// `format` comes last, so that a row that was cut short shows it.
const COLUMNS = [...CONTACT_COLUMNS, 'appData', 'format']
const JSON_COLUMNS = ['extraAdif', 'sync', 'appData']

const isHeading = cells => cells.includes('appData') && cells.includes('format')

export const csvBackup = {
  recognises: start => Boolean(findHeading(start, isHeading)),

  async write ({ head, sections: { contacts: nextContacts, ...others } }, append) {
    const nextAppData = appDataOf(head, others)
    await append(BYTE_ORDER_MARK + csvLines([COLUMNS]))
    for (let contacts = await nextContacts(); contacts.length > 0; contacts = await nextContacts()) {
      const rows = []
      for (const contact of contacts) rows.push(rowOf(contact, await nextAppData()))
      await append(csvLines(rows))
    }
    for (let appData = await nextAppData(); appData; appData = await nextAppData()) await append(csvLines([rowOf({}, appData)]))
  },

  createParser (start) {
    const heading = findHeading(start, isHeading)
    const parseRows = createRowParser(heading, damagedBackup)
    let headingLength = heading.end

    return (piece, isLast) => {
      const rows = parseRows(piece.slice(headingLength), isLast).map(({ cells }) => valuesOf(cells, heading.cells))
      headingLength = 0
      const contacts = rows.filter(({ id }) => id)
      return [...rows.flatMap(({ appData }) => appData ?? []), ...(contacts.length > 0 ? [{ section: 'contacts', items: contacts }] : [])]
    }
  }
}

/** Returns a function that resolves to the head, then to a cell's worth of the other sections at a time. */
function appDataOf (head, sections) {
  const unfinished = Object.keys(sections)
  let isFirst = true
  return async () => {
    if (isFirst) {
      isFirst = false
      return { head }
    }
    while (unfinished.length > 0) {
      const items = await sections[unfinished[0]]()
      if (items.length > 0) return { section: unfinished[0], items }
      unfinished.shift()
    }
    return undefined
  }
}

function rowOf (contact, appData) {
  const values = [...CONTACT_COLUMNS.map(column => contact[column]), appData, BACKUP_FORMAT]
  return values.map(value => typeof value === 'object' ? JSON.stringify(value) : value)
}

function valuesOf (cells, columns) {
  const values = {}
  columns.forEach((column, index) => {
    if (cells[index]) values[column] = unguarded(cells[index])
  })
  if (values.format !== BACKUP_FORMAT) throw damagedBackup()
  for (const column of JSON_COLUMNS) values[column] &&= parsedJson(values[column])
  for (const column of NUMBER_FIELDS) values[column] &&= Number(values[column].replace(',', '.'))
  return values
}
