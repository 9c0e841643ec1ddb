// Every fixed host that the app may call. The preview relays to these, and to addresses that the operator entered.

import { FEEDS } from './feeds'
import { QRZ_HOSTS } from './lookup/qrzXml'
import { SERVICES } from './services'

export const KNOWN_HOSTS = [
  ...QRZ_HOSTS,
  ...Object.values(FEEDS).flatMap(feed => feed.host ?? []),
  ...SERVICES.flatMap(service => service.hosts ?? [])
]
