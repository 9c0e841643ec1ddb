// Words that every part of the app shares.

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  retry: 'Try again',
  loading: 'Loading',
  show: 'Show {{label}}',
  hide: 'Hide {{label}}',
  contacts_one: '{{count, number}} contact',
  contacts_other: '{{count, number}} contacts',
  badCallsign: 'A callsign has only letters, digits and "/".',
  badGrid: 'A grid has 4, 6 or 8 characters, such as FN31 or FN31pr.',
  badDay: 'Enter a date as year, month and day, such as 2026-06-10.',
  dayPattern: 'YYYY-MM-DD',
  required: 'This is needed.',
  cancelled: 'Cancelled.',
  unreachable: 'The server could not be reached. Check your connection and try again.',
  timedOut: 'The server took too long to answer. Try again later.',
  unexpected: 'Something went wrong: {{detail}}',
  crashed: 'Ham Logbook could not go on',
  newerDatabase: 'This log was saved by a newer release of Ham Logbook. It has not been touched. Update the app to open it.',
  previewMoved: 'The log is now open in another tab. Reload this page to use it here.',
  previewStopped: 'The preview has stopped. Start ham-logbook again and open the address that it prints.',
  practice: 'Practice: sample log, simulated services',
  screens: {
    Log: 'Log',
    Map: 'Map',
    Propagation: 'Propagation',
    Spots: 'Spots',
    Statistics: 'Statistics',
    Rover: 'Rover Mode',
    Settings: 'Settings'
  }
}
