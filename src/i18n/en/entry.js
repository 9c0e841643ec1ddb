// The contact form.

export const entry = {
  newTitle: 'New QSO',
  editTitle: 'Edit QSO',
  saveAndNext: 'Save & next',
  clear: 'Clear this contact',
  inputs: {
    call: 'Callsign',
    rstSent: 'Sent',
    rstRcvd: 'Rcvd',
    freqMHz: 'Frequency',
    band: 'Band',
    mode: 'Mode',
    date: 'Date (UTC)',
    time: 'Time (UTC)',
    name: 'Name',
    qth: 'QTH',
    gridsquare: 'Their grid',
    myGrid: 'My Grid',
    myCall: 'My call',
    comment: 'Comment',
    notes: 'Notes',
    potaRef: 'Their POTA',
    sotaRef: 'Their SOTA',
    wwffRef: 'Their WWFF',
    myPotaRef: 'My POTA',
    mySotaRef: 'My SOTA',
    myWwffRef: 'My WWFF',
    contestId: 'Contest ID',
    stx: 'Serial sent',
    srx: 'Serial rcvd',
    stxString: 'Exchange sent',
    srxString: 'Exchange rcvd',
    propMode: 'Propagation',
    satName: 'Satellite name',
    satMode: 'Up/down',
    freqRxMHz: 'Downlink'
  },
  sections: {
    references: 'References',
    contest: 'Contest',
    propagation: 'Propagation',
    satellite: 'Satellite'
  },
  now: 'Now',
  none: 'None',
  notesHint: 'Private: never uploaded, and never printed on a card.',
  lastLogged: 'Last logged',
  firstHint: 'Type a callsign. Enter saves it and starts the next.',
  unfinished: 'You left this contact unsaved. Check its date and time.',
  tuneRadio: 'Tune the radio to {{frequency}}',
  readAs: 'Read as {{frequency}} MHz',
  needsCall: 'Enter the other station’s callsign.',
  needsFrequency: 'Enter a frequency, or choose a band.',
  needsMode: 'Enter a mode, such as SSB, CW or FT8.',
  needsSatellite: 'Name the satellite, or choose another kind of propagation.',
  badFrequency: 'Enter a number in MHz or kHz, such as 14.074 or 14074.',
  outsideBands: 'Outside every amateur band, so the band stays blank.',
  badMode: 'This is not a mode that ADIF knows. Try SSB, CW or FT8.',
  badTime: 'Enter a 24-hour time, such as 1405 or 14:05:30.',
  dayTooEarly: 'A log cannot hold a date before 1930.',
  inTheFuture: 'This is in the future. The log is kept in UTC.',
  badSerial: 'A serial has only digits. Anything else goes in the exchange.',
  badReference: {
    POTA: 'A park looks like US-1234. Put commas between several.',
    SOTA: 'A summit looks like W1/HA-001.',
    WWFF: 'A reserve looks like KFF-1234.'
  },
  duplicate: {
    title: 'Possible duplicate',
    text: '{{call}} is already in the log on {{dial}} at {{time}} UTC.',
    confirm: 'Save anyway'
  },
  notSaved: '{{call}} was not saved',
  leave: {
    title: 'Leave without saving?',
    newText: 'What you typed is not in the log yet.',
    editText: 'Your changes to {{call}} will be lost.',
    keep: 'Keep for later',
    discard: 'Discard'
  },
  clearing: {
    title: 'Clear this contact?',
    text: 'What you typed will be lost.'
  },
  position: {
    use: 'Use my position',
    denied: 'Ham Logbook may not use your position. Allow it in the phone’s settings, or type your grid.',
    unknown: 'Your position could not be found. Try again under open sky, or type your grid.'
  },
  satellite: {
    choose: 'Choose a satellite',
    search: 'Search',
    reentered: 'No longer in orbit',
    noMatch: 'None is listed by that name. Cancel, and type its name.',
    link: 'Up {{uplinkMHz}} {{uplinkMode}} · down {{downlinkMHz}} {{downlinkMode}}'
  },
  station: {
    photo: 'Photo of {{call}}',
    path: '{{km, number}} km · {{degrees}}°',
    worked_one: 'Worked before: {{last}}',
    worked_other: 'Worked {{count, number}} times, last {{last}}',
    new: { country: 'New country', band: 'New band' }
  }
}
