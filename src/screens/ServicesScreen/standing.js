// The one thing most worth saying about an account, for the head of its card.

import { isStopped } from '../../sync/runner'
import { openQuestions } from '../components/syncWords'

/** `name` is a key under serviceCards.standing, and `tone` one of Note's. */
export function standingOf (account) {
  const { enabled, fault, accessLevel, counts } = account
  if (!enabled) return { name: 'off', icon: 'power' }
  if (isStopped(account)) return { name: fault.type, tone: 'error' }
  if (openQuestions(account).length > 0) return { name: 'question', tone: 'caution', icon: 'help-circle-outline' }
  if (accessLevel === 'readOnly') return { name: 'readOnly', tone: 'caution', icon: 'download' }
  if (fault) return { name: 'failing', tone: 'caution' }
  if (counts.due + counts.deleting > 0) return { name: 'due', count: counts.due + counts.deleting, icon: 'upload' }
  if (counts.refused > 0) return { name: 'refused', count: counts.refused, tone: 'caution' }
  if (counts.waiting > 0) return { name: 'waiting', count: counts.waiting, icon: 'timer-sand' }
  return { name: 'settled', icon: 'cloud-check-outline' }
}
