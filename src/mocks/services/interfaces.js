// Each interface of each live service, with a way to make its simulator.

import { createCloudlog } from './cloudlog'
import { CLUBLOG_LOGIN, createClubLog } from './clublog'
import { createDxqso } from './dxqso'
import { createEqsl } from './eqsl'
import { createHrdLog } from './hrdlog'
import { createQrzcq } from './qrzcq'
import { createQrzLogbook } from './qrzLogbook'
import { createWavelog } from './wavelog'
import { createWorldRadioLeague } from './worldRadioLeague'

export const INTERFACES = {
  'Wavelog v1': createWavelog,
  'Wavelog v2': options => createWavelog({ recent: true, ...options }),
  Cloudlog: createCloudlog,
  DxQSO: createDxqso,
  'QRZ Logbook': createQrzLogbook,
  'Club Log REST': createClubLog,
  'Club Log PHP': options => ({ ...createClubLog(options), values: CLUBLOG_LOGIN }),
  eQSL: createEqsl,
  HRDLog: createHrdLog,
  'World Radio League': createWorldRadioLeague,
  QRZCQ: createQrzcq
}
