// Turns a choice of contacts into SQL, for the list, exports and bulk changes alike.

import { LIST } from './statements'

const SEARCHED = ['call', 'gridsquare', 'potaRef', 'sotaRef', 'wwffRef', 'myPotaRef', 'mySotaRef', 'myWwffRef']

const CONDITIONS = {
  ids: ids => [`id IN ${LIST}`, JSON.stringify(ids)],
  search: text => [`(${SEARCHED.map(column => `instr(upper(${column}), ?)`).join(' OR ')})`, ...SEARCHED.map(() => text.trim().toUpperCase())],
  band: band => ['band = ?', band],
  mode: mode => ['? IN (mode, submode)', mode],
  from: day => ['qsoDateTimeUtc >= ?', day],
  to: day => ['qsoDateTimeUtc <= ?', `${day}T23:59:59Z`],
  held: () => ['heldReason IS NOT NULL'],
  withoutMyCall: () => ['myCall IS NULL']
}

/** A selection is any of the conditions above, with days as YYYY-MM-DD. It means live contacts unless `inTrash`. */
export function whereOf ({ inTrash, ...selection } = {}) {
  const conditions = Object.keys(CONDITIONS).filter(name => selection[name]).map(name => CONDITIONS[name](selection[name]))
  return {
    where: [inTrash ? 'deletedAt IS NOT NULL AND purgedAt IS NULL' : 'deletedAt IS NULL', ...conditions.map(([text]) => text)].join(' AND '),
    params: conditions.flatMap(([, ...params]) => params)
  }
}
