// The log list, a contact's detail and the trash.

export const log = {
  newQso: 'New QSO',
  atTime: '{{time}} UTC',
  held: 'Held',
  heldSpoken: 'held for review',
  confirmedBy: 'confirmed by {{channel}}',
  channels: { lotw: 'LoTW', eqsl: 'eQSL', qrz: 'QRZ', clublog: 'Club Log', paper: 'Card' },
  found: '{{count, number}} found',
  exportListed: 'Export these contacts',
  review_one: 'Review 1 held contact',
  review_other: 'Review {{count, number}} held contacts',
  empty: {
    title: 'No contacts yet',
    text: 'Log your first contact, or bring in your log from an ADIF or CSV file or a backup.',
    add: 'Add',
    import: 'Import'
  },
  noMatch: { title: 'No contacts match', text: 'Search looks in callsigns, grids and references. Try fewer letters, or clear the filters.' },
  filter: {
    search: 'Search',
    searchHint: 'Callsign, grid or reference',
    clearSearch: 'Clear search',
    clear: 'Clear filters',
    band: 'Band',
    mode: 'Mode',
    dates: 'Dates',
    datesTitle: 'Dates, in UTC',
    any: { band: 'All bands', mode: 'All modes', dates: 'All dates' },
    spans: { today: 'Today', yesterday: 'Yesterday', week: 'Last 7 days', year: 'This year' },
    from: 'From',
    to: 'To',
    since: 'From {{day}}',
    until: 'Up to {{day}}',
    reversed: 'This is before the first day.',
    apply: 'Apply'
  },
  picking: { start: 'Select contacts', title: '{{count, number}} selected', all: 'Select all', stop: 'Stop selecting', export: 'Export' },
  bulk: {
    title_one: 'Edit 1 contact',
    title_other: 'Edit {{count, number}} contacts',
    text: 'Choose what to change. The rest stays as it is.',
    clears: 'Left empty, this is removed from the contacts.',
    sure_one: 'Change 1 contact?',
    sure_other: 'Change {{count, number}} contacts?',
    sets: '{{label}} becomes {{value}}.',
    removes: '{{label}} is removed.',
    final: 'The earlier values are not kept.',
    apply: 'Change',
    done_one: '1 contact changed',
    done_other: '{{count, number}} contacts changed'
  },
  deleting: {
    title_one: 'Delete this contact?',
    title_other: 'Delete {{count, number}} contacts?',
    text_one: 'It moves to the trash, from where you can restore it. The next sync also deletes it at the services that allow that.',
    text_other: 'They move to the trash, from where you can restore them. The next sync also deletes them at the services that allow that.',
    done_one: 'Moved to the trash',
    done_other: '{{count, number}} contacts moved to the trash',
    undo: 'Undo'
  },
  trash: {
    none: 'The trash is empty',
    noneText: 'A contact that you delete waits here until you restore it or empty the trash.',
    restore: 'Restore',
    restoreAll: 'Restore all',
    restored_one: 'Back in the log',
    restored_other: '{{count, number}} contacts are back in the log',
    empty: 'Empty trash',
    emptyTitle: 'Empty the trash?',
    emptyText_one: '1 contact will be deleted for good. This cannot be undone.',
    emptyText_other: '{{count, number}} contacts will be deleted for good. This cannot be undone.',
    emptyForGood: 'Delete for good'
  },
  detail: {
    title: 'Contact',
    gone: 'This contact is no longer in the log.',
    inTrash: 'This contact is in the trash.',
    held: 'This contact is not uploaded or counted until you review it.',
    review: 'Review',
    qslCard: 'Export QSL card',
    path: '{{km, number}} km at {{degrees}}°',
    changed: 'Last changed',
    sources: { operator: 'Logged', import: 'Imported', download: 'Downloaded', bridge: 'From N1MM', other: 'Added' },
    groups: {
      contact: 'QSO',
      theirs: 'Their station',
      mine: 'My station',
      contest: 'Contest',
      propagation: 'Propagation',
      adif: 'Other ADIF fields',
      record: 'In this log'
    }
  },
  // Where the form's label is missing, or too short to stand alone.
  fields: {
    qsoDateTimeUtc: 'Time',
    submode: 'Submode',
    rstSent: 'RST sent',
    rstRcvd: 'RST received',
    notes: 'Notes (private)',
    satMode: 'Satellite mode',
    freqRxMHz: 'Receive frequency',
    bandRx: 'Receive band'
  }
}
