// Every fixed host that the app may call. The preview relays to these, and to addresses that the operator entered.

import { QRZ_HOSTS } from './lookup/qrzXml'
import { SERVICES } from './services'

export const KNOWN_HOSTS = [
  ...QRZ_HOSTS,
  ...SERVICES.flatMap(service => service.hosts ?? [])
]
