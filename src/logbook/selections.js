// Turns a choice of contacts into SQL, for the list, exports and bulk changes alike.

import { cleanCallsign } from '../tools/callsigns'

import { SEARCH_TEXT } from './schema/qsos'
import { LIST } from './statements'

const CONDITIONS = {
  ids: ids => [`id IN ${LIST}`, JSON.stringify(ids)],
  except: ids => [`id NOT IN ${LIST}`, JSON.stringify(ids)],
  search (text) {
    const words = cleanCallsign(text).split(/\s+/)
    return [words.map(() => `instr(${SEARCH_TEXT}, ?)`).join(' AND '), ...words]
  },
  band: band => ['band = ?', band],
  mode: mode => ['? IN (mode, submode)', mode],
  from: day => ['qsoDateTimeUtc >= ?', day],
  to: day => ['qsoDateTimeUtc <= ?', `${day}T23:59:59Z`],
  held: () => ['heldReason IS NOT NULL'],
  withoutMyCall: () => ['myCall IS NULL'],
  revisions: ([after, upTo]) => ['revision > ? AND revision <= ?', after, upTo]
}

/** A selection is any of the conditions above, with days as YYYY-MM-DD. It means live contacts unless `inTrash`. */
export function whereOf ({ inTrash, ...selection } = {}) {
  const conditions = Object.keys(CONDITIONS).filter(name => selection[name]).map(name => CONDITIONS[name](selection[name]))
  return {
    where: [inTrash ? 'deletedAt IS NOT NULL AND purgedAt IS NULL' : 'deletedAt IS NULL', ...conditions.map(([text]) => text)].join(' AND '),
    params: conditions.flatMap(([, ...params]) => params)
  }
}

export function isWholeLog (selection = {}) {
  return !Object.values(selection).some(Boolean)
}
