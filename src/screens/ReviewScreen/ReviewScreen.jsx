// Review: downloaded contacts that may be ones the log has already, or ones that never took place.

import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'

import { useStation } from '../../store/hooks'
import { useQsoCountQuery } from '../../store/log'
import { useHeldContactsQuery } from '../../store/sync'
import { Action } from '../../ui/Action'
import { ActionBar } from '../../ui/ActionBar'
import { Note } from '../../ui/Note'
import { Placard, QueryPlacard } from '../../ui/Placard'
import { usePrompts } from '../../ui/Prompts'
import { Screen } from '../../ui/Screen'
import { useTask } from '../../ui/useTask'
import { PAGE_SIZE, Pager, usePages } from '../components/Pager'
import { Tip } from '../components/Tip'

import { HeldContact } from './HeldContact'

export function ReviewScreen () {
  const { t } = useTranslation()
  const { space } = useTheme()
  const { review } = useStation().sync
  const { confirm, notify } = usePrompts()
  const pages = usePages()
  const query = useHeldContactsQuery(pages.paging)
  const { data: count } = useQsoCountQuery({ held: true })
  const title = t('serviceCards.review.title')

  const [decideAll, isBusy] = useTask(async decision => {
    const words = part => t(`serviceCards.review.all.${decision}.${part}`)
    if (!await confirm({ title: `${words('action')}: ${t('common.contacts', { count })}`, text: words('text'), label: words('action') })) return
    notify(t(`serviceCards.review.done.${decision}`, { count: await review[decision]() }))
  })

  if (!query.data) return <Screen title={title}><QueryPlacard query={query} /></Screen>
  if (count === 0) {
    return <Screen title={title}><Placard icon='check-all' title={t('serviceCards.review.emptyTitle')} text={t('serviceCards.review.emptyText')} /></Screen>
  }

  const footer = count > 1 && (
    <ActionBar>
      {['discard', 'keep', 'merge'].map(decision => (
        <Action key={decision} disabled={isBusy} label={t(`serviceCards.review.all.${decision}.action`)} onPress={() => decideAll(decision)} />
      ))}
    </ActionBar>
  )
  // The key starts each page at its top.
  return (
    <Screen key={pages.paging.after?.seq} title={title} footer={footer}>
      <Note style={{ marginHorizontal: space(2), marginTop: space(2) }}>{t('serviceCards.review.about')}</Note>
      {query.data.slice(0, PAGE_SIZE).map(pair => <HeldContact key={pair.held.id} {...pair} />)}
      <Pager pages={pages} rows={query.data} placeOf={({ held: { qsoDateTimeUtc, seq } }) => ({ qsoDateTimeUtc, seq })} />
      <Tip screen='Review' />
    </Screen>
  )
}
