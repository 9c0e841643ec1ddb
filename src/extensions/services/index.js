// Every logging service, in the order of their cards.

import { cloudlog } from './cloudlog/cloudlog'
import { clublog } from './clublog/clublog'
import { dxqso } from './dxqso/dxqso'
import { eqsl } from './eqsl/eqsl'
import { EXPORT_TARGETS } from './exportTargets'
import { hrdlog } from './hrdlog/hrdlog'
import { lotw } from './lotw/lotw'
import { qrz } from './qrz/qrz'
import { qrzcq } from './qrzcq/qrzcq'
import { wavelog } from './wavelog/wavelog'
import { wrl } from './wrl/wrl'

export const SERVICES = [
  lotw,
  eqsl,
  clublog,
  qrz,
  hrdlog,
  cloudlog,
  wavelog,
  dxqso,
  wrl,
  qrzcq,
  ...EXPORT_TARGETS
]
