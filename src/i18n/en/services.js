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

  wavelog: {
    ...selfHosted('Wavelog'),
    about: 'Your own Wavelog server. One account serves all of its station profiles.',
    stations_one: 'Station profile: {{names}}',
    stations_other: '{{count}} station profiles: {{names}}',
    noStations: 'The server has no station profile yet. Add one there, then test again.',
    noStationFor: 'The server has no station profile for {{call}}. Add one there.',
    stationGone: 'A station profile is no longer open to this key. Check the profiles on the server.',
    notThere: 'Nothing at this address answers as a logbook. Check the address, and any folder in it.',
    nameTooLong: 'The server takes names of up to {{most}} characters. Shorten the name.',
    couldNotStore: 'The server failed while storing it. Look for a value that is too long or of the wrong kind.',
    mayHaveGaps: 'This server cannot page through so large a log safely, so some contacts may be missing. Export an ADIF file there and import it here.',
    tooOld: 'Downloads need Wavelog 1.8 or later.'
  }
}
