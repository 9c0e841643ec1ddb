// The screens of sync: Logging Services, an account's form, its contacts, and Review.

const counted = (name, one, other) => ({ [`${name}_one`]: one, [`${name}_other`]: other })

export const serviceCards = {
  title: 'Logging Services',
  intro: {
    title: 'One log, everywhere',
    text: 'Add a service and it gets each contact once, with your later edits. Nothing is sent until you start a sync or turn on Auto Sync, and no service gets your Notes.'
  },
  headings: { live: 'Add a live service', export: 'Export a file for' },
  setUpSpoken: 'Set up {{name}}',
  addAccount: 'Add account',
  addAnother: 'Add another account',
  checking: 'Comparing your log with your services…',
  for: '{{action}}, {{name}}',
  more: 'More',
  editAccount: 'Edit account',
  fullDownload: 'Download everything again',
  exportDue: 'Export pending contacts as a file',
  bar: {
    idle: 'Logging Services',
    running: 'Logging Services, syncing',
    attention: 'Logging Services, needs attention',
    unsent: 'Logging Services, {{count, number}} unsent'
  },
  standing: {
    off: 'Switched off',
    credentials: 'Check credentials',
    account: 'Check the account',
    readOnly: 'Downloads only',
    question: 'Needs your answer',
    failing: 'The last try failed',
    due: '{{count, number}} to send',
    refused: '{{count, number}} refused',
    waiting: '{{count, number}} waiting',
    settled: 'Up to date'
  },
  counts: { due: 'pending', waiting: 'waiting', refused: 'refused', skipped: 'left out', deleting: 'to delete', forwarded: 'forwarded', sent: 'sent' },
  test: {
    action: 'Test',
    full: 'Test passed',
    readOnly: 'Read-only access: contacts are only downloaded',
    unknown: 'Not verified. The first sync will tell.',
    ticks: { full: 'Green tick', readOnly: 'Amber tick' }
  },
  syncTo: 'Sync TO',
  syncFrom: 'Sync FROM',
  downloadNeedsLogin: 'Downloads need your login. Enter it here.',
  switchOn: 'Switch on',
  retry: {
    outage: 'The next sync retries what is queued.',
    outageAuto: 'Auto Sync will retry what is queued.',
    rateLimit: 'Try again after {{time}}.'
  },
  progress: {
    test: 'Testing…',
    up: 'Uploading…',
    upCounted: 'Uploading {{done, number}} of {{total, number}}',
    down: 'Downloading…',
    downCounted: 'Downloading: {{done, number}} so far',
    paused: '{{name}} asks for a pause between requests.'
  },
  results: {
    cancelled: 'Stopped',
    ...counted('sent', '1 contact uploaded', '{{count, number}} contacts uploaded'),
    duplicates: '{{count, number}} of them already there',
    removed: '{{count, number}} deleted there',
    refused: '{{count, number}} refused',
    waiting: '{{count, number}} waiting',
    failed: '{{count, number}} to retry',
    total: '{{count, number}} downloaded',
    added: '{{count, number}} new',
    updated: '{{count, number}} updated',
    held: '{{count, number}} held for review',
    deleted: '{{count, number}} moved to the trash'
  },
  lastDownload: 'Last download {{when}}: {{total, number}} total, {{added, number}} new',
  neverDownloaded: 'Nothing downloaded yet',
  lastUpload: 'Last upload {{when}}',
  forwardedBy: '{{names}} passes your contacts on to {{name}}, so they are not also sent from here.',
  forwardsTo: 'Passes your contacts on to {{names}}.',
  auto: {
    title: 'Auto Sync',
    schedule: 'Every 15 minutes while the app is open',
    afterFirstUpload: 'Starts after your first Sync TO',
    resting: 'Paused',
    spokenIcon: 'Auto Sync direction',
    both: 'Auto Sync uploads to and downloads from {{name}}.',
    up: 'Auto Sync only uploads to {{name}}.',
    down: 'Auto Sync only downloads from {{name}}.',
    now: { up: 'Auto Sync is uploading to {{name}} now.', down: 'Auto Sync is downloading from {{name}} now.' }
  },
  questions: {
    decide: 'Decide',
    backlog: {
      summary: '{{count, number}} earlier contacts wait for your answer.',
      title: 'Send {{count, number}} earlier contacts?',
      text: 'They came from an import, a download or a bulk edit, or were logged before this account was added. {{name}} may have them already. New contacts are sent whatever you choose.',
      all: 'Send them all',
      from: 'Send from a date',
      fromDetail: 'Older ones are left out, and can be sent later',
      alreadyThere: 'They are already there',
      alreadyThereDetail: 'Only later edits are sent',
      day: 'First day to send (UTC)',
      go: 'Continue'
    },
    deletes: {
      summary: '{{count, number}} deletions wait for your answer.',
      title: 'Delete {{count, number}} contacts at {{name}}?',
      text: 'You deleted or changed them here. Deleting them there may lose their confirmations.',
      yes: 'Delete there',
      no: 'Leave them there'
    },
    remoteDeletes: {
      summary: '{{count, number}} contacts were deleted there.',
      title: 'Move {{count, number}} contacts to the trash?',
      text: 'They were deleted at {{name}}. No other service is asked to delete them.',
      yes: 'Move to trash',
      no: 'Keep them'
    },
    download: { title: 'Download everything from {{name}}?', go: 'Download' }
  },
  all: {
    action: 'Sync all',
    stop: 'Stop',
    settled: 'Nothing to send',
    ...counted('unsent', '1 upload to send', '{{count, number}} uploads to send'),
    done: 'Sync finished',
    doneWithFaults: 'Sync finished, with problems',
    nothing: 'Nothing to do',
    asks: 'Its card has a question for you.'
  },
  form: {
    chooseAfterTest: 'Test to see the choices',
    hasProblems: 'Correct the marked fields.',
    notChosen: 'Not chosen',
    secretsNote: 'Passwords and keys are kept in this phone\'s secure store.',
    calls: 'Own callsigns (optional)',
    callsHint: 'Only contacts made under these callsigns go to this account. Leave it empty for all that no other account lists.',
    callsHintWithLogin: 'Only contacts made under these callsigns go to this account. Leave it empty for the callsign above.',
    forwarding: 'Forwarding',
    forwardingHint: 'Switch on each service that {{name}} passes your contacts on to, so that it does not get them twice.',
    forwardTo: 'Forwards to {{name}}',
    manage: 'This account',
    enabled: 'Switched on',
    enabledHint: 'While off, it makes no request and remembers what it has sent.',
    remove: 'Remove account',
    removeTitle: 'Remove this {{name}} account?',
    removeText: 'Its credentials, and the record of what it was sent, are erased from this phone. No contact is deleted, here or there.',
    removeConfirm: 'Remove',
    plainTitle: 'Use an unencrypted address?',
    plainText: 'Anyone on the same network can read what goes to {{address}}, your key included. Go on only if you trust that network.',
    plainConfirm: 'Use it',
    sameTitle: 'Is it the same logbook?',
    sameText: 'If it is, nothing is sent again. If it is another one, your contacts count as not yet sent to it.',
    same: 'Same logbook',
    another: 'Another logbook',
    leaveTitle: 'Discard these changes?',
    leaveText: 'They have not been saved.',
    leaveConfirm: 'Discard'
  },
  contacts: {
    title: '{{name}}: {{status}}',
    about: {
      due: 'These go with the next upload.',
      waiting: 'These cannot be sent yet. Each goes by itself once its reason is gone. Tap one to correct it.',
      refused: 'These rest until you correct or retry them. Tap one to correct it.',
      skipped: 'These are left out until you edit or send them.',
      deleting: 'Their copies at the service are deleted with the next upload.',
      forwarded: 'These pass through another service, so they are not sent directly.'
    },
    variousReasons: 'Each with its own reason',
    retry: { refused: 'Retry', skipped: 'Send these' },
    queued: 'Queued for the next upload.',
    none: 'No contacts are left here.',
    previous: 'Previous',
    next: 'Next'
  },
  qso: {
    heading: 'Logging services',
    confirmed: 'Confirmed',
    sent: 'Sent',
    sentAt: 'Sent {{when}}',
    pending: 'Pending',
    backlog: 'Pending',
    error: 'Not sent yet, and still queued',
    waiting: 'Waiting',
    refused: 'Refused',
    skipped: 'Left out',
    deleting: 'To be deleted there',
    forwarded: 'Goes through another service',
    idle: 'Nothing to send'
  },
  review: {
    title: 'Review',
    about: 'These came with a download and may not be new contacts. They are not uploaded or counted until you decide.',
    reasons: { claim: 'The other station says that you worked them', near: 'Close to a contact in your log' },
    downloaded: 'Downloaded',
    downloadedFrom: 'From {{name}}',
    inLog: 'In your log, {{apart}} apart',
    noneNear: 'No contact with this callsign, band and mode is within 30 minutes of it.',
    merge: 'Merge',
    keep: 'Keep',
    discard: 'Discard',
    all: {
      merge: { action: 'Merge all', text: 'Each one with a contact near it is joined to that contact, which gains its confirmations. The others stay here.' },
      keep: { action: 'Keep all', text: 'Each becomes a contact of its own, is counted, and goes to your other services.' },
      discard: { action: 'Discard all', text: 'They go to the trash, and no download brings them back. Nothing is deleted at any service.' }
    },
    done: { merge: '{{count, number}} merged.', keep: '{{count, number}} kept.', discard: '{{count, number}} moved to the trash.' },
    emptyTitle: 'Nothing to review',
    emptyText: 'A downloaded contact waits here when it may be one that you have already, or one that you never made.'
  }
}
