// What the sync engine reports.

export const sync = {
  serviceSaid: '{{text}}',
  dropped: 'Accepted, but the service has not listed it since. Retry to send it again.',
  deletedThere: 'Deleted at the service, and kept here.',
  fault: {
    outage: 'The service is not answering as it should. Nothing is lost; try again later.',
    unclear: 'The service gave no clear answer for some contacts. They stay queued; try again later.',
    rateLimit: 'The service asked for a pause. Contacts stay queued until it is over.',
    credentials: 'The service did not accept the credentials.',
    missingCredentials: 'Enter the credentials again. Backups do not hold them.',
    readOnly: 'This access is read-only, so contacts can only be downloaded.',
    disabled: 'This account is switched off.',
    noAccount: 'This account has been removed.'
  },
  waiting: {
    noAccount: 'No account here serves {{call}}',
    noMyCall: 'The contact has no own callsign'
  },
  note: {
    keptEarlier: 'The service cannot apply edits, and kept its earlier copy.',
    mayKeepEarlier: 'The edit was sent, but the service may keep its earlier copy.',
    secondCopy: 'The edit added a second copy there. The service kept its earlier copy, which can only be deleted on its website.',
    notIdentified: 'Its copy there could not be told from another, so it was not deleted.',
    notDeleted: 'The service did not delete its copy.'
  }
}
