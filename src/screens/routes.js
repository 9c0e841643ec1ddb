// Every screen of the stack, by the name that `navigate` takes.

import { AboutScreen } from './AboutScreen/AboutScreen'
import { AccountScreen } from './AccountScreen/AccountScreen'
import { BridgeScreen } from './BridgeScreen/BridgeScreen'
import { ExportScreen } from './ExportScreen/ExportScreen'
import { FilesScreen } from './FilesScreen/FilesScreen'
import { HomeTabs } from './HomeTabs'
import { LookupSettingsScreen } from './LookupSettingsScreen/LookupSettingsScreen'
import { QslCardScreen } from './QslCardScreen/QslCardScreen'
import { QsoFormScreen } from './QsoFormScreen/QsoFormScreen'
import { QsoScreen } from './QsoScreen/QsoScreen'
import { ReviewScreen } from './ReviewScreen/ReviewScreen'
import { RigScreen } from './RigScreen/RigScreen'
import { RoverScreen } from './RoverScreen/RoverScreen'
import { ServiceContactsScreen } from './ServiceContactsScreen/ServiceContactsScreen'
import { ServicesScreen } from './ServicesScreen/ServicesScreen'
import { SettingsScreen } from './SettingsScreen/SettingsScreen'
import { TrashScreen } from './TrashScreen/TrashScreen'

export const ROUTES = {
  Home: HomeTabs,
  Services: ServicesScreen,
  Account: AccountScreen,
  ServiceContacts: ServiceContactsScreen,
  Export: ExportScreen,
  Review: ReviewScreen,
  Bridge: BridgeScreen,
  Rig: RigScreen,
  Qso: QsoScreen,
  QsoForm: QsoFormScreen,
  QslCard: QslCardScreen,
  LookupSettings: LookupSettingsScreen,
  Files: FilesScreen,
  Trash: TrashScreen,
  About: AboutScreen,
  Rover: RoverScreen,
  Settings: SettingsScreen
}
