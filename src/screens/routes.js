// Every screen of the stack, by the name that `navigate` takes.

import { HomeTabs } from './HomeTabs'

export const ROUTES = {
  Home: HomeTabs
}
