// What a service adds to its card, by kind: a `Panel` that is given `{ account }`, and a `firstUploadQuestion (account, station)`.

import { firstUploadQuestion } from './lotw/firstUploadQuestion'
import { LotwPanel } from './lotw/LotwPanel'

export const PANELS = { lotw: { Panel: LotwPanel, firstUploadQuestion } }
