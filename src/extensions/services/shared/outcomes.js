// What an upload says of each contact, and a delete of each copy.

const idOf = id => id == null ? undefined : String(id)

export const added = id => ({ status: 'added', remoteId: idOf(id) })
export const updated = id => ({ status: 'updated', remoteId: idOf(id) })
export const duplicate = id => ({ status: 'duplicate', remoteId: idOf(id) })
export const refused = message => ({ status: 'refused', message })
export const waiting = message => ({ status: 'waiting', message })
export const unclear = (message = { key: 'services.unclear' }) => ({ status: 'unclear', message })

export const removed = () => ({ status: 'removed' })
export const kept = message => ({ status: 'kept', message })

/** For a refusal that names no contact: it is a lone contact's fault, and a batch must be split to find out. */
export function oneIsAtFault (qsos, message) {
  return qsos.map(() => qsos.length === 1 ? refused(message) : unclear(message))
}

/** Makes a batch method from one that takes a single item. */
export const oneByOne = handle => async items => {
  const outcomes = []
  for (const item of items) outcomes.push(await handle(item))
  return outcomes
}
