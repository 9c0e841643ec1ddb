// The stored results of some feeds, which are fetched when their screen is opened or refreshed and at no other time.

import { useEffect, useEffectEvent, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { inWords } from '../../i18n'
import { useFeedsQuery } from '../../store/explore'
import { useStation } from '../../store/hooks'
import { messageOf } from '../../tools/problem'
import { timeAgo } from '../../ui/formats'
import { usePrompts } from '../../ui/Prompts'

import { useShownQuery } from './useShownQuery'

/** `subjects` names each feed with what it is asked about, if anything: `{ pota: '', wspr: 'FN' }`. */
export function useFeeds (subjects) {
  const { t } = useTranslation()
  const { feeds, clock } = useStation()
  const { notify } = usePrompts()
  const focused = useIsFocused()
  const { data: results = {}, error } = useShownQuery(useFeedsQuery, subjects)
  const [running, setRunning] = useState(0)

  async function fetchAll () {
    setRunning(count => count + 1)
    const fetches = Object.entries(subjects).map(([name, subject]) => feeds.refresh(name, subject))
    const outcomes = await Promise.all(fetches).catch(failure => [{ failure }])
    setRunning(count => count - 1)
    if (outcomes[0]?.failure) notify(inWords(messageOf(outcomes[0].failure)))
    return outcomes
  }

  async function refresh () {
    const waits = (await fetchAll()).map(({ waitUntil }) => waitUntil)
    if (waits.every(Boolean)) notify(t('explore.feeds.tooSoon', { when: timeAgo(waits.sort()[0], clock.now()) }))
  }

  const open = useEffectEvent(fetchAll)
  const asked = JSON.stringify(subjects)
  useEffect(() => { if (focused) open() }, [focused, asked])

  return {
    data: Object.fromEntries(Object.keys(subjects).map(name => [name, results[name]?.data])),
    results: Object.keys(subjects).flatMap(name => results[name] ?? []),
    error,
    refreshing: running > 0,
    refresh
  }
}
