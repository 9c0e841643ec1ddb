// The quiet lines of a card: what Test found, the last download and upload, and forwarding.

import { useTranslation } from 'react-i18next'

import { inWords } from '../../../i18n'
import { useStation } from '../../../store/hooks'
import { useServiceOf } from '../../../store/sync'
import { isStopped } from '../../../sync/runner'
import { distinct } from '../../../tools/lists'
import { timeAgo } from '../../../ui/formats'
import { Note } from '../../../ui/Note'
import { TestResult } from '../../components/TestResult'

export function AccountFacts ({ service, account }) {
  const { t } = useTranslation()
  const { clock } = useStation()
  const serviceOf = useServiceOf()
  const { lastTest, accessLevel, lastDownloadAt, lastUploadAt, notice, forwardedBy, forwardsTo } = account
  const namesOf = kinds => distinct(kinds).map(kind => serviceOf(kind)?.name ?? kind).join(', ')
  const ago = time => timeAgo(time, clock.now())

  // An upload can find the access to be read-only after Test has passed, and a tick must not outlive a refusal.
  const tested = lastTest?.access === accessLevel ? lastTest : accessLevel === 'readOnly' && { access: accessLevel }
  const lastDownload = lastDownloadAt
    ? t('serviceCards.lastDownload', { when: ago(lastDownloadAt), total: account.lastDownloadCount, added: account.lastDownloadNew })
    : t('serviceCards.neverDownloaded')

  return (
    <>
      {tested && !isStopped(account) && !(account.fault && tested.access === 'full') && <TestResult access={tested.access} message={tested.message} />}
      {Boolean(lastUploadAt) && <Note icon='tray-arrow-up'>{t('serviceCards.lastUpload', { when: ago(lastUploadAt) })}</Note>}
      {account.canDownload && <Note icon='tray-arrow-down'>{lastDownload}</Note>}
      {notice && <Note tone='caution'>{inWords(notice)}</Note>}
      {forwardedBy.length > 0 && <Note icon='arrow-right-top'>{t('serviceCards.forwardedBy', { names: namesOf(forwardedBy), name: service.name })}</Note>}
      {forwardsTo.length > 0 && <Note icon='arrow-right-top'>{t('serviceCards.forwardsTo', { names: namesOf(forwardsTo) })}</Note>}
    </>
  )
}
