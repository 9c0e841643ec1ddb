// The export services: how to load each one's file, and the Export screen.

const target = (about, setUp) => ({ about, setUp })

export const exportTargets = {
  pota: target('Parks on the Air: a file for each park that you activate', 'At pota.app, open My Log Uploads and choose each file.'),
  sota: target('Summits on the Air: activations and chases', 'Upload each file as ADIF on the SOTA database website. Chasers upload too.'),
  wwff: target('World Wide Flora and Fauna: a file for each activation', 'Send the file, with your photo proof, to the coordinator of the country that you visited.'),
  n1mm: target('A file for each contest, and one for the DX log', 'Open the matching contest log, or DX, then choose File, Import. Contacts that came over the N1MM bridge are left out.'),
  log4om: target('Desktop logger for Windows', 'Choose File, Import ADIF. Leave "Drop current database on load ADIF" unticked: it erases the log there.'),
  dxkeeper: target('The logger of the DXLab suite', 'On the Main window\'s Import QSOs tab, choose standard ADIF, tick duplicate checking and press Start.'),
  macloggerdx: target('Desktop logger for macOS', 'Choose Import among its ADIF menu commands. It does not read the propagation mode.'),
  rumlogng: target('Desktop logger for macOS', 'Choose Logbook, Import ADIF. Its option to admit only new contacts can also update the ones that it has.'),
  qlog: target('Desktop logger for Linux, Windows and macOS', 'Choose Import in the main menu. It asks about any contact that it already has within 30 minutes.'),
  aclog: target('Amateur Contact Log for Windows', 'Choose File, Import ADIF. An edited contact arrives as a second copy.'),
  hrd: target('Its Logbook, for Windows', 'In Logbook, use the ADIF import. An edited contact arrives as a second copy.')
}

export const exporting = {
  title: 'Export',
  titleFor: 'Export for {{name}}',
  action: 'Export',
  spoken: 'Export for {{name}}',
  due_one: '1 contact is new or changed',
  due_other: '{{count, number}} contacts are new or changed',
  settled: 'Nothing new to export',
  files_one: '1 file',
  files_other: '{{count, number}} files',
  last: 'Last export {{when}}: {{contacts}} in {{files}}',
  again: 'Repeat the last export',
  notDelivered: 'Mark the last export as not delivered',
  notDeliveredDone: 'Its contacts count as new again.',
  forget: 'Stop keeping track',
  forgetTitle: 'Stop keeping track of {{name}}?',
  forgetText: 'Every contact counts as new for it again. Your log is not changed.',
  activation: { title: 'Export your activation', detail: '{{references}} on {{day}}' },
  scopes: { new: 'New and changed', all: 'Everything', last: 'Last export' },
  anyDate: 'Any date',
  listing: '{{count, number}} contacts found so far',
  nothing: {
    due: 'No contact is pending.',
    new: 'Nothing is new or changed. Choose Everything to export contacts again.',
    all: 'No contact in this choice concerns {{name}}.',
    last: 'The contacts of the last export are no longer in the log.'
  },
  needsReference: 'An activation is found by your own reference, entered under POTA, SOTA and WWFF on each contact.',
  liveHowTo: 'Upload this file on the service\'s own website.',
  moreFiles: 'Show {{count, number}} more',
  share_one: 'Share 1 file',
  share_other: 'Share {{count, number}} files',
  shareFor: 'Share only {{name}}',
  writing: 'Writing the files',
  written: '{{done, number}} of {{total, number}} contacts',
  shared_one: '1 file shared.',
  shared_other: '{{count, number}} files shared.',
  notShared: 'Nothing was shared, so no contact counts as exported.',
  alreadyThere: 'Mark as already there',
  alreadyThereTitle: 'Does {{name}} have these already?',
  alreadyThereText: 'They count as exported without a file. Only later contacts and edits are offered.',
  alreadyThereConfirm: 'It has them',
  markTitle: 'Count these contacts as sent?',
  markText: 'Do so only if you will upload the file to {{name}} yourself. They are then not sent from here.',
  markConfirm: 'Count as sent',
  affected: 'Tap a contact to correct it.',
  affectedFirst: 'The first {{shown}} of {{count, number}}. Tap a contact to correct it.',
  warnings: {
    badOwnReference: {
      POTA: 'Your park "{{reference}}" is not a POTA reference, which looks like US-0001.',
      SOTA: 'Your summit "{{reference}}" is not a SOTA reference, which looks like W1/HA-001.',
      WWFF: 'Your area "{{reference}}" is not a WWFF reference, which looks like KFF-0001.'
    },
    badReference: {
      POTA: 'The other station\'s park is not a POTA reference, which looks like US-0001.',
      SOTA: 'The other station\'s summit is not a SOTA reference, which looks like W1/HA-001.',
      WWFF: 'The other station\'s area is not a WWFF reference, which looks like KFF-0001.'
    },
    noOwnCall: 'Your own callsign is missing, so these would be refused.',
    badCallsign: 'A callsign holds more than letters, digits and "/".',
    withOneself: 'A contact with your own callsign does not count.',
    noBand: 'The band is missing, so these would be refused.',
    noMode: 'The mode is missing, so these would be refused.',
    inFuture: 'The time is in the future, so these would be refused.',
    repeater: 'A contact through a land repeater does not count.',
    shortPotaDay_one: 'Only {{count}} contact counts on {{day}}. An activation needs ten in one UTC day.',
    shortPotaDay_other: 'Only {{count}} contacts count on {{day}}. An activation needs ten in one UTC day.',
    fewSotaStations_one: 'Only {{count}} station was worked. The summit\'s points need four.',
    fewSotaStations_other: 'Only {{count}} different stations were worked. The summit\'s points need four.'
  }
}
