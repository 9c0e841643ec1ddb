// Callsign lookup.

export const lookup = {
  title: 'Callsign lookup',
  missing: 'Not listed at QRZ.',
  onThisPhone: 'On this phone',
  fault: {
    noAccount: 'Add your QRZ account under Settings, Callsign lookup.',
    credentials: 'Check credentials: QRZ rejected your username or password.',
    refused: 'QRZ has closed lookups to this account for 24 hours.',
    unreadable: 'QRZ gave no usable answer. Try again later.',
    said: 'QRZ says: {{text}}'
  },
  account: {
    heading: 'QRZ.com account',
    intro: 'With a QRZ.com account, a callsign fills in its name, QTH, grid and photo. Each call that you type is sent to QRZ. Country, distance and earlier contacts show without one.',
    username: 'Username',
    password: 'Password',
    passwordHint: 'The one for the QRZ.com website, not a Logbook key.',
    passwordKept: 'Kept in the secure store. Type here only to change it.',
    logbookKey: 'This is a QRZ Logbook key. Lookup needs your QRZ.com password.',
    rejected: 'QRZ rejected this username and password.',
    accepted: 'QRZ accepted your account.',
    saveAndTest: 'Save and test',
    test: 'Test',
    untested: 'Saved, but QRZ has not been reached yet.',
    subscriber: 'Signed in. Lookups bring name, QTH, grid and photo.',
    free: 'Signed in with a free account. QRZ gives it names, but no grid or photo: those need an XML subscription.',
    remove: 'Remove account',
    removeTitle: 'Remove the QRZ account?',
    removeText: 'Its password is erased from this phone. Your contacts and the cache stay.'
  },
  fillIn: {
    title: 'Fill in recent contacts',
    detail: 'Adds the missing name, QTH and grid to contacts that you logged in the last {{days}} days',
    progress: '{{done, number}} of {{total, number}} callsigns',
    done_zero: 'No recent contact lacks a name or a grid.',
    done_one: 'Filled in {{filled, number}} of 1 contact.',
    done_other: 'Filled in {{filled, number}} of {{count, number}} contacts.'
  },
  cache: {
    title: 'Clear the cache',
    size_one: '1 callsign, {{megabytes, number}} MB of photos',
    size_other: '{{count, number}} callsigns, {{megabytes, number}} MB of photos',
    clearTitle: 'Clear the cache?',
    clearText: 'Callsigns will be looked up again, which needs a connection. Your contacts do not change.',
    clear: 'Clear'
  }
}
