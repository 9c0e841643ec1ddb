// @react-native-community/geolocation: gives the position that a test sets, or fails with its error code.

export const receiver = {}

beforeEach(() => { Object.assign(receiver, { coords: { latitude: 44.35, longitude: -68.21 }, errorCode: undefined }) })

export default {
  getCurrentPosition: (succeed, fail) => receiver.errorCode ? fail({ code: receiver.errorCode }) : succeed({ coords: receiver.coords })
}
