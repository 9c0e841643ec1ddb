// The report of an import or a restore in words, for the screen and the command alike.

import { i18n } from '.'

const COUNTED = [
  ['revived', 'good'],
  ['updated', 'good'],
  ['confirmed', 'good'],
  ['present', 'info'],
  ['inTrash', 'info'],
  ['deletedSince', 'caution'],
  ['held', 'caution'],
  ['withoutTime', 'caution']
]

/** Each line is `{ tone, text, details }`. */
export function reportLines (report) {
  const line = (tone, name, values, details = []) => ({ tone, text: i18n.t(`files.report.${name}`, values), details })
  const { added, withoutMyCall, myCall, credentialsNeeded = [] } = report
  const credentials = [
    ...credentialsNeeded.map(({ name, calls }) => [name, ...calls].join(' · ')),
    ...(report.lookupNeeded ? [i18n.t('files.report.lookupAccount')] : [])
  ]

  return [
    line(added > 0 ? 'good' : 'info', 'added', { count: added }),
    ...COUNTED.map(([name, tone]) => report[name] > 0 && line(tone, name, { count: report[name] })),
    withoutMyCall > 0 && line(myCall ? 'info' : 'caution', myCall ? 'tookMyCall' : 'lackMyCall', { count: withoutMyCall, myCall }),
    ...Object.entries(report.skipped ?? {}).map(([reason, group]) => skippedLine(report.kind, reason, group)),
    report.isCutShort && line('caution', 'cutShort'),
    report.hasAccounts && line('info', 'autoSyncOff'),
    credentials.length > 0 && line('caution', 'credentials', {}, credentials)
  ].filter(Boolean)
}

function skippedLine (kind, reason, { count, listed }) {
  const place = number => i18n.t(kind === 'csv' ? 'files.report.row' : 'files.report.record', { number })
  const details = listed.map(({ number, call, date }) => [place(number), call, date].filter(Boolean).join(' · '))
  if (count > listed.length) details.push(i18n.t('files.report.more', { count: count - listed.length }))
  return { tone: 'caution', text: i18n.t('files.skipped.count', { count, reason: i18n.t(reason) }), details }
}
