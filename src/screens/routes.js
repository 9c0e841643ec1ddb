// Every screen of the stack, by the name that `navigate` takes.

import { HomeTabs } from './HomeTabs'
import { SettingsScreen } from './SettingsScreen/SettingsScreen'

export const ROUTES = {
  Home: HomeTabs,
  Settings: SettingsScreen
}
