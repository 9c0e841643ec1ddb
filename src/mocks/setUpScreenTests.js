// Runs before every test file that renders screens.

import { configure } from '@testing-library/react-native'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

configure({ asyncUtilTimeout: 15000 })

// The station answers in its own time, as it does on a phone, so not every update can be wrapped in act().
const reportError = console.error
console.error = (message, ...rest) => /not wrapped in act|not configured to support act/.test(message) || reportError(message, ...rest)
