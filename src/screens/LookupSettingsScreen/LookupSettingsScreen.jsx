// The QRZ account, filling in contacts afterwards, and the cache.

import { useTranslation } from 'react-i18next'

import { useLookupAccountQuery } from '../../store/lookup'
import { QueryPlacard } from '../../ui/Placard'
import { RowHeading } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Tip } from '../components/Tip'

import { AccountForm } from './components/AccountForm'
import { CacheRow } from './components/CacheRow'
import { FillInRow } from './components/FillInRow'

export function LookupSettingsScreen () {
  const { t } = useTranslation()
  const query = useLookupAccountQuery()
  if (query.data === undefined) return <Screen title={t('lookup.title')}><QueryPlacard query={query} /></Screen>

  return (
    <Screen title={t('lookup.title')}>
      <RowHeading>{t('lookup.account.heading')}</RowHeading>
      <AccountForm account={query.data} />
      <RowHeading>{t('lookup.onThisPhone')}</RowHeading>
      {query.data && <FillInRow />}
      <CacheRow />
      <Tip screen='LookupSettings' />
    </Screen>
  )
}
