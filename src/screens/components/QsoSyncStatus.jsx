// Where one contact stands with each service that it concerns.

import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'

import { useStation } from '../../store/hooks'
import { useAccountsQuery, useQsoSyncStatusQuery, useServiceOf } from '../../store/sync'
import { Action } from '../../ui/Action'
import { utcMoment } from '../../ui/formats'
import { usePrompts } from '../../ui/Prompts'
import { Row, RowHeading } from '../../ui/Row'
import { useTask } from '../../ui/useTask'

import { accountName, withMessage } from './syncWords'

const QUEUED = { icon: 'clock-outline', color: 'onSurfaceVariant' }
const LOOKS = {
  confirmed: { icon: 'check-decagram', color: 'good' },
  sent: { icon: 'check', color: 'good' },
  forwarded: { icon: 'arrow-right-top', color: 'onSurfaceVariant' },
  waiting: { icon: 'timer-sand', color: 'caution' },
  error: { icon: 'alert-outline', color: 'caution' }
}

export function QsoSyncStatus ({ qsoId }) {
  const { t } = useTranslation()
  const serviceOf = useServiceOf()
  const { data: accounts = [] } = useAccountsQuery()
  const { currentData: standings = [] } = useQsoSyncStatusQuery(qsoId)

  return standings.length > 0 && (
    <>
      <RowHeading>{t('serviceCards.qso.heading')}</RowHeading>
      {accounts.flatMap(account => standings.filter(({ accountId }) => accountId === account.id).map(standing => (
        <Standing key={account.id} qsoId={qsoId} name={accountName(serviceOf(account.kind), account, accounts)} {...standing} />
      )))}
    </>
  )
}

function Standing ({ qsoId, name, accountId, status, message, sentAt, confirmed }) {
  const { t } = useTranslation()
  const { colors, iconSize } = useTheme()
  const { sync } = useStation()
  const { notify } = usePrompts()
  const [retry] = useTask(async () => {
    await sync.retry(accountId, { qsoIds: [qsoId] })
    notify(t('serviceCards.contacts.queued'))
  })

  const isSent = status === 'sent'
  const words = [
    confirmed && t('serviceCards.qso.confirmed'),
    isSent && sentAt ? t('serviceCards.qso.sentAt', { when: utcMoment(sentAt) }) : t(`serviceCards.qso.${status}`)
  ].filter(Boolean).join(' · ')
  const { icon, color } = LOOKS[isSent && confirmed ? 'confirmed' : status] ?? QUEUED
  const action = t('serviceCards.contacts.retry.refused')
  const trailing = status === 'refused' || status === 'skipped'
    ? <Action label={action} aria-label={t('serviceCards.for', { action, name })} onPress={retry} />
    : <Icon source={icon} size={iconSize} color={colors[color]} />

  return <Row title={name} value={withMessage(words, message)} trailing={trailing} />
}
