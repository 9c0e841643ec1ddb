// A 5,000-contact backlog goes to each service in the batches and at the pace that it asks for, and survives a restart.

import { sampleContacts } from '../../mocks/sampleLog'
import { openLiveApp } from '../../mocks/services/liveApp'
import { addInBulk } from '../../mocks/syncedApp'
import { DAY, MINUTE, SECOND } from '../../tools/time'

const COUNT = 5000

it.each([
  ['Wavelog v1', { batch: 250 }],
  ['Wavelog v2', { batch: 250 }],
  ['Cloudlog', { batch: 100 }],
  ['DxQSO', { batch: 500 }],
  ['QRZ Logbook', { batch: 1 }],
  ['Club Log REST', { batch: 100, gapMs: SECOND }],
  ['Club Log PHP', { batch: 2500 }],
  ['eQSL', { batch: 200 }],
  ['HRDLog', { batch: 1 }],
  ['World Radio League', { batch: 1, gapMs: SECOND }],
  ['QRZCQ', { batch: COUNT, gapMs: MINUTE }]
])('%s', async (name, { batch, gapMs = 0 }) => {
  const app = await openLiveApp(name)
  const { server, clock } = app
  await addInBulk(app, sampleContacts({ count: COUNT, until: clock.now() }).map(qso => ({ ...qso, extraAdif: {} })))
  if ((await app.card()).canDownload) await app.syncFrom()
  await app.station.sync.answerBacklog(app.accountId, { choice: 'all' })

  const requests = []
  const { answer } = server
  let hasFailed = false
  server.answer = async request => {
    const before = server.log.received.length
    const failsNow = !hasFailed && before + batch > COUNT / 2
    hasFailed ||= failsNow
    const reply = failsNow ? { drop: true } : await answer(request)
    requests.push({ at: clock.now(), size: server.log.received.length - before, status: reply.status })
    return reply
  }

  expect(await app.syncTo()).toMatchObject({ fault: { type: 'outage' } })
  await app.restart()
  // World Radio League's allowance for the day runs out just before the end.
  if ((await app.syncTo()).fault?.type === 'rateLimit') clock.advance(DAY)
  await app.syncTo()

  expect([server.log.received.length, server.log.all().length, (await app.card()).counts.sent]).toEqual([COUNT, COUNT, COUNT])
  expect(new Set(requests.map(({ size }) => size).filter(Boolean))).toEqual(new Set([batch]))
  expect(requests.filter(({ status }) => status >= 400)).toEqual([])
  expect(Math.min(...requests.slice(1).map(({ at }, index) => at - requests[index].at))).toBeGreaterThanOrEqual(gapMs)
})
