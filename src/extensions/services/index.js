// Every logging service, in the order of their cards.

import { wavelog } from './wavelog/wavelog'

export const SERVICES = [
  wavelog
]
