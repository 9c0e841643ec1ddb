// The contacts behind one of a card's counts, grouped by reason, or those of one reason.

import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'

import { useAccountsQuery, useReasonsQuery, useServiceOf } from '../../store/sync'
import { Note } from '../../ui/Note'
import { Placard, QueryPlacard } from '../../ui/Placard'
import { Screen } from '../../ui/Screen'

import { ReasonGroup } from './ReasonGroup'

export function ServiceContactsScreen ({ route: { params: { accountId, status, reasonKey } } }) {
  const { t } = useTranslation()
  const { space } = useTheme()
  const serviceOf = useServiceOf()
  const account = useAccountsQuery().data?.find(({ id }) => id === accountId)
  const query = useReasonsQuery({ accountId, status })
  const title = t('serviceCards.contacts.title', { name: serviceOf(account?.kind)?.name, status: t(`serviceCards.counts.${status}`) })

  if (!query.data) return <Screen title={title}><QueryPlacard query={query} /></Screen>
  const reasons = query.data.filter(reason => !reasonKey || reason.reasonKey === reasonKey)
  if (reasons.length === 0) return <Screen title={title}><Placard icon='check-all' text={t('serviceCards.contacts.none')} /></Screen>
  return (
    <Screen title={title}>
      <Note style={{ margin: space(2) }}>{t(`serviceCards.contacts.about.${status}`)}</Note>
      {reasons.map(reason => <ReasonGroup key={reason.reasonKey} accountId={accountId} status={status} {...reason} />)}
    </Screen>
  )
}
