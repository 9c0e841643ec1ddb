// Makes a test run as on Android. React Native's jest preset is an iPhone.

import { PermissionsAndroid, Platform } from 'react-native'

import { afterThisTest } from '../cleanUp'

/** Returns the permissions that get asked for. The operator gives each the same `answer`. */
export function runOnAndroid ({ version = 36, answer = 'granted' } = {}) {
  const asked = []
  const replyTo = permission => asked.push(permission) && answer
  const changes = [
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version),
    jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async permission => replyTo(permission)),
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async names => Object.fromEntries(names.map(name => [name, replyTo(name)])))
  ]
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  afterThisTest(() => {
    platform.restore()
    changes.forEach(change => change.mockRestore())
  })
  return asked
}
