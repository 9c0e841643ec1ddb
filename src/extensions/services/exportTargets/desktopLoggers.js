// The desktop loggers: one record for each contact, with every field but the private Notes.

import { recordFromQso } from '../../../tools/adif/qsoRecord'
import { groupedBy } from '../../../tools/lists'
import { PROGRAMS, referencesOf } from '../../../tools/references'
import { adifDate, adifTime, utcText } from '../../../tools/time'

import { exportTarget } from './exportTarget'
import { parkAndLocation } from './programRecords'

const PREFIX_OF_SIDE = { theirs: '', mine: 'MY_' }

export const DESKTOP_LOGGERS = [
  {
    kind: 'n1mm',
    name: 'N1MM Logger+',
    takes: qso => qso.source !== 'bridge',
    // It keeps a log for each contest, and calls the general one DX.
    logOf: qso => qso.contestId?.toUpperCase().replace(/\W+/g, '-') ?? 'DX'
  },
  { kind: 'log4om', name: 'Log4OM' },
  { kind: 'dxkeeper', name: 'DXKeeper' },
  // It would take the operator for the station's callsign.
  { kind: 'macloggerdx', name: 'MacLoggerDX', omits: ['OPERATOR'] },
  { kind: 'rumlogng', name: 'RUMlogNG' },
  { kind: 'qlog', name: 'QLog' },
  { kind: 'aclog', name: 'N3FJP ACLog' },
  { kind: 'hrd', name: 'Ham Radio Deluxe' }
].map(desktopLogger)

function desktopLogger ({ logOf = () => '', omits = [], ...data }) {
  return exportTarget({
    ...data,
    takesMarks: true,
    filesOf: (qsos, { now }) => Array.from(groupedBy(qsos, logOf), ([log, inLog]) => ({
      name: [data.name.replace(/\W/g, ''), log, adifDate(utcText(now)), adifTime(utcText(now))].filter(Boolean).join('-'),
      qsos: inLog,
      recordsOf: qso => [loggerRecord(qso, omits)]
    }))
  })
}

function loggerRecord (qso, omits) {
  const record = recordFromQso(qso)
  for (const side in PREFIX_OF_SIDE) addReferences(record, qso, side)
  for (const name of omits) record[name] = undefined
  return record
}

/** Some loggers read only the SIG pair and some only the programs' own fields, so both are written. */
function addReferences (record, qso, side) {
  const prefix = PREFIX_OF_SIDE[side]
  const found = PROGRAMS.map(program => ({ program, references: referencesOf(qso, program, side) })).filter(({ references }) => references.length > 0)
  for (const { program, references } of found) record[`${prefix}${program}_REF`] = references.join()

  const activity = record[`${prefix}SIG`]?.toUpperCase()
  if (found.length === 0 || (activity && !PROGRAMS.includes(activity))) return
  record[`${prefix}SIG`] = found[0].program
  record[`${prefix}SIG_INFO`] = parkAndLocation(found[0].references[0]).park
}
