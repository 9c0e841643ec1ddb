// Settings and the first run.

export const settings = {
  headings: { station: 'Station', log: 'Log', appearance: 'Appearance' },
  notSet: 'Not set',
  myStation: 'My station',
  services: 'Logging Services',
  lookup: 'Callsign lookup',
  bridge: 'N1MM bridge',
  bridgeOn: 'On, port {{port}}',
  off: 'Off',
  rig: 'Rig control',
  files: 'Import and export',
  trash: 'Trash',
  about: 'About',
  version: 'Version {{version}}',
  privacy: 'No account, no ads and no tracking. Your log stays on this phone until you sync or export it.',
  credits: 'Country prefixes come from the country files by AD1C, through Ham2K. Map outlines come from Natural Earth.',
  licences: 'Licences',
  welcome: {
    title: 'Who is on the air?',
    text: 'Your callsign and grid go on each contact that you log. You can change them later in Settings.',
    skip: 'Skip',
    start: 'Start logging'
  },
  station: {
    callHint: 'The callsign that you operate under.',
    gridHint: 'Your Maidenhead locator, such as FN31pr.',
    fillTitle: 'Fill in your callsign?',
    fillText_one: '1 contact has no own callsign, which some services need. Was it made as {{call}}?',
    fillText_other: '{{count, number}} contacts have no own callsign, which some services need. Were they all made as {{call}}?',
    fill: 'Fill in'
  },
  details: {
    services: 'LoTW, eQSL, QRZ and 18 more',
    lookup: 'Names, grids and photos from QRZ',
    rig: 'Frequency and mode over Bluetooth',
    files: 'ADIF, CSV, backup and restore'
  },
  theme: 'Theme',
  themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  fontScale: { title: 'Text size', percent: '{{percent}}%', smaller: 'Smaller text', larger: 'Larger text' },
  tips: { title: 'Tips', detail: 'A short hint on each screen', spoken: 'Tip: {{text}} Tap for the next.', close: 'Hide tip' }
}
