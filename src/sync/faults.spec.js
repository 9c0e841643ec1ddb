import { playHistory } from '../mocks/faults/history'

const HISTORIES = 500
const PER_TEST = 100

it.each(Array.from({ length: HISTORIES / PER_TEST }, (_, index) => index * PER_TEST))('keeps every promise through 100 faulty histories, from seed %i', async first => {
  for (let seed = first; seed < first + PER_TEST; seed++) {
    const { broken, story } = await playHistory(seed)
    expect(broken.length === 0 ? [] : [`seed ${seed}`, ...broken, ...story]).toEqual([])
  }
})
