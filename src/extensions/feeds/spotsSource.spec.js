import { FEED_CASES } from '../../mocks/feeds/feedCases'
import { createFeedSimulators } from '../../mocks/feeds/feedSimulators'
import { createTestClock } from '../../mocks/testClock'
import { openTestApp } from '../../mocks/testStation'
import { DAY, MINUTE } from '../../tools/time'

import { calendarAddress, WA7BNM } from './contests'

function openFeeds (options) {
  const clock = createTestClock()
  return openTestApp({ clock, simulators: createFeedSimulators(clock), ...options })
}

async function dataOfReply (feed, reply, subject) {
  const { station, network } = await openFeeds()
  network.onNextRequest(() => reply)
  await station.feeds.refresh(feed, subject)
  return (await station.feeds.stored(feed, subject)).data
}

describe.each(FEED_CASES)('$feed', ({ feed, subject, minutes }) => {
  it('is asked no faster than its provider allows, across a restart', async () => {
    const app = await openFeeds()
    await Promise.all([1, 2].map(() => app.station.feeds.refresh(feed, subject)))
    await app.restart()
    app.clock.advance(minutes * MINUTE - 1)
    await app.station.feeds.refresh(feed, subject)
    expect(app.network.requests).toHaveLength(1)

    app.clock.advance(1)
    await app.station.feeds.refresh(feed, subject)
    expect(app.network.requests).toHaveLength(2)
  })

  it('keeps its last result and time through every kind of bad reply', async () => {
    const { station: { feeds }, network, clock } = await openFeeds()
    await feeds.refresh(feed, subject)
    const good = await feeds.stored(feed, subject)
    expect(good).toMatchObject({ data: expect.anything(), fetchedAt: '2026-06-10T12:00:00.000Z', failure: null })

    const faults = [{ status: 503 }, { body: '<html>Sign in</html>\n' }, { json: {} }, { json: [{ renamed: 1 }] }, { body: '' }, { drop: true }, { cutOff: true }]
    for (const fault of faults) {
      clock.advance(DAY)
      network.onNextRequest(answer => fault.cutOff ? { ...answer(), ...fault } : fault)
      await feeds.refresh(feed, subject)
      expect({ fault, ...await feeds.stored(feed, subject) }).toEqual({ fault, ...good, failure: expect.objectContaining({ key: expect.any(String) }) })
    }
  })
})

it('rests after a refusal, but not after finding no network', async () => {
  const { station: { feeds }, network } = await openFeeds()
  network.onNextRequest(() => ({ drop: true }))
  network.onNextRequest(() => ({ json: { message: 'Your IP has made too many queries too often.' } }))

  await feeds.refresh('pskReporter', 'FN31')
  await feeds.refresh('pskReporter', 'FN31')

  expect((await feeds.stored('pskReporter', 'FN31')).failure.key).toBe('explore.feeds.tooBusy')
  expect(await feeds.refresh('pskReporter', 'FN31')).toEqual({ waitUntil: '2026-06-10T12:05:00.000Z' })
})

it('keeps the pace when the grid changes, and never shows one grid\'s reports for another', async () => {
  const { station: { feeds }, network } = await openFeeds()
  await feeds.refresh('pskReporter', 'FN31')
  await feeds.refresh('pskReporter', 'JO50')

  expect(network.requests).toHaveLength(1)
  expect((await feeds.stored('pskReporter', 'JO50')).data).toBeNull()
})

it('lets nothing but a field into the WSPR query', async () => {
  const { station, network } = await openFeeds()
  await station.feeds.refresh('wspr', "FN' OR '1")

  expect(network.requests).toEqual([])
})

it('asks the Spothole server that the build names', async () => {
  const simulators = [{ hosts: ['spots.example.org'], answer: () => ({ json: [] }) }]
  const { station } = await openFeeds({ simulators, build: { spotholeAddress: 'https://spots.example.org' } })
  await station.feeds.refresh('dxCluster')

  expect((await station.feeds.stored('dxCluster')).data).toEqual([])
})

it('skips bad spots one by one, and takes no group name for a mode', async () => {
  const spot = { dx_call: 'k1ab', freq: '14025000', time: 1781092800 }
  const json = [null, { ...spot, freq: null }, { ...spot, dx_call: '<b>' }, { ...spot, time: '' }, { ...spot, mode: 'DATA' }]

  expect(await dataOfReply('dxCluster', { json })).toEqual([{ source: 'dxCluster', call: 'K1AB', freqKHz: 14025, time: '2026-06-10T12:00:00Z' }])
})

it('lists each repeat of a contest, and skips an event without a time', async () => {
  const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']
  const body = [
    'BEGIN:VCALENDAR',
    ...event('UID:1', 'SUMMARY:Undated'),
    ...event('UID:2', 'SUMMARY:Weekly', 'DTSTART:20260604T190000Z', 'DTEND:20260604T200000Z', 'RRULE:FREQ=WEEKLY;COUNT=3'),
    'END:VCALENDAR'
  ].join('\r\n')

  expect((await dataOfReply('contests', { body }, WA7BNM.calendar)).map(({ start }) => start)).toEqual(['2026-06-11T19:00:00Z', '2026-06-18T19:00:00Z'])
})

it('takes a calendar only by https', () => {
  expect([' webcal://example.org/a.ics', 'http://example.org/a.ics', 'a.ics'].map(calendarAddress)).toEqual(['https://example.org/a.ics', undefined, undefined])
})
