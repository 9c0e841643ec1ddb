// The phone app's entry point.

import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { name } from './app.json'
import { App } from './src/App'
import { openDevice } from './src/device'
import { openApp } from './src/store/openApp'

// Android can rebuild the screens while JavaScript lives on, and the log must not be opened twice.
let app
const open = async () => (app ??= await openApp(await openDevice()))

AppRegistry.registerComponent(name, () => () => createElement(App, { open }))
