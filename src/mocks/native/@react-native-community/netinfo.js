// netinfo: a connection that a test can take away and give back.

const listeners = new Set()
const state = { type: 'wifi', isConnected: true, details: {} }

export const connection = {
  configuration: {},
  setConnected (isConnected) {
    state.isConnected = isConnected
    listeners.forEach(listener => listener(state))
  }
}

beforeEach(() => { state.isConnected = true })

export default {
  configure: configuration => Object.assign(connection.configuration, configuration),
  refresh: async () => state,
  addEventListener (listener) {
    listeners.add(listener)
    listener(state)
    return () => listeners.delete(listener)
  }
}
