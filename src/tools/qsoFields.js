// A contact's own fields, each with its ADIF name. Any other ADIF field lives in `extraAdif`.

export const ADIF_NAME_OF = {
  call: 'CALL',
  freqMHz: 'FREQ',
  band: 'BAND',
  mode: 'MODE',
  submode: 'SUBMODE',
  rstSent: 'RST_SENT',
  rstRcvd: 'RST_RCVD',
  name: 'NAME',
  qth: 'QTH',
  gridsquare: 'GRIDSQUARE',
  myGrid: 'MY_GRIDSQUARE',
  myCall: 'STATION_CALLSIGN',
  comment: 'COMMENT',
  notes: 'NOTES',
  potaRef: 'POTA_REF',
  sotaRef: 'SOTA_REF',
  wwffRef: 'WWFF_REF',
  myPotaRef: 'MY_POTA_REF',
  mySotaRef: 'MY_SOTA_REF',
  myWwffRef: 'MY_WWFF_REF',
  contestId: 'CONTEST_ID',
  srx: 'SRX',
  stx: 'STX',
  srxString: 'SRX_STRING',
  stxString: 'STX_STRING',
  propMode: 'PROP_MODE',
  satName: 'SAT_NAME',
  satMode: 'SAT_MODE',
  freqRxMHz: 'FREQ_RX',
  bandRx: 'BAND_RX'
}

export const QSO_FIELDS = ['qsoDateTimeUtc', ...Object.keys(ADIF_NAME_OF)]

export const NUMBER_FIELDS = ['freqMHz', 'freqRxMHz', 'srx', 'stx']

/** The fields by which services tell one contact from another. */
export const KEY_FIELDS = ['myCall', 'call', 'qsoDateTimeUtc', 'band', 'mode', 'submode']

/** Carries `heldReason` through the operator's own exports. */
export const HELD_FIELD = 'APP_HAMLOGBOOK_HELD'
