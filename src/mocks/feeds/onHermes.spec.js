import { runOnHermes } from '../../../scripts/hermes.mjs'
import { FEEDS } from '../../extensions/feeds'
import { createTestClock } from '../testClock'

import { FEED_CASES } from './feedCases'
import { createFeedSimulators } from './feedSimulators'
import { run } from './onHermes'

it('reads every feed and draws the world on Hermes as in Node', async () => {
  const clock = createTestClock()
  const replies = FEED_CASES.map(({ feed, subject }) => {
    const { url, query } = FEEDS[feed].request({ subject, build: {} })
    const { host, pathname: path } = new URL(url)
    const { json, body } = createFeedSimulators(clock).find(({ hosts }) => hosts.includes(host)).answer({ path, query })
    return { feed, text: body ?? JSON.stringify(json) }
  })
  const input = { now: clock.now(), replies }

  expect(await runOnHermes('src/mocks/feeds/onHermes.js', input)).toEqual(await run(input))
}, 600000)
