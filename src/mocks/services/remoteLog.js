// The contacts that a simulated service holds, as ADIF fields with an `id`.

/** `keyOf (record)` is the service's rule for duplicates. */
export function createRemoteLog (keyOf, { firstId = 1 } = {}) {
  const byId = new Map()
  const byKey = new Map()
  let nextId = firstId

  function put (record) {
    byId.set(String(record.id), record)
    byKey.set(keyOf(record), record)
    return record
  }

  function remove (id) {
    const record = byId.get(String(id))
    if (record && byKey.get(keyOf(record)) === record) byKey.delete(keyOf(record))
    return byId.delete(String(id))
  }

  return {
    /** Every record that an upload carried, whether or not it was stored. */
    received: [],
    all: () => [...byId.values()].sort((one, other) => one.id - other.id),
    get: id => byId.get(String(id)),
    twinOf: record => byKey.get(keyOf(record)),
    add: fields => put({ ...fields, id: nextId++ }),
    replace (id, fields) {
      remove(id)
      return put({ ...fields, id: Number(id) })
    },
    remove,
    skipIds: count => { nextId += count }
  }
}

/** Answers with the first route whose pattern matches "METHOD /path". Its groups follow the request as arguments. */
export function router (routes, otherwise = { status: 404, body: '<title>404 Page Not Found</title>' }) {
  return request => {
    for (const [pattern, answer] of routes) {
      const found = `${request.method} ${request.path}`.match(pattern)
      if (found) return answer(request, ...found.slice(1).map(decodeURIComponent))
    }
    return otherwise
  }
}

/** Returns a function that counts a request, and returns the seconds to wait if it is one too many. */
export function createRateLimit (clock, most, periodMs) {
  const times = []
  return () => {
    while (times[0] <= clock.now() - periodMs) times.shift()
    if (times.length >= most) return Math.ceil((times[0] + periodMs - clock.now()) / 1000)
    times.push(clock.now())
  }
}
