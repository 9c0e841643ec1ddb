// How accounts and the results of their runs are put into words.

import { i18n, inWords } from '../../i18n'
import { isStopped } from '../../sync/runner'

const UPLOAD_COUNTS = ['sent', 'duplicates', 'removed', 'refused', 'waiting', 'failed']
const DOWNLOAD_COUNTS = ['total', 'added', 'updated', 'held', 'deleted']

/** What tells an account from another of its service. */
export function accountLabel ({ calls, config }) {
  return [calls.join(', '), config.nickname, config.address?.replace(/^https:\/\//, '')].filter(Boolean).join(' · ')
}

/** The service's name, with the account's own label where it has several. */
export function accountName (service, account, accounts) {
  const siblings = accounts.filter(({ kind }) => kind === account.kind)
  return siblings.length > 1 ? `${service.name} ${accountLabel(account) || siblings.indexOf(account) + 1}` : service.name
}

export const isLive = account => account.enabled && account.type === 'live'

export const openQuestions = ({ questions }) => Object.keys(questions).filter(name => questions[name] > 0)

export const needsAttention = account => isStopped(account) || openQuestions(account).length > 0

export function unsentCount (accounts) {
  return accounts.filter(account => isLive(account) && account.accessLevel !== 'readOnly').reduce((sum, { counts }) => sum + counts.due, 0)
}

/** The first count is always given, since "0 contacts uploaded" is an answer. */
export function tallyInWords (tally) {
  const counts = ('sent' in tally ? UPLOAD_COUNTS : DOWNLOAD_COUNTS)
    .filter((name, index) => index === 0 ? name in tally : tally[name] > 0)
    .map(name => i18n.t(`serviceCards.results.${name}`, { count: tally[name] }))
  return [tally.cancelled && i18n.t('serviceCards.results.cancelled'), counts.join(', ')].filter(Boolean).join(': ')
}

export function withMessage (text, message) {
  return message ? `${text}\n${inWords(message)}` : text
}
