// Runs asynchronous jobs one at a time, in the order given.

export function createQueue () {
  let last = Promise.resolve()
  return function inTurn (job) {
    const result = last.then(job)
    // The job's own caller gets its failure; the next job only needs it to be over.
    last = result.catch(() => {})
    return result
  }
}
