// The ways a contact can be confirmed, and the ADIF field that says so for each.

export const CONFIRMATION_CHANNELS = [
  { channel: 'lotw', field: 'LOTW_QSL_RCVD', values: ['Y', 'V'], dateField: 'LOTW_QSLRDATE', provesUpload: true },
  { channel: 'eqsl', field: 'EQSL_QSL_RCVD', values: ['Y', 'V'], dateField: 'EQSL_QSLRDATE' },
  { channel: 'qrz', field: 'APP_QRZLOG_STATUS', values: ['C'], dateField: 'APP_QRZLOG_QSLDATE', provesUpload: true },
  { channel: 'clublog', field: 'APP_HAMLOGBOOK_CLUBLOG_MATCH', values: ['Y'] },
  { channel: 'paper', field: 'QSL_RCVD', values: ['Y', 'V'], dateField: 'QSLRDATE' }
]

function channelsIn (extraAdif) {
  return CONFIRMATION_CHANNELS.filter(({ field, values }) => values.includes(extraAdif[field]?.toUpperCase()))
}

export function confirmationsOf (qso) {
  return channelsIn(qso.extraAdif).map(({ channel }) => channel)
}

/** The ADIF fields of each confirmation that `other` has and `qso` lacks. */
export function gainedConfirmations (qso, other) {
  const held = channelsIn(qso.extraAdif)
  const gained = {}
  for (const channel of channelsIn(other.extraAdif)) {
    if (held.includes(channel)) continue
    gained[channel.field] = other.extraAdif[channel.field]
    if (other.extraAdif[channel.dateField]) gained[channel.dateField] = other.extraAdif[channel.dateField]
  }
  return gained
}
