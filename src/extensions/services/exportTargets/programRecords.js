// What an award program is told of a contact. Only listed fields go, so no name, comment or note ever does.

import { recordFromQso } from '../../../tools/adif/qsoRecord'
import { distinct } from '../../../tools/lists'
import { referencesOf } from '../../../tools/references'

const COMMON_FIELDS = [
  'STATION_CALLSIGN',
  'OPERATOR',
  'CALL',
  'QSO_DATE',
  'TIME_ON',
  'BAND',
  'FREQ',
  'MODE',
  'SUBMODE',
  'RST_SENT',
  'RST_RCVD',
  'PROP_MODE',
  'SAT_NAME'
]

/** One record for each of the other station's references, or one if it has none. `fieldsFor (reference, record)` adds the program's own. */
export function programRecords (qso, program, fieldsFor) {
  const whole = recordFromQso(qso)
  const common = Object.fromEntries(COMMON_FIELDS.map(name => [name, whole[name]]))
  const theirs = distinct(referencesOf(qso, program, 'theirs'))
  return (theirs.length > 0 ? theirs : [undefined]).map(reference => ({ ...common, ...fieldsFor(reference, whole) }))
}

export function specialActivityFields (program, mine, theirs) {
  return { MY_SIG: mine && program, MY_SIG_INFO: mine, SIG: theirs && program, SIG_INFO: theirs }
}

/** A park that spans states is written US-0001@US-MI, but SIG_INFO takes the park alone. */
export function parkAndLocation (reference) {
  const [park, location] = reference?.split('@') ?? []
  return { park, location }
}
