// Export: the files that one or more services would get, with what is wrong in them, before they are shared.

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServiceOf } from '../../store/sync'
import { Action } from '../../ui/Action'
import { ActionBar } from '../../ui/ActionBar'
import { Placard, QueryPlacard } from '../../ui/Placard'
import { Screen } from '../../ui/Screen'

import { ChoiceBar } from './components/ChoiceBar'
import { TargetFiles } from './components/TargetFiles'
import { useDelivery } from './useDelivery'
import { usePlans } from './usePlans'

// Fewer are listed too fast for a running count to be read.
const MANY = 1000

/** `accountId` is for a live service, whose pending contacts go into one plain file. */
export function ExportScreen ({ route: { params: { kinds, accountId, choice: firstChoice } } }) {
  const { t } = useTranslation()
  const serviceOf = useServiceOf()
  const [choice, setChoice] = useState({ scope: 'new', ...firstChoice })
  const requests = useMemo(() => kinds.map(kind => ({ kind, accountId, choice })), [kinds, accountId, choice])
  const query = usePlans(requests)
  const { share, markAlreadyThere, isBusy, dialog } = useDelivery(query.refetch)

  const filled = query.plans?.filter(({ files }) => files.length > 0) ?? []
  const count = filled.reduce((sum, { files }) => sum + files.length, 0)
  const title = kinds.length > 1 ? t('exporting.title') : t('exporting.titleFor', { name: serviceOf(kinds[0]).name })
  const footer = count > 0 && (
    <ActionBar>
      <Action mode='contained' icon='share-variant' label={t('exporting.share', { count })} loading={isBusy} disabled={isBusy} onPress={() => share(filled)} />
    </ActionBar>
  )

  return (
    <Screen title={title} footer={footer}>
      {!accountId && <ChoiceBar choice={choice} offersLast={firstChoice?.scope === 'last'} onChange={setChoice} />}
      {!query.plans && (query.found > MANY && !query.error
        ? <Placard icon='file-search-outline' text={t('exporting.listing', { count: query.found })} />
        : <QueryPlacard query={query} />)}
      {query.plans?.map(plan => (
        <TargetFiles
          key={plan.kind}
          service={serviceOf(plan.kind)}
          plan={plan}
          onShare={filled.length > 1 && (() => share([plan]))}
          onAlreadyThere={kinds.length === 1 && !accountId && choice.scope === 'new' && (() => markAlreadyThere(plan))}
        />
      ))}
      {dialog}
    </Screen>
  )
}
