// When the operator must be asked first: a large backlog, or many deletions in either direction.

import { DUE } from './assess'

const MOST_UNASKED_UPLOADS = 200
const MOST_UNASKED_DELETES = 20

export const isLargeBacklog = count => count > MOST_UNASKED_UPLOADS
export const areManyDeletes = (count, agreed = 0) => count > Math.max(MOST_UNASKED_DELETES, agreed)

export async function sendableStatuses ({ ledger, runs, answering, view }) {
  // While a download is still bringing contacts in, nobody knows how large the backlog will be.
  const isGrowing = Object.values(runs.running()).some(({ direction }) => direction === 'down')
  const isUndecided = isGrowing || answering.has(view.account.id) || isLargeBacklog(await ledger.count(view, ['backlog']))
  return isUndecided ? DUE.filter(status => status !== 'backlog') : DUE
}

export async function mayDelete ({ ledger, view }) {
  const count = await ledger.count(view, ['deleting'])
  return count > 0 && !areManyDeletes(count, view.account.deletesAgreed)
}
