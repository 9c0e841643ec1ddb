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
