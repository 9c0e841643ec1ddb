// The rotating tips, under the route of the screen that each helps with.

export const tips = {
  Log: [
    'Search finds any part of a callsign, a grid or a reference.',
    'Press and hold a contact to start selecting.',
    'Wrong grid for a whole activation? Filter to its day, select all, and tap Edit.',
    'Several words narrow a search: "DL JO31" finds contacts that have both.',
    'Tap the Log tab again to jump back to your newest contact.',
    'The button beside the count exports just what the filters show.',
    'Search for your own park or summit to list every contact from it.',
    'A green badge says who has confirmed a contact: LoTW, eQSL, QRZ, Club Log or a paper card.',
    'Days and times are UTC, so your evening may fall under tomorrow’s heading.',
    'A tree marks a park, a mountain a summit, and a flower a WWFF reserve.',
    'Band, mode and dates work together with the search.',
    'In a pair such as 59/57, the report that you sent comes first.',
    'The car on the app bar opens Rover Mode, with large buttons and dictation.'
  ],
  Qso: [
    'Distance and bearing run from My Grid to theirs, along the short path.',
    'Fields that the form has no place for are kept under Other ADIF fields, and exported again.',
    'Press and hold a value to copy it.',
    'Deleted the wrong contact? Tap Undo, or restore it later from Settings, Trash.',
    'Notes are private: no upload, service file or QSL card carries them.'
  ],
  Trash: [
    'Contacts stay in the trash until you empty it.',
    'Press and hold a contact to pick several to restore.',
    'A deleted contact does not come back with a download, even after the trash is emptied.'
  ],
  Settings: [
    'New contacts take their own callsign and grid from My station.',
    'The crosshairs in My station work out your grid from the phone’s position.',
    'Saving My station offers to fill in the contacts that have no own callsign.',
    'Text size scales the whole app, from 80% to 200%.',
    'The phone’s cloud backup leaves your log out. Make your own under Import and export.'
  ],
  QsoForm: [
    'In a pile-up, press Enter: it saves the contact and waits for the next callsign.',
    'Type a frequency in MHz or kHz: 14.074 and 14074 are the same.',
    'Leave the date and time alone, and they are set at the moment you save.',
    'No frequency to hand? Choosing a band is enough.',
    'Type FT4 or USB as you say it. It is filed under the right ADIF mode and submode.',
    'A report typed as 5NN is logged as 599.',
    'The hyphen in a reference is optional: US1234 becomes US-1234.',
    'Two parks at once? Put a comma between them.',
    'Your own park, summit or reserve carries over for 12 hours after your last contact.',
    'In a contest, the sent serial counts up by itself.',
    'Choosing a satellite fills in its frequencies and the propagation mode.',
    '2358, typed just after midnight UTC, is logged under yesterday.',
    'A half-typed contact survives closing the app. It is there when you next open New QSO.',
    'The same call, band and mode within two minutes asks before it is saved.',
    'The country, the distance and your earlier contacts with a call show without a connection.',
    'Reports start at the mode’s usual one: 59 by voice, 599 in CW and -10 in FT8.'
  ],
  Rover: [
    'Tap the microphone and spell the call: "kilo one alpha bravo".',
    'Say "portable" for /P, "mobile" for /M, and "stroke" for any other slash.',
    'Any word stands for its first letter, so "America Boston" is AB.',
    'Say "double x-ray" for XX, and "niner" for 9.',
    'Dictation is recognised on the phone. No audio is stored or sent.',
    'The screen stays awake while Rover Mode is open.'
  ],
  Bridge: [
    'In N1MM, enter this phone’s address under Config, Configure Ports, Broadcast Data, and tick Contacts.',
    'Keep the app on screen: N1MM does not send a missed contact again.',
    'Editing a contact in N1MM updates it here, and adds no second one.',
    'Switch the bridge off on a network that you do not trust. Its packets carry no password.'
  ],
  Rig: [
    'Leave the name empty to list the radios nearby.',
    'To pair an IC-705, open MENU, SET, Bluetooth Set, Pairing Reception on the radio.',
    'A Bluetooth LE serial bridge connects other Icom, Kenwood and Elecraft radios.',
    'Type a frequency in New QSO, and a button offers to tune the radio to it. The app never transmits.'
  ],
  LookupSettings: [
    'Lookup takes your QRZ.com password, not a Logbook key.',
    'A callsign that has been looked up once still fills in when you are offline.',
    'Back from a summit with no signal? "Fill in recent contacts" adds the missing names and grids.',
    'A station in a park is not at home, so lookup fills in only the name.'
  ],
  Files: [
    'Importing the same file twice adds nothing.',
    'Imported the wrong file? Undo it under Past imports.',
    'Set My station before you import: contacts with no own callsign take it.',
    'Save a spreadsheet as CSV to import it. It needs columns for the callsign and the date.',
    'A backup holds no passwords. After a restore, the app lists the ones to enter again.',
    'A backup remembers what each service has had, so a new phone does not upload it all again.',
    'An ADIF or CSV export includes your private Notes. Mind who you send it to.'
  ],
  Services: [
    'Sync as often as you like: a contact that a service has accepted is not sent again unless you edit it.',
    'Sync all downloads first, so that what a service already has is not uploaded to it.',
    'Auto Sync runs every 15 minutes, but only while the app is open and online.',
    'An amber tick means read-only access: that account only downloads.',
    'Press and hold a card’s Auto Sync icon to see which way it is syncing.',
    'Auto Sync downloads from eQSL once a day. Sync FROM works at any time.',
    'LoTW uploads need only your certificate. Downloading confirmations needs your website login.',
    'LoTW joins Auto Sync after your first Sync TO.',
    'A waiting contact is not an error. It goes by itself once its reason is gone.',
    'Several callsigns? A service can have an account for each.',
    'Contacts that your old logger marked as uploaded count as sent here too.',
    'When DxQSO forwards to LoTW or QRZ, those contacts are not also sent there directly.',
    'The number on the app bar’s cloud is how many uploads are still to be sent.'
  ],
  Review: [
    'Merge joins a download to the contact near it, which gains its confirmations.',
    'An eQSL card is only the other station’s claim. Keep it only if you made the contact.',
    'Discard deletes nothing at the service, and the record is not downloaded again.'
  ],
  Map: [
    'Tap a station’s dot to see the contacts that you made there.',
    'The gray line is dawn and dusk, when the low bands often reach furthest.',
    'Worked grids draws each square that you have worked at its real size.',
    'The Aurora layer is NOAA’s forecast. Paths across it often fade.',
    'A contact without a grid is placed by its callsign’s country.'
  ],
  Propagation: [
    'The MUF is the highest frequency that a path should carry. The band just below it is often the best.',
    'Type a callsign in place of a grid to forecast the path to its country.',
    'Solar rates each band for day and night, from the solar flux, K and X-ray readings.',
    'Heatmap shows where stations near you were really heard, by PSK Reporter and WSPR.',
    'Path gives the short and the long bearing. Its shared image is in UTC, while the screen keeps local time.'
  ],
  Spots: [
    'Tap a spot to open New QSO with its callsign and frequency filled in.',
    'Tap a contest to start a contact with its name as the contest ID.',
    'Offline, the last list is still here, with its age.',
    'Contests can read any calendar that has an iCalendar address.'
  ],
  Statistics: [
    'Yearly sets all your years side by side. Monthly steps through one year at a time.',
    'Share image makes one picture of both charts, headed with your callsign.',
    'Contacts that are held for review or in the trash are not counted.'
  ]
}
