// Plays one seeded history of everything an operator, a service and a network can do, and then lets sync settle.

import { HOUR, MINUTE } from '../../tools/time'

import { checkSettled } from './promises'
import { STEPS } from './steps'
import { openWorld } from './world'

const STEPS_PER_HISTORY = 30

/** Resolves to the promises that were broken, and the story that led there. */
export async function playHistory (seed) {
  const world = await openWorld(seed)
  const names = Object.entries(STEPS).flatMap(([name, { weight }]) => Array(weight).fill(name))
  for (let step = 0; step < STEPS_PER_HISTORY; step++) {
    const name = world.random.pick(names)
    world.story.push(name)
    world.clock.advance(MINUTE)
    await STEPS[name].play(world)
  }

  world.faultRate = 0
  world.clock.advance(HOUR)
  for (let round = 0; round < 2; round++) {
    world.story.push('settle')
    await STEPS.syncAll.play(world)
    await STEPS.review.play(world)
  }
  await checkSettled(world)

  const lastRound = world.story.push('one more round')
  await STEPS.syncAll.play(world)
  if (world.story.slice(lastRound).some(line => / (upload|remove) /.test(line))) world.broken.push('never settles')
  world.close()
  return { broken: world.broken, story: world.story }
}
