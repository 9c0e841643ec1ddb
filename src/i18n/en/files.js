// Import, export and backup.

export const files = {
  title: 'Import and export',
  headings: { exchange: 'Other programs', backup: 'Backup', imports: 'Past imports', erase: 'Start afresh' },
  rows: {
    import: { title: 'Import a log', detail: 'An ADIF or CSV file from any logger or spreadsheet' },
    export: { title: 'Export the log', detail: 'As ADIF or CSV' },
    backUp: { title: 'Back up everything', detail: 'Contacts, trash, sync state and settings. No passwords' },
    restore: { title: 'Restore a backup', detail: 'Merges with the contacts that are here' },
    erase: { title: 'Erase the log', detail: 'Removes every contact from this phone' }
  },
  formats: {
    export: {
      title_one: 'Export {{count, number}} contact',
      title_other: 'Export {{count, number}} contacts',
      note: 'The file includes your private Notes.',
      adif: { title: 'ADIF', detail: 'For other loggers and for services' },
      csv: { title: 'CSV', detail: 'For a spreadsheet' }
    },
    backUp: {
      title: 'Full backup',
      note: 'Either format restores everything. Keep the file somewhere other than this phone.',
      json: { title: 'JSON', detail: 'The usual choice' },
      csv: { title: 'CSV', detail: 'Also opens in a spreadsheet, one row a contact' }
    }
  },
  progress: { import: 'Importing', export: 'Exporting', backUp: 'Backing up', starting: 'Getting ready' },
  nothingToExport: 'There are no contacts to export.',
  importCancelled: 'Cancelled. Your log is as it was.',
  diskFull: 'The storage is full. Your log is as it was. Free some space and try again.',

  refused: {
    title: 'Nothing was imported',
    empty: 'This file is empty.',
    notALog: 'This file is not a log. It has no ADIF fields, and no row of column names with a callsign and a date.',
    workbook: 'This is a spreadsheet workbook. Save it as CSV, and import that.',
    archive: 'This is a ZIP archive. Unpack it, and import the log that is inside.',
    adx: 'This is ADX, the XML form of ADIF. Export the log as ADI (.adi), and import that.',
    cabrillo: 'This is a Cabrillo contest entry. Export the log as ADIF, and import that.',
    tooLarge: 'This file is too large: {{size, number}} MB, where the limit is {{limit}} MB. Export the log in parts, such as by year, and import each.',
    strayQuote: 'Row {{row}} has a quotation mark that is never closed, so the rows after it cannot be told apart. Mend that row and import again.',
    localTime: 'The column "{{column}}" holds local times, and a log is kept in UTC. Add a column of UTC times and import again.',
    damagedBackup: 'This backup is cut off, damaged or edited, so nothing was restored. Copy it again from where you keep it, or use another.',
    newerBackup: 'This backup was made by a newer release of Ham Logbook. Update the app to restore it.'
  },
  dateOrder: {
    title: 'Day or month first?',
    unknown: 'The date {{date}} in row {{row}} is ambiguous: it could have the day or the month first, and the file does not settle which.',
    'day-first': 'Day first',
    'month-first': 'Month first'
  },

  report: {
    imported: 'Import finished',
    restored: 'Backup restored',
    added_one: '{{count, number}} contact added',
    added_other: '{{count, number}} contacts added',
    present: '{{count, number}} already in the log',
    revived: '{{count, number}} brought back after being deleted',
    confirmed: '{{count, number}} gained a confirmation',
    held: '{{count, number}} held for review',
    updated: '{{count, number}} updated from the backup',
    inTrash: '{{count, number}} restored to the trash',
    deletedSince: '{{count, number}} deleted since the backup, and waiting in the trash',
    tookMyCall: '{{count, number}} had no own callsign, and took {{myCall}} from My station',
    lackMyCall: '{{count, number}} had no own callsign. Set My station to fill it in',
    withoutTime: '{{count, number}} had no readable time, and went in at 00:00 UTC',
    cutShort: 'The file stops in the middle of a record, so it may be incomplete',
    autoSyncOff: 'Auto Sync is off for the restored accounts',
    credentials: 'Enter these credentials again',
    lookupAccount: 'QRZ callsign lookup',
    record: 'Record {{number}}',
    row: 'Row {{number}}',
    more: 'and {{count, number}} more',
    openServices: 'Logging Services',
    done: 'Done'
  },
  skipped: {
    count: '{{count, number}} skipped: {{reason}}',
    noCall: 'no callsign',
    noDate: 'no date',
    badDate: 'the date is not a real one',
    tooManyCells: 'more cells than there are columns'
  },

  undo: {
    action: 'Undo import',
    undone: 'Undone',
    title: 'Undo this import?',
    text: 'The contacts that {{fileName}} added leave the log. Nothing is deleted at any service.',
    withHistory: 'Edited or synced since then: {{count, number}}. Keep those, or move them to the trash, from where no download brings them back.',
    keep: 'Keep those',
    trashAll: 'Move to the trash',
    removed_one: '{{count, number}} contact removed.',
    removed_other: '{{count, number}} contacts removed.'
  },
  erase: {
    title: 'Erase the whole log?',
    text: 'This removes {{contacts}} and the trash from this phone, and cannot be undone. Accounts and settings stay, and nothing is deleted at any service.',
    backUpFirst: 'Back up first',
    action: 'Erase',
    done: 'The log is erased.'
  }
}
