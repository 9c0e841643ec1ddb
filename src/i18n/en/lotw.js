// Logbook of the World.

export const lotw = {
  intro: 'In TQSL, choose Save the Callsign Certificate, and move the .p12 file to this phone.',
  import: 'Import certificate',
  imported: 'The certificate for {{callsign}} is ready.',
  signable: '{{count, number}} can be signed now',
  waitingGroup: '{{count, number}} waiting: {{reason}}',
  rejected: 'LoTW rejected the file, and its contacts stay queued. {{text}}',
  badLogin: 'LoTW did not accept the website login. Correct it, or leave both fields empty to upload only.',
  damagedKey: 'The key of this certificate is damaged. Save the certificate again in TQSL, and import that file.',
  honoured: 'ARRL honours the certificate for {{calls}}.',
  notHonoured: 'ARRL no longer honours the certificate for {{callsign}} ({{status}}). Import its renewal.',
  nothingToTest: 'Nothing was confirmed. Import a certificate to upload, or enter the website login to download.',

  certificate: {
    covers: '{{country}}. Signs contacts made from {{from}} to {{to}}. Valid until {{day}}.',
    until: 'contacts until {{day}}',
    noGrid: 'no default grid',
    expiring_zero: 'Expires today. Renew it in TQSL, and import the new file.',
    expiring_one: 'Expires tomorrow. Renew it in TQSL, and import the new file.',
    expiring_other: 'Expires in {{count}} days. Renew it in TQSL, and import the new file.',
    expired: 'Expired. Get a new one in TQSL, and import that file.',
    lostKey: 'Its key is not on this phone, since backups hold none. Import the .p12 file again.',
    remove: 'Remove',
    removeTitle: 'Remove the certificate for {{callsign}}?',
    removeText: 'Its key is erased from this phone. Unsent contacts wait until you import it again.'
  },

  password: {
    title: 'Certificate password',
    label: 'Password',
    hint: 'The one that you chose when TQSL saved this file. It is not kept.',
    open: 'Open'
  },

  location: {
    grid: 'Default grid',
    gridHint: 'For contacts that have no My Grid. Six characters are best.',
    outsideCountry: "This grid is outside the certificate's country.",
    regionHint: 'Signed only with contacts made in the default grid.',
    noRegion: 'None',
    regions: { US_STATE: 'State', AU_STATE: 'State', CA_PROVINCE: 'Province', CN_PROVINCE: 'Province', JA_PREFECTURE: 'Prefecture', RU_OBLAST: 'Oblast' }
  },

  file: {
    title: 'This file cannot be used',
    wrongPassword: 'That is not the password of this file.',
    otherKind: 'This is not a certificate file. In TQSL, choose Save the Callsign Certificate, and pick the .p12 file that it writes. A .tq6 or .tbk file will not do.',
    noKey: 'This file has no private key. Save the certificate again on the computer that requested it.',
    keyOnly: "This file holds a key but no certificate: it is a request that ARRL has not answered yet. Load ARRL's answer into TQSL, and save the certificate again.",
    notCallsign: 'This is not a LoTW callsign certificate.',
    expired: 'The certificate for {{callsign}} expired on {{day}}, and signs nothing now. Get a new one in TQSL.',
    older: 'A newer certificate for {{callsign}} is already here, and has been kept.'
  },

  firstUpload: {
    title: 'First upload to LoTW',
    text: '{{contacts}} can be signed. {{grids}} LoTW cannot delete a contact once it has it.',
    grids_zero: 'Each has its own My Grid.',
    grids_one: "1 has no My Grid, and takes its certificate's default grid ({{defaults}}).",
    grids_other: "{{count, number}} have no My Grid, and take their certificate's default grid ({{defaults}}).",
    confirm: 'Sign and upload'
  },

  waiting: {
    noCertificate: 'no certificate',
    outsideCountry: 'grid outside certificate country',
    noMyCall: 'no own callsign',
    grid: 'My Grid is not a grid',
    severalCertificates: 'several certificates fit',
    expired: 'certificate expired',
    lostKey: 'certificate key not on this phone',
    callsign: 'callsign not taken by LoTW',
    band: 'band not taken by LoTW',
    mode: 'mode not taken by LoTW',
    propagation: 'propagation mode not taken by LoTW',
    halfSatellite: 'satellite details incomplete',
    satellite: 'satellite not known to LoTW'
  },

  remedy: {
    noCertificate: 'Import one that covers their own callsign, country and date.',
    outsideCountry: 'Correct My Grid, or import the certificate for that country.',
    noMyCall: 'Enter the callsign that you used.',
    grid: 'Correct My Grid to 4, 6 or 8 characters.',
    severalCertificates: 'Give each a My Grid in the default square of the right certificate.',
    expired: 'Import its renewal.',
    lostKey: 'Import the .p12 file again.',
    callsign: 'Correct the callsign.',
    band: 'Enter an amateur frequency or band.',
    mode: 'Choose a known mode, or DATA.',
    propagation: 'LoTW takes no repeater, internet, ground-wave or line-of-sight mark.',
    halfSatellite: "It needs both the satellite's name and the propagation mode SAT.",
    satellite: 'Choose the satellite from the list.'
  }
}
