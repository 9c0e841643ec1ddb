// One short session with a service, which runs the same in Node and on the Hermes VM.

import { SERVICES } from '../../extensions/services'

const clock = { now: () => Date.UTC(2026, 5, 10, 12), breathe: async () => {} }

/** Resolves to what each method returned, and to the requests that they made. */
export async function session ({ kind, values, build, qsos }, http) {
  const requests = []
  const recording = request => requests.push(request) && http(request)
  const service = SERVICES.find(service => service.kind === kind).connect({ http: recording, values, build, memory: {}, clock })
  const records = []
  const test = await service.test()
  const outcomes = await service.upload(qsos)
  const download = await service.download?.(undefined, { onPage: page => records.push(...page) })
  const removals = await service.remove?.([{ ...qsos[0], remoteId: outcomes[0].remoteId ?? '1' }])
  return JSON.parse(JSON.stringify({ test, outcomes, download, records, removals, requests }))
}

/** Plays each session against the replies that it got in Node. */
export function run (sessions) {
  return Promise.all(sessions.map(({ replies, ...input }) => session(input, async () => replies.shift())))
}
