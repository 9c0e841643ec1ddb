// Contests from the operator's calendar, soonest first. Nothing is fetched until one has been chosen.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'

import { useSetting } from '../../../store/hooks'
import { Action } from '../../../ui/Action'
import { shortDay, timeAgo, utcClock, utcDay } from '../../../ui/formats'
import { Placard } from '../../../ui/Placard'
import { useFeeds } from '../../components/useFeeds'
import { useMinute } from '../../components/useMinute'
import { prefillOfContest } from '../prefills'

import { CalendarChoice } from './CalendarChoice'
import { FeedList, FeedRow } from './FeedList'

export function Contests () {
  const [calendar, setCalendar] = useSetting('contestCalendar')
  return calendar ? <ContestList calendar={calendar} onLeave={() => setCalendar('')} /> : <CalendarChoice onChoose={setCalendar} />
}

function ContestList ({ calendar, onLeave }) {
  const { t } = useTranslation()
  const feeds = useFeeds({ contests: calendar })
  const now = useMinute()
  return (
    <FeedList
      feeds={feeds}
      rows={feeds.data.contests?.filter(({ end }) => Date.parse(end) >= now)}
      renderRow={contest => <ContestRow contest={contest} now={now} />}
      empty={<Placard icon='calendar-blank' title={t('explore.contests.noneTitle')} text={t('explore.contests.none')} />}
      footer={<Action label={t('explore.contests.change')} onPress={onLeave} />}
    />
  )
}

function ContestRow ({ contest, now }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { colors } = useTheme()
  const { name, start, end } = contest
  const isOn = Date.parse(start) <= now
  const until = shortDay(start) === shortDay(end) ? utcClock(end) : `${utcDay(end)} ${utcClock(end)}`
  const period = t('explore.contests.period', { from: `${utcDay(start)} ${utcClock(start)}`, until })
  const standing = isOn ? t('explore.contests.on', { when: timeAgo(end, now) }) : t('explore.contests.coming', { when: timeAgo(start, now) })

  return (
    <FeedRow label={[name, standing, period].join(', ')} onPress={() => navigate('QsoForm', { prefill: prefillOfContest(contest) })}>
      <Text variant='titleMedium' style={{ color: colors.primary }}>{name}</Text>
      <Text variant='bodySmall' style={{ color: colors.onSurfaceVariant }}>{period}</Text>
      <Text variant='labelMedium' style={isOn && { color: colors.good }}>{standing}</Text>
    </FeedRow>
  )
}
