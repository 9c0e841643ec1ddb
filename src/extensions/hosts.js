// Every fixed host that the app may call. The preview relays to these, and to addresses that the operator entered.

import { SERVICES } from './services'

export const KNOWN_HOSTS = [
  ...SERVICES.flatMap(service => service.hosts ?? [])
]
