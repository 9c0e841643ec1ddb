// Undoes what a test set up, last first.

const steps = []

export function afterThisTest (step) {
  steps.push(step)
}

export async function cleanUp () {
  while (steps.length > 0) await steps.pop()()
}
