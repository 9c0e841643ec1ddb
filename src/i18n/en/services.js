// Each live service's own words, under its kind, after those that they share.

const selfHosted = name => ({
  setUp: `In ${name}, open your user menu, then API Keys, and make a key with read and write access. A read-only key only downloads.`,
  fields: {
    address: { label: 'Server address', hint: `The address at which you open ${name}, such as https://log.example.org` },
    key: { label: 'API key', hint: 'From API Keys in your user menu' },
    station: { label: 'Preferred station profile', hint: 'A contact goes to the profile with its callsign and grid. This one is used when several fit.' }
  }
})

export const services = {
  badAddress: 'This is not a web address. It should look like https://log.example.org',
  needsHttps: 'Use https. Plain http would show your key to others, so it is allowed only on your own network.',
  badToken: 'This has a character that no key has. Copy it again.',
  needsBand: 'It has no band. Add a frequency or a band.',
  needsMode: 'It has no mode.',
  unclear: 'The reply did not say whether it was stored. It will be sent again.',
  cutOff: 'The download did not arrive whole. Try again.',
  tokenExpired: 'The token has expired. Make a new one and paste it here.',

  lotw: {
    about: "ARRL's Logbook of the World. Contacts are signed on this phone, with no login.",
    setUp: 'Uploading needs only your certificate, which you import on the LoTW card. The website login is for downloading confirmations.',
    fields: {
      login: { label: 'Website username', hint: 'Only for downloads. It is not always your callsign.' },
      password: { label: 'Website password', hint: 'Not the password of the certificate file' }
    }
  },

  wavelog: {
    ...selfHosted('Wavelog'),
    setUp: 'In Wavelog, open your user menu, then API Keys. From release 3.1, make a token (wl2_…) with the qso, station and confirmation scopes: only a token can edit and delete. Before that, make a read and write key.',
    about: 'Your own Wavelog server. One account serves all of its station profiles.',
    stations_one: 'Station profile: {{names}}',
    stations_other: '{{count}} station profiles: {{names}}',
    noStations: 'The server has no station profile yet. Add one there, then test again.',
    noStationFor: 'The server has no station profile for {{call}}. Add one there.',
    noStationAt: 'The server has no station profile with your callsign in grid {{grid}}. Add one there, then retry.',
    stationGone: 'A station profile is no longer open to this key. Check the profiles on the server.',
    notThere: 'Nothing at this address answers as a logbook. Check the address, and any folder in it.',
    nameTooLong: 'The server takes names of up to {{most}} characters. Shorten the name.',
    couldNotStore: 'The server failed while storing it. Look for a value that is too long or of the wrong kind.',
    mayHaveGaps: 'This server cannot page through so large a log safely, so some contacts may be missing. Export an ADIF file there and import it here.',
    tooOld: 'Downloads need Wavelog 1.8 or later.',
    noSecondApi: 'Nothing at this address takes a wl2_ token. Check the address, and that it is Wavelog 3.1 or later.',
    needsScope: 'The token lacks the scope {{scope}}. Make one that has it.'
  },

  cloudlog: {
    ...selfHosted('Cloudlog'),
    about: 'Your own Cloudlog server. One account serves all of its station profiles.',
    onlyRecent: 'Cloudlog lists only its newest {{most}} contacts, without confirmations. For the rest, download everything, or import a file exported there.',
    noSlug: 'Cloudlog lists contacts only for a logbook with a public slug. Download everything instead, or import a file exported there.',
    backupWarning: 'Cloudlog can give its whole log only by making a backup file. That file stays on the server, private notes included, and anyone who guesses its name can read it without a key. The app cannot remove it.',
    backupLeft: 'Cloudlog left {{file}} on the server, readable without a key. Delete it there.',
    noBackup: 'The server did not give out a backup file. Export an ADIF file there and import it here.'
  },

  dxqso: {
    about: 'Mirrors your log both ways, edits and deletions included. It can pass contacts on to LoTW and QRZ.',
    setUp: 'At dxqso.net, open Stations and copy the token of your station. An account key works too; a read-only one only downloads.',
    fields: {
      token: { label: 'Station token', hint: 'From Stations at dxqso.net' },
      vendorToken: { label: 'Vendor token', hint: 'Only if this build of the app has none. DxQSO issues it to app publishers.' }
    },
    serves: 'Station {{calls}}',
    noVendorToken: 'DxQSO is unavailable in this build, which has no vendor token. If you have one, paste it into the account.',
    vendorRefused: 'DxQSO no longer accepts this app’s vendor token. Your own token is not at fault. Update the app, or paste another vendor token.',
    revoked: 'DxQSO says that this token is revoked, or its station inactive. Copy a new one from Stations.',
    kept: 'DxQSO kept its copy: {{reason}}'
  },

  qrz: {
    about: 'The logbook at QRZ.com. It needs a paid subscription.',
    setUp: 'At logbook.qrz.com, open Settings for your logbook and copy its API key. A logbook takes one exact callsign, so add an account for each of K1AB and K1AB/P.',
    fields: { key: { label: 'API key', hint: 'Like ABCD-0A0B-1C1D-2E2F. It is not your password.' } },
    book: 'Logbook of {{call}}, for {{from}} to {{to}}',
    needsSubscription: 'The key is good, but QRZ allows this only with a paid subscription.',
    wrongBook: 'This logbook takes only {{book}}. Make one for {{call}} at QRZ, and add its key here.',
    outsideDates: 'Its date is outside the logbook’s range. Widen the range in the logbook’s settings at QRZ.'
  },

  clublog: {
    about: 'League tables, DXCC analysis and log matching. It keeps no names or comments.',
    setUp: 'At clublog.org, open Settings, then API, and make a token. Add an account for each of your callsigns.',
    fields: {
      callsign: { label: 'Callsign', hint: 'As registered under Callsigns at Club Log' },
      token: { label: 'API token', hint: 'Starts with cl_. With a token, leave the next two fields empty.' },
      email: { label: 'E-mail address', hint: 'Only without a token: the address that you sign in with' },
      password: { label: 'Application password', hint: 'Only without a token: from App Passwords, not your website password' }
    },
    badEmail: 'Club Log wants your e-mail address here, not your callsign.',
    loginRejected: 'Club Log did not accept the e-mail address and application password. Check both first: a few failed tries block your network for an hour.',
    blocked: 'Club Log turned the request away. It may have blocked your network for an hour, or not know this app’s key. Contacts stay queued.',
    foreignCall: '{{call}} is not registered on this Club Log account. Add it there, under Callsigns.',
    testMode: 'This token is in test mode, so Club Log stores nothing. Make one without test mode.',
    noApplicationKey: 'This build cannot sign in to Club Log with a password. Use an API token instead.',
    cannotDeleteBand: 'Club Log cannot delete {{band}} contacts this way. Delete it on its website.'
  },

  eqsl: {
    about: 'Sends an electronic card for each contact, and collects those sent to you.',
    setUp: 'Use the callsign and password with which you sign in at eqsl.cc. Add an account for each of your callsigns.',
    fields: {
      callsign: { label: 'Username', hint: 'Your callsign' },
      password: { label: 'Password', hint: 'As on the website' },
      nickname: { label: 'QTH nickname', hint: 'Only if the callsign has several accounts at eQSL' },
      printsComment: { label: 'Print the Comment on the card', hint: 'The other station can read it. Notes are never sent.' }
    },
    badLogin: 'eQSL did not accept the username, password or QTH nickname.',
    longPassword: 'eQSL did not accept the login. Its website keeps only the first 14 characters of a password, so try just those.',
    badNickname: 'eQSL has no account with the QTH nickname “{{nickname}}”. Check it under My Profile.',
    needsNickname: 'This callsign has several accounts at eQSL. Enter the QTH nickname of the one to use.',
    outsideDates: 'No eQSL account of yours covers its date. Widen the dates under My Profile at eQSL.',
    listenerReports_one: 'One listener’s report was left at eQSL, since it is not a contact.',
    listenerReports_other: '{{count, number}} listeners’ reports were left at eQSL, since they are not contacts.'
  },

  hrdlog: {
    about: 'The online logbook at HRDLog.net. It offers no download.',
    setUp: 'HRDLog.net e-mailed you an upload code when you registered. You can ask for a new one on its website.',
    fields: {
      callsign: { label: 'Callsign', hint: 'The one that you registered with' },
      uploadCode: { label: 'Upload code', hint: 'It is not your website password' }
    },
    badCode: 'HRDLog.net did not accept the callsign and upload code. The code is not your website password.',
    unverified: 'Could not verify the upload code: HRDLog.net has no way to ask. The first contact that it stores will prove it.',
    duplicateOrBadCode: 'HRDLog.net has it already, or the upload code is wrong: its reply is the same for both. A newly logged contact will tell.',
    goneOrBadCode: 'HRDLog.net deleted nothing. The contact was gone already, or the upload code is wrong.'
  },

  wrl: {
    about: 'The online logbook at worldradioleague.com. It gives no confirmations.',
    setUp: 'At worldradioleague.com, open Integrations, then Developer API, and make a key. Test then lists your logbooks.',
    fields: {
      key: { label: 'API key', hint: 'Starts with wrl_live_' },
      logbook: { label: 'Logbook', hint: 'Contacts go to this one, and come from it' }
    },
    logbook: 'Logbook: {{name}}',
    chooseLogbook: 'Choose an unlocked logbook in the account.',
    noLogbook: 'Your account has no unlocked logbook. Make one at World Radio League, then test again.',
    needsMembership: 'The key is good, but your World Radio League plan does not include API access.'
  },

  qrzcq: {
    about: 'The online logbook at QRZCQ.com. It takes one upload a minute, and offers no download.',
    setUp: 'Sign in at qrzcq.com and copy the API key of your account.',
    fields: {
      callsign: { label: 'Callsign', hint: 'The one that you sign in with' },
      key: { label: 'API key', hint: 'It is not your password' }
    },
    unverified: 'Could not verify the key. QRZCQ said: {{text}}'
  }
}
