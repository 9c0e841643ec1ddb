// Every screen of the stack, by the name that `navigate` takes.

import { BridgeScreen } from './BridgeScreen/BridgeScreen'
import { HomeTabs } from './HomeTabs'
import { RigScreen } from './RigScreen/RigScreen'
import { SettingsScreen } from './SettingsScreen/SettingsScreen'

export const ROUTES = {
  Home: HomeTabs,
  Bridge: BridgeScreen,
  Rig: RigScreen,
  Settings: SettingsScreen
}
