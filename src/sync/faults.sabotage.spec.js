// Breaks one rule of the engine at a time, to show that the fault test would notice.

const SABOTAGE = [
  ['not looking a contact up after a lost reply', './recovery', { recover: async (run, entry) => entry }, /stored twice/],
  ['deleting a record that a twin shares', './lookUp', { sharersOf: async () => [] }, /missing at the service/],
  ['leaving edits out of the hash', './sentHash', { hashOf: () => 'the same' }, /edit not applied/],
  ['matching no download against the deleted', '../logbook/matching', {
    createMatcher (options) {
      const matcher = jest.requireActual('../logbook/matching').createMatcher(options)
      return { ...matcher, match: async (...args) => (await matcher.match(...args)).map(match => match?.deleted ? undefined : match) }
    }
  }, /came back/]
]

it.each(SABOTAGE)('catches %s', async (_, path, replaced, complaint) => {
  jest.resetModules()
  jest.doMock(path, () => ({ ...jest.requireActual(path), ...replaced }))
  const { playHistory } = require('../mocks/faults/history')
  jest.dontMock(path)

  const complaints = []
  for (let seed = 0; seed < 500 && !complaints.some(text => complaint.test(text)); seed++) complaints.push(...(await playHistory(seed)).broken)
  expect(complaints).toContainEqual(expect.stringMatching(complaint))
})
