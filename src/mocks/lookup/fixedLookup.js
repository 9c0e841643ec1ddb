// The local stand-in for the lookup service: it gives the same record for every call, and notes what it was asked.

const FIXED_RECORD = { name: 'Alex Example', qth: 'Sampletown', grid: 'FN42ab', country: 'United States' }

/** Give it to the station as `lookupService`. */
export function createFixedLookup () {
  const asked = []
  return {
    asked,
    logIn: async () => ({ key: 'fixed', subscribed: true }),
    async find (key, call) {
      asked.push(call)
      return { record: { ...FIXED_RECORD, call }, subscribed: true }
    }
  }
}
