// What one contact hands on to the next.

const DIAL = ['freqMHz', 'band', 'mode', 'submode']
const SITTING = ['myCall', 'myGrid', 'myPotaRef', 'mySotaRef', 'myWwffRef', 'contestId', 'stxString']
const PATH = ['propMode', 'satName', 'satMode', 'freqRxMHz']

const fieldsOf = (qso, names) => Object.fromEntries(names.filter(name => qso[name] != null).map(name => [name, qso[name]]))

/** Frequency and mode, which hold until the operator tunes away. */
export const dialOf = qso => fieldsOf(qso, DIAL)

/** Where the operator is and what they are taking part in, with the sent serial counted up. */
export const sittingOf = qso => ({ ...fieldsOf(qso, SITTING), ...(qso.stx != null && { stx: qso.stx + 1 }) })

/** The satellite or propagation mode, which holds only for a run of contacts. */
export const pathOf = qso => fieldsOf(qso, PATH)
